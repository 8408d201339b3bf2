import pytest

from atajo.adapters.sign_in import create_identity_providers
from atajo.adapters.sign_in.protocol import PlatformCredential
from atajo.core.errors import UnauthorizedError
from dev.settings import create_dev_settings
from tests.adapters.sign_in.issuer import sign_id_token
from tests.factories import SHORT_BASE_URL

CLAIMS = {"iss": "https://accounts.google.com", "aud": "web-client", "email_verified": True}


@pytest.fixture
def google(issuer):
    values = {"client_ids": "web-client, ios-client"}
    settings = create_dev_settings("postgresql:///unused", SHORT_BASE_URL, google=values)
    return create_identity_providers(settings, issuer.http_client)["google"]


def create_credential(**claims):
    return PlatformCredential(sign_id_token(CLAIMS | claims))


@pytest.mark.parametrize(
    "claims", [{}, {"iss": "accounts.google.com"}, {"aud": "ios-client"}, {"nonce": "from-ios"}]
)
def test_valid_token_is_accepted(google, claims):
    assert google.verify(create_credential(**claims)).subject == "subject-1"


def test_token_for_another_client_is_refused(google):
    with pytest.raises(UnauthorizedError, match="InvalidAudienceError"):
        google.verify(create_credential(aud="other-client"))


@pytest.mark.parametrize(
    ("claims", "is_current"),
    [
        ({"email": "ana@gmail.com"}, True),
        ({"email": "ana@example.com", "hd": "example.com"}, True),
        ({"email": "ana@example.com"}, False),
        ({"email": "ana@notgmail.com"}, False),
    ],
)
def test_only_an_address_hosted_by_google_is_current(google, claims, is_current):
    assert google.verify(create_credential(**claims)).is_email_current is is_current
