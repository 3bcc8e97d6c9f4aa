"""flask-smorest, adapted to this API's request parsing, errors and OpenAPI conventions."""

from collections.abc import Callable
from typing import Any, NoReturn

import flask_smorest
from flask import Flask, Request
from flask_login import login_required
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from aisleway.errors import ErrorSchema, register_error_handlers

# A 128 KiB layoutJson grows at most threefold when it is escaped as a JSON string.
MAX_JSON_BYTES = 400 * 1024


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        req.max_content_length = MAX_JSON_BYTES
        try:
            return req.get_json()
        except RecursionError:
            raise BadRequest("The JSON body is nested too deeply.") from None

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their one location, such as "json" or "query".
        [messages] = error.messages_dict.values()
        raise ValidationError(messages)


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def require_token(self, view: Callable[..., Any]) -> Any:
        """Decorate `view` so that it needs a bearer token, and document that it does."""
        return self.doc(security=[{"bearerToken": []}])(login_required(view))


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema

    def __init__(self, app: Flask) -> None:
        super().__init__(app)
        self.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
        register_error_handlers(app)
