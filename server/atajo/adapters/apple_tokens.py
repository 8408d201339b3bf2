from datetime import timedelta

import jwt
from pydantic import SecretStr

from atajo.core.clock import get_current_time

TOKEN_LIFETIME = timedelta(minutes=5)


def sign_apple_token(private_key: SecretStr, key_id: str, claims: dict[str, str]) -> str:
    """Sign the short-lived JWT that Apple's APIs take, with the text of a .p8 key."""
    now = get_current_time()
    payload = {**claims, "iat": now, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(payload, private_key.get_secret_value(), "ES256", headers={"kid": key_id})
