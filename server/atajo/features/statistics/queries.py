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
    columns: str
    row_limit: int | None = None


# Each is a table of the statement, with one row for each value of its columns.
BREAKDOWNS = {
    "buckets": Breakdown("bucket"),
    "countries": Breakdown("country", MAX_BREAKDOWN_ROW_COUNT),
    "regions": Breakdown("country, region", MAX_BREAKDOWN_ROW_COUNT),
    "cities": Breakdown("country, region, city", MAX_BREAKDOWN_ROW_COUNT),
    "referrers": Breakdown("referrer_host", MAX_BREAKDOWN_ROW_COUNT),
    "device_types": Breakdown("device_type"),
    "click_sources": Breakdown("click_source"),
}

# sum() of a bigint is a numeric, which is slower to add and to sort.
TOTAL = "CAST(sum(click_count) AS bigint) AS click_count"
# Both define `buckets`, `cities`, `referrers` and `traffic`. These three grouping sets cover every
# breakdown with the fewest groups; the columns outside a row's set are NULL.
TABLES_FROM_CLICKS = f"""
    grouped AS (
        SELECT width_bucket(clicked_at, :start_times) AS bucket, country, region, city,
            referrer_host, device_type, click_source, count(*) AS click_count
        FROM clicks WHERE link_id = ANY(:link_ids) AND clicked_at >= :start_time
        GROUP BY GROUPING SETS (
            (country, region, city), referrer_host, (bucket, device_type, click_source)
        )
    ),
    cities AS (SELECT * FROM grouped WHERE city IS NOT NULL),
    referrers AS (SELECT * FROM grouped WHERE referrer_host IS NOT NULL),
    traffic AS (SELECT * FROM grouped WHERE bucket IS NOT NULL),
    buckets AS (SELECT bucket, {TOTAL} FROM traffic GROUP BY bucket)
"""
TABLES_FROM_AGGREGATES = f"""
    buckets AS (
        SELECT greatest(width_bucket(day, :dates), 1) AS bucket, {TOTAL}
        FROM daily_clicks WHERE link_id = ANY(:link_ids) GROUP BY bucket
    ), cities AS (
        SELECT country, region, city, {TOTAL}
        FROM location_clicks WHERE link_id = ANY(:link_ids) GROUP BY country, region, city
    ), traffic AS (
        SELECT referrer_host, device_type, click_source, {TOTAL}
        FROM traffic_clicks WHERE link_id = ANY(:link_ids)
        GROUP BY referrer_host, device_type, click_source
    ),
    referrers AS (SELECT referrer_host, {TOTAL} FROM traffic GROUP BY referrer_host)
"""
DERIVED_TABLES = f"""
    regions AS (SELECT country, region, {TOTAL} FROM cities GROUP BY country, region),
    countries AS (SELECT country, {TOTAL} FROM regions GROUP BY country),
    device_types AS (SELECT device_type, {TOTAL} FROM traffic GROUP BY device_type),
    click_sources AS (SELECT click_source, {TOTAL} FROM traffic GROUP BY click_source)
"""
COUNT_CLICKS_BY_LINK = text("""
    SELECT link_id, count(*) FROM clicks
    WHERE link_id = ANY(:link_ids) AND clicked_at BETWEEN :start_time AND :end_time
    GROUP BY link_id
""")


def build_breakdown_column(name: str, breakdown: Breakdown) -> str:
    return f"""(
        SELECT coalesce(json_agg(ranked), '[]') FROM (
            SELECT {breakdown.columns}, click_count FROM {name}
            ORDER BY click_count DESC, {breakdown.columns} LIMIT {breakdown.row_limit or "ALL"}
        ) AS ranked
    ) AS {name}"""


def build_statement(tables: str) -> TextClause:
    """One statement reads one snapshot, so the graph and the breakdowns add up to one number."""
    columns = (build_breakdown_column(name, breakdown) for name, breakdown in BREAKDOWNS.items())
    return text(f"WITH {tables}, {DERIVED_TABLES} SELECT {', '.join(columns)}")


SELECT_FROM_CLICKS = build_statement(TABLES_FROM_CLICKS)
SELECT_FROM_AGGREGATES = build_statement(TABLES_FROM_AGGREGATES)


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
