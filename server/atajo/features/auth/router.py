from fastapi import APIRouter, Depends

from atajo.dependencies import AdaptersDep, ClientNetwork, SessionDep, SettingsDep
from atajo.features.auth import password_reset, platform, service
from atajo.features.auth.dependencies import AuthSessionId
from atajo.features.auth.limits import enforce_network_limit
from atajo.features.auth.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    PlatformSignInRequest,
    SignupRequest,
)
from atajo.features.auth.sessions import revoke_session
from atajo.features.mail.dependencies import MAILER_REQUIRED

router = APIRouter(prefix="/auth", tags=["auth"])


def limit_network(session: SessionDep, settings: SettingsDep, network: ClientNetwork) -> None:
    enforce_network_limit(session, settings, network)


NETWORK_LIMIT = Depends(limit_network)


@router.post("/signup", status_code=201, dependencies=[NETWORK_LIMIT])
def sign_up(request: SignupRequest, session: SessionDep, settings: SettingsDep) -> AuthResponse:
    return service.sign_up(session, settings, request)


@router.post("/login", dependencies=[NETWORK_LIMIT])
def log_in(request: LoginRequest, session: SessionDep, settings: SettingsDep) -> AuthResponse:
    return service.log_in(session, settings, request)


@router.post("/platform", dependencies=[NETWORK_LIMIT])
def sign_in_with_platform(
    request: PlatformSignInRequest,
    session: SessionDep,
    settings: SettingsDep,
    adapters: AdaptersDep,
) -> AuthResponse:
    return platform.sign_in_with_platform(session, settings, adapters, request)


@router.post("/logout", status_code=204)
def log_out(session_id: AuthSessionId, session: SessionDep) -> None:
    revoke_session(session, session_id)


@router.post("/password-reset", status_code=204, dependencies=[MAILER_REQUIRED, NETWORK_LIMIT])
def request_password_reset(
    request: PasswordResetRequest, session: SessionDep, settings: SettingsDep
) -> None:
    password_reset.request_password_reset(session, settings, request.email)


@router.post("/password-reset/confirm", dependencies=[NETWORK_LIMIT])
def reset_password(
    request: PasswordResetConfirmation, session: SessionDep, settings: SettingsDep
) -> AuthResponse:
    return password_reset.reset_password(session, settings, request)
