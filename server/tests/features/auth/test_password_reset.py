from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import text

from atajo.features.auth.codes import (
    CODE_LIFETIME,
    MAX_ATTEMPT_COUNT,
    request_code,
    revoke_user_codes,
)
from atajo.features.auth.limits import CODE_REQUEST_LIMIT
from atajo.models.auth import CodePurpose, Identity
from tests.accounts import (
    EMAIL,
    NEW_PASSWORD,
    get_bearer_headers,
    get_error,
    get_other_code,
    list_queued_mail,
    log_in,
    read_mailed_code,
    sign_in_with_platform,
    sign_up,
)
from tests.factories import create_auth_headers, save_row
from tests.waiting import wait_until


def request_reset(client):
    return client.post("/api/auth/password-reset", json={"email": EMAIL})


def confirm_reset(client, code, password=NEW_PASSWORD):
    body = {"email": EMAIL, "code": code, "password": password}
    return client.post("/api/auth/password-reset/confirm", json=body)


def is_blocking_another_session(session):
    query = (
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    return session.connection().scalar(text(query))


@pytest.fixture
def code(client, session, member):
    request_reset(client)
    return read_mailed_code(session, EMAIL)


def test_reset_signs_the_member_in(client, code):
    headers = get_bearer_headers(confirm_reset(client, code))

    assert client.get("/api/me", headers=headers).json()["email"] == EMAIL


def test_reset_sets_the_new_password(client, code):
    confirm_reset(client, code)

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_confirms_the_address(client, code):
    assert confirm_reset(client, code).json()["user"]["isEmailVerified"] is True


def test_reset_revokes_all_earlier_sessions(client, session, settings, member, code):
    headers = create_auth_headers(session, settings, member)

    confirm_reset(client, code)

    assert client.get("/api/me", headers=headers).status_code == 401


def test_code_is_single_use(client, code):
    confirm_reset(client, code)

    assert get_error(confirm_reset(client, code)) == (422, "code_expired")


def test_concurrent_uses_of_a_code_succeed_once(client, code):
    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(lambda _: confirm_reset(client, code).status_code, range(4))

    assert sorted(status_codes) == [200, 422, 422, 422]


def test_reset_waits_for_a_concurrent_password_change(client, session, member, code):
    # `session` takes the locks of a password change, in the same order.
    session.refresh(member, with_for_update={"key_share": True})
    with ThreadPoolExecutor() as executor:
        reset = executor.submit(confirm_reset, client, code)
        wait_until(lambda: is_blocking_another_session(session))
        revoke_user_codes(session, member)
        session.commit()

    assert get_error(reset.result()) == (422, "code_expired")


def test_code_mailed_to_a_previous_address_is_rejected(client, session, settings, member):
    """A request that overlaps a change of address can issue such a code."""
    request_code(session, settings, member, CodePurpose.RESET_PASSWORD, "old@example.com")

    response = confirm_reset(client, read_mailed_code(session, "old@example.com"))

    assert get_error(response) == (422, "code_expired")


def test_code_expires_after_its_lifetime(client, code, clock):
    clock.shift(CODE_LIFETIME)

    assert get_error(confirm_reset(client, code)) == (422, "code_expired")


def test_wrong_code_is_rejected(client, code):
    assert get_error(confirm_reset(client, get_other_code(code))) == (422, "code_wrong")


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPT_COUNT - 1, 200), (MAX_ATTEMPT_COUNT, 422)]
)
def test_code_allows_a_limited_number_of_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, get_other_code(code))

    assert confirm_reset(client, code).status_code == expected_status


def test_new_code_works_after_the_attempts_of_the_previous_one(client, session, code):
    for _ in range(MAX_ATTEMPT_COUNT):
        confirm_reset(client, get_other_code(code))

    request_reset(client)

    assert confirm_reset(client, read_mailed_code(session, EMAIL)).status_code == 200


@pytest.mark.parametrize("digits", ["۰۱۲۳۴۵۶۷۸۹", "०१२३४५६७८९"])
def test_code_may_be_typed_in_native_digits(client, code, digits):
    typed_code = code.translate(str.maketrans("0123456789", digits))

    assert confirm_reset(client, f" {typed_code} ").status_code == 200


def test_short_password_leaves_the_code_usable(client, code):
    confirm_reset(client, code, password="short")

    assert confirm_reset(client, code).status_code == 200


def test_confirmation_code_cannot_reset_the_password(client, session):
    sign_up(client)

    assert confirm_reset(client, read_mailed_code(session, EMAIL)).status_code == 422


def test_request_for_an_unknown_address_sends_nothing(client, session):
    response = request_reset(client)

    assert (response.status_code, list_queued_mail(session, EMAIL)) == (204, [])


def test_code_requests_are_limited(client, member):
    for _ in range(CODE_REQUEST_LIMIT.max_count):
        request_reset(client)

    assert get_error(request_reset(client)) == (429, "rate_limited")


def test_platform_member_with_a_confirmed_address_can_set_a_password(client, session):
    sign_in_with_platform(client)
    request_reset(client)

    response = confirm_reset(client, read_mailed_code(session, EMAIL))

    assert response.json()["user"]["hasPassword"] is True


def test_unconfirmed_address_from_a_provider_cannot_reset(client, session, member):
    save_row(session, Identity(provider="google", subject="subject-1", user_id=member.id))

    assert get_error(request_reset(client)) == (409, "sign_in_with_google")


class TestWithoutSmtp:
    @pytest.fixture
    def adapters(self, adapters):
        return replace(adapters, mailer=None)

    def test_request_is_not_configured(self, client, member):
        assert get_error(request_reset(client)) == (503, "not_configured")
