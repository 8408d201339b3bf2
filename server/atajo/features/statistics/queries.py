"""Click counts of a set of links."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import TextClause, text
from sqlmodel import Session

from atajo.features.statistics.periods import Period
from atajo.features.statistics.schemas import Interval

MAX_BREAKDOWN_ROW_COUNT = 50

Breakdowns = dict[str, list[dict[str, Any]]]


class Breakdown(NamedTuple):
    source: str
    columns: str
    row_limit: int | None = None


BREAKDOWNS = {
    "buckets": Breakdown("series", "bucket"),
    "countries": Breakdown("regions", "country", MAX_BREAKDOWN_ROW_COUNT),
    "regions": Breakdown("regions", "country, region", MAX_BREAKDOWN_ROW_COUNT),
    "cities": Breakdown("locations", "country, region, city", MAX_BREAKDOWN_ROW_COUNT),
    "referrers": Breakdown("traffic", "referrer_host", MAX_BREAKDOWN_ROW_COUNT),
    "device_types": Breakdown("traffic", "device_type"),
    "click_sources": Breakdown("traffic", "click_source"),
}

# Both define the same three sources.
CLICK_SOURCES = """
    matched AS NOT MATERIALIZED (
        SELECT * FROM clicks WHERE link_id = ANY(:link_ids) AND clicked_at >= :start_time
    ), series AS (
        SELECT width_bucket(clicked_at, :start_times) AS bucket, count(*) AS click_count
        FROM matched GROUP BY bucket
    ), locations AS (
        SELECT country, region, city, count(*) AS click_count
        FROM matched GROUP BY country, region, city
    ), traffic AS (
        SELECT referrer_host, device_type, click_source, count(*) AS click_count
        FROM matched GROUP BY referrer_host, device_type, click_source
    )
"""
AGGREGATE_SOURCES = """
    series AS (
        SELECT greatest(width_bucket(day, :dates), 1) AS bucket, click_count
        FROM daily_clicks WHERE link_id = ANY(:link_ids)
    ), locations AS (
        SELECT country, region, city, sum(click_count) AS click_count
        FROM location_clicks WHERE link_id = ANY(:link_ids) GROUP BY country, region, city
    ), traffic AS (
        SELECT referrer_host, device_type, click_source, sum(click_count) AS click_count
        FROM traffic_clicks WHERE link_id = ANY(:link_ids)
        GROUP BY referrer_host, device_type, click_source
    )
"""
REGION_SOURCE = """
    regions AS (
        SELECT country, region, sum(click_count) AS click_count
        FROM locations GROUP BY country, region
    )
"""
# The default work_mem makes the grouping spill to disk, and JIT compilation outlasts the query.
TUNE_TRANSACTION = text("SET LOCAL work_mem = '64MB'; SET LOCAL jit = off")
COUNT_CLICKS_BY_LINK = text("""
    SELECT link_id, count(*) FROM clicks
    WHERE link_id = ANY(:link_ids) AND clicked_at BETWEEN :start_time AND :end_time
    GROUP BY link_id
""")


def build_breakdown_subquery(breakdown: Breakdown) -> str:
    return f"""
        SELECT coalesce(json_agg(ranked), '[]') FROM (
            SELECT {breakdown.columns}, sum(click_count) AS click_count
            FROM {breakdown.source} GROUP BY {breakdown.columns}
            ORDER BY sum(click_count) DESC, {breakdown.columns} LIMIT {breakdown.row_limit or "ALL"}
        ) AS ranked
    """


def build_statement(sources: str) -> TextClause:
    """One statement reads one snapshot, so the graph and the breakdowns add up to one number."""
    subqueries = (
        f"({build_breakdown_subquery(breakdown)}) AS {name}"
        for name, breakdown in BREAKDOWNS.items()
    )
    return text(f"WITH {sources}, {REGION_SOURCE} SELECT {', '.join(subqueries)}")


SELECT_FROM_CLICKS = build_statement(CLICK_SOURCES)
SELECT_FROM_AGGREGATES = build_statement(AGGREGATE_SOURCES)


def select_breakdowns(session: Session, link_ids: Iterable[int], period: Period) -> Breakdowns:
    """Bucket numbers start at 1. An unknown location or referrer is None."""
    start_times = period.get_start_times()
    statement = SELECT_FROM_CLICKS if period.interval == Interval.DAY else SELECT_FROM_AGGREGATES
    parameters = {
        "link_ids": format_id_array(link_ids),
        "dates": period.dates,
        "start_times": start_times,
        "start_time": start_times[0],
    }
    session.connection().execute(TUNE_TRANSACTION)
    result = session.connection().execute(statement, parameters).mappings().one()
    return {
        name: [{column: value or None for column, value in row.items()} for row in rows]
        for name, rows in result.items()
    }


def count_clicks_by_link(
    session: Session, link_ids: Iterable[int], start_time: datetime, end_time: datetime
) -> dict[int, int]:
    parameters = {
        "link_ids": format_id_array(link_ids),
        "start_time": start_time,
        "end_time": end_time,
    }
    return dict(session.connection().execute(COUNT_CLICKS_BY_LINK, parameters).tuples().all())


def format_id_array(link_ids: Iterable[int]) -> str:
    """PostgreSQL reads this literal as bigint[], which lets it hash a long list."""
    return "{" + ",".join(map(str, link_ids)) + "}"
