from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import create_link, create_verified_domain
from tests.features.transfer.uploads import (
    PRINTED_ROW,
    SHEET_HEADER,
    get_outcomes,
    import_lines,
    list_links,
    list_short_urls,
)

ROW_WITHOUT_SLUG = ",https://example.org/menu"
SKIPPED = [(2, "skipped", "already_imported")]


def edit_destination(client):
    [link] = list_links(client)
    changes = {"longUrl": "https://example.org/edited"}
    client.patch(f"/api/links/{link['id']}", json=changes).raise_for_status()


@pytest.mark.parametrize("row", [PRINTED_ROW, ROW_WITHOUT_SLUG])
def test_second_import_skips_row(member_client, row):
    import_lines(member_client, SHEET_HEADER, row)

    assert get_outcomes(import_lines(member_client, SHEET_HEADER, row)) == SKIPPED


@pytest.mark.parametrize("row", [PRINTED_ROW, ROW_WITHOUT_SLUG])
def test_second_import_skips_row_whose_destination_was_edited(member_client, row):
    import_lines(member_client, SHEET_HEADER, row)
    edit_destination(member_client)

    assert get_outcomes(import_lines(member_client, SHEET_HEADER, row)) == SKIPPED


def test_second_import_recreates_deleted_link_without_slug(member_client):
    import_lines(member_client, SHEET_HEADER, ROW_WITHOUT_SLUG)
    [link] = list_links(member_client)
    member_client.delete(f"/api/links/{link['id']}").raise_for_status()

    report = import_lines(member_client, SHEET_HEADER, ROW_WITHOUT_SLUG)

    assert get_outcomes(report) == [(2, "created", None)]


def test_import_skips_exported_link_whose_destination_was_edited(member_client, session, member):
    create_link(session, member)
    exported_text = member_client.get("/api/links/export").text
    edit_destination(member_client)

    assert get_outcomes(import_lines(member_client, exported_text)) == SKIPPED


@pytest.mark.parametrize("row", [PRINTED_ROW, ROW_WITHOUT_SLUG])
def test_import_skips_link_that_was_created_in_the_app(member_client, session, member, row):
    create_link(session, member, slug="menu", long_url="https://example.org/menu")

    assert get_outcomes(import_lines(member_client, SHEET_HEADER, row)) == SKIPPED


def test_import_after_verification_adds_link_on_own_domain(member_client, session, member):
    import_lines(member_client, SHEET_HEADER, PRINTED_ROW)
    create_verified_domain(session, member)

    import_lines(member_client, SHEET_HEADER, PRINTED_ROW)

    expected = {"https://atajo.example/menu", "https://go.example.com/menu"}
    assert list_short_urls(member_client) == expected


def test_concurrent_imports_create_one_link(member_client):
    with ThreadPoolExecutor() as executor:
        list(executor.map(import_lines, [member_client] * 4, ["example.org/menu"] * 4))

    assert len(list_links(member_client)) == 1
