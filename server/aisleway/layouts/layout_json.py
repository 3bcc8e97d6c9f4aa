"""The versioned document that `layoutJson` holds as JSON text."""

import json
from typing import Any

from marshmallow import ValidationError, fields, validate

from aisleway.errors import flatten_messages
from aisleway.fields import CamelCaseSchema, NormalizedText
from aisleway.layouts.store_rules import find_layout_problems

MAX_LAYOUT_JSON_BYTES = 128 * 1024

CATEGORY_IDS = (
    "produce",
    "dairy-eggs",
    "meat-seafood",
    "deli",
    "bakery",
    "frozen",
    "canned",
    "pasta-grains",
    "baking-spices",
    "condiments",
    "breakfast",
    "snacks",
    "beverages",
    "alcohol",
    "household",
    "personal-care",
    "baby",
    "pets",
    "other",
)


class PointSchema(CamelCaseSchema):
    x = fields.Integer(required=True, strict=True)
    y = fields.Integer(required=True, strict=True)


class RectSchema(PointSchema):
    w = fields.Integer(required=True, strict=True, validate=validate.Range(min=1))
    h = fields.Integer(required=True, strict=True, validate=validate.Range(min=1))


class AisleSchema(CamelCaseSchema):
    name = NormalizedText(required=True)
    rect = fields.Nested(RectSchema, required=True)
    color = NormalizedText(required=True, validate=validate.Regexp(r"^#[0-9A-Fa-f]{6}$"))
    cold = fields.Boolean(required=True, truthy={True}, falsy={False})
    category_ids = fields.List(
        fields.String(validate=validate.OneOf(CATEGORY_IDS, error="Unknown category id.")),
        required=True,
    )


class LayoutDocumentSchema(CamelCaseSchema):
    class Meta:
        description = "The content of `layoutJson`, once parsed."

    version = fields.Integer(required=True, strict=True, validate=validate.OneOf([1]))
    width = fields.Integer(required=True, strict=True)
    height = fields.Integer(required=True, strict=True)
    entrance = fields.Nested(PointSchema, required=True)
    checkout = fields.Nested(PointSchema, required=True)
    aisles = fields.List(fields.Nested(AisleSchema), required=True)


document_schema = LayoutDocumentSchema()


class LayoutJson(fields.String):
    """Validates the document and loads it as compact JSON text with normalized aisle names."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if len(text.encode(errors="surrogatepass")) > MAX_LAYOUT_JSON_BYTES:
            raise ValidationError(f"Larger than {MAX_LAYOUT_JSON_BYTES // 1024} KB.")
        try:
            layout = document_schema.loads(text)
        except (ValueError, RecursionError):
            raise ValidationError("Not valid JSON.") from None
        except ValidationError as error:
            raise ValidationError(
                [f"{path}: {messages[0]}" for path, messages in flatten_messages(error.messages)]
            ) from None
        if problems := list(find_layout_problems(layout)):
            raise ValidationError(problems)
        return json.dumps(document_schema.dump(layout), ensure_ascii=False, separators=(",", ":"))
