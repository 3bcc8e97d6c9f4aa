"""The life cycle of a sign-in code, and the limits per email address."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from aisleway.auth.hashing import hash_code
from aisleway.auth.models import SignInCode
from aisleway.errors import ApiError, ErrorCode
from aisleway.extensions import db

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 20
FAILED_ATTEMPT_WINDOW = timedelta(days=1)


def lock_recent_codes(email_hash: bytes) -> Sequence[SignInCode]:
    """Return the rows that count toward the limits of `email_hash`, newest first.

    The advisory lock serializes transactions for one address, even when it has no row yet.
    """
    lock_key = int.from_bytes(email_hash[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return db.session.scalars(
        select(SignInCode)
        .where(
            SignInCode.email_hash == email_hash,
            SignInCode.expires_at > datetime.now(UTC) - FAILED_ATTEMPT_WINDOW,
        )
        .order_by(SignInCode.requested_at.desc())
    ).all()


def check_daily_attempt_limit(recent_codes: Sequence[SignInCode]) -> None:
    if sum(code.failed_attempt_count for code in recent_codes) >= MAX_FAILED_ATTEMPTS_PER_DAY:
        raise ApiError(
            ErrorCode.SIGN_IN_LOCKED,
            f"This email reached {MAX_FAILED_ATTEMPTS_PER_DAY} failed attempts in a day.",
        )


def reserve_code(email_hash: bytes) -> UUID:
    """Count a request against the limits, and return the id to pass to `generate_code`."""
    recent_codes = lock_recent_codes(email_hash)
    check_daily_attempt_limit(recent_codes)
    now = datetime.now(UTC)
    hourly_count = sum(now - code.requested_at < timedelta(hours=1) for code in recent_codes)
    if hourly_count >= MAX_CODES_PER_HOUR:
        raise ApiError(
            ErrorCode.TOO_MANY_CODES, f"This email reached {MAX_CODES_PER_HOUR} codes in an hour."
        )
    code = SignInCode(email_hash=email_hash, requested_at=now, expires_at=now + CODE_LIFETIME)
    db.session.add(code)
    db.session.commit()
    return code.id


def delete_code(code_id: UUID) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.id == code_id))
    db.session.commit()


def generate_code(code_id: UUID) -> str | None:
    """Store the hash of six random digits and return them, or None if the request has expired."""
    now = datetime.now(UTC)
    code = db.session.get(SignInCode, code_id)
    if code is None or code.is_used or code.expires_at <= now:
        return None
    digits = f"{secrets.randbelow(1_000_000):06d}"
    code.code_hash = hash_code(code_id, digits)
    code.expires_at = now + CODE_LIFETIME
    db.session.commit()
    return digits


def consume_code(email_hash: bytes, digits: str) -> None:
    """Mark the newest code as used if it matches `digits`. The caller then commits."""
    recent_codes = lock_recent_codes(email_hash)
    check_daily_attempt_limit(recent_codes)
    code = next((code for code in recent_codes if code.code_hash), None)
    if code is None or code.is_used or code.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.CODE_EXPIRED, "This email has no valid code; request a new one.")
    if code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The code reached {MAX_ATTEMPTS_PER_CODE} failed attempts; request a new one.",
        )
    if not hmac.compare_digest(code.code_hash or b"", hash_code(code.id, digits)):
        code.failed_attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.CODE_INCORRECT, "The code does not match.")
    code.is_used = True


def delete_expired_codes() -> None:
    cutoff = datetime.now(UTC) - FAILED_ATTEMPT_WINDOW
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= cutoff))
    db.session.commit()
