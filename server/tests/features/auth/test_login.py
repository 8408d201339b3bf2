import unicodedata
from datetime import timedelta

import jwt
import pytest
from sqlmodel import select

from atajo.core.clock import get_current_time
from atajo.models.auth import AuthSession
from tests.accounts import (
    EMAIL,
    get_bearer_headers,
    get_error,
    log_in,
    sign_in_with_platform,
    sign_up,
)
from tests.factories import create_auth_headers


def test_login_returns_a_token_of_the_member(client, member):
    headers = get_bearer_headers(log_in(client))

    assert client.get("/api/me", headers=headers).json()["id"] == str(member.id)


def test_login_ignores_the_case_of_the_address(client, member):
    assert log_in(client, email=EMAIL.upper()).status_code == 200


def test_login_accepts_either_composition_of_an_accented_password(client):
    sign_up(client, password=unicodedata.normalize("NFC", "contraseña"))

    assert log_in(client, password=unicodedata.normalize("NFD", "contraseña")).status_code == 200


def test_login_rejects_a_wrong_password(client, member):
    assert get_error(log_in(client, password="wrong password")) == (401, "wrong_password")


def test_login_reports_an_unknown_address(client):
    assert get_error(log_in(client)) == (401, "account_not_found")


def test_login_names_the_provider_of_an_account_without_a_password(client):
    sign_in_with_platform(client, "google")

    assert get_error(log_in(client)) == (409, "sign_in_with_google")


def test_login_rejects_a_suspended_account(client, session, member):
    member.suspended_at = get_current_time()
    session.commit()

    assert get_error(log_in(client)) == (403, "account_suspended")


def test_logout_revokes_the_token(member_client):
    member_client.post("/api/auth/logout")

    assert get_error(member_client.get("/api/me")) == (401, "unauthorized")


def test_logout_keeps_the_other_sessions(member_client, session, settings, member):
    other_headers = create_auth_headers(session, settings, member)

    member_client.post("/api/auth/logout")

    assert member_client.get("/api/me", headers=other_headers).status_code == 200


def test_session_does_not_expire(member_client, clock):
    clock.shift(timedelta(days=1000))

    assert member_client.get("/api/me").status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YW5hOnB3"])
def test_malformed_authorization_is_unauthorized(client, authorization):
    response = client.get("/api/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_our_signature_is_unauthorized(member_client, session, key, algorithm):
    token = jwt.encode({"sid": str(session.exec(select(AuthSession.id)).one())}, key, algorithm)

    response = member_client.get("/api/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthorized")
