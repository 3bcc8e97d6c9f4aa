from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aisleway.extensions import Base
from aisleway.layouts.models import CommunityLayout


class Report(Base):
    """An open report. A moderator's decision on the layout deletes it."""

    __tablename__ = "reports"

    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("community_layouts.record_id", ondelete="CASCADE"), primary_key=True
    )
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[str]
    details: Mapped[str]
    reported_at: Mapped[datetime] = mapped_column(server_default=func.now())

    layout: Mapped[CommunityLayout] = relationship()
