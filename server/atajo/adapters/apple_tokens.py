from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from pydantic import SecretStr

from atajo.adapters.credentials import create_credential_error, parse_private_key
from atajo.core.clock import get_current_time

TOKEN_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleKey:
    key_id: str
    private_key: EllipticCurvePrivateKey

    def sign_token(self, claims: dict[str, str]) -> str:
        """Return the short-lived JWT that Apple's APIs take."""
        now = get_current_time()
        payload = {**claims, "iat": now, "exp": now + TOKEN_LIFETIME}
        return jwt.encode(payload, self.private_key, "ES256", headers={"kid": self.key_id})


def load_apple_key(key_id: str, p8_text: SecretStr, variable_name: str) -> AppleKey:
    private_key = parse_private_key(p8_text.get_secret_value())
    if not isinstance(private_key, EllipticCurvePrivateKey):
        raise create_credential_error(variable_name, "is not the text of a .p8 key")
    return AppleKey(key_id, private_key)
