"""Sign-in with Apple or Google. An identity is its provider and subject, never its address."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from atajo.adapters.container import Adapters
from atajo.adapters.sign_in.id_tokens import create_token_error
from atajo.adapters.sign_in.protocol import PlatformCredential, PlatformIdentity
from atajo.core.clock import get_current_time
from atajo.core.errors import NotConfiguredError
from atajo.core.settings import Settings
from atajo.features.auth.credentials import find_user_by_email, normalize_email
from atajo.features.auth.schemas import AuthResponse, PlatformSignInRequest
from atajo.features.auth.service import (
    create_other_method_error,
    flush_user_email,
    refuse_deleted_account,
    start_session,
)
from atajo.models.auth import Identity, UsedNonce
from atajo.models.user import User


def sign_in_with_platform(
    session: Session, settings: Settings, adapters: Adapters, request: PlatformSignInRequest
) -> AuthResponse:
    provider = adapters.identity_providers.get(request.provider)
    if provider is None:
        raise NotConfiguredError(f"{request.provider} sign-in")
    credential = PlatformCredential(request.id_token, request.nonce, request.authorization_code)
    platform_identity = provider.verify(credential)
    refresh_token = provider.obtain_refresh_token(credential)

    if request.nonce:
        consume_nonce(session, request.nonce)
    identity = session.get(Identity, (request.provider, platform_identity.subject))
    if identity is None:
        identity = create_identity(session, settings, request, platform_identity)
    identity.refresh_token = refresh_token or identity.refresh_token
    return start_session(session, settings, session.get_one(User, identity.user_id))


def consume_nonce(session: Session, nonce: str) -> None:
    statement = insert(UsedNonce).values(nonce=nonce).on_conflict_do_nothing()
    if session.exec(statement.returning(col(UsedNonce.nonce))).first() is None:
        raise create_token_error("nonce already used")


def create_identity(
    session: Session,
    settings: Settings,
    request: PlatformSignInRequest,
    platform_identity: PlatformIdentity,
) -> Identity:
    email = normalize_email(platform_identity.email) if platform_identity.email else None
    if email and (existing_user := find_user_by_email(session, email)):
        refuse_deleted_account(settings, existing_user)
        raise create_other_method_error(session, existing_user)
    user = User(email=email, locale=request.locale)
    if email and platform_identity.is_email_current:
        user.email_verified_at = get_current_time()
    flush_user_email(session, user)
    identity = Identity(
        provider=request.provider, subject=platform_identity.subject, user_id=user.id
    )
    session.add(identity)
    return identity
