"""Sign-up and login with a password."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from atajo.core.errors import AppError, ConflictError, ForbiddenError, UnauthorizedError
from atajo.core.rate_limits import enforce_rate_limit
from atajo.core.settings import Settings
from atajo.features.auth.codes import issue_code
from atajo.features.auth.credentials import (
    find_user_by_email,
    hash_password,
    normalize_email,
    validate_password,
    verify_password,
)
from atajo.features.auth.limits import PASSWORD_ATTEMPTS
from atajo.features.auth.schemas import (
    AuthResponse,
    LoginRequest,
    SignupRequest,
    build_user_response,
)
from atajo.features.auth.sessions import create_session_token
from atajo.models.auth import CodePurpose, Identity
from atajo.models.user import User


def sign_up(session: Session, settings: Settings, request: SignupRequest) -> AuthResponse:
    email = normalize_email(request.email)
    validate_password(request.password, "password")
    enforce_rate_limit(session, settings, PASSWORD_ATTEMPTS, email)
    user = User(email=email, password_hash=hash_password(request.password), locale=request.locale)
    flush_user_email(session, user)
    issue_code(session, settings, user, CodePurpose.CONFIRM_EMAIL, email)
    return start_session(session, settings, user)


def log_in(session: Session, settings: Settings, request: LoginRequest) -> AuthResponse:
    email = normalize_email(request.email)
    enforce_rate_limit(session, settings, PASSWORD_ATTEMPTS, email)
    user = find_user_by_email(session, email)
    if user is None:
        raise UnauthorizedError("account_not_found", "No account has this e-mail address.")
    refuse_deleted_account(settings, user)
    if user.password_hash is None:
        raise create_other_method_error(session, user)
    if not verify_password(user.password_hash, request.password):
        raise UnauthorizedError("wrong_password", "password is wrong.", {"field": "password"})
    return start_session(session, settings, user)


def start_session(session: Session, settings: Settings, user: User) -> AuthResponse:
    refuse_deleted_account(settings, user)
    if user.suspended_at:
        raise ForbiddenError(
            "account_suspended", "The account is suspended.", {"email": settings.contact_email}
        )
    token = create_session_token(session, settings, user)
    session.commit()
    return AuthResponse(token=token, user=build_user_response(settings, user))


def refuse_deleted_account(settings: Settings, user: User) -> None:
    if user.deletion_requested_at:
        raise ForbiddenError(
            "account_deletion_pending",
            f"The account awaits erasure. Write to {settings.contact_email} to cancel.",
            {"email": settings.contact_email},
        )


def flush_user_email(session: Session, user: User) -> None:
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise create_email_taken_error() from error


def create_email_taken_error() -> AppError:
    return ConflictError("email_taken", "An account has this e-mail address.", {"field": "email"})


def create_other_method_error(session: Session, user: User) -> AppError:
    """Name the method that signs in as `user`: password, apple or google."""
    provider = session.exec(select(Identity.provider).where(Identity.user_id == user.id)).first()
    method = "password" if user.password_hash else provider
    return ConflictError(
        f"sign_in_with_{method}", f"The account with this e-mail address signs in with {method}."
    )
