"""Alembic environment; Flask-Migrate runs it inside an application context."""

from alembic import context

from aisleway.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        # The statement timeout that suits requests would cancel a long index build.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
