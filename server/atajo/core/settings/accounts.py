from typing import Literal

from pydantic import BaseModel, SecretStr
from pydantic_settings import BaseSettings


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    sender: str
    username: str | None = None
    password: SecretStr = SecretStr("")


class AppleSignInSettings(BaseModel):
    client_id: str
    team_id: str
    key_id: str
    private_key: SecretStr


class GoogleSignInSettings(BaseModel):
    # Comma-separated OAuth client IDs.
    client_ids: str


class AccountSettings(BaseSettings):
    """Mail and sign-in."""

    support_email: str | None = None
    # Sign-in attempts and code requests per client network per 15 minutes.
    network_attempt_limit: int = 40
    smtp: SmtpSettings | None = None
    apple: AppleSignInSettings | None = None
    google: GoogleSignInSettings | None = None
