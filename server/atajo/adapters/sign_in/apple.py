import logging

import httpx

from atajo.adapters.apple_tokens import load_apple_key
from atajo.adapters.sign_in.id_tokens import IdTokenVerifier, create_token_error, get_verified_email
from atajo.adapters.sign_in.protocol import PlatformCredential, PlatformIdentity
from atajo.core.settings.accounts import AppleSignInSettings

logger = logging.getLogger(__name__)

APPLE_ORIGIN = "https://appleid.apple.com"
ISSUERS = [APPLE_ORIGIN, "https://account.apple.com"]


class AppleIdentityProvider:
    def __init__(self, settings: AppleSignInSettings, http_client: httpx.Client) -> None:
        self.settings = settings
        self.http_client = http_client
        self.key = load_apple_key(settings.key_id, settings.private_key, "APPLE_PRIVATE_KEY")
        self.verifier = IdTokenVerifier(
            http_client, f"{APPLE_ORIGIN}/auth/keys", ISSUERS, [settings.client_id]
        )

    def verify(self, credential: PlatformCredential) -> PlatformIdentity:
        claims = self.verifier.decode(credential.id_token)
        if not credential.nonce or claims.get("nonce") != credential.nonce:
            raise create_token_error("nonce mismatch")
        return PlatformIdentity(claims["sub"], get_verified_email(claims), is_email_current=True)

    def obtain_refresh_token(self, credential: PlatformCredential) -> str | None:
        """A failure does not stop the sign-in; the next sign-in obtains another token."""
        if credential.authorization_code is None:
            return None
        form = {"grant_type": "authorization_code", "code": credential.authorization_code}
        try:
            return str(self.post_form("/auth/token", form).json()["refresh_token"])
        except (httpx.HTTPError, ValueError, KeyError) as error:
            logger.warning("Apple's token exchange failed: %s", type(error).__name__)
            return None

    def revoke(self, refresh_token: str) -> None:
        self.post_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})

    def post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        settings = self.settings
        claims = {"iss": settings.team_id, "sub": settings.client_id, "aud": APPLE_ORIGIN}
        client_secret = self.key.sign_token(claims)
        form = {**form, "client_id": settings.client_id, "client_secret": client_secret}
        return self.http_client.post(APPLE_ORIGIN + path, data=form).raise_for_status()
