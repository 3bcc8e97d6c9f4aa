"""Accounts and their bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from aisleway.auth.codes import consume_code
from aisleway.auth.hashing import hash_email
from aisleway.auth.models import Account, Ban, Token
from aisleway.errors import ApiError, ErrorCode
from aisleway.extensions import db
from aisleway.layouts.events import broadcast_event
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.schemas import EventType

TOKEN_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class IssuedToken:
    token: str
    author_id: UUID
    expires_at: datetime


def sign_in(email: str, code: str) -> IssuedToken:
    """Exchange `code` for a token, creating the account on its first sign-in."""
    email_hash = hash_email(email)
    consume_code(email_hash, code)
    # The no-op update returns the existing row and locks it against a concurrent deletion.
    account_id = db.session.scalars(
        insert(Account)
        .values(email_hash=email_hash)
        .on_conflict_do_update(index_elements=["email_hash"], set_={"email_hash": email_hash})
        .returning(Account.id)
    ).one()
    token = Token(account_id=account_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    db.session.add(token)
    db.session.commit()
    encoded_token = create_access_token(
        str(account_id), expires_delta=TOKEN_LIFETIME, additional_claims={"jti": str(token.id)}
    )
    return IssuedToken(encoded_token, account_id, token.expires_at)


def find_account_by_token(token_id: UUID) -> Account | None:
    account = db.session.scalar(select(Account).join(Token).where(Token.id == token_id))
    # Returns the connection to the pool, so that a slow upload does not hold one.
    db.session.close()
    return account


def revoke_token(token_id: UUID) -> None:
    db.session.execute(delete(Token).where(Token.id == token_id))
    db.session.commit()


def delete_expired_tokens() -> None:
    db.session.execute(delete(Token).where(Token.expires_at <= datetime.now(UTC)))
    db.session.commit()


def lock_account(account_id: UUID) -> Account:
    """Serialize this transaction with the account's other writes, its ban and its deletion."""
    account = db.session.get(Account, account_id, with_for_update=True)
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"No account has authorId {account_id}.")
    return account


def lock_unbanned_account(account_id: UUID) -> None:
    if db.session.get(Ban, lock_account(account_id).email_hash):
        raise ApiError(ErrorCode.AUTHOR_BANNED, "This account is banned from contributing.")


def delete_account(account_id: UUID) -> None:
    """Delete the account; foreign keys cascade to its tokens, layouts, photos and reports."""
    account = lock_account(account_id)
    visible_layouts = db.session.scalars(
        select(CommunityLayout).filter_by(author_id=account_id, is_hidden=False)
    ).all()
    db.session.delete(account)
    db.session.commit()
    for layout in visible_layouts:
        broadcast_event(EventType.REMOVED, layout)
