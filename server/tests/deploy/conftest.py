import psycopg
import pytest

from dev.databases import create_temporary_database


@pytest.fixture
def empty_database_url(database_url):
    """The address of a second database, without tables."""
    with create_temporary_database(database_url) as url:
        with psycopg.connect(url) as connection:
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        yield url
