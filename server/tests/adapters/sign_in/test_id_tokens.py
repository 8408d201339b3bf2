from datetime import timedelta

import httpx
import jwt
import pytest

from atajo.adapters.sign_in.id_tokens import MAX_KEY_AGE, IdTokenVerifier
from atajo.core.clock import get_current_time
from atajo.core.errors import UnauthorizedError, UnavailableError
from tests.adapters.sign_in.issuer import KEY_SET_URLS, sign_id_token

CLAIMS = {"iss": "https://issuer.example", "aud": "atajo"}


@pytest.fixture
def verifier(issuer):
    return IdTokenVerifier(issuer.http_client, KEY_SET_URLS[0], [CLAIMS["iss"]], [CLAIMS["aud"]])


def test_valid_token_gives_its_claims(verifier):
    assert verifier.decode(sign_id_token(CLAIMS))["sub"] == "subject-1"


@pytest.mark.parametrize(
    ("claims", "expected_reason"),
    [
        ({"exp": 1_000_000_000}, "ExpiredSignatureError"),
        ({"aud": "another-app"}, "InvalidAudienceError"),
        ({"iss": "https://issuer.example.net"}, "InvalidIssuerError"),
        ({"exp": None}, "MissingRequiredClaimError"),
        ({"sub": None}, "MissingRequiredClaimError"),
    ],
)
def test_token_with_an_invalid_claim_is_refused(verifier, claims, expected_reason):
    with pytest.raises(UnauthorizedError, match=expected_reason):
        verifier.decode(sign_id_token(CLAIMS | claims))


def test_wrongly_signed_token_is_refused(verifier):
    with pytest.raises(UnauthorizedError, match="InvalidSignatureError"):
        verifier.decode(sign_id_token(CLAIMS, key_name="key-2"))


@pytest.mark.parametrize(("key", "algorithm"), [(None, "none"), ("k" * 32, "HS256")])
def test_token_with_another_algorithm_is_refused(verifier, key, algorithm):
    token = jwt.encode(CLAIMS, key, algorithm, headers={"kid": "key-1"})

    with pytest.raises(UnauthorizedError, match="InvalidAlgorithmError"):
        verifier.decode(token)


@pytest.mark.parametrize("token", ["", "a.b.c", "ñ"])
def test_malformed_token_is_refused(verifier, token):
    with pytest.raises(UnauthorizedError, match="DecodeError"):
        verifier.decode(token)


def test_key_set_is_cached(verifier, issuer):
    verifier.decode(sign_id_token(CLAIMS))

    verifier.decode(sign_id_token(CLAIMS))

    assert len(issuer.requests) == 1


def test_new_key_is_fetched(verifier, issuer, time_machine):
    verifier.decode(sign_id_token(CLAIMS))
    issuer.key_ids.append("key-2")
    time_machine.move_to(get_current_time() + timedelta(minutes=2))

    assert verifier.decode(sign_id_token(CLAIMS, "key-2"))["sub"] == "subject-1"


def test_unknown_key_ids_refetch_the_key_set_at_most_once(verifier, issuer):
    for _ in range(3):
        with pytest.raises(UnauthorizedError, match="unknown key ID"):
            verifier.decode(sign_id_token(CLAIMS, "key-2"))

    assert len(issuer.requests) == 1


def test_withdrawn_key_stops_working(verifier, issuer, time_machine):
    verifier.decode(sign_id_token(CLAIMS))
    issuer.key_ids = ["key-2"]
    time_machine.move_to(get_current_time() + MAX_KEY_AGE * 2)

    with pytest.raises(UnauthorizedError, match="unknown key ID"):
        verifier.decode(sign_id_token(CLAIMS))


@pytest.mark.parametrize(
    "response",
    [httpx.Response(503), httpx.Response(200, text="<html>"), httpx.Response(200, json={})],
)
def test_unusable_key_set_is_an_outage(verifier, issuer, response):
    issuer.failure_response = response

    with pytest.raises(UnavailableError):
        verifier.decode(sign_id_token(CLAIMS))
