"""Reads an uploaded file into a table, or refuses the whole file."""

from collections.abc import Iterator
from itertools import islice

from atajo.core.errors import InvalidInputError, PayloadTooLargeError
from atajo.core.text_files import decode_text_file
from atajo.features.transfer.csv_rows import EMPTY_ROW_CHARACTERS, find_header, read_csv_rows
from atajo.features.transfer.plain_list import is_plain_list, read_plain_list_rows
from atajo.features.transfer.table import Table, TableRow

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000


def read_table(content: bytes) -> Table:
    # A sheet with formatted columns can end in a million empty rows.
    text = decode_upload(content).rstrip(EMPTY_ROW_CHARACTERS)
    if header := find_header(text):
        rows = collect_rows(read_csv_rows(text, header))
        return Table(rows, has_header=True, tag_separator=header.tag_separator)
    if is_plain_list(text):
        return Table(collect_rows(read_plain_list_rows(text)), has_header=False)
    raise InvalidInputError(
        "import_missing_url_column", 'The file has no "URL" or "Destination URL" column.'
    )


def decode_upload(content: bytes) -> str:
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


def collect_rows(all_rows: Iterator[TableRow]) -> list[TableRow]:
    rows = list(islice(all_rows, MAX_ROW_COUNT + 1))
    if not rows:
        raise InvalidInputError("import_empty", "The file has no rows.")
    if len(rows) > MAX_ROW_COUNT:
        raise PayloadTooLargeError(
            "import_too_many_rows",
            f"The file has more than {MAX_ROW_COUNT} rows.",
            {"maxRowCount": MAX_ROW_COUNT},
        )
    return rows
