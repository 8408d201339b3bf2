"""Converts table rows to the links that they ask for, without touching the database."""

import re
from dataclasses import dataclass
from urllib.parse import urlsplit
from uuid import UUID

from atajo.core.errors import AppError, InvalidInputError
from atajo.core.hostnames import get_host_suffixes
from atajo.core.urls import WebAddress, parse_web_address
from atajo.features.links.insertion import NewLink
from atajo.features.links.labels import normalize_tags, normalize_title
from atajo.features.links.slugs import CUSTOM_SLUG_PATTERN, SERVABLE_SLUG_PATTERN, validate_slug
from atajo.features.transfer.csv_table import Column, Table, TableRow
from atajo.features.transfer.dates import infer_day_first, parse_creation_date
from atajo.models.link import DEFAULT_DOMAIN


@dataclass(frozen=True)
class Candidate:
    line_number: int
    link: NewLink
    destination: WebAddress
    # The host of the row's short link, if the link moves from there to the default domain.
    original_host: str | None


@dataclass(frozen=True)
class RowError:
    line_number: int
    long_url: str
    error: AppError


class CandidateReader:
    def __init__(self, table: Table, owner_id: UUID, verified_hosts: set[str]) -> None:
        self.table = table
        self.owner_id = owner_id
        self.verified_hosts = verified_hosts
        self.is_day_first = infer_day_first(
            row.cells.get(Column.CREATED_AT, "") for row in table.rows
        )

    def read_rows(self) -> tuple[list[Candidate], list[RowError]]:
        candidates, errors = [], []
        for row in self.table.rows:
            try:
                short_urls: list[WebAddress | None] = [*self.select_short_urls(row)]
                candidates += [self.build_candidate(row, url) for url in short_urls or [None]]
            except AppError as error:
                errors.append(RowError(row.line_number, row.cells.get(Column.LONG_URL, ""), error))
        return candidates, errors

    def select_short_urls(self, row: TableRow) -> list[WebAddress]:
        """Keep every short link on a verified domain, or else Bitly's custom link first."""
        if row.has_extra_cells:
            raise InvalidInputError("row_malformed", "The row has more cells than the header.")
        if row.cells.get(Column.STATUS, "").lower() == "deleted":
            raise InvalidInputError("deleted_in_source", "The row's status is deleted.")
        cells = (
            row.cells.get(column, "") for column in (Column.CUSTOM_SHORT_URL, Column.SHORT_URL)
        )
        texts = dict.fromkeys(text for cell in cells for text in re.findall(r"[^\s,;|]+", cell))
        try:
            urls = [parse_web_address(text, "short link") for text in texts]
        except InvalidInputError as error:
            raise InvalidInputError("short_url_invalid", error.message) from error
        return [url for url in urls if url.hostname in self.verified_hosts] or urls[:1]

    def build_candidate(self, row: TableRow, short_url: WebAddress | None) -> Candidate:
        destination = parse_web_address(row.cells.get(Column.LONG_URL, ""), "destination")
        link = NewLink(
            owner_id=self.owner_id,
            long_url=destination.url,
            destination_hosts=get_host_suffixes(destination.hostname),
            title=normalize_title(row.cells.get(Column.TITLE)),
            tags=normalize_tags(row.cells.get(Column.TAGS, "").split(self.table.tag_separator)),
        )
        if Column.CREATED_AT in row.cells:
            link.created_at = parse_creation_date(row.cells[Column.CREATED_AT], self.is_day_first)
        if short_url is None:
            return Candidate(row.line_number, link, destination, original_host=None)

        is_own_host = short_url.hostname in self.verified_hosts
        link.domain = short_url.hostname if is_own_host else DEFAULT_DOMAIN
        link.slug = urlsplit(short_url.url).path.strip("/")
        link.is_custom_slug = True
        # A printed slug on the member's own domain need not meet the length rules for new ones.
        validate_slug(link.slug, SERVABLE_SLUG_PATTERN if is_own_host else CUSTOM_SLUG_PATTERN)
        original_host = None if is_own_host else short_url.hostname
        return Candidate(row.line_number, link, destination, original_host)
