"""Flask configuration read from environment variables."""

import os
from typing import Any


def get_required_variable(name: str) -> str:
    value = os.environ.get(name)
    if not value:
        raise RuntimeError(f"Environment variable {name} is required; see .env.example.")
    return value


def load_config() -> dict[str, Any]:
    return {
        "API_TITLE": "Aisleway community API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "SQLALCHEMY_DATABASE_URI": get_required_variable("DATABASE_URL"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "connect_args": {"connect_timeout": 2},
        },
    }
