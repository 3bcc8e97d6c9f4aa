import os
import socket

import pytest
from sqlalchemy import make_url

from dev.app import WITHOUT_REDIS
from dev.client import LONDON
from dev.environment import LOOPBACK_HOST, connect_to_maintenance_database
from tests.database_proxy import DatabaseProxy
from tests.support import EMAIL, get_error


@pytest.fixture
def database_proxy():
    with connect_to_maintenance_database(os.environ["DATABASE_URL"]) as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    with DatabaseProxy(host, port) as proxy:
        yield proxy


@pytest.fixture
def config_overrides(database_proxy, monkeypatch):
    url = make_url(os.environ["DATABASE_URL"]).difference_update_query(["host", "port"])
    proxy_url = url.set(host=LOOPBACK_HOST, port=database_proxy.port)
    monkeypatch.setenv("DATABASE_URL", proxy_url.render_as_string(hide_password=False))
    return WITHOUT_REDIS


def test_health_is_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client: client.get("/health"),
        lambda client: client.get("/layouts", params=LONDON),
        lambda client: client.request_code(EMAIL),
        lambda client: client.publish_layout(),
    ],
    ids=["health", "search", "request code", "publish"],
)
def test_call_is_503_while_the_database_is_down(author, database_proxy, send_request):
    database_proxy.stop()

    assert get_error(send_request(author)) == (503, "serviceUnavailable")


def test_call_is_503_when_the_database_does_not_answer(client, database_proxy):
    database_proxy.stop()

    with socket.create_server((LOOPBACK_HOST, database_proxy.port)):
        assert get_error(client.get("/health")) == (503, "serviceUnavailable")


def test_calls_recover_when_the_database_returns(author, database_proxy):
    database_proxy.stop()
    author.publish_layout()
    database_proxy.start()

    assert author.publish_layout().status_code == 201


def test_restart_between_requests_fails_no_request(client, record, database_proxy):
    database_proxy.stop()
    database_proxy.start()

    assert client.search_layouts(LONDON)["layouts"] == [record]
