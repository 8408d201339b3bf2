from fastapi import APIRouter

from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import AuthSessionId, CurrentUser
from atajo.features.auth.schemas import UserResponse, build_user_response
from atajo.features.mail.dependencies import MAILER_REQUIRED
from atajo.features.users import service
from atajo.features.users.schemas import (
    CodeConfirmation,
    EmailChangeRequest,
    PasswordUpdate,
    UsernameUpdate,
    UserUpdate,
)

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_me(user: CurrentUser, settings: SettingsDep) -> UserResponse:
    return build_user_response(settings, user)


@router.patch("")
def update_me(
    request: UserUpdate, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> UserResponse:
    service.set_locale(session, user, request.locale)
    return build_user_response(settings, user)


@router.put("/username")
def set_username(
    request: UsernameUpdate, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> UserResponse:
    service.set_username(session, user, request.username)
    return build_user_response(settings, user)


@router.put("/password")
def change_password(
    request: PasswordUpdate,
    user: CurrentUser,
    session_id: AuthSessionId,
    session: SessionDep,
    settings: SettingsDep,
) -> UserResponse:
    service.change_password(session, settings, user, session_id, request)
    return build_user_response(settings, user)


@router.post("/email-confirmation", status_code=204, dependencies=[MAILER_REQUIRED])
def request_email_confirmation(
    user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> None:
    service.request_email_confirmation(session, settings, user)


@router.post("/email-confirmation/confirm")
def confirm_email(
    request: CodeConfirmation, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> UserResponse:
    service.confirm_email(session, settings, user, request.code)
    return build_user_response(settings, user)


@router.post("/email-change", status_code=204, dependencies=[MAILER_REQUIRED])
def request_email_change(
    request: EmailChangeRequest, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> None:
    service.request_email_change(session, settings, user, request)


@router.post("/email-change/confirm")
def change_email(
    request: CodeConfirmation, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> UserResponse:
    service.change_email(session, settings, user, request.code)
    return build_user_response(settings, user)
