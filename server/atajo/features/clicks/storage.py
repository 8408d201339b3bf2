"""Stores a batch of clicks in one transaction of three statements.

Batches are sent as JSON, which Python encodes several times faster than psycopg encodes arrays.
"""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import Engine, text

from atajo.features.clicks.duplicates import DUPLICATE_WINDOW_MILLISECONDS, drop_duplicates
from atajo.features.clicks.visits import PendingClick

MINUTE_MILLISECONDS = 60_000

# Writers lock in the same order, so they cannot deadlock. This is a statement of its own because
# only a later statement sees the clicks that the lock's previous holder committed.
LOCK_COUNTERS = text("""
    SELECT link_id FROM link_counters
    WHERE link_id = ANY(ARRAY(SELECT CAST(json_array_elements_text(:link_ids) AS bigint)))
    ORDER BY link_id FOR NO KEY UPDATE
""").execution_options(prepare=True)

# OFFSET 0 keeps one index probe per pair, whatever the planner's row estimate.
SELECT_STORED_CLICKS = text("""
    SELECT stored.* FROM jsonb_array_elements(:minute_devices) AS pair, LATERAL (
        SELECT device_hash, CAST(extract(epoch FROM clicked_at) * 1000 AS bigint) FROM clicks
        WHERE clicked_minute = to_timestamp(CAST(pair -> 0 AS float8) * 60)
            AND device_hash = CAST(pair -> 1 AS bigint)
        OFFSET 0
    ) AS stored
""").execution_options(prepare=True)

INSERT_CLICKS = text("""
    WITH pending AS (
        SELECT
            CAST(click ->> 0 AS bigint) AS link_id,
            to_timestamp(CAST(click ->> 1 AS float8) / 1000) AS clicked_at,
            CAST(click ->> 2 AS bigint) AS device_hash,
            CAST(click ->> 3 AS inet) AS ip_address,
            click ->> 4 AS referrer_host,
            click ->> 5 AS device_type,
            click ->> 6 AS click_source
        FROM jsonb_array_elements(:clicks) AS click
        OFFSET 0
    ), inserted AS (
        INSERT INTO clicks (
            link_id, clicked_at, device_hash, referrer_host, device_type, click_source,
            country, region, city
        )
        SELECT link_id, clicked_at, device_hash, referrer_host, device_type, click_source,
            coalesce(country, ''), coalesce(region, ''), coalesce(city, '')
        FROM pending LEFT JOIN LATERAL (
            SELECT * FROM ip_ranges WHERE start_address <= ip_address
            ORDER BY start_address DESC LIMIT 1
        ) AS ip_range ON ip_address <= end_address
        RETURNING *
    ), daily AS (
        INSERT INTO daily_clicks AS total (link_id, day, click_count)
        SELECT link_id, CAST(clicked_at AT TIME ZONE 'UTC' AS date) AS day, count(*)
        FROM inserted GROUP BY link_id, day
        ON CONFLICT (link_id, day)
        DO UPDATE SET click_count = total.click_count + excluded.click_count
    ), locations AS (
        INSERT INTO location_clicks AS total (link_id, country, region, city, click_count)
        SELECT link_id, country, region, city, count(*)
        FROM inserted GROUP BY link_id, country, region, city
        ON CONFLICT (link_id, country, region, city)
        DO UPDATE SET click_count = total.click_count + excluded.click_count
    ), traffic AS (
        INSERT INTO traffic_clicks AS total
            (link_id, referrer_host, device_type, click_source, click_count)
        SELECT link_id, referrer_host, device_type, click_source, count(*)
        FROM inserted GROUP BY link_id, referrer_host, device_type, click_source
        ON CONFLICT (link_id, referrer_host, device_type, click_source)
        DO UPDATE SET click_count = total.click_count + excluded.click_count
    )
    UPDATE link_counters AS counter
    SET click_count = counter.click_count + batch.click_count,
        last_clicked_at = greatest(counter.last_clicked_at, batch.last_clicked_at)
    FROM (
        SELECT link_id, count(*) AS click_count, max(clicked_at) AS last_clicked_at
        FROM inserted GROUP BY link_id
    ) AS batch
    WHERE counter.link_id = batch.link_id
""").execution_options(prepare=True)


def store_clicks(engine: Engine, clicks: Sequence[PendingClick]) -> int:
    """Return how many clicks were new. Storing the same batch again stores nothing."""
    nearby_minutes = {"minute_devices": encode_json(list_nearby_minutes(clicks))}
    link_ids = encode_json({click.link_id for click in clicks})
    with engine.begin() as connection:
        # An erased link has no counter, and its clicks are left out.
        locked_ids = set(connection.scalars(LOCK_COUNTERS, {"link_ids": link_ids}).all())
        stored_clicks = connection.execute(SELECT_STORED_CLICKS, nearby_minutes).tuples().all()
        new_clicks = drop_duplicates(
            (click for click in clicks if click.link_id in locked_ids), stored_clicks
        )
        connection.execute(INSERT_CLICKS, {"clicks": encode_json(new_clicks)})
    return len(new_clicks)


def list_nearby_minutes(clicks: Sequence[PendingClick]) -> list[tuple[int, int]]:
    """Return each (epoch minute, device_hash) that can hold the original of one of `clicks`."""
    pairs = {
        ((click.epoch_milliseconds + offset) // MINUTE_MILLISECONDS, click.device_hash)
        for click in clicks
        for offset in (-DUPLICATE_WINDOW_MILLISECONDS, DUPLICATE_WINDOW_MILLISECONDS)
    }
    return list(pairs)


def encode_json(values: object) -> str:
    return to_json(values).decode()
