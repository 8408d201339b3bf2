"""The graph and every breakdown of a set of links, in one statement, so that they add up."""

from datetime import datetime
from typing import Any

from sqlalchemy import TextClause, text
from sqlmodel import Session

from atajo.features.statistics.periods import Period
from atajo.features.statistics.schemas import Interval

MAX_BREAKDOWN_ROW_COUNT = 50
MAX_TOP_LINK_COUNT = 5

# Both sources yield the same rows: each fills one group of columns and leaves the others NULL.
CLICK_SOURCE = """
    SELECT width_bucket(clicked_at, :start_times) AS bucket, link_id,
        country, region, city, referrer_host, device_type, click_source, count(*) AS click_count
    FROM clicks WHERE link_id = ANY(:link_ids) AND clicked_at >= :start_time
    GROUP BY GROUPING SETS (
        (bucket, link_id), (country, region, city), (referrer_host, device_type, click_source)
    )
"""
AGGREGATE_SOURCE = """
    SELECT greatest(width_bucket(day, :dates), 1) AS bucket, link_id,
        NULL AS country, NULL AS region, NULL AS city,
        CAST(NULL AS text) AS referrer_host, NULL AS device_type, NULL AS click_source, click_count
    FROM daily_clicks WHERE link_id = ANY(:link_ids)
    UNION ALL
    SELECT NULL, NULL, country, region, city, NULL, NULL, NULL, click_count
    FROM location_clicks WHERE link_id = ANY(:link_ids)
    UNION ALL
    SELECT NULL, NULL, NULL, NULL, NULL, referrer_host, device_type, click_source, click_count
    FROM traffic_clicks WHERE link_id = ANY(:link_ids)
"""
# (grouping columns, row limit) by result name
BREAKDOWNS: dict[str, tuple[list[str], int | None]] = {
    "buckets": (["bucket"], None),
    "links": (["link_id"], MAX_TOP_LINK_COUNT),
    "countries": (["country"], MAX_BREAKDOWN_ROW_COUNT),
    "regions": (["country", "region"], MAX_BREAKDOWN_ROW_COUNT),
    "cities": (["country", "region", "city"], MAX_BREAKDOWN_ROW_COUNT),
    "referrers": (["referrer_host"], MAX_BREAKDOWN_ROW_COUNT),
    "device_types": (["device_type"], None),
    "click_sources": (["click_source"], None),
}
# The default 4 MB makes the grouping sort on disk, and JIT compilation outlasts the query.
TUNE_TRANSACTION = text("SET LOCAL work_mem = '64MB'; SET LOCAL jit = off")
COUNT_CLICKS = text("""
    SELECT count(*) FROM clicks
    WHERE link_id = ANY(:link_ids) AND clicked_at >= :start_time AND clicked_at < :end_time
""")

Breakdowns = dict[str, list[dict[str, Any]]]


def build_breakdown_subquery(columns: list[str], row_limit: int | None) -> str:
    column_list = ", ".join(columns)
    return f"""
        SELECT coalesce(json_agg(breakdown), '[]') FROM (
            SELECT {column_list}, sum(click_count) AS click_count
            FROM source WHERE {columns[0]} IS NOT NULL GROUP BY {column_list}
            ORDER BY sum(click_count) DESC, {column_list} LIMIT {row_limit or "ALL"}
        ) AS breakdown
    """


def build_statement(source: str) -> TextClause:
    subqueries = (
        f"({build_breakdown_subquery(*breakdown)}) AS {name}"
        for name, breakdown in BREAKDOWNS.items()
    )
    return text(f"WITH source AS MATERIALIZED ({source}) SELECT {', '.join(subqueries)}")


SELECT_FROM_CLICKS = build_statement(CLICK_SOURCE)
SELECT_FROM_AGGREGATES = build_statement(AGGREGATE_SOURCE)


def select_breakdowns(session: Session, link_ids: list[int], period: Period) -> Breakdowns:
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


def count_clicks(
    session: Session, link_ids: list[int], start_time: datetime, end_time: datetime
) -> int:
    parameters = {
        "link_ids": format_id_array(link_ids),
        "start_time": start_time,
        "end_time": end_time,
    }
    return int(session.connection().execute(COUNT_CLICKS, parameters).scalar_one())


def format_id_array(link_ids: list[int]) -> str:
    """PostgreSQL reads this literal as bigint[], which lets it hash a long list."""
    return "{" + ",".join(map(str, link_ids)) + "}"
