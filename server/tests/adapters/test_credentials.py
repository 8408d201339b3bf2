"""An unusable key stops the process at start-up, with the name of its variable."""

import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from atajo.adapters.container import create_adapters
from atajo.core.errors import InvalidInputError
from dev.fakes.certificates import encode_private_key, generate_rsa_key
from dev.settings import create_dev_settings
from tests.factories import SHORT_BASE_URL

P8_TEXT = encode_private_key(ec.generate_private_key(ec.SECP256R1()))


def create_configured_adapters(**integrations):
    return create_adapters(
        create_dev_settings("postgresql:///unused", SHORT_BASE_URL, **integrations)
    )


@pytest.mark.parametrize(
    "private_key",
    ["AuthKey.p8", P8_TEXT.replace("\n", "\\n"), encode_private_key(generate_rsa_key())],
    ids=["file name", "escaped line breaks", "RSA key"],
)
def test_invalid_sign_in_key_is_refused(private_key):
    apple = {"client_id": "id", "team_id": "TEAM", "key_id": "KEY", "private_key": private_key}

    with pytest.raises(InvalidInputError, match=r"^APPLE_PRIVATE_KEY "):
        create_configured_adapters(apple=apple)


@pytest.mark.parametrize(
    ("private_key", "expected_name"),
    [("AuthKey.p8", "APPSTORE_PRIVATE_KEY"), (P8_TEXT, "APPSTORE_ROOT_CERTIFICATE_FILE")],
    ids=["key", "root certificate"],
)
def test_invalid_app_store_credential_is_refused(tmp_path, private_key, expected_name):
    path = tmp_path / "root.cer"
    path.write_text("<html>Not found</html>")
    appstore = {
        "bundle_id": "id",
        "issuer_id": "issuer",
        "key_id": "KEY",
        "private_key": private_key,
        "root_certificate_file": path,
    }

    with pytest.raises(InvalidInputError, match=f"^{expected_name} "):
        create_configured_adapters(appstore=appstore)


@pytest.mark.parametrize(
    "content", ["", "[]", "{}", json.dumps({"client_email": "a@example.com", "private_key": "x"})]
)
def test_invalid_service_account_is_refused(tmp_path, content):
    path = tmp_path / "service-account.json"
    path.write_text(content)

    with pytest.raises(InvalidInputError, match=r"^PLAY_SERVICE_ACCOUNT_FILE "):
        create_configured_adapters(play={"package_name": "id", "service_account_file": path})
