"""Reads DB-IP City Lite: start, end, continent, country, region, city, latitude, longitude."""

import csv
import socket
import zlib
from collections.abc import Iterable, Iterator

from atajo.core.errors import InvalidInputError

FIELD_COUNT = 8
UNKNOWN_COUNTRY = "ZZ"

# (start address, end address, country, region, city)
IpRangeRow = tuple[str, str, str, str, str]


def parse_ranges(lines: Iterable[str]) -> Iterator[IpRangeRow]:
    """Yield the ranges, which must ascend within each address family and not overlap."""
    reader = csv.reader(require_line_ends(lines), strict=True)
    last_addresses = {socket.AF_INET: b"", socket.AF_INET6: b""}
    line_number = 1
    try:
        for fields in reader:
            if fields:
                yield parse_range(fields, last_addresses)
            line_number = reader.line_num + 1
    except (ValueError, OSError, EOFError, csv.Error, zlib.error) as error:
        raise InvalidInputError("geoip_malformed", f"Line {line_number}: {error}") from error


def require_line_ends(lines: Iterable[str]) -> Iterator[str]:
    for line in lines:
        if not line.endswith("\n"):
            raise ValueError("no line break follows it, so the file may be truncated")
        yield line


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
    if len(country) != 2 or "\0" in country + region + city:
        raise ValueError(f"the location {country!r}, {region!r}, {city!r} is invalid")
    return start, end, country, region, city
