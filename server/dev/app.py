"""The application with in-process stand-ins for Redis and the Celery worker."""

import os
from typing import Any

from flask import Flask
from flask_cors import CORS

import aisleway
from dev.environment import create_database_if_missing, load_development_settings
from dev.samples import load_samples

WITHOUT_REDIS: dict[str, Any] = {
    "CELERY": {"broker_url": "memory://", "task_always_eager": True},
    "RATELIMIT_STORAGE_URI": "memory://",
    "SOCKETIO_MESSAGE_QUEUE": None,
}

# Every development client shares one address.
RELAXED_IP_LIMITS = {"CODE_RATE_LIMIT": "1000/second", "TOKEN_RATE_LIMIT": "1000/second"}


def create_app() -> Flask:
    load_development_settings()
    create_database_if_missing(os.environ["DATABASE_URL"])
    app = aisleway.create_app(WITHOUT_REDIS | RELAXED_IP_LIMITS)
    CORS(app)
    app.cli.add_command(load_samples)
    return app
