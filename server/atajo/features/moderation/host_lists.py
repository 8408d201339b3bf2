"""Reads the hosts that an operator names: as an argument, or in a file."""

import csv
import ipaddress
import re
from collections.abc import Iterator
from contextlib import suppress
from urllib.parse import urlsplit

from atajo.core.errors import InvalidInputError
from atajo.core.hostnames import format_ip_address
from atajo.core.text_files import decode_text_file
from atajo.core.urls import parse_web_address

HOST_COLUMN_NAMES = {"host", "hosts", "hostname", "hostnames", "domain", "domains", "url", "urls"}
HEADER_SEARCH_LINE_COUNT = 20
DELIMITERS = "\t;,"
LIST_FIELD_PATTERN = re.compile(r'[^\s,;"]+')

# (line number, text)
Entry = tuple[int, str]


def parse_host(text: str) -> str:
    """Accept a hostname, `*.hostname`, an IP address or a site's root URL."""
    with suppress(ValueError):
        return format_ip_address(ipaddress.ip_address(text))
    address = parse_web_address(text.removeprefix("*."), "host")
    url = urlsplit(address.url)
    # One phishing page on a shared site must not stop every link to that site.
    if url.path.strip("/") or url.query:
        message = f"host names one page, but a block covers all of {address.hostname}."
        raise InvalidInputError("host_has_path", message)
    return address.hostname


def parse_host_list(content: bytes) -> set[str]:
    """Read a plain list, a hosts file, or a sheet that has a host column."""
    text = decode_text_file(content)
    if text is None:
        raise InvalidInputError("host_list_invalid", "The file is not text.")
    hostnames = set()
    for line_number, entry in read_entries(text.splitlines()):
        try:
            hostnames.add(parse_host(entry))
        except InvalidInputError as error:
            raise create_line_error(line_number, f"{entry!r}: {error.message}") from error
    if not hostnames:
        raise InvalidInputError("host_list_invalid", "The file names no host.")
    return hostnames


def create_line_error(line_number: int, reason: str) -> InvalidInputError:
    message = f"Line {line_number}, {reason} Nothing was imported."
    return InvalidInputError("host_list_invalid", message)


def read_entries(lines: list[str]) -> Iterator[Entry]:
    for header_index, line in enumerate(lines[:HEADER_SEARCH_LINE_COUNT]):
        delimiter = max(DELIMITERS, key=line.count)
        for column_index, name in enumerate(line.split(delimiter)):
            if name.strip('" ').lower() in HOST_COLUMN_NAMES and not line.startswith("#"):
                return read_column(lines, header_index + 1, delimiter, column_index)
    return read_list(lines)


def read_column(
    lines: list[str], first_index: int, delimiter: str, column_index: int
) -> Iterator[Entry]:
    reader = csv.reader(lines[first_index:], delimiter=delimiter, strict=True)
    try:
        for cells in reader:
            cell = cells[column_index].strip() if column_index < len(cells) else ""
            if cell and not cells[0].startswith("#"):
                yield first_index + reader.line_num, cell
    except csv.Error as error:
        raise create_line_error(first_index + reader.line_num, f"invalid CSV: {error}.") from error


def read_list(lines: list[str]) -> Iterator[Entry]:
    for line_number, line in enumerate(lines, start=1):
        fields = LIST_FIELD_PATTERN.findall(line.partition("#")[0])
        if len(fields) > 1 and is_sink_address(fields[0]):
            # A hosts file also maps names such as localhost.
            fields = [name for name in fields if "." in name and not is_sink_address(name)]
        yield from ((line_number, field) for field in fields)


def is_sink_address(text: str) -> bool:
    """Return whether `text` can be the first field of a line in a block list's hosts file."""
    try:
        address = ipaddress.ip_address(text)
    except ValueError:
        return False
    return address.is_private or address.is_multicast or address.is_reserved
