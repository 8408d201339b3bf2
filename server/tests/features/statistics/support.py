from datetime import UTC, datetime, timedelta

from tests.factories import create_link

# A Saturday. New York moved its clocks forward on 14 March.
NOW = datetime(2027, 3, 20, 12, tzinfo=UTC)


def get_past_time(days=0, hours=0):
    return NOW - timedelta(days=days, hours=hours)


def create_aged_link(session, owner, age_days=100, **columns):
    return create_link(session, owner, created_at=get_past_time(age_days), **columns)


def get_statistics(client, link, range_name="30d", time_zone="UTC"):
    parameters = {"range": range_name, "timeZone": time_zone}
    return client.get(f"/api/links/{link.id}/stats", params=parameters).json()


def get_nonzero_counts(statistics):
    """Return the graph's click count by date, without the empty buckets."""
    return {row["date"]: row["clickCount"] for row in statistics["timeSeries"] if row["clickCount"]}
