from concurrent.futures import ThreadPoolExecutor

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from atajo.core.database import create_database_engine
from atajo.core.migrations import create_alembic_config, upgrade_database
from atajo.models import load_metadata
from tests.factories import create_link
from tests.waiting import wait_until

# The schema version of each release, as CHANGELOG.md lists them.
RELEASED_REVISIONS = ["0008"]
SELECT_LINKS = text("SELECT owner_id, domain, slug, long_url, title, search_text FROM links")
COUNT_BLOCKED_LOCKS = text("""
    SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE NOT granted AND datname = current_database()
""")


@pytest.fixture(params=RELEASED_REVISIONS)
def released_engine(request, empty_database_url):
    engine = create_database_engine(empty_database_url, pool_size=2)
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), request.param)
    yield engine
    engine.dispose()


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


def test_upgrade_does_not_deadlock_with_a_request_that_reads_and_then_writes(released_engine):
    with ThreadPoolExecutor() as executor, released_engine.begin() as connection:
        connection.execute(SELECT_LINKS)
        upgrade = executor.submit(upgrade_database, released_engine)
        wait_until(lambda: upgrade.done() or connection.scalar(COUNT_BLOCKED_LOCKS))

        connection.execute(text("UPDATE links SET title = 'Menu'"))

    assert upgrade.exception() is None
