import os
from datetime import UTC, datetime
from threading import Thread

import pytest
from flask_migrate import upgrade
from werkzeug.serving import make_server

from aisleway import create_app
from aisleway.extensions import db
from dev.app import WITHOUT_REDIS
from dev.client import ApiClient
from dev.environment import LOOPBACK_HOST, create_database_if_missing, load_development_settings
from dev.smtp_sink import SmtpSink
from tests.support import AUTHOR_EMAIL


@pytest.fixture(scope="session", autouse=True)
def configure_test_database():
    load_development_settings()
    os.environ["DATABASE_URL"] = os.environ["TEST_DATABASE_URL"]
    create_database_if_missing(os.environ["DATABASE_URL"])
    with create_app(WITHOUT_REDIS).app_context():
        upgrade()
        db.engine.dispose()


@pytest.fixture
def smtp_sink(monkeypatch):
    sink = SmtpSink()
    for name, value in sink.get_settings().items():
        monkeypatch.setenv(name, value)
    with sink.serve():
        yield sink


@pytest.fixture
def config_overrides():
    return WITHOUT_REDIS


@pytest.fixture
def app(smtp_sink, config_overrides):
    app = create_app(config_overrides | {"SOCKETIO_ASYNC_MODE": "threading"})
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    yield app
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def base_url(app):
    server = make_server(LOOPBACK_HOST, 0, app, threaded=True)
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    yield f"http://{LOOPBACK_HOST}:{server.port}"
    server.shutdown()
    thread.join()


@pytest.fixture
def client(base_url, smtp_sink):
    with ApiClient(base_url, smtp_sink) as client:
        yield client


@pytest.fixture
def author(base_url, smtp_sink):
    with ApiClient(base_url, smtp_sink) as client:
        client.sign_in(AUTHOR_EMAIL)
        yield client


@pytest.fixture
def other_author(base_url, smtp_sink):
    with ApiClient(base_url, smtp_sink) as client:
        client.sign_in("other-author@example.com")
        yield client


@pytest.fixture
def record(author):
    return author.publish_layout().raise_for_status().json()


@pytest.fixture
def record_id(record):
    return record["recordId"]


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(datetime.now(UTC) + duration)


@pytest.fixture
def run_moderation(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["moderation", *arguments])
