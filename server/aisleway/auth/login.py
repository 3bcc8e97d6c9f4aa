"""Flask-Login's `current_user`, loaded from a Flask-JWT-Extended bearer token."""

from uuid import UUID

from flask import Request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_login import LoginManager
from jwt import PyJWTError

from aisleway.auth.models import Account
from aisleway.auth.service import find_account_by_token


def decode_token_id(request: Request) -> UUID:
    # verify_jwt_in_request() raises IndexError on a header such as ", ,".
    encoded_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return UUID(decode_token(encoded_token)["jti"])


def load_account(request: Request) -> Account | None:
    try:
        token_id = decode_token_id(request)
    except (JWTExtendedException, PyJWTError):
        return None
    return find_account_by_token(token_id)


login_manager = LoginManager()
login_manager.request_loader(load_account)
