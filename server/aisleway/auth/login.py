"""Flask-Login's `current_user`, loaded from a Flask-JWT-Extended bearer token."""

from uuid import UUID

from flask import Request
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_login import LoginManager
from jwt import PyJWTError

from aisleway.auth.models import Account
from aisleway.auth.service import find_account_by_token


def get_current_token_id() -> UUID:
    return UUID(get_jwt()["jti"])


def load_account(_request: Request) -> Account | None:
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError):
        return None
    return find_account_by_token(get_current_token_id())


login_manager = LoginManager()
login_manager.request_loader(load_account)
