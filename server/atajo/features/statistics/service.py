from datetime import datetime, timedelta, tzinfo
from uuid import UUID

from sqlmodel import Session, col, func, select

from atajo.core.clock import get_current_time
from atajo.core.settings import Settings
from atajo.features.links.queries import match_owned_links
from atajo.features.links.views import get_link_response
from atajo.features.statistics.periods import Period, build_period, get_day_start
from atajo.features.statistics.queries import Breakdowns, count_clicks, select_breakdowns
from atajo.features.statistics.schemas import (
    OverviewResponse,
    StatisticsRange,
    StatisticsResponse,
    TimeSeriesRow,
    TopLinkRow,
)
from atajo.models.link import Link, LinkCounter


def get_link_statistics(
    session: Session, link: Link, range_name: StatisticsRange, time_zone: tzinfo
) -> StatisticsResponse:
    period = build_period(range_name, time_zone, link.created_at)
    breakdowns = select_breakdowns(session, [link.id], period)
    return build_statistics(period, breakdowns, session.get_one(LinkCounter, link.id).click_count)


def get_overview(
    session: Session,
    settings: Settings,
    owner_id: UUID,
    range_name: StatisticsRange,
    time_zone: tzinfo,
) -> OverviewResponse:
    period = build_period(range_name, time_zone, get_first_creation_time(session, owner_id))
    click_counts = get_click_counts(session, owner_id)
    link_ids = list(click_counts)
    breakdowns = select_breakdowns(session, link_ids, period)
    is_all_time = range_name == StatisticsRange.ALL
    return OverviewResponse(
        **dict(build_statistics(period, breakdowns, sum(click_counts.values()))),
        previous_range_clicks=None
        if is_all_time
        else count_previous_clicks(session, link_ids, period),
        top_links=[
            TopLinkRow(
                link=get_link_response(session, settings, row["link_id"]),
                click_count=row["click_count"],
            )
            for row in breakdowns["links"]
        ],
    )


def build_statistics(
    period: Period, breakdowns: Breakdowns, total_clicks: int
) -> StatisticsResponse:
    bucket_counts = {row["bucket"]: row["click_count"] for row in breakdowns["buckets"]}
    range_clicks = sum(bucket_counts.values())
    time_series = [
        TimeSeriesRow(date=date, click_count=bucket_counts.get(bucket, 0))
        for bucket, date in enumerate(period.dates, start=1)
    ]
    return StatisticsResponse.model_validate(
        {
            **breakdowns,
            # Clicks can arrive between the reads of the total and of the range.
            "total_clicks": max(total_clicks, range_clicks),
            "range_clicks": range_clicks,
            "interval": period.interval,
            "time_series": time_series,
        }
    )


def get_first_creation_time(session: Session, owner_id: UUID) -> datetime:
    statement = select(func.min(Link.created_at)).where(match_owned_links(owner_id))
    return session.exec(statement).one() or get_current_time()


def get_click_counts(session: Session, owner_id: UUID) -> dict[int, int]:
    """Return the click total by ID of the member's links that have any."""
    statement = (
        select(LinkCounter.link_id, LinkCounter.click_count)
        .join(Link)
        .where(LinkCounter.owner_id == owner_id, col(LinkCounter.click_count) > 0)
        .where(col(Link.deleted_at).is_(None))
    )
    return dict(session.exec(statement).all())


def count_previous_clicks(session: Session, link_ids: list[int], period: Period) -> int:
    """Today is incomplete, so the previous range also ends at the current time of day."""
    length = timedelta(days=len(period.dates))
    start_time = get_day_start(period.dates[0] - length, period.time_zone)
    end_time = get_current_time().astimezone(period.time_zone) - length
    return count_clicks(session, link_ids, start_time, end_time)
