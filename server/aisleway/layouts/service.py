"""Publishing, updating and unpublishing layouts."""

from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from sqlalchemy import func, select

from aisleway.auth.service import lock_account, lock_unbanned_account
from aisleway.errors import ApiError, ErrorCode
from aisleway.extensions import db
from aisleway.layouts.events import broadcast_event
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.rooms import get_position_rooms
from aisleway.layouts.schemas import EventType

MAX_LAYOUTS_PER_ACCOUNT = 100


class LayoutInput(TypedDict):
    store_name: str
    area_name: str
    lat: float
    lon: float
    layout_json: str


def get_layout(record_id: UUID, *, for_update: bool = False, **filters: object) -> CommunityLayout:
    """Return the layout, or raise `notFound` if it is absent or its columns fail `filters`."""
    query = select(CommunityLayout).filter_by(record_id=record_id, **filters)
    layout = db.session.scalar(query.with_for_update(of=CommunityLayout) if for_update else query)
    if layout is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No layout has recordId {record_id}.")
    return layout


def list_own_layouts(author_id: UUID) -> Sequence[CommunityLayout]:
    return db.session.scalars(
        select(CommunityLayout)
        .filter_by(author_id=author_id)
        .order_by(CommunityLayout.published_at.desc())
    ).all()


def check_layout_limit(author_id: UUID) -> None:
    query = select(func.count()).where(CommunityLayout.author_id == author_id)
    if db.session.scalars(query).one() >= MAX_LAYOUTS_PER_ACCOUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_LAYOUTS,
            f"An account can publish at most {MAX_LAYOUTS_PER_ACCOUNT} layouts.",
        )


def publish_layout(
    author_id: UUID, layout_input: LayoutInput, idempotency_key: str | None
) -> CommunityLayout:
    lock_unbanned_account(author_id)
    key_query = select(CommunityLayout.record_id).filter_by(
        author_id=author_id, idempotency_key=idempotency_key
    )
    if idempotency_key and (record_id := db.session.scalar(key_query)):
        # The user may have corrected the form between a timeout and the retry.
        return update_layout(author_id, record_id, layout_input)

    check_layout_limit(author_id)
    layout = CommunityLayout(
        author_id=author_id, idempotency_key=idempotency_key, photo=None, **layout_input
    )
    db.session.add(layout)
    db.session.commit()
    broadcast_event(EventType.PUBLISHED, layout)
    return layout


def update_layout(author_id: UUID, record_id: UUID, layout_input: LayoutInput) -> CommunityLayout:
    lock_unbanned_account(author_id)
    layout = get_layout(record_id, for_update=True, author_id=author_id)
    previous_rooms = get_position_rooms(layout.lat, layout.lon)
    for attribute, value in layout_input.items():
        setattr(layout, attribute, value)
    db.session.commit()
    if not layout.is_hidden:
        broadcast_event(EventType.UPDATED, layout, previous_rooms)
    return layout


def unpublish_layout(author_id: UUID, record_id: UUID) -> None:
    lock_account(author_id)
    layout = get_layout(record_id, for_update=True, author_id=author_id)
    db.session.delete(layout)
    db.session.commit()
    if not layout.is_hidden:
        broadcast_event(EventType.REMOVED, layout)
