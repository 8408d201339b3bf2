"""Changes that members make to their own account."""

import re
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session

from atajo.core.clock import get_current_time
from atajo.core.errors import AppError, ConflictError, InvalidInputError
from atajo.core.i18n import Locale
from atajo.core.rate_limits import enforce_rate_limit
from atajo.core.settings import Settings
from atajo.features.auth.codes import redeem_code, request_code, revoke_user_codes
from atajo.features.auth.emails import (
    create_email_taken_error,
    find_user_by_email,
    flush_user_email,
    normalize_email,
)
from atajo.features.auth.limits import PASSWORD_ATTEMPT_LIMIT
from atajo.features.auth.locks import lock_user
from atajo.features.auth.passwords import hash_password, validate_password, verify_password
from atajo.features.auth.sessions import revoke_user_sessions
from atajo.features.mail.outbox import enqueue_member_mail
from atajo.features.users.schemas import EmailChangeRequest, PasswordUpdate
from atajo.models.auth import CodePurpose
from atajo.models.user import User

USERNAME_PATTERN = re.compile(r"[a-z0-9_]{3,20}")
# A post under one of these usernames would impersonate the service.
RESERVED_USERNAMES = {"admin", "atajo", "support"}


def set_locale(session: Session, user: User, locale: Locale) -> None:
    user.locale = locale
    session.commit()


def set_username(session: Session, user: User, username: str) -> None:
    if not USERNAME_PATTERN.fullmatch(username):
        message = f"username must match {USERNAME_PATTERN.pattern}."
        raise InvalidInputError("username_invalid", message, {"field": "username"})
    if username in RESERVED_USERNAMES:
        raise create_username_taken_error()
    user.username = username
    try:
        session.commit()
    except IntegrityError as error:
        raise create_username_taken_error() from error


def create_username_taken_error() -> AppError:
    return ConflictError("username_taken", "That name is taken", {"field": "username"})


def change_password(
    session: Session, settings: Settings, user: User, session_id: UUID, request: PasswordUpdate
) -> None:
    """Sign out every device except the one with `session_id`."""
    validate_password(request.new_password, "newPassword")
    require_current_password(session, settings, user, request.current_password)
    user.password_hash = hash_password(request.new_password)
    revoke_user_sessions(session, user, except_id=session_id)
    revoke_user_codes(session, user)
    if user.email_verified_at:
        parameters = {"contact_email": settings.contact_email}
        enqueue_member_mail(session, user, "password_changed", parameters)
    session.commit()


def request_email_confirmation(session: Session, settings: Settings, user: User) -> None:
    if user.email is None or user.email_verified_at:
        raise ConflictError("nothing_to_confirm", "The account has no unconfirmed address.")
    request_code(session, settings, user, CodePurpose.CONFIRM_EMAIL, user.email)


def confirm_email(session: Session, settings: Settings, user: User, code: str) -> None:
    redeem_code(session, settings, user, CodePurpose.CONFIRM_EMAIL, code)
    user.email_verified_at = get_current_time()
    session.commit()


def request_email_change(
    session: Session, settings: Settings, user: User, request: EmailChangeRequest
) -> None:
    email = normalize_email(request.email)
    require_current_password(session, settings, user, request.current_password)
    if find_user_by_email(session, email):
        raise create_email_taken_error()
    request_code(session, settings, user, CodePurpose.CHANGE_EMAIL, email)


def change_email(session: Session, settings: Settings, user: User, code: str) -> None:
    email = redeem_code(session, settings, user, CodePurpose.CHANGE_EMAIL, code)
    replace_email(session, settings, user, email)
    session.commit()


def replace_email(session: Session, settings: Settings, user: User, email: str) -> None:
    """Make `email` the confirmed address of the locked `user`, and notify the previous one."""
    if user.email_verified_at:
        parameters = {"email": email, "contact_email": settings.contact_email}
        enqueue_member_mail(session, user, "email_changed", parameters)
    revoke_user_codes(session, user)
    user.email = email
    user.email_verified_at = get_current_time()
    flush_user_email(session, user)


def require_current_password(
    session: Session, settings: Settings, user: User, password: str
) -> None:
    enforce_rate_limit(session, settings, PASSWORD_ATTEMPT_LIMIT, str(user.id))
    # A reset may have replaced the password since `user` was read.
    lock_user(session, user)
    if user.password_hash and not verify_password(user.password_hash, password):
        raise InvalidInputError(
            "wrong_password", "currentPassword is wrong.", {"field": "currentPassword"}
        )
