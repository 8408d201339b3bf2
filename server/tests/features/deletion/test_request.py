from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from atajo.core.clock import get_current_time
from atajo.features.deletion.jobs import revoke_pending_tokens
from tests.accounts import (
    EMAIL,
    get_bearer_headers,
    get_password_hash,
    list_queued_mail,
    log_in,
    sign_in_with_platform,
    sign_up,
)
from tests.factories import create_auth_headers, create_link, create_user
from tests.waiting import wait_until


@pytest.fixture
def member(session):
    return create_user(session, email=EMAIL, password_hash=get_password_hash())


@pytest.fixture
def delete_account(client, session, settings, member):
    headers = create_auth_headers(session, settings, member)
    return lambda: client.post("/api/me/deletion", headers=headers).raise_for_status()


def delete_apple_account(client, **fields):
    headers = get_bearer_headers(sign_in_with_platform(client, **fields))
    client.post("/api/me/deletion", headers=headers).raise_for_status()


def test_links_answer_410_even_if_cached(client, session, member, delete_account):
    link = create_link(session, member)
    client.get(f"/{link.slug}")

    delete_account()

    assert wait_until(lambda: client.get(f"/{link.slug}").status_code == 410)


def test_posts_leave_explore(client, session, member, delete_account):
    create_link(session, member, published_at=get_current_time())

    delete_account()

    assert client.get("/api/explore").json()["items"] == []


def test_every_session_ends(client, session, settings, member, delete_account):
    other_headers = create_auth_headers(session, settings, member)

    delete_account()

    assert client.get("/api/me", headers=other_headers).status_code == 401


def test_mail_gives_the_erasure_date_and_how_to_cancel(session, delete_account, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC))

    delete_account()

    [mail] = list_queued_mail(session, EMAIL)
    assert "March 15, 2027" in mail.text_body
    assert "support@atajo.example" in mail.text_body


def request_password_reset(client):
    return client.post("/api/auth/password-reset", json={"email": EMAIL})


@pytest.mark.parametrize(
    "sign_in", [log_in, sign_up, sign_in_with_platform, request_password_reset]
)
def test_sign_in_attempt_says_how_to_cancel(client, delete_account, sign_in):
    delete_account()

    error = sign_in(client).json()

    assert (error["code"], error["details"]) == (
        "account_deletion_pending",
        {"email": "support@atajo.example"},
    )


def test_identity_of_a_deleted_account_cannot_sign_in(client):
    delete_apple_account(client)

    assert sign_in_with_platform(client).json()["code"] == "account_deletion_pending"


def test_apple_token_is_revoked(client, context, adapters):
    delete_apple_account(client, authorizationCode="code-1")

    revoke_pending_tokens(context)

    assert adapters.identity_providers["apple"].revoked_tokens == ["refresh-code-1"]


def test_apple_token_is_revoked_after_an_outage(client, context, adapters, time_machine):
    apple = adapters.identity_providers["apple"]
    delete_apple_account(client, authorizationCode="code-1")
    with patch.object(apple, "revoke", side_effect=TimeoutError):
        revoke_pending_tokens(context)

    time_machine.move_to(get_current_time() + timedelta(hours=1))
    revoke_pending_tokens(context)

    assert apple.revoked_tokens == ["refresh-code-1"]


def test_apple_member_without_a_token_is_told_how_to_revoke(client, session):
    delete_apple_account(client)

    subjects = [mail.subject for mail in list_queued_mail(session, EMAIL)]
    assert "Stop using your Apple Account with Atajo" in subjects
