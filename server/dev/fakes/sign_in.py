from atajo.adapters.sign_in.id_tokens import create_token_error
from atajo.adapters.sign_in.protocol import PlatformCredential, PlatformIdentity


class FakeIdentityProvider:
    """Accepts the ID token `fake:<subject>:<e-mail address>`."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    def verify(self, credential: PlatformCredential) -> PlatformIdentity:
        match credential.id_token.split(":"):
            case ["fake", subject, email]:
                return PlatformIdentity(subject, email or None, is_email_current=True)
        raise create_token_error("expected fake:<subject>:<e-mail address>")

    def obtain_refresh_token(self, credential: PlatformCredential) -> str | None:
        return credential.authorization_code and f"refresh-{credential.authorization_code}"

    def revoke(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
