from uuid import uuid4

import pytest

from atajo.core.errors import InvalidInputError
from atajo.features.auth.limits import PASSWORD_ATTEMPT_LIMIT
from atajo.features.auth.passwords import hash_password
from atajo.features.users import service
from atajo.features.users.schemas import PasswordUpdate
from atajo.models.user import User
from tests.accounts import EMAIL, NEW_PASSWORD, PASSWORD, get_error, list_queued_mail, log_in
from tests.factories import create_auth_headers


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/api/me/password", json=body)


def test_new_password_logs_in(member_client):
    change_password(member_client)

    assert log_in(member_client, password=NEW_PASSWORD).status_code == 200


def test_previous_password_stops_working(member_client):
    change_password(member_client)

    assert get_error(log_in(member_client)) == (401, "wrong_password")


def test_change_keeps_the_current_session(member_client):
    change_password(member_client)

    assert member_client.get("/api/me").status_code == 200


def test_change_revokes_the_other_sessions(member_client, session, settings, member):
    other_headers = create_auth_headers(session, settings, member)

    change_password(member_client)

    assert member_client.get("/api/me", headers=other_headers).status_code == 401


def test_change_notifies_the_member(member_client, session):
    change_password(member_client)

    assert [mail.subject for mail in list_queued_mail(session, EMAIL)] == [
        "Your password was changed"
    ]


def test_wrong_current_password_is_not_a_401(member_client):
    assert get_error(change_password(member_client, "wrong password")) == (422, "wrong_password")


def test_short_new_password_is_rejected(member_client):
    response = change_password(member_client, new_password="short")

    assert get_error(response) == (422, "password_length")


@pytest.mark.usefixtures("frozen_clock")
def test_current_password_attempts_are_rate_limited(member_client):
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_count):
        change_password(member_client, "wrong password")

    assert get_error(change_password(member_client)) == (429, "rate_limited")


def test_first_password_needs_no_current_password(member_client, session, member):
    member.password_hash = None
    session.commit()

    assert change_password(member_client, "").json()["hasPassword"] is True


def test_change_does_not_overwrite_a_concurrent_reset(context, session, settings, member):
    request = PasswordUpdate(current_password=PASSWORD, new_password=NEW_PASSWORD)
    with context.open_session() as request_session:
        stale_member = request_session.get_one(User, member.id)
        member.password_hash = hash_password("password from the reset")
        session.commit()

        with pytest.raises(InvalidInputError, match="currentPassword is wrong"):
            service.change_password(request_session, settings, stale_member, uuid4(), request)
