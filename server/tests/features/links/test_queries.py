from datetime import timedelta

import pytest

from atajo.core.clock import get_current_time
from tests.factories import create_link, create_user

NOW = get_current_time()


def list_all_ids(client, **parameters):
    page = client.get("/api/links", params=parameters).json()
    ids = [link["id"] for link in page["items"]]
    if page["nextCursor"] is None:
        return ids
    return ids + list_all_ids(client, **parameters | {"cursor": page["nextCursor"]})


def test_list_is_newest_first(list_slugs, session, member):
    create_link(session, member, slug="new", created_at=NOW)
    create_link(session, member, slug="old", created_at=NOW - timedelta(days=1))

    assert list_slugs() == ["new", "old"]


def test_list_sorts_by_clicks(list_slugs, session, member):
    for slug, click_count in [("some", 5), ("most", 9), ("none", 0)]:
        create_link(session, member, slug=slug, click_count=click_count)

    assert list_slugs(sort="clicks") == ["most", "some", "none"]


@pytest.mark.parametrize("sort", ["newest", "clicks"])
def test_pages_cover_links_with_equal_sort_keys_once(member_client, session, member, sort):
    links = [create_link(session, member, created_at=NOW) for _ in range(5)]

    assert list_all_ids(member_client, sort=sort, limit=2) == [link.id for link in links[::-1]]


@pytest.mark.parametrize("sort", ["newest", "clicks"])
@pytest.mark.parametrize("match_count", [2, 5], ids=["rare search", "common search"])
def test_pages_cover_the_links_that_match_a_search_and_a_tag(
    member_client, session, member, sort, match_count
):
    links = [create_link(session, member, title="Menu", tags=["print"]) for _ in range(match_count)]
    create_link(session, member, title="Offer", tags=["print"])

    ids = list_all_ids(member_client, search="menu", tag="print", sort=sort, limit=1)

    assert ids == [link.id for link in links[::-1]]


def test_list_omits_deleted_links(list_slugs, session, member):
    create_link(session, member, deleted_at=NOW)

    assert list_slugs() == []


def test_list_omits_links_of_other_members(list_slugs, session):
    create_link(session, create_user(session))

    assert list_slugs() == []


@pytest.mark.parametrize("match_count", [2, 5], ids=["rare tag", "common tag"])
def test_pages_cover_the_links_that_have_a_tag(member_client, session, member, match_count):
    links = [create_link(session, member, tags=["print"]) for _ in range(match_count)]
    create_link(session, member, tags=["social"])
    create_link(session, create_user(session), tags=["print"])

    assert list_all_ids(member_client, tag="print", limit=1) == [link.id for link in links[::-1]]


def test_list_filters_by_whole_tag(list_slugs, session, member):
    create_link(session, member, slug="flyer", tags=["print", "winter"])
    create_link(session, member, slug="other", tags=["printer"])

    assert list_slugs(tag="Print") == ["flyer"]


@pytest.mark.parametrize(
    "parameters",
    [{"cursor": "bad"}, {"limit": 101}, {"sort": "oldest"}, {"search": "a" * 201}, {"tag": "\0"}],
    ids=lambda parameters: next(iter(parameters)),
)
def test_list_rejects_invalid_parameter(member_client, parameters):
    assert member_client.get("/api/links", params=parameters).status_code == 422


def test_tags_are_listed_by_use(member_client, session, member):
    create_link(session, member, tags=["menu", "print"])
    create_link(session, member, tags=["print"])
    create_link(session, member, tags=["deleted"], deleted_at=NOW)
    create_link(session, create_user(session), tags=["other member"])

    assert member_client.get("/api/tags").json()["items"] == [
        {"name": "print", "linkCount": 2},
        {"name": "menu", "linkCount": 1},
    ]
