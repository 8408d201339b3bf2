from html import unescape
from urllib.robotparser import RobotFileParser

import pytest

from atajo.core.clock import get_current_time
from atajo.core.i18n import Locale, translate
from tests.factories import create_link


@pytest.mark.parametrize(
    ("column", "catalog_name"),
    [
        ("deleted_at", "deleted"),
        ("moderated_at", "disabled"),
        ("expires_at", "expired"),
        ("paused_at", "paused"),
    ],
)
def test_page_names_the_state_of_the_link(client, session, member, column, catalog_name):
    link = create_link(session, member, **{column: get_current_time()})

    page = unescape(client.get(f"/{link.slug}").text)

    assert translate(Locale.EN, f"notice.{catalog_name}.title") in page


@pytest.mark.parametrize("locale", Locale)
def test_page_follows_accept_language(client, locale):
    page = unescape(client.get("/unknown", headers={"Accept-Language": locale}).text)

    assert translate(locale, "notice.not_found.title") in page


def test_page_forbids_scripts(client):
    policy = client.get("/unknown").headers["content-security-policy"]

    assert policy.startswith("default-src 'none'")


def test_root_path_has_the_home_page(client):
    assert translate(Locale.EN, "notice.home.title") in client.get("/").raise_for_status().text


@pytest.mark.parametrize(("path", "is_allowed"), [("/menu", True), ("/api/explore", False)])
def test_robots_file_allows_short_links_but_not_the_api(client, path, is_allowed):
    parser = RobotFileParser()
    parser.parse(client.get("/robots.txt").text.splitlines())

    assert parser.can_fetch("Twitterbot", path) is is_allowed
