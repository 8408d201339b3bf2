from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine

from atajo.core.clock import to_epoch_milliseconds
from atajo.features.links.quota import consume_quota
from tests.accounts import get_error

DAILY_LIMIT = 100
RESET_TIME = datetime(2031, 3, 2, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2031, 3, 1, 23, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture(autouse=True)
def consume_all_but_one_link(clock, session, settings, member):
    consume_quota(session, settings, member.id, DAILY_LIMIT - 1)
    session.commit()


def test_link_over_limit_is_refused(post_link):
    post_link()

    assert get_error(post_link()) == (429, "daily_limit_reached")


def test_refusal_states_reset_time(post_link):
    post_link()

    response = post_link()

    assert response.json()["details"] == {"resetAt": to_epoch_milliseconds(RESET_TIME)}
    assert response.headers["Retry-After"] == "3600"


def test_limit_resets_at_utc_midnight(post_link, clock):
    post_link()

    clock.move_to(RESET_TIME)

    assert post_link().status_code == 201


def test_limit_counts_deleted_links(post_link, member_client):
    member_client.delete(f"/api/links/{post_link().json()['id']}")

    assert post_link().status_code == 429


def test_limit_ignores_refused_requests(post_link):
    post_link(slug="admin")

    assert post_link().status_code == 201


def test_limit_allows_retry_of_last_link(post_link):
    post_link(idempotency_key="key")

    assert post_link(idempotency_key="key").status_code == 201


def test_limit_holds_under_concurrent_requests(post_link):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_link(), range(8)))

    assert Counter(response.status_code for response in responses) == {201: 1, 429: 7}
