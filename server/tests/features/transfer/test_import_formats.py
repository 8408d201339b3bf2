import pytest

from tests.factories import create_verified_domain
from tests.features.transfer.uploads import (
    BITLY_HEADER,
    DUB_HEADER,
    SHLINK_HEADER,
    get_outcomes,
    import_lines,
    list_links,
    list_short_urls,
)

CREATED_AT = 1_706_783_400_000  # 2024-02-01T10:30Z


@pytest.mark.parametrize(
    ("header", "row", "expected"),
    [
        pytest.param(
            BITLY_HEADER,
            "bit.ly/3xYz12,bit.ly/menu,2024-02-01 10:30:00,Menú,https://example.com/a,12,Active",
            {"slug": "menu", "title": "Menú", "tags": [], "createdAt": CREATED_AT},
            id="bitly",
        ),
        pytest.param(
            DUB_HEADER,
            'https://dub.sh/menu,https://example.com/a,12,2024-02-01T10:30:00.000Z,"print, food"',
            {"slug": "menu", "title": None, "tags": ["print", "food"], "createdAt": CREATED_AT},
            id="dub",
        ),
        pytest.param(
            SHLINK_HEADER,
            "2024-02-01T05:30:00-05:00,,menu,https://s.test/menu,https://example.com/a,Menú,a|b,12",
            {"slug": "menu", "title": "Menú", "tags": ["a", "b"], "createdAt": CREATED_AT},
            id="shlink",
        ),
        pytest.param(
            "Notes,URL", "For the door,example.com/a", {"isCustomSlug": False}, id="sheet"
        ),
        pytest.param("URL,Slug", "example.com/a,menu", {"slug": "menu"}, id="sheet-with-slug"),
        pytest.param("", "https://example.com/a", {"isCustomSlug": False}, id="plain-list"),
    ],
)
def test_import_creates_private_link_without_click_history(member_client, header, row, expected):
    import_lines(member_client, header, row)

    [link] = list_links(member_client)
    expected_fields = {
        "longUrl": "https://example.com/a",
        "isPublic": False,
        "clicks": 0,
    } | expected
    assert {name: link[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("link", "custom_link", "expected"),
    [
        ("bit.ly/abc123", "", {"https://atajo.example/abc123"}),
        ("bit.ly/abc123", "go.example.com/menu", {"https://go.example.com/menu"}),
        ("go.example.com/abc123", "bit.ly/menu", {"https://go.example.com/abc123"}),
        (
            "go.example.com/abc123",
            "https://Go.Example.com/menu",
            {"https://go.example.com/abc123", "https://go.example.com/menu"},
        ),
    ],
)
def test_import_keeps_every_bitly_link_on_verified_domain(
    member_client, session, member, link, custom_link, expected
):
    create_verified_domain(session, member)

    import_lines(
        member_client, BITLY_HEADER, f"{link},{custom_link},,,https://example.org,0,Active"
    )

    assert list_short_urls(member_client) == expected


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("dub.sh/menu,ftp://x.y,0,,", "url_unsupported_scheme"),
        ("dub.sh/menu,,0,,", "url_invalid"),
        ("dub.sh/menu,https://atajo.example/other,0,,", "already_short_link"),
        ("dub.sh/a/b,https://example.com,0,,", "slug_invalid"),
        ("dub.sh/API,https://example.com,0,,", "slug_reserved"),
        ("menu,https://example.com,0,,", "short_url_invalid"),
        ("dub.sh/menu,https://example.com,0,01/02/2024,", "ambiguous_date"),
        ("dub.sh/menu,https://example.com,0,soon,", "invalid_date"),
        (f"dub.sh/menu,https://example.com,0,,{'t' * 51}", "tags_invalid"),
        ("dub.sh/menu,https://example.com/a,b,0,2024-02-01,tag", "row_malformed"),
    ],
)
def test_import_refuses_only_the_bad_row(member_client, row, expected_reason):
    report = import_lines(member_client, DUB_HEADER, row, "dub.sh/good,https://example.org,0,,")

    assert get_outcomes(report) == [(2, "refused", expected_reason), (3, "created", None)]


def test_import_skips_link_that_was_deleted_in_the_source(member_client):
    report = import_lines(member_client, BITLY_HEADER, "bit.ly/abc123,,,,example.org,0,Deleted")

    assert get_outcomes(report) == [(2, "skipped", "deleted_in_source")]


def test_import_expires_link_whose_row_has_only_the_status(member_client):
    import_lines(member_client, "URL,Status", "example.org,expired")

    [link] = list_links(member_client)
    assert link["unavailableReason"] == "expired"


def test_import_refuses_only_the_overlong_line_of_plain_list(member_client):
    report = import_lines(member_client, f"example.org/{'a' * 200_000}", "example.org/b")

    assert get_outcomes(report) == [(1, "refused", "url_too_long"), (2, "created", None)]


def test_import_refuses_line_with_title_in_plain_list(member_client):
    report = import_lines(member_client, "example.org/a", "https://example.org/b,Menu")

    assert get_outcomes(report) == [(1, "created", None), (2, "refused", "ambiguous_url")]
