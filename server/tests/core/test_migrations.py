from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from atajo.core.migrations import create_alembic_config
from atajo.models import load_metadata


def test_migrations_produce_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


def test_downgrade_to_base_drops_every_table(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        command.downgrade(create_alembic_config(connection), "base")
        table_names = inspect(connection).get_table_names()
        transaction.rollback()

    assert table_names == ["alembic_version"]
