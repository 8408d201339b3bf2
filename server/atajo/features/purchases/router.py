from fastapi import APIRouter

from atajo.dependencies import ContextDep, SessionDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.auth.schemas import UserResponse, build_user_response
from atajo.features.purchases import service
from atajo.features.purchases.schemas import PurchaseVerification

router = APIRouter(tags=["purchases"])


@router.post("/purchases/verify")
def verify_purchase(
    request: PurchaseVerification, user: CurrentUser, session: SessionDep, context: ContextDep
) -> UserResponse:
    service.verify_purchase(session, context, user, request)
    return build_user_response(context.settings, user)
