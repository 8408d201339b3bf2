from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlmodel import select

from atajo.adapters.sign_in.protocol import PlatformIdentity
from atajo.models.auth import Identity
from tests.accounts import EMAIL, get_error, list_queued_mail, sign_in_with_platform


def get_user_id(auth_response):
    return auth_response.json()["user"]["id"]


def test_first_sign_in_creates_a_confirmed_account_without_a_password(client):
    user = sign_in_with_platform(client).json()["user"]

    assert (user["email"], user["isEmailVerified"], user["hasPassword"]) == (EMAIL, True, False)


def test_subject_keeps_its_account_when_its_address_changes(client):
    first_response = sign_in_with_platform(client)

    second_response = sign_in_with_platform(client, email="new@example.com")

    assert get_user_id(second_response) == get_user_id(first_response)


def test_same_subject_at_another_provider_is_another_account(client):
    apple_response = sign_in_with_platform(client, "apple", email="")

    google_response = sign_in_with_platform(client, "google", email="")

    assert get_user_id(google_response) != get_user_id(apple_response)


def test_concurrent_first_sign_ins_create_one_account(client):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: sign_in_with_platform(client, email=""), range(4))

    assert len(set(map(get_user_id, responses))) == 1


def test_matching_address_does_not_open_a_password_account(client, member):
    response = sign_in_with_platform(client, email=EMAIL.upper())

    assert get_error(response) == (409, "sign_in_with_password")


def test_matching_address_does_not_open_another_providers_account(client):
    sign_in_with_platform(client, "apple")

    assert get_error(sign_in_with_platform(client, "google")) == (409, "sign_in_with_apple")


def test_possibly_outdated_provider_address_gets_a_code(client, session, adapters):
    identity = PlatformIdentity("subject-1", EMAIL, is_email_current=False)
    adapters.identity_providers["google"].verify = lambda credential: identity

    user = sign_in_with_platform(client, "google").json()["user"]

    assert (user["isEmailVerified"], len(list_queued_mail(session, EMAIL))) == (False, 1)


def test_invalid_token_is_rejected(client):
    assert get_error(sign_in_with_platform(client, idToken="x")) == (401, "invalid_id_token")


def test_nonce_is_accepted_once(client):
    sign_in_with_platform(client, nonce="nonce-1")

    assert get_error(sign_in_with_platform(client, nonce="nonce-1")) == (401, "invalid_id_token")


def test_sign_in_stores_the_refresh_token(client, session):
    sign_in_with_platform(client, authorizationCode="code-1")

    assert session.exec(select(Identity.refresh_token)).one() == "refresh-code-1"


def test_sign_in_without_a_new_refresh_token_keeps_the_stored_one(client, session):
    sign_in_with_platform(client, authorizationCode="code-1")

    sign_in_with_platform(client)

    assert session.exec(select(Identity.refresh_token)).one() == "refresh-code-1"


class TestWithoutProviders:
    @pytest.fixture
    def adapters(self, adapters):
        return replace(adapters, identity_providers={})

    def test_sign_in_is_not_configured(self, client):
        assert get_error(sign_in_with_platform(client)) == (503, "not_configured")
