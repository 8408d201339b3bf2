import string
from urllib.parse import urlsplit

import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.core.errors import InvalidInputError
from atajo.core.urls import MAX_URL_LENGTH, parse_web_address

ORIGIN = "https://example.com/"
VISIBLE_ASCII = string.ascii_letters + string.digits + string.punctuation

URL_LIKE_TEXTS = st.builds(
    "{}{}{}".format,
    st.sampled_from(["", "https://", "HTTP://", "//", " "]),
    st.sampled_from(["example.com", "Bücher.example", "[::1]", "192.0.2.1:80", "a.b.", ""]),
    st.text(max_size=30) | st.text(max_size=30).map("/{}".format),
)


def parse_or_none(text):
    try:
        return parse_web_address(text)
    except InvalidInputError:
        return None


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("example.org/page", "https://example.org/page"),
        ("  example.org/page\r\n", "https://example.org/page"),
        ("\u200e\u00a0example.org/page\ufeff", "https://example.org/page"),
        ("//example.org/page", "https://example.org/page"),
        ("example.org?next=http://a.example", "https://example.org?next=http://a.example"),
        ("example.org/@cafe", "https://example.org/@cafe"),
        ("Https://Example.com/Menu", "https://example.com/Menu"),
        ("HTTP://EXAMPLE.COM./Menu?A=B", "http://example.com/Menu?A=B"),
        ("example.com:8080/menu", "https://example.com:8080/menu"),
        ("example.com:8080", "https://example.com:8080"),
        ("https://example.com:/menu", "https://example.com/menu"),
        ("192.0.2.1:8080/menu", "https://192.0.2.1:8080/menu"),
        ("[2001:DB8:0::1]:8080/menu", "https://[2001:db8::1]:8080/menu"),
        ("https://bücher.example/käse", "https://xn--bcher-kva.example/k%C3%A4se"),
        ("https://faß.example/?q=中#é", "https://xn--fa-hia.example/?q=%E4%B8%AD#%C3%A9"),
        ("https://example.com/ä%20b", "https://example.com/%C3%A4%20b"),
        ("https://example.com/my menu.pdf", "https://example.com/my%20menu.pdf"),
        ("https://example.com\\@evil.example", "https://example.com/@evil.example"),
    ],
)
def test_parse_web_address_normalizes_scheme_and_host(text, expected_url):
    assert parse_web_address(text).url == expected_url


@pytest.mark.parametrize(
    "url",
    [
        "https://example.com/a%20b?key=x%2fy&flag#12",
        "https://example.com",
        "https://example.com/a/../b//c/?#",
        "https://example.com/100%?b=2&a=1&a=[3]|{4}",
        ORIGIN.ljust(MAX_URL_LENGTH, "a"),
    ],
)
def test_parse_web_address_keeps_normalized_url(url):
    assert parse_web_address(url).url == url


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("ftp://x.y", "url_unsupported_scheme"),
        ("mailto:shop@example.com", "url_unsupported_scheme"),
        ("JavaScript:alert(1)", "url_unsupported_scheme"),
        ("data:text/html,a.b", "url_unsupported_scheme"),
        ("com.example.app://menu", "url_unsupported_scheme"),
        ("https://user:pw@example.com", "url_has_credentials"),
        ("https://bank.example@evil.example", "url_has_credentials"),
        ("shop@example.com", "url_has_credentials"),
        ("", "url_invalid"),
        ("hello world", "url_invalid"),
        ("example.org/page is nice", "url_invalid"),
        ("https://a.example/ https://b.example/", "url_invalid"),
        ("https://", "url_invalid"),
        ("https://localhost/menu", "url_invalid"),
        ("https://example..com", "url_invalid"),
        ("https://999.1.1.1", "url_invalid"),
        ("https://example.com:0", "url_invalid"),
        ("https://example.com:65536", "url_invalid"),
        ("https://example.com:menu", "url_invalid"),
        ("https://example.com/a\r\nSet-Cookie:a=b", "url_control_characters"),
        ("https://exam\tple.com", "url_control_characters"),
        ("https://example.com/\x00", "url_control_characters"),
        ("https://example.com/\x85", "url_control_characters"),
        ("https://example.com/\ud800", "url_control_characters"),
        (ORIGIN.ljust(MAX_URL_LENGTH + 1, "a"), "url_too_long"),
        ("example.com/".ljust(MAX_URL_LENGTH, "a"), "url_too_long"),
        (ORIGIN + "ä" * 400, "url_too_long"),
    ],
    ids=lambda value: ascii(value[:40]),
)
def test_parse_web_address_names_cause_of_refusal(text, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        parse_web_address(text)

    assert raised.value.code == expected_code


@given(st.text(VISIBLE_ASCII, max_size=100))
def test_parse_web_address_keeps_every_visible_ascii_byte(resource):
    assert parse_web_address(ORIGIN + resource).url == ORIGIN + resource


@given(URL_LIKE_TEXTS | st.text())
def test_accepted_url_is_safe_in_location_header(text):
    address = parse_or_none(text)

    assert address is None or set(address.url) <= set(VISIBLE_ASCII)


@given(URL_LIKE_TEXTS)
def test_parse_web_address_is_idempotent(text):
    address = parse_or_none(text)

    assert address is None or parse_web_address(address.url) == address


@given(URL_LIKE_TEXTS)
def test_hostname_agrees_with_standard_library(text):
    address = parse_or_none(text)

    assert address is None or urlsplit(address.url).hostname == address.hostname
