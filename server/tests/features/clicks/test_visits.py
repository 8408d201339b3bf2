import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.features.clicks.visits import build_click, get_referrer_host
from atajo.models.click import ClickSource
from tests.click_helpers import IPHONE_USER_AGENT


def build_test_click(
    link_id=1, method="GET", address="203.0.113.7", query=b"", headers=None, hash_key=b"secret"
):
    scope = {"method": method, "client": (address, 0), "query_string": query}
    all_headers = {b"user-agent": IPHONE_USER_AGENT.encode(), **(headers or {})}
    return build_click(scope, all_headers, link_id, hash_key)


@pytest.mark.parametrize(
    "request_fields",
    [
        {"method": "HEAD"},
        {"headers": {b"user-agent": b""}},
        {"headers": {b"user-agent": b"WhatsApp/2.25"}},
        {"headers": {b"sec-purpose": b"prefetch;prerender"}},
        {"headers": {b"purpose": b"prefetch"}},
        {"headers": {b"x-purpose": b"preview"}},
        {"headers": {b"x-moz": b"prefetch"}},
    ],
)
def test_build_click_skips_request_that_does_not_count(request_fields):
    assert build_test_click(**request_fields) is None


@pytest.mark.parametrize(
    ("query", "expected_source"),
    [
        (b"qr=1", ClickSource.QR),
        (b"fbclid=a&qr=1", ClickSource.QR),
        (b"", ClickSource.LINK),
        (b"qr=10", ClickSource.LINK),
        (b"noqr=1", ClickSource.LINK),
    ],
)
def test_build_click_reads_source_from_query(query, expected_source):
    assert build_test_click(query=query).click_source == expected_source


@pytest.mark.parametrize(
    "request_fields",
    [
        {"link_id": 2},
        {"address": "203.0.113.8"},
        {"headers": {b"user-agent": IPHONE_USER_AGENT.encode() + b" Brave"}},
        {"headers": {b"accept-language": b"es"}},
        {"hash_key": b"other"},
    ],
)
def test_device_hash_depends_on_each_input(request_fields):
    assert build_test_click(**request_fields).device_hash != build_test_click().device_hash


def test_device_hash_ignores_source_and_referrer():
    click = build_test_click(query=b"qr=1", headers={b"referer": b"https://example.org/"})

    assert click.device_hash == build_test_click().device_hash


@pytest.mark.parametrize(
    ("address", "expected_address"),
    [
        ("2001:db8::1", "2001:db8::1"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("::FFFF:cb00:7107", "203.0.113.7"),
        ("unknown", None),
        ("203.0.113.7\0", None),
        ("\xe9", None),
    ],
)
def test_build_click_normalizes_address(address, expected_address):
    assert build_test_click(address=address).ip_address == expected_address


@pytest.mark.parametrize(
    ("referrer", "expected_host"),
    [
        ("https://l.instagram.com/", "l.instagram.com"),
        ("HTTPS://WWW.Google.com/search?q=private", "google.com"),
        ("http://example.org.:8080#top", "example.org"),
        ("https://example.org/a@b.example", "example.org"),
        ("android-app://com.google.android.gm/", "com.google.android.gm"),
    ],
)
def test_get_referrer_host_keeps_only_the_host(referrer, expected_host):
    assert get_referrer_host(referrer.encode()) == expected_host


@pytest.mark.parametrize(
    "referrer",
    [
        "",
        "about:blank",
        "https://user:secret@example.org/",
        "https://",
        "https://<b>/",
        "https://a\0b/",
        f"https://{'a' * 300}/",
    ],
)
def test_get_referrer_host_returns_empty_text_for_malformed_header(referrer):
    assert get_referrer_host(referrer.encode()) == ""


@given(st.binary())
def test_get_referrer_host_returns_printable_ascii(suffix):
    host = get_referrer_host(b"https://" + suffix)

    assert host.encode("ascii").decode().isprintable()
