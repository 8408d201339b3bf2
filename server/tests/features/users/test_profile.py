import pytest

from tests.accounts import get_error
from tests.factories import create_user


def set_username(client, username):
    return client.put("/api/me/username", json={"username": username})


@pytest.mark.parametrize("username", ["ana", "cafe_andino_2", "a" * 20])
def test_username_is_stored(member_client, username):
    set_username(member_client, username)

    assert member_client.get("/api/me").json()["username"] == username


@pytest.mark.parametrize(
    "username", ["ab", "a" * 21, "Ana", "an a", "ana\n", "año", "ana-1", "۱۲۳"]
)
def test_invalid_username_is_rejected(member_client, username):
    assert get_error(set_username(member_client, username)) == (422, "username_invalid")


def test_another_members_username_is_taken(member_client, session):
    create_user(session, username="bob")

    assert get_error(set_username(member_client, "bob")) == (409, "username_taken")


def test_reserved_username_is_taken(member_client):
    assert get_error(set_username(member_client, "atajo")) == (409, "username_taken")


def test_own_username_can_be_saved_again(member_client, member):
    assert set_username(member_client, member.username).status_code == 200


def test_locale_is_stored(member_client):
    member_client.patch("/api/me", json={"locale": "ko"})

    assert member_client.get("/api/me").json()["locale"] == "ko"


def test_unsupported_locale_is_rejected(member_client):
    response = member_client.patch("/api/me", json={"locale": "ja"})

    assert get_error(response) == (422, "invalid_request")
