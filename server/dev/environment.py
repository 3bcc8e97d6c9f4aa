"""Settings, ports and databases for development and tests."""

import socket
from pathlib import Path

from dotenv import load_dotenv
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"


def load_development_settings() -> None:
    load_dotenv(SERVER_DIRECTORY / ".env")
    load_dotenv(SERVER_DIRECTORY / ".env.example")


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    try:
        with engine.connect() as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if not connection.scalar(query, {"name": url.database}):
                quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
                connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    except OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set its URL in server/.env."
        ) from None


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])
