from flask import request
from flask_login import current_user

from aisleway.api import Blueprint
from aisleway.auth import service
from aisleway.auth.codes import CODE_LIFETIME
from aisleway.auth.login import decode_token_id
from aisleway.auth.schemas import (
    CodeReceiptSchema,
    CodeRequestSchema,
    IssuedTokenSchema,
    TokenRequestSchema,
)
from aisleway.auth.tasks import enqueue_sign_in_code
from aisleway.rate_limits import limit_codes_per_ip, limit_tokens_per_ip

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/codes")
@limit_codes_per_ip
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(202, CodeReceiptSchema)
def request_code(email: str) -> dict[str, int]:
    """Email a six-digit sign-in code, which replaces any earlier one.

    Errors: 429 `tooManyCodes` (5 an hour), 429 `signInLocked` (20 failed attempts a day),
    429 `rateLimited` (per IP address).
    """
    enqueue_sign_in_code(email)
    return {"expires_in_seconds": CODE_LIFETIME.seconds}


@blueprint.post("/auth/tokens")
@limit_tokens_per_ip
@blueprint.arguments(TokenRequestSchema, as_kwargs=True)
@blueprint.response(201, IssuedTokenSchema)
def create_token(email: str, code: str) -> service.IssuedToken:
    """Exchange a sign-in code for a bearer token.

    Errors: 400 `codeIncorrect`, 400 `codeExpired` (also used or never sent),
    429 `tooManyAttempts` (5 per code), 429 `signInLocked`, 429 `rateLimited`.
    """
    return service.sign_in(email, code)


@blueprint.delete("/auth/tokens/current")
@blueprint.require_token
@blueprint.response(204)
def revoke_token() -> None:
    """Sign out: revoke the token of this request."""
    service.revoke_token(decode_token_id(request))


@blueprint.delete("/account")
@blueprint.require_token
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account with its layouts, photos, reports and tokens."""
    service.delete_account(current_user.id)
