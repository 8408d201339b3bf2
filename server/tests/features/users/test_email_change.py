import pytest

from tests.accounts import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    get_error,
    get_other_code,
    list_queued_mail,
    log_in,
    read_mailed_code,
)
from tests.factories import create_user

NEW_EMAIL = "new@example.com"


def request_change(client, current_password=PASSWORD):
    body = {"email": NEW_EMAIL, "currentPassword": current_password}
    return client.post("/api/me/email-change", json=body)


def confirm_change(client, code):
    return client.post("/api/me/email-change/confirm", json={"code": code})


@pytest.fixture
def code(member_client, session):
    request_change(member_client)
    return read_mailed_code(session, NEW_EMAIL)


def test_address_is_unchanged_until_the_code_is_entered(member_client, code):
    assert member_client.get("/api/me").json()["email"] == EMAIL


def test_new_address_logs_in(member_client, code):
    confirm_change(member_client, code)

    assert log_in(member_client, email=NEW_EMAIL).status_code == 200


def test_change_notifies_the_previous_address(member_client, session, code):
    confirm_change(member_client, code)

    assert NEW_EMAIL in list_queued_mail(session, EMAIL)[-1].text_body


def test_unconfirmed_previous_address_is_not_notified(member_client, session, member, code):
    member.email_verified_at = None
    session.commit()

    confirm_change(member_client, code)

    assert list_queued_mail(session, EMAIL) == []


def test_wrong_code_is_rejected(member_client, code):
    assert get_error(confirm_change(member_client, get_other_code(code))) == (422, "code_wrong")


def test_request_needs_the_current_password(member_client):
    assert get_error(request_change(member_client, "")) == (422, "wrong_password")


def test_request_rejects_a_taken_address(member_client, session):
    create_user(session, email=NEW_EMAIL)

    assert get_error(request_change(member_client)) == (409, "email_taken")


def test_confirmation_rejects_an_address_taken_since_the_request(member_client, session, code):
    create_user(session, email=NEW_EMAIL)

    assert get_error(confirm_change(member_client, code)) == (409, "email_taken")


def test_password_change_cancels_a_pending_change(member_client, code):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    member_client.put("/api/me/password", json=body)

    assert get_error(confirm_change(member_client, code)) == (422, "code_expired")


def test_reset_code_of_the_previous_address_stops_working(member_client, session, code):
    member_client.post("/api/auth/password-reset", json={"email": EMAIL})
    reset = {"email": NEW_EMAIL, "code": read_mailed_code(session, EMAIL), "password": NEW_PASSWORD}
    confirm_change(member_client, code)

    response = member_client.post("/api/auth/password-reset/confirm", json=reset)

    assert get_error(response) == (422, "code_expired")
