import pytest

from tests.factories import create_link, create_user
from tests.features.transfer.uploads import BITLY_HEADER, PRINTED_ROW, SHEET_HEADER, import_lines


def test_report_counts_each_outcome(member_client):
    report = import_lines(member_client, "a.example", "a.example", "a.example", "ftp://b.example")

    assert (report["createdCount"], report["skippedCount"], report["refusedCount"]) == (1, 2, 1)


@pytest.mark.parametrize("url", ["example.org", "ftp://example.org"])
def test_report_names_title_of_row(member_client, url):
    [row] = import_lines(member_client, "URL,Title", f"{url},Menú")["rows"]

    assert row["title"] == "Menú"


def test_report_names_taken_short_url(member_client, session):
    create_link(session, create_user(session), slug="menu")

    [row] = import_lines(member_client, SHEET_HEADER, PRINTED_ROW)["rows"]

    assert row["shortUrl"] == "https://atajo.example/menu"


def test_report_names_both_hosts_of_bitly_row(member_client):
    row = "go.example.com/abc123,bit.ly/menu,,,example.org,0,Active"

    report = import_lines(member_client, BITLY_HEADER, row)

    assert report["unverifiedHosts"] == ["bit.ly", "go.example.com"]


def test_report_omits_default_domain_from_unverified_hosts(member_client):
    report = import_lines(member_client, SHEET_HEADER, "atajo.example/book,example.org")

    assert report["unverifiedHosts"] == []
