from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Double, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aisleway.extensions import Base
from aisleway.photos.models import Photo


class CommunityLayout(Base):
    __tablename__ = "community_layouts"
    __table_args__ = (
        # Its index also serves the look-up of an author's layouts.
        UniqueConstraint("author_id", "idempotency_key"),
        Index(
            "ix_community_layouts_position",
            text("point(lon, lat)"),
            postgresql_using="gist",
            postgresql_where=text("NOT is_hidden"),
        ),
    )

    record_id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    lat: Mapped[float] = mapped_column(Double)
    lon: Mapped[float] = mapped_column(Double)
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())
    is_hidden: Mapped[bool] = mapped_column(default=False)
    store_name: Mapped[str]
    area_name: Mapped[str]
    layout_json: Mapped[str]
    idempotency_key: Mapped[str | None]

    photo: Mapped[Photo | None] = relationship(lazy="joined", cascade="all, delete-orphan")
