"""Session tokens: a signed reference to an `AuthSession` row."""

from uuid import UUID

import jwt
from sqlmodel import Session, col, delete

from atajo.core.settings import Settings
from atajo.models.auth import AuthSession
from atajo.models.user import User

TOKEN_ALGORITHM = "HS256"


def create_session_token(session: Session, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    secret = settings.secret_key.get_secret_value()
    return jwt.encode({"sid": str(auth_session.id)}, secret, TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID | None:
    secret = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
    session.commit()


def revoke_user_sessions(session: Session, user: User, except_id: UUID | None = None) -> None:
    session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user.id, col(AuthSession.id).is_distinct_from(except_id)
        )
    )
