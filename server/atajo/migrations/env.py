"""Alembic's entry point: uses the caller's connection, or else connects to DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import Connection

from atajo.core.database import create_database_engine
from atajo.models import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=load_metadata(), transaction_per_migration=True
    )
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(os.environ["DATABASE_URL"], pool_size=1).connect() as connection:
        run_migrations(connection)
