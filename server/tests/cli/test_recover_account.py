import pytest

from atajo.core.clock import get_current_time
from tests.accounts import (
    EMAIL,
    NEW_PASSWORD,
    get_error,
    get_password_hash,
    list_queued_mail,
    log_in,
    read_mailed_code,
)
from tests.factories import create_user

MISTYPED_EMAIL = "anna@example.com"


@pytest.fixture
def member(session):
    return create_user(
        session, email=MISTYPED_EMAIL, username="ana", password_hash=get_password_hash()
    )


def request_reset_code(client, session, email):
    client.post("/api/auth/password-reset", json={"email": email})
    return read_mailed_code(session, email)


def confirm_reset(client, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return client.post("/api/auth/password-reset/confirm", json=body)


def test_new_address_can_reset_the_password(run_command, client, session, member):
    run_command("recover-account", "ana", EMAIL.upper())

    response = confirm_reset(client, request_reset_code(client, session, EMAIL))

    assert response.json()["user"]["id"] == str(member.id)


def test_recovery_revokes_the_password(run_command, client, member):
    run_command("recover-account", "ana", EMAIL)

    assert get_error(log_in(client)) == (401, "wrong_password")


def test_recovery_revokes_the_sessions(run_command, member_client):
    run_command("recover-account", "ana", EMAIL)

    assert member_client.get("/api/me").status_code == 401


def test_recovery_revokes_the_codes(run_command, client, session, member):
    code = request_reset_code(client, session, MISTYPED_EMAIL)

    run_command("recover-account", "ana", EMAIL)

    assert get_error(confirm_reset(client, code)) == (422, "code_expired")


def test_recovery_notifies_a_confirmed_previous_address(run_command, session, member):
    member.email_verified_at = get_current_time()
    session.commit()

    run_command("recover-account", "ana", EMAIL)

    [mail] = list_queued_mail(session, MISTYPED_EMAIL)
    assert mail.subject == "Your e-mail address was changed"


def test_recovery_refuses_the_address_of_another_account(run_command, session, member):
    create_user(session, email=EMAIL)

    result = run_command("recover-account", "ana", EMAIL)

    assert (result.exit_code, result.stderr) == (1, "An account has this e-mail address.\n")
