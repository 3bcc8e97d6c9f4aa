"""Entry point of gunicorn, Celery and the `flask` command in production."""

from aisleway import create_app
from aisleway.config import validate_secrets

app = create_app()
validate_secrets(app.config)
celery_app = app.extensions["celery"]
