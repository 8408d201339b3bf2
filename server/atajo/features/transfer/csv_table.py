"""Reads an uploaded file into rows of named cells, whichever program saved it."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import islice

from atajo.core.errors import InvalidInputError, PayloadTooLargeError
from atajo.core.text_files import decode_text_file
from atajo.features.transfer.csv_cells import unescape_cell

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
HEADER_SEARCH_ROW_COUNT = 20
# Tab is first so that a one-column file keeps the commas and semicolons of its URLs.
DELIMITERS = "\t;,"
URL_START_PATTERN = re.compile(r"https?://|[\w-]+(\.[\w-]+)+([/:?#]|$)", re.IGNORECASE)


class Column(Enum):
    LONG_URL = auto()
    SHORT_URL = auto()
    CUSTOM_SHORT_URL = auto()
    TITLE = auto()
    TAGS = auto()
    CREATED_AT = auto()
    STATUS = auto()


# Header cells in lowercase, without spaces or punctuation. An earlier name takes precedence.
COLUMN_NAMES = {
    Column.LONG_URL: ["destinationurl", "longurl", "originalurl", "destination", "url"],
    Column.SHORT_URL: ["shorturl", "shortlink", "link"],
    Column.CUSTOM_SHORT_URL: ["customlink"],
    Column.TITLE: ["title"],
    Column.TAGS: ["tags"],
    Column.CREATED_AT: ["createdat", "createdatutc", "datecreated"],
    Column.STATUS: ["status"],
}
SHLINK_COLUMN_NAME = "shortcode"


@dataclass(frozen=True)
class TableRow:
    line_number: int
    cells: dict[Column, str]
    # An unquoted delimiter has shifted the cells, so none of them can be trusted.
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    tag_separator: str


@dataclass(frozen=True)
class Header:
    names: list[str]
    delimiter: str
    # The number of non-empty records up to and including the header.
    record_count: int


PLAIN_LIST_HEADER = Header(["url"], "\t", record_count=0)


def read_table(content: bytes) -> Table:
    text = decode_file(content)
    header = find_header(text) or get_plain_list_header(text)
    all_records = read_records(text, header.delimiter, is_strict=True)
    records = list(
        islice(all_records, header.record_count, header.record_count + MAX_ROW_COUNT + 1)
    )
    if not records:
        raise InvalidInputError("import_empty", "The file has no rows.")
    if len(records) > MAX_ROW_COUNT:
        raise PayloadTooLargeError(
            "import_too_many_rows",
            f"The file has more than {MAX_ROW_COUNT} rows.",
            {"maxRowCount": MAX_ROW_COUNT},
        )
    column_indexes = get_column_indexes(header.names)
    rows = [
        TableRow(
            line_number,
            {
                column: unescape_cell(cells[index])
                for column, index in column_indexes.items()
                if index < len(cells) and cells[index]
            },
            has_extra_cells=any(cells[len(header.names) :]),
        )
        for line_number, cells in records
    ]
    return Table(rows, tag_separator="|" if SHLINK_COLUMN_NAME in header.names else ",")


def decode_file(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            "import_too_large",
            f"The file is larger than {MAX_FILE_BYTES} bytes.",
            {"maxBytes": MAX_FILE_BYTES},
        )
    text = decode_text_file(content)
    if text is None:
        raise InvalidInputError(
            "import_not_csv", "The file is not CSV text in UTF-8, UTF-16 or Windows-1252."
        )
    return text


def read_records(text: str, delimiter: str, is_strict: bool) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the trimmed cells of each non-empty record."""
    stream = io.StringIO(text, newline="")
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 1
    try:
        for record in reader:
            cells = [cell.strip() for cell in record]
            if any(cell.strip(DELIMITERS) for cell in cells):
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidInputError(
            "import_malformed",
            f"Line {line_number} is not valid CSV: {error}.",
            {"line": line_number},
        ) from error


def read_leading_records(text: str, delimiter: str) -> list[list[str]]:
    records = islice(read_records(text, delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT)
    return [cells for _, cells in records]


def find_header(text: str) -> Header | None:
    """Return the first record that names a destination column. Records above it are titles."""
    for delimiter in DELIMITERS:
        for record_count, cells in enumerate(read_leading_records(text, delimiter), start=1):
            names = [re.sub(r"[\s_()-]", "", cell).lower() for cell in cells]
            if Column.LONG_URL in get_column_indexes(names):
                return Header(names, delimiter, record_count)
    return None


def get_column_indexes(header_names: list[str]) -> dict[Column, int]:
    return {
        column: header_names.index(name)
        for column, names in COLUMN_NAMES.items()
        for name in reversed(names)
        if name in header_names
    }


def get_plain_list_header(text: str) -> Header:
    """Accept a file without a header only as one URL per line."""
    lines = ["\t".join(filter(None, cells)) for cells in read_leading_records(text, "\t")]
    if lines and (is_tabular(lines) or not any(map(URL_START_PATTERN.match, lines))):
        raise InvalidInputError(
            "import_missing_url_column", 'The file has no "URL" or "Destination URL" column.'
        )
    return PLAIN_LIST_HEADER


def is_tabular(lines: list[str]) -> bool:
    return any(all(delimiter in line for line in lines) for delimiter in DELIMITERS)
