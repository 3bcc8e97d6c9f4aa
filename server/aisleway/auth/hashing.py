"""Keyed hashes, which cannot be reversed by enumeration without HASH_KEY."""

import hmac
from uuid import UUID

from flask import current_app


def compute_keyed_hash(message: str) -> bytes:
    return hmac.digest(current_app.config["HASH_KEY"].encode(), message.encode(), "sha256")


def hash_email(email: str) -> bytes:
    return compute_keyed_hash(f"email:{email}")


def hash_code(code_id: UUID, code: str) -> bytes:
    return compute_keyed_hash(f"code:{code_id}:{code}")
