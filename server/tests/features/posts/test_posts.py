from datetime import timedelta

import pytest

from atajo.core.clock import get_current_time
from atajo.models.moderation import BlockedHost
from tests.accounts import get_error
from tests.factories import create_link, create_user, create_verified_domain, save_row
from tests.features.posts.factories import create_post, get_item_ids

EARLIER = get_current_time() - timedelta(days=1)
PUBLIC_FIELDS = {
    "id",
    "username",
    "domain",
    "slug",
    "shortUrl",
    "longUrl",
    "title",
    "previewImageUrl",
    "publishedAt",
}
# (link columns, owner columns)
HIDDEN_CASES = {
    "private": ({"published_at": None}, {}),
    "deleted": ({"deleted_at": EARLIER}, {}),
    "moderated": ({"moderated_at": EARLIER}, {}),
    "paused": ({"paused_at": EARLIER}, {}),
    "expired": ({"expires_at": EARLIER}, {}),
    "blocked host": ({"long_url": "https://login.bad.example/"}, {}),
    "suspended domain": ({"domain": "go.example.com"}, {}),
    "suspended owner": ({}, {"suspended_at": EARLIER}),
    "deleted owner": ({}, {"deletion_requested_at": EARLIER}),
}


@pytest.fixture(params=HIDDEN_CASES)
def hidden_post(request, session):
    link_columns, owner_columns = HIDDEN_CASES[request.param]
    owner = create_user(session, username="author", **owner_columns)
    save_row(session, BlockedHost(hostname="bad.example"))
    create_verified_domain(session, owner, "go.example.com", suspended_at=EARLIER)
    return create_post(session, owner, **link_columns)


@pytest.mark.usefixtures("hidden_post")
def test_explore_omits_unavailable_post(client):
    assert get_item_ids(client.get("/api/explore")) == []


@pytest.mark.usefixtures("hidden_post")
def test_profile_omits_unavailable_post(client):
    assert client.get("/api/users/author").json().get("items", []) == []


def test_get_post_answers_404_for_unavailable_post(client, hidden_post):
    response = client.get(f"/api/posts/{hidden_post.id}")

    assert get_error(response) == (404, "post_not_found")


def test_explore_orders_by_publication_time(client, session, member):
    republished_post = create_post(session, member, created_at=EARLIER)
    earlier_post = create_post(session, create_user(session), published_at=EARLIER)

    assert get_item_ids(client.get("/api/explore")) == [republished_post.id, earlier_post.id]


def test_explore_pages_have_no_duplicate_or_gap_while_posts_arrive(client, session, member):
    post_ids = [create_post(session, member, published_at=EARLIER).id for _ in range(5)]
    listed_ids, parameters = [], {"limit": 2}

    for _ in range(3):
        response = client.get("/api/explore", params=parameters)
        listed_ids += get_item_ids(response)
        parameters["cursor"] = response.json()["nextCursor"]
        create_post(session, member)

    assert (listed_ids, parameters["cursor"]) == (post_ids[::-1], None)


def test_explore_refuses_malformed_cursor(client):
    assert client.get("/api/explore?cursor=abc").json()["code"] == "invalid_cursor"


def test_explore_item_holds_only_public_fields(client, session, member):
    create_post(session, member, click_count=7, tags=["internal"])

    assert set(client.get("/api/explore").json()["items"][0]) == PUBLIC_FIELDS


def test_editing_post_keeps_its_position(member_client, session, member):
    edited_post = create_post(session, member, published_at=EARLIER)
    newer_post = create_post(session, member)

    member_client.patch(f"/api/links/{edited_post.id}", json={"isPublic": True, "title": "New"})

    assert get_item_ids(member_client.get("/api/explore")) == [newer_post.id, edited_post.id]


def test_get_post_returns_short_url_on_custom_domain(client, session, member):
    post = create_post(session, member, domain="go.example.com", slug="menu")

    assert client.get(f"/api/posts/{post.id}").json()["shortUrl"] == "https://go.example.com/menu"


def test_profile_lists_only_public_links_of_that_user(client, session, member):
    post = create_post(session, member)
    create_link(session, member)
    create_post(session, create_user(session))

    assert get_item_ids(client.get(f"/api/users/{member.username}")) == [post.id]


def test_profile_holds_only_public_fields(client, member):
    assert client.get(f"/api/users/{member.username.upper()}").json() == {
        "username": member.username,
        "isBlocked": False,
        "items": [],
        "nextCursor": None,
    }


@pytest.mark.parametrize(
    "columns",
    [{"username": "other"}, {"suspended_at": EARLIER}, {"deletion_requested_at": EARLIER}],
)
def test_profile_answers_404_without_public_user(client, session, columns):
    create_user(session, **{"username": "author", **columns})

    response = client.get("/api/users/author")

    assert get_error(response) == (404, "user_not_found")
