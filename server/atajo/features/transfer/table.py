"""The rows of an uploaded file, independent of the program that saved it."""

from dataclasses import dataclass


@dataclass(slots=True)
class TableRow:
    """The trimmed text of each cell; empty if the file lacks the column."""

    line_number: int
    # An unquoted delimiter has shifted the cells, so none of them can be trusted.
    has_extra_cells: bool = False
    long_url: str = ""
    short_url: str = ""
    custom_short_url: str = ""
    slug: str = ""
    title: str = ""
    tags: str = ""
    created_at: str = ""
    status: str = ""
    expires_at: str = ""
    fallback_url: str = ""


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    has_header: bool
    tag_separator: str = ","
