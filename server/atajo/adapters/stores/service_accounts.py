import json
from dataclasses import dataclass
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey

from atajo.adapters.credentials import create_credential_error, parse_private_key

VARIABLE_NAME = "PLAY_SERVICE_ACCOUNT_FILE"


@dataclass(frozen=True)
class ServiceAccount:
    email: str
    private_key: RSAPrivateKey


def load_service_account(path: Path) -> ServiceAccount:
    try:
        fields = json.loads(path.read_bytes())
        email, pem_text = fields["client_email"], fields["private_key"]
    except (KeyError, TypeError, ValueError) as error:
        reason = "is not a JSON object with client_email and private_key"
        raise create_credential_error(VARIABLE_NAME, reason) from error
    private_key = parse_private_key(str(pem_text))
    if not isinstance(private_key, RSAPrivateKey):
        raise create_credential_error(VARIABLE_NAME, "has a private_key that is not an RSA key")
    return ServiceAccount(email, private_key)
