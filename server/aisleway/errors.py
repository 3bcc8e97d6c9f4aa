"""Error codes, and the mapping of every exception to the one JSON error shape."""

from collections.abc import Iterator
from enum import StrEnum
from typing import Any

from flask import Flask, Response, current_app, jsonify
from kombu.exceptions import OperationalError as BrokerError
from marshmallow import Schema, ValidationError, fields
from redis import RedisError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformedRequest"
    CODE_INCORRECT = "codeIncorrect"
    CODE_EXPIRED = "codeExpired"
    UNAUTHORIZED = "unauthorized"
    AUTHOR_BANNED = "authorBanned"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    TOO_MANY_LAYOUTS = "tooManyLayouts"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    UNSUPPORTED_MEDIA_TYPE = "unsupportedMediaType"
    VALIDATION_FAILED = "validationFailed"
    RATE_LIMITED = "rateLimited"
    TOO_MANY_CODES = "tooManyCodes"
    TOO_MANY_ATTEMPTS = "tooManyAttempts"
    SIGN_IN_LOCKED = "signInLocked"
    INTERNAL_ERROR = "internalError"
    SERVICE_UNAVAILABLE = "serviceUnavailable"


# The first code of each status is the generic one, used for Werkzeug's exceptions.
CODES_BY_STATUS = {
    400: [ErrorCode.MALFORMED_REQUEST, ErrorCode.CODE_INCORRECT, ErrorCode.CODE_EXPIRED],
    401: [ErrorCode.UNAUTHORIZED],
    403: [ErrorCode.AUTHOR_BANNED],
    404: [ErrorCode.NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [ErrorCode.TOO_MANY_LAYOUTS],
    413: [ErrorCode.PAYLOAD_TOO_LARGE],
    415: [ErrorCode.UNSUPPORTED_MEDIA_TYPE],
    422: [ErrorCode.VALIDATION_FAILED],
    429: [
        ErrorCode.RATE_LIMITED,
        ErrorCode.TOO_MANY_CODES,
        ErrorCode.TOO_MANY_ATTEMPTS,
        ErrorCode.SIGN_IN_LOCKED,
    ],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.SERVICE_UNAVAILABLE],
}
STATUS_BY_CODE = {code: status for status, codes in CODES_BY_STATUS.items() for code in codes}


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class ErrorSchema(Schema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True, metadata={"description": "For developers, not users."})
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        required=True,
        data_key="fieldErrors",
        metadata={"description": "Messages by field name; empty unless `validationFailed`."},
    )


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield marshmallow's nested messages under dotted paths, such as `aisles.0.color`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), messages


def create_error_response(
    code: ErrorCode, message: str, field_errors: dict[str, list[str]] | None = None
) -> Response:
    body = {"code": code, "message": message, "field_errors": field_errors or {}}
    response = jsonify(ErrorSchema().dump(body))
    response.status_code = STATUS_BY_CODE[code]
    if code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def handle_api_error(error: ApiError) -> Response:
    return create_error_response(error.code, str(error))


def handle_validation_error(error: ValidationError) -> Response:
    field_errors = dict(flatten_messages(error.normalized_messages()))
    return create_error_response(ErrorCode.VALIDATION_FAILED, "See fieldErrors.", field_errors)


def handle_http_exception(error: HTTPException) -> Response:
    code = CODES_BY_STATUS.get(error.code or 500, CODES_BY_STATUS[400])[0]
    response = create_error_response(code, error.description or error.name)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_outage(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL or Redis is unavailable: %r", error)
    return create_error_response(
        ErrorCode.SERVICE_UNAVAILABLE, "A backing service is unavailable; retry later."
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_type in (DatabaseError, PoolTimeoutError, RedisError, BrokerError):
        app.register_error_handler(error_type, handle_outage)
