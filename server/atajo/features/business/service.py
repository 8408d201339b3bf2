from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError, NotFoundError
from atajo.core.pagination import Keyset, Page, PageRequest, select_page
from atajo.core.rate_limits import RateLimit, enforce_rate_limit
from atajo.core.settings import Settings
from atajo.core.text import collapse_whitespace
from atajo.features.business.schemas import BusinessRequestCreate, BusinessRequestResponse
from atajo.features.business.tax_ids import normalize_tax_id
from atajo.features.mail.outbox import enqueue_team_mail
from atajo.models.business import BusinessRequest, BusinessRequestStatus
from atajo.models.user import User

ECUADOR = "EC"
REQUEST_LIMIT = RateLimit("business request", 10, timedelta(days=1))
SELECT_MEMBER_REQUESTS = select(BusinessRequest).where(
    col(BusinessRequest.user_id) == bindparam("user_id")
)
KEYSET = Keyset([BusinessRequest.id], tuple[int], lambda request: (request.id,))


def create_request(
    session: Session, settings: Settings, user: User, form: BusinessRequestCreate
) -> BusinessRequest:
    if user.email is None:
        raise InvalidInputError("email_required", "The account has no address for the reply.")
    request = BusinessRequest(user_id=user.id, country=form.country, message=form.message)
    if form.country == ECUADOR:
        request.tax_id = parse_tax_id(form.tax_id)
        request.legal_name = require_line(form.legal_name, "legalName")
        request.address = require_line(form.address, "address")
    enforce_rate_limit(session, settings, REQUEST_LIMIT, str(user.id))
    session.add(request)
    session.flush()
    details = filter(None, (request.country, request.tax_id, request.legal_name, request.address))
    body = "\n".join([*details, "", request.message])
    enqueue_team_mail(session, settings, f"Business request {request.id}", body, author=user)
    session.commit()
    return request


def parse_tax_id(text: str) -> str:
    tax_id = normalize_tax_id(text)
    if tax_id is None:
        raise InvalidInputError(
            "tax_id_invalid", "taxId is not a valid cédula or RUC.", {"field": "taxId"}
        )
    return tax_id


def require_line(text: str, field: str) -> str:
    line = collapse_whitespace(text)
    if not line:
        raise InvalidInputError("field_required", f"{field} is required.", {"field": field})
    return line


def list_member_requests(
    session: Session, user: User, page_request: PageRequest
) -> Page[BusinessRequestResponse]:
    requests, next_cursor = select_page(
        session, SELECT_MEMBER_REQUESTS, KEYSET, page_request, user_id=user.id
    )
    items = [BusinessRequestResponse.model_validate(request) for request in requests]
    return Page(items=items, next_cursor=next_cursor)


def list_open_requests(session: Session) -> Sequence[tuple[BusinessRequest, User]]:
    is_open = col(BusinessRequest.status) != BusinessRequestStatus.INVOICED
    statement = select(BusinessRequest, User).join(User).where(is_open)
    return session.exec(statement.order_by(col(BusinessRequest.id))).all()


def lock_request(session: Session, request_id: int) -> BusinessRequest:
    request = session.get(BusinessRequest, request_id, with_for_update={"key_share": True})
    if request is None:
        raise NotFoundError("request_not_found", f"No business request has id {request_id}.")
    return request


def mark_contacted(session: Session, request_id: int) -> None:
    request = lock_request(session, request_id)
    if request.status == BusinessRequestStatus.NEW:
        request.status = BusinessRequestStatus.CONTACTED
    session.commit()
