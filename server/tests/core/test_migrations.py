import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from atajo.core.migrations import create_alembic_config
from atajo.models import load_metadata
from tests.factories import create_link

# The schema version of each release, as CHANGELOG.md lists them.
RELEASED_REVISIONS = ["0008"]
SELECT_LINKS = text("SELECT owner_id, domain, slug, long_url, title, search_text FROM links")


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


@pytest.mark.parametrize("revision", RELEASED_REVISIONS)
def test_upgrade_from_a_release_keeps_its_links(engine, session, member, revision):
    create_link(session, member, title="Menú")
    with engine.connect() as connection, connection.begin() as transaction:
        config = create_alembic_config(connection)
        command.downgrade(config, revision)
        released_row = connection.execute(SELECT_LINKS).one()

        command.upgrade(config, "head")

        upgraded_row = connection.execute(SELECT_LINKS).one()
        transaction.rollback()

    assert upgraded_row == released_row
