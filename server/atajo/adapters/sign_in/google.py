import httpx

from atajo.adapters.sign_in.id_tokens import IdTokenVerifier, get_verified_email
from atajo.adapters.sign_in.protocol import PlatformCredential, PlatformIdentity
from atajo.core.settings.accounts import GoogleSignInSettings

JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


class GoogleIdentityProvider:
    """Google sign-in yields only an ID token, so there is no refresh token to revoke."""

    def __init__(self, settings: GoogleSignInSettings, http_client: httpx.Client) -> None:
        client_ids = [client_id.strip() for client_id in settings.client_ids.split(",")]
        self.verifier = IdTokenVerifier(http_client, JWKS_URL, ISSUERS, client_ids)

    def verify(self, credential: PlatformCredential) -> PlatformIdentity:
        claims = self.verifier.decode(credential.id_token)
        email = get_verified_email(claims)
        is_hosted_by_google = "hd" in claims or (email or "").lower().endswith("@gmail.com")
        return PlatformIdentity(claims["sub"], email, is_email_current=is_hosted_by_google)

    def obtain_refresh_token(self, credential: PlatformCredential) -> None:
        return None

    def revoke(self, refresh_token: str) -> None:
        return None
