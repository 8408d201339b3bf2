"""Reads DB-IP City Lite: start, end, continent, country, region, city, latitude, longitude."""

import codecs
import csv
import socket
import zlib
from collections.abc import Iterable, Iterator
from itertools import product
from string import ascii_uppercase

from atajo.core.errors import InvalidInputError

FIELD_COUNT = 8
UNKNOWN_COUNTRY = "ZZ"
COUNTRY_CODES = frozenset(map("".join, product(ascii_uppercase, repeat=2)))
# Region and city are part of an index key, whose size PostgreSQL limits.
MAX_NAMES_LENGTH = 400

# (start address, end address, country, region, city)
IpRangeRow = tuple[str, str, str, str, str]


def parse_ranges(lines: Iterable[bytes]) -> Iterator[IpRangeRow]:
    """Yield the ranges, which must ascend within each address family and not overlap."""
    reader = csv.reader(decode_lines(lines), strict=True)
    last_addresses = {socket.AF_INET: b"", socket.AF_INET6: b""}
    line_number = 1
    try:
        for fields in reader:
            if fields:
                yield parse_range(fields, last_addresses)
            line_number = reader.line_num + 1
    except (ValueError, OSError, EOFError, csv.Error, zlib.error) as error:
        raise InvalidInputError("geoip_malformed", f"Line {line_number}: {error}") from error


def decode_lines(lines: Iterable[bytes]) -> Iterator[str]:
    """Decoding line by line attributes an encoding error to its own line."""
    for line in lines:
        if not line.endswith(b"\n"):
            raise ValueError("no line break follows it, so the file may be truncated")
        yield line.removeprefix(codecs.BOM_UTF8).decode()


def parse_range(fields: list[str], last_addresses: dict[socket.AddressFamily, bytes]) -> IpRangeRow:
    if len(fields) != FIELD_COUNT:
        raise ValueError(f"expected {FIELD_COUNT} comma-separated fields, got {len(fields)}")
    start, end, _, country, region, city, _, _ = fields
    family = socket.AF_INET6 if ":" in start else socket.AF_INET
    packed_start, packed_end = socket.inet_pton(family, start), socket.inet_pton(family, end)
    if not last_addresses[family] < packed_start <= packed_end:
        raise ValueError(f"{start} to {end} is reversed or does not follow the previous range")
    last_addresses[family] = packed_end
    if country in (UNKNOWN_COUNTRY, ""):
        return start, end, "", "", ""
    names = region + city
    if country not in COUNTRY_CODES or len(names) > MAX_NAMES_LENGTH or "\0" in names:
        raise ValueError(f"the location {country!r}, {region!r}, {city!r} is invalid")
    return start, end, country, region, city
