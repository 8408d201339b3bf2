"""Sign-in with Apple or Google. An identity is its provider and subject, never its address."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from atajo.adapters.container import Adapters
from atajo.adapters.sign_in.id_tokens import create_token_error
from atajo.adapters.sign_in.protocol import PlatformCredential, PlatformIdentity
from atajo.core.clock import get_current_time
from atajo.core.database import acquire_key_lock
from atajo.core.errors import NotConfiguredError
from atajo.core.i18n import Locale
from atajo.core.settings import Settings
from atajo.features.auth.access import (
    create_sign_in_method_error,
    refuse_deleted_account,
    start_session,
)
from atajo.features.auth.codes import issue_code
from atajo.features.auth.emails import find_user_by_email, flush_user_email, normalize_email
from atajo.features.auth.schemas import AuthResponse, PlatformSignInRequest
from atajo.models.auth import CodePurpose, Identity, UsedNonce
from atajo.models.user import User


def sign_in_with_platform(
    session: Session, settings: Settings, adapters: Adapters, request: PlatformSignInRequest
) -> AuthResponse:
    provider = adapters.identity_providers.get(request.provider)
    if provider is None:
        raise NotConfiguredError(f"{request.provider} sign-in")
    credential = PlatformCredential(request.id_token, request.nonce, request.authorization_code)
    platform_identity = provider.verify(credential)
    subject = platform_identity.subject

    if request.nonce:
        consume_nonce(session, request.nonce)
    # The lock serializes concurrent first sign-ins, which would each create an account.
    acquire_key_lock(session.connection(), subject)
    identity = session.get(Identity, (request.provider, subject))
    if identity is None:
        user = create_platform_user(session, settings, platform_identity, request.locale)
        identity = Identity(provider=request.provider, subject=subject, user_id=user.id)
        session.add(identity)
    response = start_session(session, settings, session.get_one(User, identity.user_id))

    # After the commit, so that a refused sign-in obtains no token that nobody would revoke.
    if refresh_token := provider.obtain_refresh_token(credential):
        identity.refresh_token = refresh_token
        session.commit()
    return response


def consume_nonce(session: Session, nonce: str) -> None:
    statement = insert(UsedNonce).values(nonce=nonce).on_conflict_do_nothing()
    if session.exec(statement.returning(col(UsedNonce.nonce))).first() is None:
        raise create_token_error("nonce already used")


def create_platform_user(
    session: Session, settings: Settings, platform_identity: PlatformIdentity, locale: Locale
) -> User:
    email = normalize_email(platform_identity.email) if platform_identity.email else None
    if email and (existing_user := find_user_by_email(session, email)):
        refuse_deleted_account(settings, existing_user)
        raise create_sign_in_method_error(session, existing_user)
    user = User(email=email, locale=locale)
    flush_user_email(session, user)
    if email and platform_identity.is_email_current:
        user.email_verified_at = get_current_time()
    elif email:
        issue_code(session, settings, user, CodePurpose.CONFIRM_EMAIL, email)
    return user
