from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from aisleway.auth.models import Ban
from aisleway.auth.service import lock_account, lock_unbanned_account
from aisleway.errors import ApiError, ErrorCode
from aisleway.extensions import db
from aisleway.layouts.events import broadcast_event
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.schemas import EventType
from aisleway.layouts.service import get_layout, list_own_layouts
from aisleway.moderation.models import Report


def report_layout(reporter_id: UUID, record_id: UUID, reason: str, details: str) -> None:
    lock_unbanned_account(reporter_id)
    get_layout(record_id, for_update=True, is_hidden=False)
    db.session.merge(
        Report(record_id=record_id, reporter_id=reporter_id, reason=reason, details=details)
    )
    db.session.commit()


def list_reports() -> Sequence[Report]:
    return db.session.scalars(
        select(Report)
        .options(joinedload(Report.layout).defer(CommunityLayout.layout_json))
        .order_by(Report.reported_at)
    ).all()


def delete_reports(layout: CommunityLayout) -> None:
    db.session.execute(delete(Report).filter_by(record_id=layout.record_id))


def dismiss_reports(record_id: UUID) -> None:
    delete_reports(get_layout(record_id))
    db.session.commit()


def hide_layouts(layouts: Sequence[CommunityLayout]) -> None:
    visible_layouts = [layout for layout in layouts if not layout.is_hidden]
    for layout in visible_layouts:
        layout.is_hidden = True
        delete_reports(layout)
    db.session.commit()
    for layout in visible_layouts:
        broadcast_event(EventType.REMOVED, layout)


def hide_layout(record_id: UUID) -> None:
    hide_layouts([get_layout(record_id, for_update=True)])


def restore_layout(record_id: UUID) -> None:
    layout = get_layout(record_id, for_update=True)
    layout.is_hidden = False
    db.session.commit()
    broadcast_event(EventType.PUBLISHED, layout)


def ban_author(author_id: UUID) -> Sequence[CommunityLayout]:
    """Ban the author's email address, and hide and return all their layouts."""
    account = lock_account(author_id)
    db.session.merge(Ban(email_hash=account.email_hash, author_id=author_id))
    layouts = list_own_layouts(author_id)
    hide_layouts(layouts)
    return layouts


def unban_author(author_id: UUID) -> None:
    ban = db.session.scalar(select(Ban).filter_by(author_id=author_id))
    if ban is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No ban has authorId {author_id}.")
    db.session.delete(ban)
    db.session.commit()
