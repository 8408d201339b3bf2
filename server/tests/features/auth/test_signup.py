from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from atajo.core.clock import get_current_time, to_epoch_milliseconds
from atajo.models.user import User
from tests.accounts import EMAIL, get_bearer_headers, get_error, list_queued_mail, sign_up


def test_signup_returns_the_new_user(client):
    response = sign_up(client)

    assert response.status_code == 201
    assert response.json()["user"] | {"id": None} == {
        "id": None,
        "email": EMAIL,
        "isEmailVerified": False,
        "hasPassword": True,
        "username": None,
        "locale": "en",
        "adFree": False,
        "createdAt": to_epoch_milliseconds(get_current_time()),
        "deletionRequestedAt": None,
        "defaultDomain": "atajo.example",
    }


def test_signup_token_authenticates(client):
    headers = get_bearer_headers(sign_up(client))

    assert client.get("/api/me", headers=headers).json()["email"] == EMAIL


def test_signup_stores_an_argon2_hash(client, session):
    sign_up(client)

    assert session.exec(select(User.password_hash)).one().startswith("$argon2id$")


def test_signup_mails_a_confirmation_code(client, session):
    sign_up(client)

    assert [mail.subject for mail in list_queued_mail(session, EMAIL)] == [
        "Confirm your e-mail address"
    ]


def test_signup_stores_the_locale(client):
    assert sign_up(client, locale="fa").json()["user"]["locale"] == "fa"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Ana@Example.COM ", "ana@example.com"),
        ("ana+menu@example.com", "ana+menu@example.com"),
        ("ana@bücher.example", "ana@xn--bcher-kva.example"),
    ],
)
def test_signup_normalizes_the_address(client, text, expected):
    assert sign_up(client, email=text).json()["user"]["email"] == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ana",
        "ana@example",
        "Ana <ana@example.com>",
        "ana@example.com, bob@example.com",
        "ana@example.com\r\nBcc: bob@example.com",
        "ana\x00@example.com",
        "=?utf-8?q?bob?=@example.com",
        pytest.param("a" * 10_000 + "@example.com", id="oversized"),
    ],
)
def test_signup_rejects_an_invalid_address(client, text):
    assert get_error(sign_up(client, email=text)) == (422, "email_invalid")


@pytest.mark.parametrize("length", [8, 128])
def test_signup_accepts_a_password_at_a_length_limit(client, length):
    assert sign_up(client, password="x" * length).status_code == 201


@pytest.mark.parametrize("length", [0, 7, 129])
def test_signup_rejects_a_password_outside_the_length_limits(client, length):
    assert get_error(sign_up(client, password="x" * length)) == (422, "password_length")


def test_signup_rejects_a_taken_address_in_any_case(client, member):
    assert get_error(sign_up(client, email=EMAIL.upper())) == (409, "email_taken")


def test_concurrent_signups_create_one_account(client):
    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(lambda _: sign_up(client).status_code, range(4))

    assert sorted(status_codes) == [201, 409, 409, 409]
