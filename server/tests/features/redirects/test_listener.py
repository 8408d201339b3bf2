import pytest
from sqlalchemy import text

from atajo.core.notifications import notify_all_links_changed, notify_link_changed
from tests.factories import create_link, save_row
from tests.waiting import wait_until

NEW_URL = "https://example.org/new"

TERMINATE_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
""")


@pytest.fixture
def stale_link(client, session, member):
    """A cached link whose row has changed without a notification."""
    link = create_link(session, member, slug="menu")
    client.get("/menu")
    link.long_url = NEW_URL
    return save_row(session, link)


def has_new_url(client):
    return client.get("/menu").headers.get("location") == NEW_URL


def test_cached_link_is_not_read_again(client, stale_link):
    assert not has_new_url(client)


def test_link_notification_evicts_the_link(client, session, stale_link):
    notify_link_changed(session, stale_link.domain, stale_link.slug)
    session.commit()

    assert wait_until(lambda: has_new_url(client))


def test_all_links_notification_clears_the_cache(client, session, stale_link):
    notify_all_links_changed(session)
    session.commit()

    assert wait_until(lambda: has_new_url(client))


def test_reconnecting_clears_the_cache(client, session, stale_link):
    session.exec(TERMINATE_CONNECTIONS)

    assert wait_until(lambda: has_new_url(client))


def test_lookup_replaces_a_closed_connection(client, session, member, stale_link):
    link = create_link(session, member)
    session.exec(TERMINATE_CONNECTIONS)

    assert client.get(f"/{link.slug}").status_code == 302
