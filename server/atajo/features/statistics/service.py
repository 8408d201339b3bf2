from datetime import tzinfo

from sqlmodel import Session

from atajo.features.statistics.periods import Period, build_period
from atajo.features.statistics.queries import Breakdowns, select_breakdowns
from atajo.features.statistics.schemas import StatisticsRange, StatisticsResponse, TimeSeriesRow
from atajo.models.link import Link, LinkCounter


def get_link_statistics(
    session: Session, link: Link, range_name: StatisticsRange, time_zone: tzinfo
) -> StatisticsResponse:
    period = build_period(range_name, time_zone, link.created_at)
    breakdowns = select_breakdowns(session, [link.id], period)
    return build_statistics(period, breakdowns, session.get_one(LinkCounter, link.id).click_count)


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
