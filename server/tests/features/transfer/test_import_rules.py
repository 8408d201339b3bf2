import pytest

from atajo.core.clock import get_current_time
from atajo.features.transfer.csv_table import MAX_FILE_BYTES
from atajo.models.moderation import BlockedHost
from dev.settings import create_dev_settings
from tests.factories import (
    SHORT_BASE_URL,
    create_link,
    create_user,
    create_verified_domain,
    save_row,
)
from tests.features.transfer.uploads import (
    PRINTED_ROW,
    SHEET_HEADER,
    get_outcomes,
    import_lines,
    list_links,
    list_short_urls,
    post_file,
)


@pytest.fixture
def settings(database_url):
    return create_dev_settings(database_url, SHORT_BASE_URL, daily_link_limit=2)


@pytest.mark.parametrize("location", ["params", "data"])
def test_dry_run_creates_no_link(member_client, location):
    post_file(member_client, "example.org", **{location: {"dryRun": "true"}}).raise_for_status()

    assert list_links(member_client) == []


def test_dry_run_reports_the_outcomes_of_the_import(member_client):
    lines = ["a.example", "a.example", "b.example", "c.example"]
    preview = post_file(member_client, *lines, params={"dryRun": "true"}).json()

    assert get_outcomes(preview) == get_outcomes(import_lines(member_client, *lines))


def test_import_refuses_slug_of_another_member(member_client, session):
    create_link(session, create_user(session), slug="menu", long_url="https://example.org/menu")

    report = import_lines(member_client, SHEET_HEADER, PRINTED_ROW)

    assert get_outcomes(report) == [(2, "refused", "slug_taken")]


def test_import_refuses_slug_of_own_link_with_other_destination(member_client, session, member):
    create_link(session, member, slug="menu", long_url="https://example.org/other")

    report = import_lines(member_client, SHEET_HEADER, PRINTED_ROW)

    assert get_outcomes(report) == [(2, "refused", "slug_taken")]


def test_import_refuses_slug_of_deleted_link(member_client, session, member):
    url = "https://example.org/menu"
    create_link(session, member, slug="menu", long_url=url, deleted_at=get_current_time())

    report = import_lines(member_client, SHEET_HEADER, PRINTED_ROW)

    assert get_outcomes(report) == [(2, "refused", "slug_taken")]


def test_import_refuses_slug_of_earlier_row(member_client):
    report = import_lines(member_client, SHEET_HEADER, PRINTED_ROW, "bit.ly/menu,example.org/other")

    assert get_outcomes(report) == [(2, "created", None), (3, "refused", "slug_taken")]


def test_import_refuses_blocked_destination(member_client, session):
    save_row(session, BlockedHost(hostname="example.org"))

    report = import_lines(member_client, "https://login.example.org")

    assert get_outcomes(report) == [(1, "refused", "host_blocked")]


def test_import_refuses_blocked_fallback(member_client, session):
    save_row(session, BlockedHost(hostname="example.org"))

    report = import_lines(member_client, "URL,Fallback URL", "example.com,example.org")

    assert get_outcomes(report) == [(2, "refused", "host_blocked")]


def test_import_refuses_default_domain_rows_past_daily_limit(member_client):
    report = import_lines(member_client, "a.example", "b.example", "c.example")

    assert [row["reason"] for row in report["rows"]] == [None, None, "daily_limit_reached"]


def test_import_counts_toward_daily_limit(member_client):
    import_lines(member_client, "a.example", "b.example")

    assert member_client.post("/api/links", json={"longUrl": "c.example"}).status_code == 429


def test_import_exempts_verified_domain_from_daily_limit(member_client, session, member):
    create_verified_domain(session, member)
    rows = [f"go.example.com/{number},example.org/{number}" for number in range(3)]

    assert import_lines(member_client, SHEET_HEADER, *rows)["createdCount"] == 3


def test_import_ignores_domain_that_another_member_verified(member_client, session):
    create_verified_domain(session, create_user(session))

    import_lines(member_client, SHEET_HEADER, PRINTED_ROW)

    assert list_short_urls(member_client) == {"https://atajo.example/menu"}


def test_imported_link_redirects(member_client, session, member):
    create_verified_domain(session, member)
    import_lines(member_client, SHEET_HEADER, "go.example.com/m,https://example.org/menu")

    response = member_client.get("https://go.example.com/m")

    assert response.headers["location"] == "https://example.org/menu"


@pytest.mark.parametrize("size", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_import_refuses_oversized_file(member_client, size):
    assert post_file(member_client, "a" * size).status_code == 413
