"""Settings, ports and databases for development and tests."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from dotenv import load_dotenv
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"


def load_development_settings() -> None:
    load_dotenv(SERVER_DIRECTORY / ".env")
    load_dotenv(SERVER_DIRECTORY / ".env.example")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    try:
        return engine.connect()
    except OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set its URL in server/.env."
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


@contextmanager
def create_temporary_database(sibling_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `sibling_url`, then drop it."""
    name = f"aisleway_temporary_{uuid4().hex}"
    database_url = make_url(sibling_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
