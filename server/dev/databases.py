"""Creates databases on the PostgreSQL server in DATABASE_URL, for development and tests."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from atajo.core.database import DATABASE_TIMEOUT_SECONDS, create_database_engine
from atajo.core.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///atajo"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def describe_connection_error(error: psycopg.Error) -> str:
    return (
        f"Cannot use PostgreSQL: {str(error).splitlines()[0]}\n"
        "Start PostgreSQL 15 or later, and set DATABASE_URL to a role that may create databases, "
        "such as postgresql://user:password@localhost/atajo."
    )


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, since the one in `database_url` may not exist."""
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=DATABASE_TIMEOUT_SECONDS
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    engine = create_database_engine(database_url, pool_size=1)
    try:
        upgrade_database(engine)
    finally:
        engine.dispose()


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, migrated database beside `server_url`, then drop it."""
    name = f"atajo_temporary_{secrets.token_hex(6)}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
