"""Development and test databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from ghalla.database import CONNECT_TIMEOUT_SECONDS
from ghalla.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/ghalla_dev"


class DatabaseUnavailableError(Exception):
    """The message is one line that names the address and the cause."""


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def prepare_database(database_url: str) -> None:
    """Create the database of database_url if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database, and drop it afterwards."""
    name = f"ghalla_test_{uuid4().hex}"
    database_url = _replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            _replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseUnavailableError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({cause}). "
            "Start it, or set DATABASE_URL."
        ) from None
