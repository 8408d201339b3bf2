import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.core.errors import InvalidInputError
from atajo.features.geoip.parser import parse_ranges
from tests.geoip_files import CUENCA_LINE, QUITO_LINE

QUITO_RANGE = ("192.0.2.0", "192.0.2.255", "EC", "Pichincha", "Quito")


def parse_file(content):
    return list(parse_ranges(io.BytesIO(content)))


@pytest.mark.parametrize(
    "content",
    [
        QUITO_LINE.encode(),
        QUITO_LINE.encode("utf-8-sig"),
        QUITO_LINE.replace("\n", "\r\n\r\n").encode(),
    ],
)
def test_parse_ranges_accepts_each_file_variant(content):
    assert parse_file(content) == [QUITO_RANGE]


@pytest.mark.parametrize(
    ("fields", "expected_location"),
    [
        ("ZZ,ZZ,,", ("", "", "")),
        ("SA,EC,,", ("EC", "", "")),
        ('SA,CO,"Bogotá, D.C.",Bogotá', ("CO", "Bogotá, D.C.", "Bogotá")),
        ("AF,NA,Khomas,Windhoek", ("NA", "Khomas", "Windhoek")),
    ],
)
def test_parse_ranges_reads_location(fields, expected_location):
    [address_range] = parse_file(f"192.0.2.0,192.0.2.9,{fields},0,0\n".encode())

    assert address_range[2:] == expected_location


@pytest.mark.parametrize(
    "line",
    [
        b"198.51.100.0,198.51.100.9,SA,EC,Pich",
        b'198.51.100.0,198.51.100.9,SA,EC,"Pich',
        b"198.51.100,198.51.100.9,SA,EC,,,0,0",
        b"198.51.100.9,198.51.100.0,SA,EC,,,0,0",
        b"198.51.100.0,ffff::,SA,EC,,,0,0",
        b"192.0.2.255,198.51.100.9,SA,EC,,,0,0",
        b"198.51.100.0,198.51.100.9,SA,Ecuador,,,0,0",
        b"198.51.100.0,198.51.100.9,SA,EC,,Bogot\xe1,0,0",
        b"198.51.100.0,198.51.100.9,SA,EC,,a\0b,0,0",
        b"198.51.100.0,198.51.100.9,SA,EC,," + b"a" * 401 + b",0,0",
    ],
)
def test_parse_ranges_names_the_malformed_line(line):
    with pytest.raises(InvalidInputError, match=r"^Line 3: "):
        parse_file((QUITO_LINE + CUENCA_LINE).encode() + line + b"\n")


def test_parse_ranges_rejects_a_line_that_is_cut_in_its_last_field():
    with pytest.raises(InvalidInputError, match=r"Line 2: .* truncated"):
        parse_file((QUITO_LINE + CUENCA_LINE).encode()[:-3])


@given(st.binary().filter(bytes.strip))
def test_parse_ranges_rejects_arbitrary_bytes(content):
    with pytest.raises(InvalidInputError):
        parse_file(content)
