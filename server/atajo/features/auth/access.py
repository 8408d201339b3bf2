"""Starts a session, or refuses the sign-in with an error that names the alternative."""

from sqlmodel import Session, select

from atajo.core.errors import AppError, ConflictError, ForbiddenError
from atajo.core.settings import Settings
from atajo.features.auth.schemas import AuthResponse, build_user_response
from atajo.features.auth.sessions import create_session_token
from atajo.models.auth import Identity
from atajo.models.user import User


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


def is_email_trusted(session: Session, user: User) -> bool:
    """Whether a code mailed to `user.email` may reset or delete the account.

    An unconfirmed address that came from a provider may belong to someone else by now.
    """
    return user.email_verified_at is not None or find_provider(session, user) is None


def find_provider(session: Session, user: User) -> str | None:
    return session.exec(select(Identity.provider).where(Identity.user_id == user.id)).first()


def create_sign_in_method_error(session: Session, user: User) -> AppError:
    """Name the method that created the account: apple, google or password."""
    method = find_provider(session, user) or "password"
    return ConflictError(
        f"sign_in_with_{method}", f"The account with this e-mail address signs in with {method}."
    )
