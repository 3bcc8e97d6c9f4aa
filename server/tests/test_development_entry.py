import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from uuid import uuid4

import httpx
import pytest

from dev.client import LONDON, WORLD, connect_socket
from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY, find_free_port
from dev.samples import SAMPLE_STORES, load_samples


@contextmanager
def run_entry(**settings):
    address = {"API_HOST": LOOPBACK_HOST, "API_PORT": str(find_free_port())}
    with subprocess.Popen(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | address | settings,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def read_printed_url(process):
    return process.stdout.readline().removeprefix("Community API:").strip()


@pytest.fixture(scope="module")
def entry_client():
    with (
        run_entry() as process,
        httpx.Client(base_url=read_printed_url(process), timeout=None, trust_env=False) as client,
    ):
        yield client


def test_inbox_lists_the_newest_code_first(entry_client):
    body = {"email": f"{uuid4()}@example.com"}
    entry_client.post("/auth/codes", json=body)
    entry_client.post("/auth/codes", json=body)

    newest, _oldest = entry_client.get("/dev/inbox", params=body).json()

    response = entry_client.post("/auth/tokens", json=body | {"code": newest["subject"][:6]})
    assert response.status_code == 201


def test_entry_allows_the_origin_of_the_preview(entry_client):
    response = entry_client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:5173"


def test_entry_serves_websockets(entry_client):
    with connect_socket(str(entry_client.base_url), WORLD) as socket:
        assert socket.call("watchArea", LONDON) is True


def test_interrupt_stops_the_entry_silently_with_a_socket_open():
    with run_entry() as process, connect_socket(read_printed_url(process), WORLD):
        process.send_signal(signal.SIGINT)

        assert (process.stdout.read(), process.wait()) == ("", 0)


def test_unreachable_database_gives_one_line(tmp_path):
    with run_entry(DATABASE_URL=f"postgresql:///aisleway?host={tmp_path}") as process:
        [line] = process.stdout.readlines()

    assert line.startswith("Cannot connect to PostgreSQL")


def test_loading_samples_twice_adds_each_once(app, client):
    app.test_cli_runner().invoke(load_samples, catch_exceptions=False)
    app.test_cli_runner().invoke(load_samples, catch_exceptions=False)

    assert len(client.search_layouts(WORLD)["layouts"]) == len(SAMPLE_STORES)
