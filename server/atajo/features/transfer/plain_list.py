"""Reads a file without a header as one URL per line.

A URL may contain commas and semicolons, so no line is split at them.
"""

import io
import re
from collections.abc import Iterator
from itertools import islice

from atajo.features.transfer.csv_rows import DELIMITERS, EMPTY_ROW_CHARACTERS
from atajo.features.transfer.table import TableRow

SAMPLE_LINE_COUNT = 20
DELIMITER_PATTERN = re.compile(f"[{DELIMITERS}]")
URL_START_PATTERN = re.compile(r'"?(https?://|[\w-]+(\.[\w-]+)+([/:?#"]|$))', re.IGNORECASE)
QUOTED_CELL_PATTERN = re.compile(r'"([^"]*)"')
CELL_TEXT_PATTERN = re.compile(
    r"""
    .* [\s"]                      # several words, or quoted text
    | https?://                   # a second URL
    | [^\W\d_] [^/?\#=&_%]+ $     # one word without URL syntax
    """,
    re.VERBOSE,
)


def is_plain_list(text: str) -> bool:
    """False for prose, and for a table: a file in which every line has the same delimiter."""
    lines = [line for _, line in islice(read_lines(text), SAMPLE_LINE_COUNT)]
    unquoted_lines = [QUOTED_CELL_PATTERN.sub("", line) for line in lines]
    is_table = any(all(delimiter in line for line in unquoted_lines) for delimiter in DELIMITERS)
    return not lines or (not is_table and any(map(URL_START_PATTERN.match, lines)))


def read_plain_list_rows(text: str) -> Iterator[TableRow]:
    for line_number, line in read_lines(text):
        if quoted_cell := QUOTED_CELL_PATTERN.fullmatch(line):
            yield TableRow(line_number, long_url=quoted_cell[1])
        else:
            yield TableRow(line_number, has_extra_cells=has_second_cell(line), long_url=line)


def read_lines(text: str) -> Iterator[tuple[int, str]]:
    """Yield the number and the trimmed text of each non-empty line."""
    for line_number, line in enumerate(io.StringIO(text, newline=""), start=1):
        if trimmed_line := line.strip(EMPTY_ROW_CHARACTERS):
            yield line_number, trimmed_line


def has_second_cell(line: str) -> bool:
    """True for "example.com/a,Menu", and False for "example.com/@-0.2,-78.5"."""
    _, *segments = DELIMITER_PATTERN.split(line)
    return "\t" in line or any(map(CELL_TEXT_PATTERN.match, segments))
