import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.adapters.page_fetcher import FetchedPage
from atajo.features.links.labels import MAX_TITLE_LENGTH
from atajo.features.previews.metadata import parse_metadata

PAGE_URL = "https://shop.example/menus/autumn"
FAVICON_URL = "https://shop.example/favicon.ico"


def parse_content(content, charset="utf-8"):
    return parse_metadata(FetchedPage(PAGE_URL, 200, "text/html", charset, content))


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<title>Fish &amp; Chips</title>", "Fish & Chips"),
        ("<title>\n  Autumn\t menu </title>", "Autumn menu"),
        ('<title>Site</title><meta property="og:title" content="Menu">', "Menu"),
        ('<title>Site</title><meta name="twitter:title" content="Menu">', "Menu"),
        ('<title>Site</title><meta property="og:title" content=" ">', "Site"),
        ("<title>&lt;b&gt;Sale&lt;/b&gt;</title>", "<b>Sale</b>"),
        ("<body><svg><title>Close icon</title></svg></body>", None),
        ("<title> </title>", None),
        ("", None),
    ],
)
def test_parse_metadata_reads_title(html, expected):
    assert parse_content(html.encode()).title == expected


@pytest.mark.parametrize(
    ("title", "encoding", "header_charset", "meta_element"),
    [
        ("秋のメニュー", "shift_jis", "shift_jis", ""),
        ("秋のメニュー", "shift_jis", None, '<meta charset="Shift_JIS">'),
        ("Menú del día", "latin-1", "iso-8859-1", ""),
        ("Menú del día", "latin-1", None, '<meta charset="ISO-8859-1">'),
        ("Menú del día", "utf-8", "utf-8", '<meta charset="ISO-8859-1">'),
        ("Menú del día", "utf-8", "no-such-charset", '<meta charset="utf-8">'),
        ("Menú del día", "utf-8", None, ""),
        ("Menú del día", "utf-16", None, ""),
    ],
)
def test_parse_metadata_decodes_title(title, encoding, header_charset, meta_element):
    content = f"<html><head>{meta_element}<title>{title}</title></head>".encode(encoding)

    assert parse_content(content, header_charset).title == title


@pytest.mark.parametrize("encoding", ["utf-8", "shift_jis"])
def test_parse_metadata_reads_page_truncated_inside_character(encoding):
    content = "<title>秋のメニュー</title><p>本文".encode(encoding)[:-1]

    assert parse_content(content, encoding).title == "秋のメニュー"


def test_parse_metadata_truncates_long_title():
    title = parse_content(b"<title>" + b"a" * 2000 + b"</title>").title

    assert title == "a" * (MAX_TITLE_LENGTH - 1) + "…"


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ('<meta property="og:image" content="a.jpg">', "https://shop.example/menus/a.jpg"),
        ('<meta property="og:image" content="//cdn.example/a.jpg">', "https://cdn.example/a.jpg"),
        (
            '<base href="/files/"><meta property="og:image" content="a.jpg">',
            "https://shop.example/files/a.jpg",
        ),
        ('<link rel="Shortcut Icon" href="/a.png">', "https://shop.example/a.png"),
        ('<meta property="og:image" content="https://[broken">', FAVICON_URL),
        ('<link rel="icon" href="/a.svg">', FAVICON_URL),
    ],
)
def test_parse_metadata_resolves_first_image_url(html, expected):
    assert parse_content(html.encode()).image_urls[0] == expected


def test_parse_metadata_lists_image_then_largest_icons_then_favicon():
    html = b"""
        <link rel="icon" sizes="16x16" href="/16.png">
        <link rel="apple-touch-icon" href="/180.png">
        <link rel="icon" sizes="192x192" href="/192.png">
        <meta property="og:image" content="/photo.jpg">
    """

    file_names = [url.rpartition("/")[2] for url in parse_content(html).image_urls]

    assert file_names == ["photo.jpg", "192.png", "180.png", "favicon.ico"]


@given(st.binary(), st.sampled_from([None, "utf-8", "shift_jis", "utf-16"]))
def test_parse_metadata_returns_storable_title_for_any_bytes(content, charset):
    title = parse_content(b"<title>" + content + b"</title>", charset).title or ""

    assert b"\0" not in title.encode()
