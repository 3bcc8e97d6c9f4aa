from datetime import datetime
from uuid import UUID, uuid4

from flask_login import UserMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aisleway.extensions import Base


class Account(UserMixin, Base):
    """A contributor. `id` is the public `authorId`; the email address itself is never stored."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[bytes] = mapped_column(unique=True)


class SignInCode(Base):
    """A requested code. The row outlives the code, because the per-email limits count rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[bytes] = mapped_column(index=True)
    # NULL until the worker generates the code.
    code_hash: Mapped[bytes | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    requested_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Token(Base):
    """A valid bearer token, keyed by its `jti` claim. Deleting the row revokes the token."""

    __tablename__ = "tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Ban(Base):
    __tablename__ = "bans"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    # Not a foreign key: a ban outlives its account.
    author_id: Mapped[UUID] = mapped_column(unique=True)
