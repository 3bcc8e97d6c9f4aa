import socket
from contextlib import contextmanager

import pytest

from dev.client import LONDON
from dev.environment import LOOPBACK_HOST
from integration_tests.support import (
    connect_to_first_worker,
    get_worker_pids,
    suspend_process,
    wait_for_subscription,
)
from tests.support import EMAIL, get_error, receive_change


@pytest.fixture
def stop_redis(deployment, redis_stack):
    @contextmanager
    def stop_redis():
        redis_stack.close()
        try:
            yield
        finally:
            redis_stack.enter_context(deployment.run_redis())

    return stop_redis


def test_calls_that_need_redis_are_503(author, record, stop_redis):
    with stop_redis():
        responses = [
            author.request_code(EMAIL),
            author.exchange_code(EMAIL, "123456"),
            author.publish_layout(),
            author.report_layout(record["recordId"]),
        ]

    assert set(map(get_error, responses)) == {(503, "serviceUnavailable")}


def test_call_is_503_when_redis_does_not_answer(deployment, client, stop_redis):
    with stop_redis(), socket.create_server((LOOPBACK_HOST, deployment.redis_port)):
        assert get_error(client.request_code(EMAIL)) == (503, "serviceUnavailable")


def test_browsing_works_without_redis(client, record, stop_redis):
    with stop_redis():
        assert record in client.search_layouts(LONDON)["layouts"]
        assert client.get(f"/layouts/{record['recordId']}").json() == record


def test_unpublishing_works_without_redis(author, record, stop_redis):
    with stop_redis():
        assert author.delete(f"/layouts/{record['recordId']}").status_code == 204


def test_sign_in_recovers_when_redis_returns(client, email, stop_redis):
    with stop_redis():
        client.request_code(email)

    assert client.exchange_code(email, client.obtain_code(email)).status_code == 201


def test_live_updates_recover_when_redis_returns(deployment, author, stop_redis):
    first_pid, _second_pid = get_worker_pids(deployment)
    with connect_to_first_worker(deployment) as map_socket:
        with stop_redis():
            author.publish_layout()
        wait_for_subscription(deployment)

        with suspend_process(first_pid):
            record = author.publish_layout().json()

        assert receive_change(map_socket) == ("published", record["recordId"])
