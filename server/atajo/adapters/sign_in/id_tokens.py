from datetime import timedelta
from typing import Any

import httpx
import jwt

from atajo.core.clock import EPOCH, get_current_time
from atajo.core.errors import UnauthorizedError, UnavailableError

MAX_KEY_AGE = timedelta(hours=6)
# An unknown key ID refetches the key set, but no more often than this.
MIN_REFETCH_INTERVAL = timedelta(minutes=1)
CLOCK_SKEW_SECONDS = 30


def create_token_error(reason: str) -> UnauthorizedError:
    return UnauthorizedError("invalid_id_token", f"idToken is invalid: {reason}.")


def get_verified_email(claims: dict[str, Any]) -> str | None:
    """Apple sends `email_verified` as a boolean or as a string."""
    return claims.get("email") if claims.get("email_verified") in (True, "true") else None


class IdTokenVerifier:
    def __init__(
        self, http_client: httpx.Client, jwks_url: str, issuers: list[str], audiences: list[str]
    ) -> None:
        self.http_client = http_client
        self.jwks_url = jwks_url
        self.issuers = issuers
        self.audiences = audiences
        self.keys: dict[str | None, jwt.PyJWK] = {}
        self.fetched_at = EPOCH

    def decode(self, id_token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                id_token,
                self.get_key(jwt.get_unverified_header(id_token).get("kid")),
                algorithms=["RS256"],
                issuer=self.issuers,
                audience=self.audiences,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iss", "aud", "sub"]},
            )
        except jwt.InvalidTokenError as error:
            raise create_token_error(type(error).__name__) from error

    def get_key(self, key_id: str | None) -> jwt.PyJWK:
        max_age = MAX_KEY_AGE if key_id in self.keys else MIN_REFETCH_INTERVAL
        if get_current_time() - self.fetched_at > max_age:
            self.fetch_keys()
        if key_id not in self.keys:
            raise create_token_error("unknown key ID")
        return self.keys[key_id]

    def fetch_keys(self) -> None:
        try:
            document = self.http_client.get(self.jwks_url).raise_for_status().json()
            self.keys = {key.key_id: key for key in jwt.PyJWKSet.from_dict(document).keys}
        except (httpx.HTTPError, ValueError, jwt.PyJWKSetError) as error:
            raise UnavailableError(
                "provider_unavailable", f"The key set at {self.jwks_url} is unavailable."
            ) from error
        self.fetched_at = get_current_time()
