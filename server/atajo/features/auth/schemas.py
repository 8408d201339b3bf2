from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from atajo.core.i18n import Locale
from atajo.core.schemas import ApiModel, RequestModel, Timestamp
from atajo.core.settings import Settings
from atajo.models.user import User

Code = Annotated[str, Field(max_length=20)]


class LoginRequest(RequestModel):
    email: str
    password: str


class SignupRequest(LoginRequest):
    locale: Locale = Locale.EN


class PlatformSignInRequest(RequestModel):
    provider: Literal["apple", "google"]
    id_token: str = Field(max_length=8192)
    nonce: str | None = Field(default=None, max_length=256)
    authorization_code: str | None = Field(default=None, max_length=1024)
    locale: Locale = Locale.EN


class PasswordResetRequest(RequestModel):
    email: str


class PasswordResetConfirmation(RequestModel):
    email: str
    code: Code
    password: str


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    is_email_verified: bool
    has_password: bool
    username: str | None
    locale: Locale
    ad_free: bool
    created_at: Timestamp
    deletion_requested_at: Timestamp | None
    default_domain: str


class AuthResponse(ApiModel):
    token: str
    user: UserResponse


def build_user_response(settings: Settings, user: User) -> UserResponse:
    return UserResponse(
        id=user.id,
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        has_password=user.password_hash is not None,
        username=user.username,
        locale=user.locale,
        ad_free=user.ad_free,
        created_at=user.created_at,
        deletion_requested_at=user.deletion_requested_at,
        default_domain=settings.default_domain,
    )
