"""Reads a CSV file that has a header."""

import csv
import io
import re
import string
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from atajo.core.errors import InvalidInputError
from atajo.features.transfer.csv_cells import unescape_cell
from atajo.features.transfer.table import TableRow

HEADER_SEARCH_ROW_COUNT = 20
HEADER_SEARCH_LENGTH = 64 * 1024
# Tab is first so that a one-column file keeps the commas and semicolons of its URLs.
DELIMITERS = "\t;,"
# A spreadsheet writes the delimiters of its empty cells.
EMPTY_ROW_CHARACTERS = string.whitespace + "\u00a0" + DELIMITERS
IGNORED_NAME_CHARACTER_PATTERN = re.compile(r"[\s_()-]")

# The normalized header names of each `TableRow` field. An earlier name takes precedence.
COLUMN_NAMES = {
    "long_url": ["destinationurl", "longurl", "originalurl", "destination", "url"],
    "short_url": ["shorturl", "shortlink", "link"],
    "custom_short_url": ["customlink"],
    "slug": ["slug", "alias", "shortcode"],
    "title": ["title"],
    "tags": ["tags"],
    "created_at": ["createdat", "createdatutc", "datecreated"],
    "status": ["status"],
    "expires_at": ["expiresat", "expiresatutc"],
    "fallback_url": ["fallbackurl"],
}
SHLINK_COLUMN_NAME = "shortcode"


@dataclass(frozen=True)
class Header:
    names: list[str]
    delimiter: str
    # The number of non-empty records up to and including the header.
    record_count: int

    @property
    def tag_separator(self) -> str:
        return "|" if SHLINK_COLUMN_NAME in self.names else ","


def find_header(text: str) -> Header | None:
    """Return the first record that names a destination column. Records above it are titles."""
    for delimiter in DELIMITERS:
        records = read_records(text[:HEADER_SEARCH_LENGTH], delimiter, is_strict=False)
        for record_count, (_, cells) in enumerate(islice(records, HEADER_SEARCH_ROW_COUNT), 1):
            names = [normalize_column_name(cell) for cell in cells]
            if "long_url" in get_column_indexes(names):
                return Header(names, delimiter, record_count)
    return None


def read_csv_rows(text: str, header: Header) -> Iterator[TableRow]:
    column_indexes = get_column_indexes(header.names)
    records = read_records(text, header.delimiter, is_strict=True)
    for line_number, cells in islice(records, header.record_count, None):
        fields = {
            field: unescape_cell(cells[index])
            for field, index in column_indexes.items()
            if index < len(cells)
        }
        yield TableRow(line_number, has_extra_cells=any(cells[len(header.names) :]), **fields)


def read_records(text: str, delimiter: str, is_strict: bool) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the trimmed cells of each non-empty record."""
    stream = io.StringIO(text, newline="")
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 1
    try:
        for record in reader:
            cells = [cell.strip() for cell in record]
            if "".join(cells).strip(DELIMITERS):
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidInputError(
            "import_malformed",
            f"Line {line_number} is not valid CSV: {error}.",
            {"line": line_number},
        ) from error


def normalize_column_name(cell: str) -> str:
    return IGNORED_NAME_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKC", cell)).lower()


def get_column_indexes(header_names: list[str]) -> dict[str, int]:
    return {
        field: header_names.index(name)
        for field, names in COLUMN_NAMES.items()
        for name in reversed(names)
        if name in header_names
    }
