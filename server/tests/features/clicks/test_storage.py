from datetime import date, timedelta

import pytest
from sqlmodel import delete, select

from atajo.core.database import create_database_engine
from atajo.features.clicks.storage import store_clicks
from atajo.models.click import (
    Click,
    ClickSource,
    DailyClicks,
    DeviceType,
    LocationClicks,
    TrafficClicks,
)
from atajo.models.link import Link, LinkCounter
from tests.click_helpers import START_TIME, build_click, create_ip_range, get_click_totals
from tests.factories import create_link

DUPLICATE_CASES = [
    ([0, 6, 12, 18, 24], 3),
    ([0, 0], 1),
    ([9.5, 19.5], 1),
    ([9.5, 19.501], 2),
    ([12, 3], 1),
    ([55, 65], 1),
    ([65, 55], 1),
]


@pytest.fixture
def link(session, member):
    return create_link(session, member)


@pytest.mark.parametrize(("offsets", "expected_count"), DUPLICATE_CASES)
def test_store_clicks_drops_duplicates_within_a_batch(engine, link, offsets, expected_count):
    clicks = [build_click(link, seconds) for seconds in offsets]

    assert store_clicks(engine, clicks) == expected_count


@pytest.mark.parametrize(("offsets", "expected_count"), DUPLICATE_CASES)
def test_store_clicks_drops_duplicates_across_batches(engine, link, offsets, expected_count):
    batches = [[build_click(link, seconds)] for seconds in offsets]

    assert sum(store_clicks(engine, batch) for batch in batches) == expected_count


def test_store_clicks_does_not_compare_with_a_dropped_click(engine, link):
    store_clicks(engine, [build_click(link, 0)])

    assert store_clicks(engine, [build_click(link, 6), build_click(link, 12)]) == 1


def test_store_clicks_counts_each_device(engine, link):
    assert store_clicks(engine, [build_click(link, device=name) for name in "abc"]) == 3


def test_store_clicks_ignores_a_repeated_batch(engine, session, link):
    clicks = [build_click(link, seconds) for seconds in (0, 6, 12)]
    store_clicks(engine, clicks)

    store_clicks(engine, clicks)

    assert get_click_totals(session, link) == [2] * 5


def test_store_clicks_skips_erased_link(engine, session, member, link):
    erased_link = create_link(session, member)
    clicks = [build_click(erased_link), build_click(link)]
    session.exec(delete(Link).where(Link.id == erased_link.id))
    session.commit()

    assert store_clicks(engine, clicks) == 1


@pytest.mark.parametrize(
    ("ip_address", "expected_city"),
    [
        ("203.0.113.10", "Quito"),
        ("203.0.113.20", "Quito"),
        ("203.0.113.9", ""),
        ("203.0.113.21", ""),
        ("2001:db8::5", "Cuenca"),
        ("::1", ""),
        ("2001:db9::", ""),
        (None, ""),
    ],
)
def test_store_clicks_geolocates_address(engine, session, link, ip_address, expected_city):
    create_ip_range(session, "203.0.113.10", "203.0.113.20")
    create_ip_range(session, "2001:db8::", "2001:db8::ffff", city="Cuenca")

    store_clicks(engine, [build_click(link, ip_address=ip_address)])

    assert session.exec(select(Click.city)).one() == expected_city


def test_store_clicks_keys_locations_by_country_region_and_city(engine, session, link):
    create_ip_range(session, "192.0.2.1", "192.0.2.1", "AR", "Córdoba", "Córdoba")
    create_ip_range(session, "192.0.2.2", "192.0.2.2", "ES", "Andalusia", "Córdoba")
    addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3"]
    clicks = [build_click(link, device=address, ip_address=address) for address in addresses]

    store_clicks(engine, clicks)

    columns = (LocationClicks.country, LocationClicks.region, LocationClicks.city)
    assert session.exec(select(*columns).order_by(*columns)).all() == [
        ("", "", ""),
        ("AR", "Córdoba", "Córdoba"),
        ("ES", "Andalusia", "Córdoba"),
    ]


def test_store_clicks_keys_traffic_by_referrer_device_and_source(engine, session, link):
    key = {"referrer_host": "t.co", "device_type": DeviceType.IOS, "click_source": ClickSource.QR}

    store_clicks(engine, [build_click(link, **key)])

    row = session.exec(select(TrafficClicks)).one()
    assert row.model_dump() == {"link_id": link.id, "click_count": 1, **key}


def test_store_clicks_uses_utc_days_in_any_session_time_zone(
    database_url, session, link, monkeypatch
):
    monkeypatch.setenv("PGTZ", "America/Guayaquil")
    engine = create_database_engine(database_url, pool_size=1)

    store_clicks(engine, [build_click(link, seconds=13.5 * 3600)])
    engine.dispose()

    assert session.exec(select(DailyClicks.day)).one() == date(2026, 3, 2)


def test_store_clicks_keeps_the_latest_click_time(engine, session, link):
    store_clicks(engine, [build_click(link, 60)])

    store_clicks(engine, [build_click(link, 0)])

    last_clicked_at = session.exec(select(LinkCounter.last_clicked_at)).one()
    assert last_clicked_at == START_TIME + timedelta(seconds=60)
