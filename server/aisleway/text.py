"""Text normalization, equivalent to the app's src/shared/lib/text.ts."""

import re
import unicodedata

# Soft hyphen, zero-width space, direction marks, word joiner, byte-order mark.
INVISIBLE_CHARACTERS = re.compile(r"[\u00ad\u200b\u200e\u200f\u2060\ufeff]")

# JavaScript's \s, which is Python's without U+001C to U+001F and U+0085.
WHITESPACE = re.compile(r"[^\S\x1c-\x1f\x85]+")

CURLY_APOSTROPHES = re.compile(r"[\u2018\u2019]")


def normalize_text(text: str) -> str:
    """Compose Unicode, drop invisible characters, and collapse whitespace."""
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return WHITESPACE.sub(" ", visible_text).strip(" ")


def fold_case(text: str) -> str:
    """Return the form in which names are compared. Accents are kept."""
    normalized_text = normalize_text(unicodedata.normalize("NFKC", text))
    # str.casefold() would disagree with the app on the dotless i and the capital sharp s.
    return CURLY_APOSTROPHES.sub("'", normalized_text).upper().lower()
