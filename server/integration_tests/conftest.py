"""Redis, a Celery worker and two gunicorn workers. Needs `redis-server` on PATH."""

from contextlib import ExitStack
from uuid import uuid4

import pytest

from dev.client import ApiClient
from dev.deployment import create_deployment


@pytest.fixture(scope="module")
def redis_stack():
    """Owns the Redis process, so that closing it starts an outage."""
    return ExitStack()


@pytest.fixture(scope="module")
def deployment(redis_stack):
    with create_deployment() as deployment, deployment.smtp_sink.serve(), redis_stack:
        redis_stack.enter_context(deployment.run_redis())
        with deployment.run_gunicorn(), deployment.run_celery_worker():
            yield deployment


@pytest.fixture
def email():
    return f"{uuid4()}@example.com"


@pytest.fixture
def client(deployment):
    with ApiClient(deployment.base_url, deployment.smtp_sink) as client:
        # A kept-alive connection would stay with one gunicorn worker.
        client.headers["Connection"] = "close"
        yield client


@pytest.fixture
def author(client):
    client.sign_in(f"{uuid4()}@example.com")
    return client


@pytest.fixture
def record(author):
    return author.publish_layout().raise_for_status().json()
