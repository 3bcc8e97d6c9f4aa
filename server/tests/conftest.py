import os

import pytest
from flask_migrate import upgrade

from aisleway import create_app
from aisleway.extensions import db
from dev.environment import create_database_if_missing, load_development_settings


@pytest.fixture(scope="session", autouse=True)
def configure_test_database():
    load_development_settings()
    os.environ["DATABASE_URL"] = os.environ["TEST_DATABASE_URL"]
    create_database_if_missing(os.environ["DATABASE_URL"])


@pytest.fixture
def app():
    app = create_app({"TESTING": True})
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()
