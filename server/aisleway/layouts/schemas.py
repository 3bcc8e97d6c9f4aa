from enum import StrEnum
from typing import Any

from flask import url_for
from marshmallow import Schema, ValidationError, fields, missing, validate, validates_schema

from aisleway.fields import CamelCaseSchema, NormalizedText, Timestamp
from aisleway.layouts.layout_json import LayoutDocumentSchema, LayoutJson
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.store_rules import MAX_NAME_LENGTH

LAYOUT_JSON_METADATA = {"description": "A `LayoutDocument` as JSON text, at most 128 KB."}


class Degrees(fields.Float):
    """A required angle from `-limit` to `limit`."""

    def __init__(self, limit: int) -> None:
        super().__init__(required=True, validate=validate.Range(-limit, limit))

    def _deserialize(self, *args: Any, **kwargs: Any) -> float:
        # 1e-7 degrees is about 1 cm. The search's margin relies on this precision.
        return round(super()._deserialize(*args, **kwargs), 7)


class BoundsSchema(CamelCaseSchema):
    class Meta:
        description = (
            "Payload of the Socket.IO event `watchArea`, client to server. It replaces the "
            "watched area, and is acknowledged with `true`, or `false` if it is invalid."
        )

    min_lat = Degrees(90)
    min_lon = Degrees(180)
    max_lat = Degrees(90)
    max_lon = Degrees(180)

    @validates_schema
    def validate_latitude_order(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["min_lat"] > data["max_lat"]:
            raise ValidationError("Must not exceed maxLat.", "minLat")


class SearchQuerySchema(BoundsSchema):
    field_set = fields.String(
        data_key="fields",
        load_default="all",
        validate=validate.OneOf(["all", "pin"]),
        metadata={"description": "`pin` returns a `PinSearchResult`."},
    )


class PublishHeadersSchema(Schema):
    idempotency_key = fields.String(
        data_key="Idempotency-Key",
        validate=validate.Regexp(r"^[!-~]{1,128}$"),
        metadata={
            "description": "Repeating one of the account's keys creates no second record: "
            "it updates and returns the record that the key created."
        },
    )


class LayoutInputSchema(CamelCaseSchema):
    store_name = NormalizedText(
        required=True,
        validate=validate.Length(
            1, MAX_NAME_LENGTH, error="storeNameLength: needs {min} to {max} characters."
        ),
    )
    area_name = NormalizedText(required=True, validate=validate.Length(1, MAX_NAME_LENGTH))
    lat = Degrees(90)
    lon = Degrees(180)
    layout_json = LayoutJson(required=True, metadata=LAYOUT_JSON_METADATA)


class LayoutPinSchema(CamelCaseSchema):
    record_id = fields.UUID(required=True)
    store_name = fields.String(required=True)
    area_name = fields.String(required=True)
    lat = fields.Float(required=True)
    lon = fields.Float(required=True)
    author_id = fields.UUID(required=True)


class CommunityLayoutSchema(LayoutPinSchema):
    layout_json = fields.String(required=True, metadata=LAYOUT_JSON_METADATA)
    published_at = Timestamp(required=True)
    photo_url = fields.Method(
        "get_photo_url",
        metadata={"type": "string", "description": "Absolute URL; absent without a photo."},
    )

    def get_photo_url(self, layout: CommunityLayout) -> object:
        if layout.photo is None:
            return missing
        return url_for("photos.get_photo", photoId=layout.photo.id, _external=True)


class OwnLayoutSchema(CommunityLayoutSchema):
    is_hidden = fields.Boolean(required=True, metadata={"description": "Hidden by a moderator."})


class OwnLayoutListSchema(CamelCaseSchema):
    layouts = fields.List(fields.Nested(OwnLayoutSchema), required=True)


class PinSearchResultSchema(CamelCaseSchema):
    layouts = fields.List(fields.Nested(LayoutPinSchema), required=True)
    has_more = fields.Boolean(
        required=True, metadata={"description": "The box holds more than the 50 returned."}
    )


class LayoutSearchResultSchema(PinSearchResultSchema):
    layouts = fields.List(fields.Nested(CommunityLayoutSchema), required=True)


class EventType(StrEnum):
    PUBLISHED = "published"
    UPDATED = "updated"
    REMOVED = "removed"


class LayoutEventSchema(CamelCaseSchema):
    class Meta:
        description = (
            "Payload of the Socket.IO event `layoutEvent`, server to client. `pin` can lie "
            "outside the watched area: nearby, or anywhere if the layout has moved away."
        )

    type = fields.Enum(EventType, by_value=fields.String, required=True)
    pin = fields.Nested(LayoutPinSchema, required=True)


# OpenAPI components that no view decorator registers.
STANDALONE_SCHEMAS = {
    "LayoutSearchResult": LayoutSearchResultSchema,
    "PinSearchResult": PinSearchResultSchema,
    "LayoutDocument": LayoutDocumentSchema,
    "Bounds": BoundsSchema,
    "LayoutEvent": LayoutEventSchema,
}
