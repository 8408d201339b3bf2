"""Fixtures of all tests. A module overrides `settings` or `adapters` to vary the application."""

import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlmodel import Session

from atajo.core.clock import get_current_time
from atajo.core.database import create_database_engine
from atajo.main import create_app
from atajo.models import load_metadata
from dev.databases import (
    connect_to_server,
    create_temporary_database,
    describe_connection_error,
    get_database_url,
)
from dev.fakes.container import create_fake_adapters
from dev.settings import create_dev_settings
from tests.factories import SHORT_BASE_URL, create_auth_headers, create_user

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    try:
        connect_to_server(get_database_url()).close()
    except psycopg.Error as error:
        pytest.exit(describe_connection_error(error))
    with create_temporary_database(get_database_url()) as database_url:
        yield database_url


@pytest.fixture(scope="session")
def engine(migrated_database_url):
    engine = create_database_engine(migrated_database_url, pool_size=5)
    yield engine
    engine.dispose()


@pytest.fixture
def database_url(migrated_database_url, engine):
    """The address of a migrated database without rows."""
    with engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def empty_database_url(database_url):
    """The address of a second database, without tables."""
    with create_temporary_database(database_url) as url:
        with psycopg.connect(url) as connection:
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        yield url


@pytest.fixture
def session(database_url, engine):
    """The test's own session. Call `session.refresh(row)` to see what a request changed."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_url):
    return create_dev_settings(database_url, SHORT_BASE_URL)


@pytest.fixture
def frozen_clock(time_machine):
    """Stops the time, so that a test cannot span two rate-limit windows."""
    time_machine.move_to(get_current_time(), tick=False)


@pytest.fixture
def adapters():
    return create_fake_adapters()


@pytest.fixture
def app(settings, adapters):
    app = create_app(settings, adapters)
    yield app
    app.state.context.engine.dispose()


@pytest.fixture
def context(app):
    """What a job function takes."""
    return app.state.context


@pytest.fixture
def client(app):
    """A guest or a visitor. Redirects are not followed."""
    with TestClient(app, base_url=SHORT_BASE_URL, follow_redirects=False) as client:
        yield client


@pytest.fixture
def member(session):
    return create_user(session)


@pytest.fixture
def member_client(client, session, settings, member):
    """`client`, signed in as `member`."""
    client.headers.update(create_auth_headers(session, settings, member))
    return client
