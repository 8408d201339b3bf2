from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlmodel import select

from atajo.core.errors import RateLimitedError
from atajo.core.rate_limits import (
    RateLimit,
    delete_expired_counters,
    enforce_rate_limit,
    get_client_network,
    increment_usage,
)
from atajo.models.rate_limit import RateLimitCounter

LIMIT = RateLimit("test", max_count=1, window=timedelta(hours=1))
START_TIME = datetime(2027, 1, 9, 10, 45, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(START_TIME, tick=False) as clock:
        yield clock


def test_enforce_rate_limit_refuses_excess_attempt_until_window_ends(session, settings):
    enforce_rate_limit(session, settings, LIMIT, "subject")

    with pytest.raises(RateLimitedError) as error:
        enforce_rate_limit(session, settings, LIMIT, "subject")

    assert error.value.headers == {"Retry-After": str(15 * 60)}


def test_enforce_rate_limit_keeps_attempt_after_rollback(session, settings):
    enforce_rate_limit(session, settings, LIMIT, "subject")
    session.rollback()

    assert increment_usage(session, settings, LIMIT, "subject") == 2


def test_increment_usage_counts_each_subject_separately(session, settings):
    increment_usage(session, settings, LIMIT, "first")

    assert increment_usage(session, settings, LIMIT, "second") == 1


def test_increment_usage_restarts_in_next_window(session, settings, clock):
    increment_usage(session, settings, LIMIT, "subject")
    clock.shift(timedelta(minutes=15))

    assert increment_usage(session, settings, LIMIT, "subject") == 1


def test_delete_expired_counters_keeps_current_window(session, settings, clock):
    increment_usage(session, settings, LIMIT, "subject", amount=1)
    clock.shift(timedelta(hours=1))
    increment_usage(session, settings, LIMIT, "subject", amount=2)

    delete_expired_counters(session)

    assert session.exec(select(RateLimitCounter.usage_count)).all() == [2]


@pytest.mark.parametrize(
    ("client_host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_get_client_network_groups_addresses_by_subscriber(client_host, expected):
    assert get_client_network(client_host) == expected
