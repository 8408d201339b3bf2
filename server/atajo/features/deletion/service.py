"""Deletion hides an account at once. `erasure` removes it after the grace period."""

from datetime import timedelta

from babel.dates import format_date
from sqlmodel import Session, select

from atajo.core.clock import get_current_time
from atajo.core.errors import ConflictError
from atajo.core.notifications import notify_all_links_changed
from atajo.core.settings import Settings
from atajo.features.auth.access import is_email_trusted
from atajo.features.auth.codes import (
    create_expired_code_error,
    redeem_code,
    request_code,
    revoke_user_codes,
)
from atajo.features.auth.emails import find_user_by_email, normalize_email
from atajo.features.auth.sessions import revoke_user_sessions
from atajo.features.mail.outbox import enqueue_member_mail
from atajo.models.auth import CodePurpose, Identity, TokenRevocation
from atajo.models.user import User

GRACE_PERIOD = timedelta(days=14)


def request_deletion(session: Session, settings: Settings, user: User) -> None:
    user.deletion_requested_at = get_current_time()
    revoke_user_sessions(session, user)
    revoke_user_codes(session, user)
    enqueue_token_revocations(session, user)
    erasure_date = format_date(user.deletion_requested_at + GRACE_PERIOD, "long", user.locale.value)
    parameters = {"date": erasure_date, "contact_email": settings.contact_email}
    enqueue_member_mail(session, user, "deletion_requested", parameters)
    notify_all_links_changed(session)
    session.commit()


def enqueue_token_revocations(session: Session, user: User) -> None:
    for identity in session.exec(select(Identity).where(Identity.user_id == user.id)).all():
        if identity.refresh_token:
            session.add(
                TokenRevocation(
                    user_id=user.id,
                    provider=identity.provider,
                    refresh_token=identity.refresh_token,
                )
            )
            identity.refresh_token = None
        elif identity.provider == "apple":
            # Apple requires instructions for revoking by hand when we hold no token.
            enqueue_member_mail(session, user, "revoke_apple")


def request_deletion_code(session: Session, settings: Settings, email_text: str) -> None:
    email = normalize_email(email_text)
    user = find_user_by_email(session, email)
    if user and user.deletion_requested_at is None and is_email_trusted(session, user):
        request_code(session, settings, user, CodePurpose.DELETE_ACCOUNT, email)


def confirm_deletion(session: Session, settings: Settings, email_text: str, code: str) -> None:
    user = find_user_by_email(session, normalize_email(email_text))
    if user is None:
        raise create_expired_code_error()
    redeem_code(session, settings, user, CodePurpose.DELETE_ACCOUNT, code)
    request_deletion(session, settings, user)


def cancel_deletion(session: Session, user: User) -> None:
    if user.deletion_requested_at is None:
        raise ConflictError("deletion_not_requested", f"User {user.id} has no pending deletion.")
    user.deletion_requested_at = None
    notify_all_links_changed(session)
    session.commit()
