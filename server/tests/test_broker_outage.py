"""The broker fails after the rate limit has passed. integration_tests stops a real Redis."""

import socket

import pytest

from aisleway.config import load_config
from dev.app import WITHOUT_REDIS
from dev.environment import LOOPBACK_HOST
from tests.support import EMAIL, get_error


@pytest.fixture
def config_overrides(monkeypatch):
    # A bound port that is not listening refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        monkeypatch.setenv("REDIS_URL", "redis://{}:{}".format(*reserved_socket.getsockname()))
        yield WITHOUT_REDIS | {"CELERY": load_config()["CELERY"]}


def test_unsent_codes_are_503_and_do_not_count_toward_the_hourly_limit(client):
    errors = {get_error(client.request_code(EMAIL)) for _ in range(6)}

    assert errors == {(503, "serviceUnavailable")}
