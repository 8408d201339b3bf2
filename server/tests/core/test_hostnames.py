import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.core.hostnames import get_host_suffixes, is_ip_address, normalize_hostname


@pytest.mark.parametrize(
    ("text", "expected_hostname"),
    [
        ("Go.Example.COM", "go.example.com"),
        ("example.com.", "example.com"),
        ("ｅｘａｍｐｌｅ。com", "example.com"),
        ("%65xample.com", "example.com"),
        ("exam\u00adple.com", "example.com"),
        ("BÜCHER.example", "xn--bcher-kva.example"),
        ("bu\u0308cher.example", "xn--bcher-kva.example"),
        ("my_shop.example.com", "my_shop.example.com"),
        ("192.0.2.1", "192.0.2.1"),
        ("[2001:DB8:0:0::1]", "2001:db8::1"),
        ("[::ffff:192.0.2.1]", "192.0.2.1"),
        ("[::FFFF:c000:201]", "192.0.2.1"),
    ],
)
def test_normalize_hostname_returns_one_spelling(text, expected_hostname):
    assert normalize_hostname(text) == expected_hostname


@pytest.mark.parametrize(
    "text",
    [
        "",
        "localhost",
        ".example.com",
        "-a.example",
        "a b.example",
        "a%2Fb.example",
        "a" * 64 + ".example",
        "a." * 126 + "example",
        "0x7f.1",
        "2130706433",
        "192.0.02.1",
        "[fe80::1%eth0]",
        "[example.com]",
    ],
)
def test_normalize_hostname_refuses_invalid_host(text):
    assert normalize_hostname(text) is None


@given(st.lists(st.text(min_size=1, max_size=8), min_size=2, max_size=3).map(".".join))
def test_normalize_hostname_is_idempotent(text):
    hostname = normalize_hostname(text)

    assert hostname is None or normalize_hostname(hostname) == hostname


@pytest.mark.parametrize(
    ("hostname", "expected"), [("192.0.2.1", True), ("::1", True), ("1.example", False)]
)
def test_is_ip_address(hostname, expected):
    assert is_ip_address(hostname) is expected


def test_host_suffixes_are_parent_domains():
    assert get_host_suffixes("a.example.com") == ["a.example.com", "example.com", "com"]


def test_ip_address_has_no_parent_domains():
    assert get_host_suffixes("192.0.2.1") == ["192.0.2.1"]
