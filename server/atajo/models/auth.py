from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import PendingWork, define_enum, define_identity_key, define_user_key


class AuthSession(SQLModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_user_key(index=True)
    created_at: datetime = Field(default_factory=get_current_time)


class Identity(SQLModel, table=True):
    """An Apple or Google account that signs in as a user."""

    __tablename__ = "identities"

    provider: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = define_user_key(index=True)
    refresh_token: str | None = None


class UsedNonce(SQLModel, table=True):
    """The nonce of an accepted ID token, kept until that token has expired."""

    __tablename__ = "used_nonces"

    nonce: str = Field(primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


class CodePurpose(StrEnum):
    CONFIRM_EMAIL = "confirm_email"
    CHANGE_EMAIL = "change_email"
    RESET_PASSWORD = "reset_password"
    DELETE_ACCOUNT = "delete_account"


class VerificationCode(SQLModel, table=True):
    """The latest code mailed to `email` for one purpose."""

    __tablename__ = "verification_codes"

    user_id: UUID = define_user_key(primary_key=True)
    purpose: CodePurpose = define_enum(CodePurpose, primary_key=True)
    email: str
    code_hash: bytes
    attempt_count: int = 0
    expires_at: datetime


class TokenRevocation(PendingWork, table=True):
    """A provider's refresh token that is yet to be revoked."""

    __tablename__ = "token_revocations"

    id: int = define_identity_key()
    user_id: UUID = define_user_key()
    provider: str
    refresh_token: str
