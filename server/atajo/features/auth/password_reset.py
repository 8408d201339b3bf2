from sqlmodel import Session

from atajo.core.clock import get_current_time
from atajo.core.settings import Settings
from atajo.features.auth.access import (
    create_sign_in_method_error,
    is_email_trusted,
    refuse_deleted_account,
    start_session,
)
from atajo.features.auth.codes import (
    create_expired_code_error,
    redeem_code,
    request_code,
    revoke_user_codes,
)
from atajo.features.auth.emails import find_user_by_email, normalize_email
from atajo.features.auth.passwords import hash_password, validate_password
from atajo.features.auth.schemas import AuthResponse, PasswordResetConfirmation
from atajo.features.auth.sessions import revoke_user_sessions
from atajo.models.auth import CodePurpose


def request_password_reset(session: Session, settings: Settings, email_text: str) -> None:
    email = normalize_email(email_text)
    user = find_user_by_email(session, email)
    if user is None:
        return
    refuse_deleted_account(settings, user)
    if not is_email_trusted(session, user):
        raise create_sign_in_method_error(session, user)
    request_code(session, settings, user, CodePurpose.RESET_PASSWORD, email)


def reset_password(
    session: Session, settings: Settings, request: PasswordResetConfirmation
) -> AuthResponse:
    validate_password(request.password, "password")
    user = find_user_by_email(session, normalize_email(request.email))
    if user is None:
        raise create_expired_code_error()
    redeem_code(session, settings, user, CodePurpose.RESET_PASSWORD, request.code)
    user.password_hash = hash_password(request.password)
    user.email_verified_at = user.email_verified_at or get_current_time()
    revoke_user_sessions(session, user)
    revoke_user_codes(session, user)
    return start_session(session, settings, user)
