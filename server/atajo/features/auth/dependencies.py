from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import col, select

from atajo.core.errors import UnauthorizedError
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.sessions import decode_session_id
from atajo.models.auth import AuthSession
from atajo.models.user import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    session: SessionDep, settings: SettingsDep, credentials: BearerCredentials
) -> User:
    session_id = decode_session_id(settings, credentials.credentials) if credentials else None
    statement = (
        select(User)
        .join(AuthSession)
        .where(AuthSession.id == session_id)
        .where(col(User.deletion_requested_at).is_(None), col(User.suspended_at).is_(None))
    )
    user = session.exec(statement).first() if session_id else None
    if user is None:
        raise UnauthorizedError("unauthorized", "The bearer token is missing, invalid or revoked.")
    return user


def get_optional_user(
    session: SessionDep, settings: SettingsDep, credentials: BearerCredentials
) -> User | None:
    return get_current_user(session, settings, credentials) if credentials else None


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
