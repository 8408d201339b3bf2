from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PlatformCredential:
    id_token: str
    nonce: str | None = None
    authorization_code: str | None = None


@dataclass(frozen=True)
class PlatformIdentity:
    subject: str
    # None unless the provider has verified the address at some time.
    email: str | None
    # Whether the provider also asserts that the subject controls the address now.
    is_email_current: bool


class IdentityProvider(Protocol):
    def verify(self, credential: PlatformCredential) -> PlatformIdentity: ...

    def obtain_refresh_token(self, credential: PlatformCredential) -> str | None:
        """Return the token to revoke when the account is deleted, if the provider issues one."""

    def revoke(self, refresh_token: str) -> None: ...
