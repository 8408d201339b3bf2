import pytest

from atajo.core.errors import InvalidInputError
from atajo.features.moderation.host_lists import parse_host, parse_host_list

EXPECTED_HOSTS = {"bad.example", "xn--bcher-kva.example"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bad.Example.", "bad.example"),
        ("*.bad.example", "bad.example"),
        ("https://bad.example/", "bad.example"),
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:DB8::1", "2001:db8::1"),
        ("[2001:db8::1]", "2001:db8::1"),
    ],
)
def test_parse_host_normalizes_spelling(text, expected):
    assert parse_host(text) == expected


def test_parse_host_refuses_top_level_domain():
    with pytest.raises(InvalidInputError, match="no valid host"):
        parse_host("com")


@pytest.mark.parametrize("text", ["https://forms.example/d/1", "forms.example/?id=1"])
def test_parse_host_refuses_single_page(text):
    with pytest.raises(InvalidInputError, match=r"covers all of forms\.example"):
        parse_host(text)


@pytest.mark.parametrize(
    "text",
    [
        "bad.example\nbücher.example",
        "# Phishing\r\n\r\n bad.example  # since May\r\nBÜCHER.example\r\nbad.example\r\n",
        "bad.example, bücher.example",
        '"bad.example";;\n;;\n"bücher.example";;\n',
        "127.0.0.1 localhost\n::1 localhost ip6-loopback\nff02::1 ip6-allnodes\n"
        "255.255.255.255 broadcasthost\n0.0.0.0 0.0.0.0\n0.0.0.0 bad.example bücher.example\n",
        "Hostname\nbad.example\nbücher.example\n",
        'Source,Domain,Note\nfeed.example,bad.example,"a, b"\n,,\nfeed.example,bücher.example,\n',
        "Block list, May;\n\nNote;HOST\nSee feed.example;bad.example\n;bücher.example\n",
        "url\tadded\nhttps://bad.example/\t2027-01-02\nbücher.example\t2027-01-03\n",
    ],
)
def test_parse_host_list_reads_layout(text):
    assert parse_host_list(text.encode()) == EXPECTED_HOSTS


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_parse_host_list_reads_encoding(encoding):
    assert parse_host_list("bad.example\nbücher.example\n".encode(encoding)) == EXPECTED_HOSTS


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"bad.example\n\noops\n", "Line 3, 'oops'"),
        (b"host,note\nbad.example,\noops,\n", "Line 3, 'oops'"),
        (b'host,note\nbad.example,"open\n', "Line 2, invalid CSV"),
        (b"# Only a comment\n", "names no host"),
        (b"", "names no host"),
        (b"PK\x03\x04\x00\x00\x00\x00\x08", "not text"),
    ],
)
def test_parse_host_list_names_cause_of_refusal(content, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        parse_host_list(content)
