import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from atajo.adapters.sign_in import create_identity_providers
from atajo.adapters.sign_in.protocol import PlatformCredential
from atajo.core.errors import UnauthorizedError
from dev.fakes.certificates import encode_private_key
from dev.settings import create_dev_settings
from tests.adapters.sign_in.issuer import sign_id_token
from tests.factories import SHORT_BASE_URL

BUNDLE_ID = "example.atajo.app"
CLAIMS = {"iss": "https://appleid.apple.com", "aud": BUNDLE_ID, "nonce": "nonce-1"}
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def apple(issuer):
    pem = encode_private_key(CLIENT_KEY)
    values = {"client_id": BUNDLE_ID, "team_id": "TEAM", "key_id": "KEY", "private_key": pem}
    settings = create_dev_settings("postgresql:///unused", SHORT_BASE_URL, apple=values)
    return create_identity_providers(settings, issuer.http_client)["apple"]


def create_credential(request_nonce="nonce-1", **claims):
    return PlatformCredential(sign_id_token(CLAIMS | claims), request_nonce, "code-1")


@pytest.mark.parametrize("issuer_url", ["https://appleid.apple.com", "https://account.apple.com"])
def test_either_issuer_is_accepted(apple, issuer_url):
    assert apple.verify(create_credential(iss=issuer_url)).subject == "subject-1"


def test_token_for_another_app_is_refused(apple):
    with pytest.raises(UnauthorizedError, match="InvalidAudienceError"):
        apple.verify(create_credential(aud="example.other.app"))


@pytest.mark.parametrize(
    ("request_nonce", "token_nonce"), [("nonce-2", "nonce-1"), (None, "nonce-1"), (None, None)]
)
def test_token_without_the_requests_nonce_is_refused(apple, request_nonce, token_nonce):
    with pytest.raises(UnauthorizedError, match="nonce mismatch"):
        apple.verify(create_credential(request_nonce, nonce=token_nonce))


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "ana@example.com"), ("true", "ana@example.com"), (False, None), ("false", None)],
)
def test_only_a_verified_address_is_used(apple, email_verified, expected_email):
    credential = create_credential(email="ana@example.com", email_verified=email_verified)

    assert apple.verify(credential).email == expected_email


def test_authorization_code_is_exchanged_for_a_refresh_token(apple, issuer):
    refresh_token = apple.obtain_refresh_token(create_credential())

    expected_form = {"grant_type": "authorization_code", "code": "code-1", "client_id": BUNDLE_ID}
    assert refresh_token == "refresh-1"
    assert issuer.get_last_form().items() >= expected_form.items()


def test_failed_exchange_gives_no_token(apple, issuer):
    issuer.failure_response = httpx.Response(400, json={"error": "invalid_grant"})

    assert apple.obtain_refresh_token(create_credential()) is None


def test_revocation_posts_the_refresh_token(apple, issuer):
    apple.revoke("refresh-1")

    expected_form = {"token": "refresh-1", "token_type_hint": "refresh_token"}
    assert issuer.get_last_form().items() >= expected_form.items()


def test_failed_revocation_raises(apple, issuer):
    issuer.failure_response = httpx.Response(503)

    with pytest.raises(httpx.HTTPStatusError):
        apple.revoke("refresh-1")


def test_client_secret_is_signed_with_the_configured_key(apple, issuer):
    apple.revoke("refresh-1")

    token = jwt.decode_complete(
        issuer.get_last_form()["client_secret"],
        CLIENT_KEY.public_key(),
        ["ES256"],
        audience="https://appleid.apple.com",
        issuer="TEAM",
    )
    assert (token["header"]["kid"], token["payload"]["sub"]) == ("KEY", BUNDLE_ID)
