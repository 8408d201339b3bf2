from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import col, select

from atajo.core.errors import UnauthorizedError
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.sessions import decode_session_id
from atajo.models.auth import AuthSession
from atajo.models.user import User

SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(col(AuthSession.id) == bindparam("session_id"))
    .where(col(User.deletion_requested_at).is_(None), col(User.suspended_at).is_(None))
    .execution_options(prepare=True)
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def create_unauthorized_error() -> UnauthorizedError:
    return UnauthorizedError("unauthorized", "The bearer token is missing, invalid or revoked.")


async def get_session_id(settings: SettingsDep, credentials: BearerCredentials) -> UUID:
    session_id = decode_session_id(settings, credentials.credentials) if credentials else None
    if session_id is None:
        raise create_unauthorized_error()
    return session_id


AuthSessionId = Annotated[UUID, Depends(get_session_id)]


def get_current_user(session_id: AuthSessionId, session: SessionDep) -> User:
    user = session.exec(SELECT_SESSION_USER, params={"session_id": session_id}).first()
    if user is None:
        raise create_unauthorized_error()
    return user


async def get_optional_session_id(
    settings: SettingsDep, credentials: BearerCredentials
) -> UUID | None:
    return await get_session_id(settings, credentials) if credentials else None


def get_optional_user(
    session_id: Annotated[UUID | None, Depends(get_optional_session_id)], session: SessionDep
) -> User | None:
    return get_current_user(session_id, session) if session_id else None


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
