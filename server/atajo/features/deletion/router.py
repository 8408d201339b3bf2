from fastapi import APIRouter

from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.deletion import service

router = APIRouter(tags=["me"])


@router.post("/me/deletion", status_code=204)
def request_deletion(user: CurrentUser, session: SessionDep, settings: SettingsDep) -> None:
    service.request_deletion(session, settings, user)
