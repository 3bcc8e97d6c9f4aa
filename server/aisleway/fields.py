"""The marshmallow base schema and fields that all packages share."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, ValidationError, fields

from aisleway.text import normalize_text

# PostgreSQL cannot store NUL or a lone surrogate, and the other control characters could drive a
# moderator's terminal.
UNSUPPORTED_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")

# Unicode normalization is quadratic in a run of combining marks, so its input is bounded.
MAX_RAW_TEXT_LENGTH = 2000


class CamelCaseSchema(Schema):
    """Exposes snake_case attributes as camelCase keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))


class NormalizedText(fields.String):
    """Text that a user typed. Validators see it after `normalize_text`."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        raw_text = super()._deserialize(*args, **kwargs)
        if len(raw_text) > MAX_RAW_TEXT_LENGTH:
            raise ValidationError(f"Longer than {MAX_RAW_TEXT_LENGTH} characters.")
        text = normalize_text(raw_text)
        if UNSUPPORTED_CHARACTERS.search(text):
            raise ValidationError("Must not contain control characters or lone surrogates.")
        return text


class Timestamp(fields.DateTime):
    """Serializes as UTC in whole seconds, such as 2025-01-05T10:00:00Z."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return f"{value.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}" if value else None
