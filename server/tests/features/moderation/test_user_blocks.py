import pytest

from atajo.core.clock import get_current_time
from tests.factories import create_auth_headers, create_user
from tests.features.posts.factories import create_post, get_item_ids

BLOCK_PATH = "/api/me/blocks/spammer"


@pytest.fixture(autouse=True)
def spam_post(session):
    return create_post(session, create_user(session, username="spammer"))


def list_blocked_usernames(client):
    return [item["username"] for item in client.get("/api/me/blocks").json()["items"]]


def test_block_hides_only_that_user_from_explore(member_client, session):
    other_post = create_post(session, create_user(session))

    member_client.put(BLOCK_PATH)

    assert get_item_ids(member_client.get("/api/explore")) == [other_post.id]


def test_block_does_not_affect_other_members(member_client, session, settings, spam_post):
    headers = create_auth_headers(session, settings, create_user(session))

    member_client.put(BLOCK_PATH)

    assert get_item_ids(member_client.get("/api/explore", headers=headers)) == [spam_post.id]


def test_blocked_profile_is_marked_and_empty(member_client):
    member_client.put(BLOCK_PATH)

    profile = member_client.get("/api/users/spammer").json()

    assert (profile["isBlocked"], profile["items"]) == (True, [])


def test_repeated_block_is_listed_once(member_client):
    member_client.put(BLOCK_PATH)
    member_client.put(BLOCK_PATH)

    assert list_blocked_usernames(member_client) == ["spammer"]


def test_list_blocks_returns_newest_first(member_client, session):
    create_user(session, username="troll")
    member_client.put(BLOCK_PATH)
    member_client.put("/api/me/blocks/troll")

    assert list_blocked_usernames(member_client) == ["troll", "spammer"]


def test_unblock_shows_posts_again(member_client, spam_post):
    member_client.put(BLOCK_PATH)

    member_client.delete(BLOCK_PATH)

    assert get_item_ids(member_client.get("/api/explore")) == [spam_post.id]


def test_unblock_keeps_block_of_another_member(member_client, session, settings):
    member_client.put(BLOCK_PATH)
    headers = create_auth_headers(session, settings, create_user(session))

    member_client.delete(BLOCK_PATH, headers=headers)

    assert list_blocked_usernames(member_client) == ["spammer"]


def test_block_refuses_own_username(member_client, member):
    response = member_client.put(f"/api/me/blocks/{member.username}")

    assert response.json()["code"] == "cannot_block_self"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_unknown_username_answers_404(member_client, method):
    assert member_client.request(method, "/api/me/blocks/nobody").status_code == 404


def test_unblock_accepts_suspended_user(member_client, session):
    create_user(session, username="troll", suspended_at=get_current_time())

    assert member_client.delete("/api/me/blocks/troll").status_code == 204
