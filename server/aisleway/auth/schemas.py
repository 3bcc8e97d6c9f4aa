import re
from typing import Any

from marshmallow import fields, validate

from aisleway.fields import CamelCaseSchema, NormalizedText, Timestamp
from aisleway.text import fold_case


class EmailAddress(NormalizedText, fields.Email):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).lower()


class Digits(NormalizedText):
    """Accepts digits as they are typed or pasted: grouped, or full-width."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return re.sub(r"[ -]", "", fold_case(super()._deserialize(*args, **kwargs)))


class CodeRequestSchema(CamelCaseSchema):
    email = EmailAddress(
        required=True,
        validate=[
            validate.Length(max=254),
            # Flask-Mail cannot deliver to a quoted or non-ASCII local part.
            validate.Regexp(
                r"^[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]+@",
                error="The part before @ must be unquoted ASCII.",
            ),
        ],
        metadata={"description": "Case and outer spaces are ignored."},
    )


class CodeReceiptSchema(CamelCaseSchema):
    expires_in_seconds = fields.Integer(required=True)


class TokenRequestSchema(CodeRequestSchema):
    code = Digits(
        required=True, validate=validate.Regexp(r"^[0-9]{6}$", error="Must be six digits.")
    )


class IssuedTokenSchema(CamelCaseSchema):
    token = fields.String(required=True)
    author_id = fields.UUID(required=True)
    expires_at = Timestamp(required=True)
