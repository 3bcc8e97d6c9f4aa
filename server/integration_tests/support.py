import os
import re
import signal
from contextlib import ExitStack, contextmanager

from redis import Redis

from dev.client import LONDON, TIMEOUT_SECONDS, connect_socket
from dev.polling import wait_until


def get_worker_pids(deployment):
    log = deployment.read_log("gunicorn")
    return [int(pid) for pid in re.findall(r"Booting worker with pid: (\d+)", log)]


@contextmanager
def suspend_process(pid):
    os.kill(pid, signal.SIGSTOP)
    try:
        yield
    finally:
        os.kill(pid, signal.SIGCONT)


def wait_for_subscription(deployment):
    """Wait until the one worker that has served a socket subscribes to Socket.IO's channel."""
    with Redis.from_url(deployment.environment["REDIS_URL"]) as redis:
        wait_until(lambda: redis.pubsub_channels("socketio"))


@contextmanager
def connect_to_first_worker(deployment):
    _first_pid, second_pid = get_worker_pids(deployment)
    with ExitStack() as stack:
        with suspend_process(second_pid):
            socket = stack.enter_context(
                connect_socket(deployment.base_url, LONDON, request_timeout=TIMEOUT_SECONDS)
            )
        wait_for_subscription(deployment)
        yield socket
