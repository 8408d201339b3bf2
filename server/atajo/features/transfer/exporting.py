"""CSV files that Excel opens correctly: UTF-8 with a byte order mark, CRLF and plain dates."""

import csv
import io
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from atajo.core.clock import get_current_time
from atajo.core.pagination import PageRequest, select_page
from atajo.core.settings import Settings
from atajo.features.links.availability import UNAVAILABLE_REASON
from atajo.features.links.queries import KEYSETS, OWNER_ID, match_owned_links
from atajo.features.links.schemas import LinkSort, LinkStatus
from atajo.features.links.short_urls import build_short_url
from atajo.features.transfer.csv_cells import escape_cell
from atajo.models.click import DailyClicks
from atajo.models.link import Link, LinkCounter

BYTE_ORDER_MARK = "\ufeff"
EXPORT_PAGE_SIZE = 1000
LINK_HEADER = [
    "Short link",
    "Destination URL",
    "Title",
    "Tags",
    "Clicks",
    "Created at (UTC)",
    "Status",
    "Expires at (UTC)",
    "Fallback URL",
]
DAILY_CLICKS_HEADER = ["Date (UTC)", "Clicks"]

# Plain columns load several times faster than `Link` objects.
SELECT_EXPORT_ROWS: Select[tuple[Any, ...]] = Select(
    col(Link.id),
    col(Link.created_at),
    col(Link.domain),
    col(Link.slug),
    col(Link.long_url),
    col(Link.title),
    col(Link.tags),
    col(LinkCounter.click_count),
    UNAVAILABLE_REASON,
    col(Link.expires_at),
    col(Link.fallback_url),
).join(LinkCounter)
SELECT_OWNED_ROWS = SELECT_EXPORT_ROWS.where(match_owned_links(OWNER_ID))


def format_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()


def format_header(header: list[str]) -> str:
    return BYTE_ORDER_MARK + format_rows([header])


def export_link_page(
    session: Session, settings: Settings, owner_id: UUID, cursor: str | None
) -> tuple[str, str | None]:
    """Return the CSV text of one page of links and the cursor of the next page."""
    page_request = PageRequest(cursor, EXPORT_PAGE_SIZE)
    rows, next_cursor = select_page(
        session, SELECT_OWNED_ROWS, KEYSETS[LinkSort.NEWEST], page_request, owner_id=owner_id
    )
    return format_rows(build_link_cells(settings, row) for row in rows), next_cursor


def build_link_cells(settings: Settings, row: tuple[Any, ...]) -> list[object]:
    """Only the title and the tags are free text, which could start like a formula."""
    _, created_at, domain, slug, long_url, title, tags, clicks, reason, expires_at, fallback = row
    return [
        build_short_url(settings, domain, slug),
        long_url,
        escape_cell(title or ""),
        escape_cell(", ".join(tags)),
        clicks,
        format_time(created_at),
        reason or LinkStatus.ACTIVE,
        expires_at and format_time(expires_at),
        fallback,
    ]


def format_time(value: datetime) -> str:
    """Excel reads a time with an offset as text."""
    return value.isoformat(" ", "seconds").removesuffix("+00:00")


def export_daily_clicks(session: Session, link: Link) -> str:
    """One row per day since the link's creation, days without clicks included."""
    statement = select(col(DailyClicks.day), col(DailyClicks.click_count)).where(
        DailyClicks.link_id == link.id
    )
    click_counts = dict(session.exec(statement).all())
    today = get_current_time().date()
    first_day = min([link.created_at.date(), today, *click_counts])
    days = (first_day + timedelta(offset) for offset in range((today - first_day).days + 1))
    rows = ((day, click_counts.get(day, 0)) for day in days)
    return format_header(DAILY_CLICKS_HEADER) + format_rows(rows)
