"""Sign-up and login with a password."""

from sqlmodel import Session, select

from atajo.core.errors import UnauthorizedError
from atajo.core.rate_limits import enforce_rate_limit, increment_usage
from atajo.core.settings import Settings
from atajo.features.auth.access import (
    create_sign_in_method_error,
    refuse_deleted_account,
    start_session,
)
from atajo.features.auth.codes import issue_code
from atajo.features.auth.emails import (
    create_email_taken_error,
    find_user_by_email,
    flush_user_email,
    normalize_email,
)
from atajo.features.auth.limits import PASSWORD_ATTEMPT_LIMIT
from atajo.features.auth.passwords import hash_password, validate_password, verify_password
from atajo.features.auth.schemas import AuthResponse, LoginRequest, SignupRequest
from atajo.models.auth import CodePurpose
from atajo.models.user import User


def sign_up(session: Session, settings: Settings, request: SignupRequest) -> AuthResponse:
    email = normalize_email(request.email)
    validate_password(request.password, "password")
    enforce_rate_limit(session, settings, PASSWORD_ATTEMPT_LIMIT, email)
    if existing_user := find_user_by_email(session, email):
        refuse_deleted_account(settings, existing_user)
        raise create_email_taken_error()
    user = User(email=email, password_hash=hash_password(request.password), locale=request.locale)
    flush_user_email(session, user)
    issue_code(session, settings, user, CodePurpose.CONFIRM_EMAIL, email)
    return start_session(session, settings, user)


def log_in(session: Session, settings: Settings, request: LoginRequest) -> AuthResponse:
    email = normalize_email(request.email)
    enforce_rate_limit(session, settings, PASSWORD_ATTEMPT_LIMIT, email)
    # The lock makes a concurrent password change wait, so that it revokes this session too.
    user = session.exec(select(User).where(User.email == email).with_for_update(read=True)).first()
    if user is None:
        raise UnauthorizedError("account_not_found", "No account has this e-mail address.")
    refuse_deleted_account(settings, user)
    if user.password_hash is None:
        raise create_sign_in_method_error(session, user)
    if not verify_password(user.password_hash, request.password):
        raise UnauthorizedError("wrong_password", "password is wrong.", {"field": "password"})
    # Only failures count, so a team that shares an account can sign in on all its phones.
    increment_usage(session, settings, PASSWORD_ATTEMPT_LIMIT, email, amount=-1)
    return start_session(session, settings, user)
