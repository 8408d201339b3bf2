"""Properties that hold for any batches, stored by concurrent writers in any interleaving."""

from collections import namedtuple
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import combinations

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlmodel import col, select

from atajo.core.clock import to_epoch_milliseconds
from atajo.features.clicks.duplicates import DUPLICATE_WINDOW_MILLISECONDS
from atajo.features.clicks.storage import store_clicks
from atajo.models.click import Click, ClickSource, DeviceType
from tests.click_helpers import build_click, create_ip_range, get_click_totals
from tests.factories import create_link

LINK_COUNT = 3
WRITER_COUNT = 4
SECONDS_TO_MIDNIGHT = 12 * 3600

StoredClick = namedtuple("StoredClick", ["device_hash", "epoch_milliseconds"])

visits = st.tuples(
    st.integers(0, LINK_COUNT - 1),
    st.fixed_dictionaries(
        {
            "seconds": st.integers(SECONDS_TO_MIDNIGHT - 25, SECONDS_TO_MIDNIGHT + 25),
            "device": st.sampled_from("ab"),
            "ip_address": st.sampled_from([None, "192.0.2.1", "198.51.100.1", "2001:db8::1"]),
            "referrer_host": st.sampled_from(["", "t.co"]),
            "device_type": st.sampled_from(DeviceType),
            "click_source": st.sampled_from(ClickSource),
        }
    ),
)
visit_batches = st.lists(st.lists(visits, min_size=1, max_size=12), min_size=2, max_size=8)

# Each example creates its own links, so examples can share the database.
property_settings = settings(
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture
def store_concurrently(engine, session, member):
    """A function that stores batches of visits on new links, and returns links and clicks."""
    create_ip_range(session, "192.0.2.0", "192.0.2.255")
    create_ip_range(session, "2001:db8::", "2001:db8::ffff", region="", city="")

    def store_batches(batches):
        links = [create_link(session, member) for _ in range(LINK_COUNT)]
        click_batches = [
            [build_click(links[index], **fields) for index, fields in batch] for batch in batches
        ]
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            list(executor.map(partial(store_clicks, engine), click_batches))
        return links, [click for batch in click_batches for click in batch]

    return store_batches


def select_stored_clicks(session, links):
    link_ids = [link.id for link in links]
    rows = session.exec(select(Click).where(col(Click.link_id).in_(link_ids)))
    return [StoredClick(row.device_hash, to_epoch_milliseconds(row.clicked_at)) for row in rows]


def is_within_window(first, second):
    time_difference = abs(first.epoch_milliseconds - second.epoch_milliseconds)
    is_same_device = first.device_hash == second.device_hash
    return is_same_device and time_difference <= DUPLICATE_WINDOW_MILLISECONDS


@property_settings
@given(visit_batches)
def test_counter_equals_click_rows_and_each_aggregate(session, store_concurrently, batches):
    links, _ = store_concurrently(batches)

    for link in links:
        row_count, *totals = get_click_totals(session, link)
        assert totals == [row_count] * 4


@property_settings
@given(visit_batches)
def test_no_stored_click_duplicates_another(session, store_concurrently, batches):
    links, _ = store_concurrently(batches)

    pairs = combinations(select_stored_clicks(session, links), 2)
    assert not any(is_within_window(*pair) for pair in pairs)


@property_settings
@given(visit_batches)
def test_each_click_is_stored_or_duplicates_a_stored_click(session, store_concurrently, batches):
    links, clicks = store_concurrently(batches)

    stored_clicks = select_stored_clicks(session, links)
    for click in clicks:
        assert any(is_within_window(click, stored) for stored in stored_clicks)
