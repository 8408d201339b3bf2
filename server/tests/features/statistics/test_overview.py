import pytest

from atajo.features.statistics.overview import MAX_TOP_LINK_COUNT
from tests.factories import create_user
from tests.features.statistics.support import NOW, create_aged_link, get_past_time


def get_overview(client, range_name="7d"):
    return client.get("/api/overview", params={"range": range_name}).json()


@pytest.mark.parametrize("range_name", ["7d", "all"])
def test_overview_sums_all_links(session, member, member_client, add_clicks, range_name):
    add_clicks(create_aged_link(session, member), click_count=2)
    add_clicks(create_aged_link(session, member, age_days=1), click_count=3)

    overview = get_overview(member_client, range_name)

    assert overview["rangeClicks"] == 5
    assert overview["deviceTypes"] == [{"deviceType": "ios", "clickCount": 5}]


@pytest.mark.parametrize("range_name", ["7d", "all"])
def test_overview_without_links_is_empty(member_client, range_name):
    overview = get_overview(member_client, range_name)

    assert (overview["totalClicks"], overview["topLinks"]) == (0, [])


def test_overview_excludes_other_members(session, member_client, add_clicks):
    add_clicks(create_aged_link(session, create_user(session)))

    assert get_overview(member_client)["totalClicks"] == 0


def test_overview_excludes_deleted_link(session, member, member_client, add_clicks):
    add_clicks(create_aged_link(session, member, deleted_at=NOW))

    assert get_overview(member_client)["totalClicks"] == 0


def test_top_links_are_ranked_by_clicks_in_range(session, member, member_client, add_clicks):
    old_link = create_aged_link(session, member, slug="old")
    add_clicks(old_link, get_past_time(days=20), click_count=9)
    add_clicks(old_link)
    add_clicks(create_aged_link(session, member, slug="new"), click_count=2)

    top_links = get_overview(member_client)["topLinks"]

    ranking = [(row["link"]["slug"], row["clickCount"]) for row in top_links]
    assert ranking == [("new", 2), ("old", 1)]


def test_top_links_are_limited(session, member, member_client, add_clicks):
    for _ in range(MAX_TOP_LINK_COUNT + 1):
        add_clicks(create_aged_link(session, member))

    assert len(get_overview(member_client)["topLinks"]) == MAX_TOP_LINK_COUNT


@pytest.mark.parametrize(
    ("clicked_at", "expected"),
    [
        (get_past_time(days=13, hours=13), 0),
        (get_past_time(days=13, hours=12), 1),
        (get_past_time(days=7, hours=1), 1),
        (get_past_time(days=7, hours=-1), 0),
    ],
)
def test_previous_range_ends_at_current_time_of_day(
    session, member, member_client, add_clicks, clicked_at, expected
):
    add_clicks(create_aged_link(session, member), clicked_at)

    assert get_overview(member_client)["previousRangeClicks"] == expected


def test_all_time_has_no_previous_range(member_client):
    assert get_overview(member_client, "all")["previousRangeClicks"] is None
