from fastapi import APIRouter

from atajo.core.pagination import Page, PageRequestDep
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.business import service
from atajo.features.business.schemas import BusinessRequestCreate, BusinessRequestResponse

router = APIRouter(prefix="/business-requests", tags=["business"])


@router.post("", status_code=201)
def create_business_request(
    form: BusinessRequestCreate, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> BusinessRequestResponse:
    request = service.create_request(session, settings, user, form)
    return BusinessRequestResponse.model_validate(request)


@router.get("")
def list_business_requests(
    user: CurrentUser, session: SessionDep, page_request: PageRequestDep
) -> Page[BusinessRequestResponse]:
    return service.list_member_requests(session, user, page_request)
