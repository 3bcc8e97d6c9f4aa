from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_login import current_user

from aisleway.api import Blueprint
from aisleway.layouts import search, service
from aisleway.layouts.bounds import Bounds
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.schemas import (
    CommunityLayoutSchema,
    LayoutInputSchema,
    LayoutSearchResultSchema,
    OwnLayoutListSchema,
    PublishHeadersSchema,
    SearchQuerySchema,
)
from aisleway.rate_limits import limit_publishing_per_account

blueprint = Blueprint("layouts", __name__)
search_result_schema = LayoutSearchResultSchema()


@blueprint.get("/layouts")
@blueprint.arguments(SearchQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, {"anyOf": ["LayoutSearchResult", "PinSearchResult"]})
def search_layouts(field_set: str, **edges: float) -> Response:
    """Find the layouts in a box: all of them, or 50 spread across it when there are more.

    `minLon > maxLon` crosses the antimeridian.
    """
    bounds = Bounds(**edges)
    if field_set == "pin":
        return Response(search.search_pins_as_json(bounds), mimetype="application/json")
    return jsonify(search_result_schema.dump(search.search_layouts(bounds)))


@blueprint.post("/layouts")
@blueprint.require_token
@limit_publishing_per_account
@blueprint.arguments(LayoutInputSchema)
@blueprint.arguments(PublishHeadersSchema, location="headers", as_kwargs=True)
@blueprint.response(201, CommunityLayoutSchema)
def publish_layout(
    layout_input: service.LayoutInput, idempotency_key: str | None = None
) -> CommunityLayout:
    """Publish a layout.

    Errors: 401 `unauthorized`, 403 `authorBanned`, 409 `tooManyLayouts` (100 per account),
    429 `rateLimited`.
    """
    return service.publish_layout(current_user.id, layout_input, idempotency_key)


@blueprint.get("/layouts/<uuid:recordId>")
@blueprint.response(200, CommunityLayoutSchema)
def get_layout(recordId: UUID) -> CommunityLayout:
    """Get one layout.

    Errors: 404 `notFound` (also unpublished or hidden).
    """
    return service.get_layout(recordId, is_hidden=False)


@blueprint.put("/layouts/<uuid:recordId>")
@blueprint.require_token
@limit_publishing_per_account
@blueprint.arguments(LayoutInputSchema)
@blueprint.response(200, CommunityLayoutSchema)
def update_layout(layout_input: service.LayoutInput, recordId: UUID) -> CommunityLayout:
    """Update one of the account's layouts. Its photo and `publishedAt` are kept.

    Errors: 403 `authorBanned`, 404 `notFound` (also another author's), 429 `rateLimited`.
    """
    return service.update_layout(current_user.id, recordId, layout_input)


@blueprint.delete("/layouts/<uuid:recordId>")
@blueprint.require_token
@blueprint.response(204)
def unpublish_layout(recordId: UUID) -> None:
    """Delete one of the account's layouts, with its photo.

    Errors: 404 `notFound` (also another author's).
    """
    service.unpublish_layout(current_user.id, recordId)


@blueprint.get("/account/layouts")
@blueprint.require_token
@blueprint.response(200, OwnLayoutListSchema)
def list_own_layouts() -> dict[str, Any]:
    """List the account's layouts, newest first, hidden ones included."""
    return {"layouts": service.list_own_layouts(current_user.id)}
