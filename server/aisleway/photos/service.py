from pathlib import PurePath
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from aisleway.auth.service import lock_account, lock_unbanned_account
from aisleway.errors import ApiError, ErrorCode
from aisleway.extensions import db
from aisleway.layouts.events import broadcast_event
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.schemas import EventType
from aisleway.layouts.service import get_layout
from aisleway.photos.encoding import encode_photo
from aisleway.photos.models import Photo

MAX_FILENAME_STEM_LENGTH = 60


def get_visible_photo(photo_id: UUID) -> Photo:
    photo = db.session.scalar(
        select(Photo)
        .options(undefer(Photo.jpeg))
        .join(CommunityLayout)
        .where(Photo.id == photo_id, ~CommunityLayout.is_hidden)
    )
    if photo is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No photo has photoId {photo_id}.")
    return photo


def save_photo(author_id: UUID, record_id: UUID, upload: FileStorage) -> CommunityLayout:
    stem = PurePath(secure_filename(upload.filename or "")).stem[:MAX_FILENAME_STEM_LENGTH]
    photo = Photo(filename=f"{stem or 'storefront'}.jpg", jpeg=encode_photo(upload.read()))
    lock_unbanned_account(author_id)
    return replace_photo(author_id, record_id, photo)


def delete_photo(author_id: UUID, record_id: UUID) -> None:
    lock_account(author_id)
    replace_photo(author_id, record_id, None)


def replace_photo(author_id: UUID, record_id: UUID, photo: Photo | None) -> CommunityLayout:
    layout = get_layout(record_id, for_update=True, author_id=author_id)
    # A flush inserts before it deletes, which would violate the unique record_id.
    layout.photo = None
    db.session.flush()
    layout.photo = photo
    db.session.commit()
    if not layout.is_hidden:
        broadcast_event(EventType.UPDATED, layout)
    return layout
