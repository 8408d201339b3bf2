from fastapi import APIRouter

from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.support import service
from atajo.features.support.schemas import TicketCreate, TicketResponse

router = APIRouter(tags=["support"])


@router.post("/support", status_code=201)
def create_ticket(
    request: TicketCreate, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> TicketResponse:
    ticket = service.create_ticket(session, settings, user, request.message)
    return TicketResponse.model_validate(ticket)
