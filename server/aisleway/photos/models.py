from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aisleway.extensions import Base


class Photo(Base):
    """A storefront photo. Each upload gets a new `id`, so a cached URL is never stale."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("community_layouts.record_id", ondelete="CASCADE"), unique=True
    )
    filename: Mapped[str]
    jpeg: Mapped[bytes] = mapped_column(deferred=True)
