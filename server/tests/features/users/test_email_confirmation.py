import pytest

from tests.accounts import (
    EMAIL,
    get_bearer_headers,
    get_error,
    get_other_code,
    read_mailed_code,
    sign_up,
)


@pytest.fixture
def new_member_client(client):
    client.headers.update(get_bearer_headers(sign_up(client)))
    return client


def confirm_email(client, code):
    return client.post("/api/me/email-confirmation/confirm", json={"code": code})


def test_signup_code_confirms_the_address(new_member_client, session):
    confirm_email(new_member_client, read_mailed_code(session, EMAIL))

    assert new_member_client.get("/api/me").json()["isEmailVerified"] is True


def test_resent_code_confirms_the_address(new_member_client, session):
    new_member_client.post("/api/me/email-confirmation")

    response = confirm_email(new_member_client, read_mailed_code(session, EMAIL))

    assert response.json()["isEmailVerified"] is True


def test_wrong_code_is_not_a_401(new_member_client, session):
    code = get_other_code(read_mailed_code(session, EMAIL))

    assert get_error(confirm_email(new_member_client, code)) == (422, "code_wrong")


def test_confirmed_address_gets_no_code(member_client):
    response = member_client.post("/api/me/email-confirmation")

    assert get_error(response) == (409, "nothing_to_confirm")
