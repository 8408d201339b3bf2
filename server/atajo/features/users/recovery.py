import secrets

from sqlmodel import Session

from atajo.core.settings import Settings
from atajo.features.auth.emails import normalize_email
from atajo.features.auth.locks import lock_user
from atajo.features.auth.passwords import hash_password
from atajo.features.auth.sessions import revoke_user_sessions
from atajo.features.users.service import replace_email
from atajo.models.user import User


def recover_account(session: Session, settings: Settings, user: User, email_text: str) -> None:
    """Revoke the password, sessions and codes of `user`, and change its address."""
    email = normalize_email(email_text)
    lock_user(session, user)
    replace_email(session, settings, user, email)
    if user.password_hash:
        # Not None, which means that the account signs in with Apple or Google.
        user.password_hash = hash_password(secrets.token_urlsafe())
    revoke_user_sessions(session, user)
    session.commit()
