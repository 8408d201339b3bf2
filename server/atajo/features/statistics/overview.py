"""The statistics of all of a member's links."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime, timedelta, tzinfo
from uuid import UUID

from sqlmodel import Session, col, func, select

from atajo.core.clock import get_current_time
from atajo.core.settings import Settings
from atajo.features.links.queries import match_owned_links
from atajo.features.links.views import get_link_response
from atajo.features.statistics.periods import Period, build_period, get_day_start
from atajo.features.statistics.queries import count_clicks_by_link, select_breakdowns
from atajo.features.statistics.schemas import OverviewResponse, StatisticsRange, TopLinkRow
from atajo.features.statistics.service import build_statistics
from atajo.models.link import Link, LinkCounter

MAX_TOP_LINK_COUNT = 5


def get_overview(
    session: Session,
    settings: Settings,
    owner_id: UUID,
    range_name: StatisticsRange,
    time_zone: tzinfo,
) -> OverviewResponse:
    period = build_period(range_name, time_zone, get_first_creation_time(session, owner_id))
    total_counts = get_total_counts(session, owner_id)
    link_ids = total_counts.keys()
    breakdowns = select_breakdowns(session, link_ids, period)
    if range_name == StatisticsRange.ALL:
        range_counts, previous_range_clicks = total_counts, None
    else:
        start_time = period.get_start_times()[0]
        range_counts = count_clicks_by_link(session, link_ids, start_time, get_current_time())
        previous_range_clicks = count_previous_clicks(session, link_ids, period)
    top_links = [
        TopLinkRow(link=get_link_response(session, settings, link_id), click_count=click_count)
        for link_id, click_count in Counter(range_counts).most_common(MAX_TOP_LINK_COUNT)
    ]
    statistics = build_statistics(period, breakdowns, sum(total_counts.values()))
    return OverviewResponse(
        **dict(statistics), previous_range_clicks=previous_range_clicks, top_links=top_links
    )


def get_first_creation_time(session: Session, owner_id: UUID) -> datetime:
    statement = select(func.min(Link.created_at)).where(match_owned_links(owner_id))
    return session.exec(statement).one() or get_current_time()


def get_total_counts(session: Session, owner_id: UUID) -> dict[int, int]:
    """Return the click total by ID of the member's links that have any."""
    statement = (
        select(LinkCounter.link_id, LinkCounter.click_count)
        .join(Link)
        .where(LinkCounter.owner_id == owner_id, col(LinkCounter.click_count) > 0)
        .where(col(Link.deleted_at).is_(None))
    )
    return dict(session.exec(statement).all())


def count_previous_clicks(session: Session, link_ids: Iterable[int], period: Period) -> int:
    """Today is incomplete, so the previous range also ends at the current time of day."""
    length = timedelta(days=len(period.dates))
    start_time = get_day_start(period.dates[0] - length, period.time_zone)
    end_time = get_current_time().astimezone(period.time_zone) - length
    return sum(count_clicks_by_link(session, link_ids, start_time, end_time).values())
