from io import BytesIO
from uuid import UUID

from flask import Response, send_file
from flask_login import current_user
from werkzeug.datastructures import FileStorage

from aisleway.api import Blueprint
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.schemas import CommunityLayoutSchema
from aisleway.photos import service
from aisleway.photos.schemas import PhotoUploadSchema
from aisleway.rate_limits import limit_publishing_per_account

# Bounds how long a cache can serve a photo after it is hidden or deleted.
CACHE_SECONDS = 3600

blueprint = Blueprint("photos", __name__)


@blueprint.put("/layouts/<uuid:recordId>/photo")
@blueprint.require_token
@limit_publishing_per_account
@blueprint.arguments(PhotoUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, CommunityLayoutSchema)
def upload_photo(photo: FileStorage, recordId: UUID) -> CommunityLayout:
    """Set or replace the storefront photo of one of the account's layouts.

    Errors: 403 `authorBanned`, 404 `notFound`, 413 `payloadTooLarge` (bytes or pixels),
    422 `validationFailed` (not an image), 429 `rateLimited`.
    """
    return service.save_photo(current_user.id, recordId, photo)


@blueprint.delete("/layouts/<uuid:recordId>/photo")
@blueprint.require_token
@blueprint.response(204)
def delete_photo(recordId: UUID) -> None:
    """Remove the storefront photo, if any, of one of the account's layouts."""
    service.delete_photo(current_user.id, recordId)


@blueprint.get("/photos/<uuid:photoId>")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_photo(photoId: UUID) -> Response:
    """Download the photo that a `photoUrl` names."""
    photo = service.get_visible_photo(photoId)
    return send_file(
        BytesIO(photo.jpeg),
        mimetype="image/jpeg",
        download_name=photo.filename,
        conditional=False,
        max_age=CACHE_SECONDS,
    )
