from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlmodel import select

from atajo.core.clock import get_current_time
from atajo.core.service_hosts import record_service_host
from atajo.models.click import Click
from atajo.models.moderation import BlockedHost
from tests.click_helpers import BROWSER_HEADERS, count_clicks, create_ip_range
from tests.factories import (
    SHORT_BASE_URL,
    create_link,
    create_user,
    create_verified_domain,
    save_row,
)
from tests.waiting import wait_until

LONG_URL = "https://example.com/a%20b?key=x%2fy&flag&list=[1]|{2}#12"
FALLBACK_URL = "https://example.org/closed"
PAST_TIME = get_current_time() - timedelta(days=1)


@pytest.fixture
def link(session, member):
    return create_link(session, member, slug="menu", long_url=LONG_URL)


def visit_and_shut_down(app, path, headers, method="GET", address="203.0.113.7"):
    """Shutdown stores the buffer, so the database then has every click that counted."""
    options = {"follow_redirects": False, "client": (address, 1)}
    with TestClient(app, SHORT_BASE_URL, **options) as client:
        return client.request(method, path, headers=headers)


@pytest.mark.parametrize(
    "path",
    [
        *("/menu", "/menu/", "/menu.", "/menu)", "/menu).", "/menu,", "/menu!", "/menu%20"),
        *("/menu%3E", "/menu%22", "/menu。", "/menu%E2%80%8F", "/menu?fbclid=1", "/menu?qr=1"),
    ],
)
def test_redirect_sends_exactly_the_long_url(client, link, path):
    response = client.get(path)

    assert (response.status_code, response.headers["location"]) == (302, LONG_URL)


@pytest.mark.parametrize(
    "path",
    [
        "/Menu",
        "/menu-",
        "/menu/more",
        "/menu.html",
        "/menu%E9",
        "/menu%00",
        "/docs",
        "/" + "m" * 999,
    ],
)
def test_unknown_slug_gets_the_404_page(client, link, path):
    response = client.get(path)

    assert (response.status_code, response.headers["content-type"][:9]) == (404, "text/html")


@pytest.mark.parametrize("path", ["/menu", "/unknown", "/deleted"])
def test_response_is_not_cacheable(client, session, member, link, path):
    create_link(session, member, slug="deleted", deleted_at=PAST_TIME)

    assert client.get(path).headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    "host",
    ["ATAJO.Example", "atajo.example:443", "atajo.example.", "localhost:8000", "[::1]", "10.0.0.5"],
)
def test_redirect_accepts_each_spelling_of_a_service_host(client, link, host):
    assert client.get("/menu", headers={"Host": host}).status_code == 302


def test_unknown_host_does_not_reach_the_default_domain(client, link):
    assert client.get("https://unknown.example/menu").status_code == 404


def test_redirect_works_on_a_previous_service_host(app, session, link):
    record_service_host(session, "old.example")

    assert visit_and_shut_down(app, "/menu", {"Host": "old.example"}).status_code == 302


def test_redirect_works_on_a_service_host_that_another_server_adds(client, session, link):
    record_service_host(session, "new.example")

    assert wait_until(lambda: client.get("https://new.example/menu").status_code == 302)


def test_same_slug_on_a_custom_host_is_another_link(client, session, member, link):
    domain = create_verified_domain(session, member)
    custom_link = create_link(session, member, slug="menu", domain=domain.hostname)
    client.get("/menu")

    response = client.get(f"https://{domain.hostname}/menu")

    assert response.headers["location"] == custom_link.long_url


@pytest.mark.parametrize(
    ("column", "expected_status"),
    [("deleted_at", 410), ("moderated_at", 410), ("expires_at", 410), ("paused_at", 404)],
)
def test_unavailable_link_does_not_redirect(client, session, member, column, expected_status):
    link = create_link(session, member, **{column: PAST_TIME})

    assert client.get(f"/{link.slug}").status_code == expected_status


@pytest.mark.parametrize("column", ["deletion_requested_at", "suspended_at"])
def test_link_of_unavailable_owner_answers_410(client, session, column):
    link = create_link(session, create_user(session, **{column: PAST_TIME}))

    assert client.get(f"/{link.slug}").status_code == 410


def test_link_to_blocked_host_answers_410(client, session, link):
    save_row(session, BlockedHost(hostname="example.com"))

    assert client.get("/menu").status_code == 410


@pytest.mark.parametrize("column", ["paused_at", "expires_at"])
def test_paused_or_expired_link_redirects_to_its_fallback(client, session, member, column):
    link = create_link(session, member, fallback_url=FALLBACK_URL, **{column: PAST_TIME})

    assert client.get(f"/{link.slug}").headers["location"] == FALLBACK_URL


@pytest.mark.parametrize("column", ["deleted_at", "moderated_at"])
def test_removed_link_ignores_its_fallback(client, session, member, column):
    columns = {"paused_at": PAST_TIME, column: PAST_TIME}
    link = create_link(session, member, fallback_url=FALLBACK_URL, **columns)

    assert client.get(f"/{link.slug}").status_code == 410


def test_cached_link_expires(client, session, member):
    link = create_link(session, member, expires_at=get_current_time() + timedelta(hours=1))
    client.get(f"/{link.slug}")

    with time_machine.travel(link.expires_at):
        assert client.get(f"/{link.slug}").status_code == 410


def test_unknown_slug_is_not_cached(client, session, member):
    client.get("/later")
    create_link(session, member, slug="later")

    assert client.get("/later").status_code == 302


def test_redirect_stores_the_attributes_of_the_click(app, session, link):
    create_ip_range(session, "203.0.113.0", "203.0.113.255")
    headers = {**BROWSER_HEADERS, "Referer": "https://t.co/abc"}

    visit_and_shut_down(app, "/menu?qr=1", headers, address="::ffff:203.0.113.7")

    columns = (Click.city, Click.referrer_host, Click.device_type, Click.click_source)
    assert session.exec(select(*columns)).one() == ("Quito", "t.co", "ios", "qr")


@pytest.mark.parametrize(
    ("method", "headers"), [("HEAD", BROWSER_HEADERS), ("GET", {"User-Agent": "curl/8"})]
)
def test_uncounted_request_is_still_redirected(app, session, link, method, headers):
    response = visit_and_shut_down(app, "/menu", headers, method)

    assert (response.status_code, count_clicks(session)) == (302, 0)


@pytest.mark.parametrize(("fallback_url", "expected_count"), [(FALLBACK_URL, 1), (None, 0)])
def test_paused_link_counts_only_a_redirect(app, session, member, fallback_url, expected_count):
    link = create_link(session, member, paused_at=PAST_TIME, fallback_url=fallback_url)

    visit_and_shut_down(app, f"/{link.slug}", BROWSER_HEADERS)

    assert count_clicks(session) == expected_count
