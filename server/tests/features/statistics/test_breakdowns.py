"""Every test runs on `Click` rows (30d) and on the aggregates (all)."""

import pytest

from atajo.features.statistics.queries import MAX_BREAKDOWN_ROW_COUNT
from atajo.models.click import ClickSource, DeviceType
from atajo.models.geoip import IpRange
from tests.factories import save_row
from tests.features.statistics.support import create_aged_link, get_past_time, get_statistics

pytestmark = pytest.mark.parametrize("range_name", ["30d", "all"])

SPAIN_ADDRESS = "203.0.113.1"
ARGENTINA_ADDRESS = "203.0.113.2"
LIST_NAMES = [
    "timeSeries",
    "countries",
    "regions",
    "cities",
    "referrers",
    "deviceTypes",
    "clickSources",
]


@pytest.fixture
def link(session, member):
    return create_aged_link(session, member)


@pytest.fixture(autouse=True)
def add_ip_ranges(session):
    for address, country, region in [
        (SPAIN_ADDRESS, "ES", "Andalusia"),
        (ARGENTINA_ADDRESS, "AR", "Córdoba"),
    ]:
        location = {"country": country, "region": region, "city": "Córdoba"}
        save_row(session, IpRange(start_address=address, end_address=address, **location))


def test_cities_of_same_name_are_ranked_separately(member_client, link, add_clicks, range_name):
    add_clicks(link, ip_address=ARGENTINA_ADDRESS)
    add_clicks(link, ip_address=SPAIN_ADDRESS, click_count=2)

    assert get_statistics(member_client, link, range_name)["cities"] == [
        {"country": "ES", "region": "Andalusia", "city": "Córdoba", "clickCount": 2},
        {"country": "AR", "region": "Córdoba", "city": "Córdoba", "clickCount": 1},
    ]


def test_unknown_values_are_null(member_client, link, add_clicks, range_name):
    add_clicks(link)

    statistics = get_statistics(member_client, link, range_name)

    assert statistics["countries"] == [{"country": None, "clickCount": 1}]
    assert statistics["referrers"] == [{"referrerHost": None, "clickCount": 1}]


def test_scans_are_counted_apart_from_link_clicks(member_client, link, add_clicks, range_name):
    add_clicks(link, click_source=ClickSource.QR, click_count=2)
    add_clicks(link)

    assert get_statistics(member_client, link, range_name)["clickSources"] == [
        {"clickSource": "qr", "clickCount": 2},
        {"clickSource": "link", "clickCount": 1},
    ]


def test_graph_and_breakdowns_add_up_to_range_clicks(member_client, link, add_clicks, range_name):
    add_clicks(link, get_past_time(50), ip_address=SPAIN_ADDRESS, referrer_host="t.co")
    add_clicks(link, get_past_time(9), 2, ip_address=ARGENTINA_ADDRESS, click_source=ClickSource.QR)
    add_clicks(link, click_count=4, device_type=DeviceType.DESKTOP)

    statistics = get_statistics(member_client, link, range_name)

    sums = {sum(row["clickCount"] for row in statistics[name]) for name in LIST_NAMES}
    assert sums == {statistics["rangeClicks"]} == {{"30d": 6, "all": 7}[range_name]}


def test_long_breakdown_returns_top_rows(member_client, link, add_clicks, range_name):
    for index in range(MAX_BREAKDOWN_ROW_COUNT):
        add_clicks(link, referrer_host=f"site{index}.example")
    add_clicks(link, referrer_host="top.example", click_count=2)

    referrers = get_statistics(member_client, link, range_name)["referrers"]

    assert len(referrers) == MAX_BREAKDOWN_ROW_COUNT
    assert referrers[0] == {"referrerHost": "top.example", "clickCount": 2}


def test_clicks_of_other_link_are_excluded(
    session, member, member_client, link, add_clicks, range_name
):
    add_clicks(create_aged_link(session, member))

    statistics = get_statistics(member_client, link, range_name)

    assert (statistics["rangeClicks"], statistics["deviceTypes"]) == (0, [])
