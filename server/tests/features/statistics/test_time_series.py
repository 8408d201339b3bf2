from datetime import datetime

import pytest

from tests.accounts import get_error
from tests.factories import create_user
from tests.features.statistics.support import (
    create_aged_link,
    get_nonzero_counts,
    get_past_time,
    get_statistics,
)


@pytest.fixture
def link(session, member):
    return create_aged_link(session, member)


def test_week_has_seven_days_and_fills_gaps_with_zero(member_client, link, add_clicks):
    add_clicks(link, get_past_time(days=6))
    add_clicks(link, click_count=3)

    time_series = get_statistics(member_client, link, "7d")["timeSeries"]

    assert [row["clickCount"] for row in time_series] == [1, 0, 0, 0, 0, 0, 3]


@pytest.mark.parametrize(("range_name", "expected"), [("7d", 1), ("30d", 3), ("all", 7)])
def test_range_limits_range_clicks_but_not_total(
    member_client, link, add_clicks, range_name, expected
):
    add_clicks(link, get_past_time(days=6), click_count=1)
    add_clicks(link, get_past_time(days=7), click_count=2)
    add_clicks(link, get_past_time(days=30), click_count=4)

    statistics = get_statistics(member_client, link, range_name)

    assert (statistics["rangeClicks"], statistics["totalClicks"]) == (expected, 7)


@pytest.mark.parametrize(
    ("time_zone", "clicked_at", "expected_date"),
    [
        ("America/Guayaquil", "2027-03-02T01:30Z", "2027-03-01"),
        ("Asia/Kolkata", "2027-03-01T18:29Z", "2027-03-01"),
        ("Asia/Kolkata", "2027-03-01T18:30Z", "2027-03-02"),
        ("Asia/Calcutta", "2027-03-01T18:30Z", "2027-03-02"),
        ("US/Eastern", "2027-03-14T04:30Z", "2027-03-13"),
        ("America/New_York", "2027-03-15T04:30Z", "2027-03-15"),
        # Havana skips midnight on 14 March, so that day starts at 01:00.
        ("America/Havana", "2027-03-14T04:59Z", "2027-03-13"),
        ("America/Havana", "2027-03-14T05:00Z", "2027-03-14"),
        ("Pacific/Kiritimati", "2027-03-20T11:00Z", "2027-03-21"),
    ],
)
def test_click_belongs_to_local_day(
    member_client, link, add_clicks, time_zone, clicked_at, expected_date
):
    add_clicks(link, datetime.fromisoformat(clicked_at))

    statistics = get_statistics(member_client, link, time_zone=time_zone)

    assert get_nonzero_counts(statistics) == {expected_date: 1}


@pytest.mark.parametrize(
    ("age_days", "interval", "first_date", "last_date"),
    [
        (0, "day", "2027-03-20", "2027-03-20"),
        (30, "day", "2027-02-18", "2027-03-20"),
        (31, "week", "2027-02-15", "2027-03-15"),
        (365, "week", "2026-03-16", "2027-03-15"),
        (366, "month", "2026-03-01", "2027-03-01"),
    ],
)
def test_all_time_buckets_follow_link_age(
    session, member, member_client, age_days, interval, first_date, last_date
):
    link = create_aged_link(session, member, age_days)

    statistics = get_statistics(member_client, link, "all")

    dates = [row["date"] for row in statistics["timeSeries"]]
    assert (statistics["interval"], dates[0], dates[-1]) == (interval, first_date, last_date)


@pytest.mark.parametrize(
    ("age_days", "expected_date"), [(25, "2027-02-28"), (100, "2027-03-01"), (500, "2027-03-01")]
)
def test_all_time_uses_local_days_only_for_recent_link(
    session, member, member_client, add_clicks, age_days, expected_date
):
    link = create_aged_link(session, member, age_days)
    add_clicks(link, datetime.fromisoformat("2027-03-01T01:30Z"))

    statistics = get_statistics(member_client, link, "all", "America/Guayaquil")

    assert get_nonzero_counts(statistics) == {expected_date: 1}


def test_all_time_sums_days_of_each_week(member_client, link, add_clicks):
    for days in (0, 5, 6):
        add_clicks(link, get_past_time(days))

    statistics = get_statistics(member_client, link, "all")

    assert get_nonzero_counts(statistics) == {"2027-03-08": 1, "2027-03-15": 2}


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "", "America", "../UTC", "+05:30"])
def test_unknown_time_zone_is_refused(member_client, link, time_zone):
    response = member_client.get(f"/api/links/{link.id}/stats", params={"timeZone": time_zone})

    assert get_error(response) == (422, "time_zone_unknown")


def test_unknown_range_is_refused(member_client, link):
    assert member_client.get(f"/api/links/{link.id}/stats?range=90d").status_code == 422


def test_link_of_other_member_is_not_found(session, member_client):
    link = create_aged_link(session, create_user(session))

    assert member_client.get(f"/api/links/{link.id}/stats").status_code == 404
