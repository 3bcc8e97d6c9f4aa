import os

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from aisleway import create_app
from aisleway.extensions import db
from dev.app import WITHOUT_REDIS
from dev.environment import create_temporary_database


@pytest.fixture(autouse=True)
def use_empty_database():
    with (
        create_temporary_database(os.environ["DATABASE_URL"]) as database_url,
        create_app(WITHOUT_REDIS | {"SQLALCHEMY_DATABASE_URI": database_url}).app_context(),
    ):
        yield
        db.engine.dispose()


def test_downgrade_removes_every_table():
    upgrade()
    downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_schema_matches_the_models_after_going_up_down_and_up():
    upgrade()
    downgrade(revision="base")
    upgrade()

    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, db.metadata) == []
