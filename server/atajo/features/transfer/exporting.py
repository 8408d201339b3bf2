"""CSV files that Excel opens correctly: UTF-8 with a byte order mark, CRLF and plain dates."""

import csv
import io
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from atajo.core.clock import get_current_time
from atajo.core.pagination import PageRequest
from atajo.core.settings import Settings
from atajo.features.links.queries import list_links
from atajo.features.links.schemas import LinkResponse
from atajo.features.transfer.csv_cells import escape_cell
from atajo.models.click import DailyClicks
from atajo.models.link import Link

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
]
DAILY_CLICKS_HEADER = ["Date (UTC)", "Clicks"]


def format_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows((escape_cell(str(cell)) for cell in row) for row in rows)
    return output.getvalue()


def format_header(header: list[str]) -> str:
    return BYTE_ORDER_MARK + format_rows([header])


def export_link_page(
    session: Session, settings: Settings, owner_id: UUID, cursor: str | None
) -> tuple[str, str | None]:
    """Return the CSV text of one page of links and the cursor of the next page."""
    page = list_links(session, settings, owner_id, PageRequest(cursor, EXPORT_PAGE_SIZE))
    return format_rows(map(build_link_row, page.items)), page.next_cursor


def build_link_row(link: LinkResponse) -> list[object]:
    return [
        link.short_url,
        link.long_url,
        link.title or "",
        ", ".join(link.tags),
        link.clicks,
        f"{link.created_at:%Y-%m-%d %H:%M:%S}",
        link.unavailable_reason or link.status,
    ]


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
