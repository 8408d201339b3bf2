"""Converts table rows to the links that they describe, without touching the database."""

import hashlib
import re
from dataclasses import dataclass
from uuid import UUID

from atajo.core.clock import get_current_time
from atajo.core.errors import AppError, InvalidInputError
from atajo.core.hostnames import get_host_suffixes
from atajo.core.urls import WebAddress, parse_web_address
from atajo.features.links.availability import UnavailableReason
from atajo.features.links.insertion import NewLink
from atajo.features.links.labels import normalize_tags, normalize_title
from atajo.features.links.slugs import CUSTOM_SLUG_PATTERN, SERVABLE_SLUG_PATTERN, validate_slug
from atajo.features.transfer.dates import infer_day_first, parse_creation_date, parse_date
from atajo.features.transfer.table import Table, TableRow
from atajo.models.link import DEFAULT_DOMAIN

# Bitly lists all custom links of a row in one cell.
SHORT_URL_PATTERN = re.compile(r"[^\s,;|]+")
# A link that did not redirect when it was exported does not start to when it is imported.
PAUSED_STATUSES = set(UnavailableReason) - {UnavailableReason.DELETED, UnavailableReason.EXPIRED}


@dataclass(slots=True)
class Candidate:
    row: TableRow
    link: NewLink
    # The destination and, if the link has one, the fallback.
    addresses: list[WebAddress]


@dataclass(slots=True)
class RowError:
    row: TableRow
    code: str
    message: str
    # None if the row describes no valid link.
    link: NewLink | None = None


class CandidateReader:
    def __init__(self, table: Table, owner_id: UUID, verified_hosts: set[str]) -> None:
        self.table = table
        self.owner_id = owner_id
        self.verified_hosts = verified_hosts
        self.import_time = get_current_time()
        self.is_day_first = infer_day_first(
            cell for row in table.rows for cell in (row.created_at, row.expires_at) if cell
        )
        # The hosts of the short links that move to the default domain, set by `read_rows`.
        self.original_hosts: set[str] = set()

    def read_rows(self) -> tuple[list[Candidate], list[RowError]]:
        candidates, errors = [], []
        for row in self.table.rows:
            try:
                self.validate_row(row)
                candidates += [self.build_candidate(row, *key) for key in self.select_keys(row)]
            except AppError as error:
                errors.append(RowError(row, error.code, error.message))
        return candidates, errors

    def validate_row(self, row: TableRow) -> None:
        if row.has_extra_cells and self.table.has_header:
            raise InvalidInputError("row_malformed", "The row has more cells than the header.")
        if row.has_extra_cells:
            raise InvalidInputError(
                "ambiguous_url", "The text after a delimiter may be a second cell; add a header."
            )
        if row.status.lower() == UnavailableReason.DELETED:
            raise InvalidInputError("deleted_in_source", "The row's status is deleted.")

    def select_keys(self, row: TableRow) -> list[tuple[str, str | None]]:
        """Return the (domain, slug) of each link to create. A slug of None is generated."""
        short_urls = parse_short_urls(row)
        if not short_urls:
            return [(DEFAULT_DOMAIN, row.slug or None)]
        if own_urls := [url for url in short_urls if url.hostname in self.verified_hosts]:
            return [(url.hostname, url.path.strip("/")) for url in own_urls]
        self.original_hosts.update(url.hostname for url in short_urls)
        return [(DEFAULT_DOMAIN, short_urls[0].path.strip("/"))]

    def build_candidate(self, row: TableRow, domain: str, slug: str | None) -> Candidate:
        destination = parse_web_address(row.long_url, "destination")
        if slug is not None:
            # A printed slug on the member's own domain need not meet the length rules for new ones.
            is_printed = domain != DEFAULT_DOMAIN
            validate_slug(slug, SERVABLE_SLUG_PATTERN if is_printed else CUSTOM_SLUG_PATTERN)
        link = NewLink(
            owner_id=self.owner_id,
            domain=domain,
            slug=slug or "",
            is_custom_slug=slug is not None,
            long_url=destination.url,
            destination_hosts=get_host_suffixes(destination.hostname),
            title=normalize_title(row.title),
            tags=normalize_tags(row.tags.split(self.table.tag_separator)) if row.tags else [],
            idempotency_key=build_import_key(domain, slug, destination.url),
            created_at=self.import_time,
        )
        self.apply_times(row, link)
        addresses = [destination]
        if row.fallback_url:
            addresses.append(fallback := parse_web_address(row.fallback_url, "fallback"))
            link.fallback_url = fallback.url
            link.destination_hosts += get_host_suffixes(fallback.hostname)
        return Candidate(row, link, addresses)

    def apply_times(self, row: TableRow, link: NewLink) -> None:
        status = row.status.lower()
        if row.created_at:
            link.created_at = parse_creation_date(row.created_at, self.is_day_first)
        if row.expires_at:
            link.expires_at = parse_date(row.expires_at, self.is_day_first)
        elif status == UnavailableReason.EXPIRED:
            link.expires_at = self.import_time
        if status in PAUSED_STATUSES:
            link.paused_at = self.import_time


def parse_short_urls(row: TableRow) -> list[WebAddress]:
    """Return the row's distinct short links, Bitly's custom links first."""
    texts = SHORT_URL_PATTERN.findall(f"{row.custom_short_url} {row.short_url}")
    try:
        return list(dict.fromkeys(parse_web_address(text, "short link") for text in texts))
    except InvalidInputError as error:
        raise InvalidInputError("short_url_invalid", error.message) from error


def build_import_key(domain: str, slug: str | None, long_url: str) -> str:
    """An idempotency key, by which a later import finds the link even after an edit."""
    digest = hashlib.blake2b(f"{domain} {slug or ''} {long_url}".encode(), digest_size=16)
    return f"import:{digest.hexdigest()}"
