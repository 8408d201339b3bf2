from fastapi import APIRouter

from atajo.core.pagination import Page
from atajo.core.schemas import RowId
from atajo.dependencies import ContextDep, SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.domains import service, verification
from atajo.features.domains.limits import limit_dns_check
from atajo.features.domains.schemas import DomainCreate, DomainResponse
from atajo.features.domains.views import build_domain_response

router = APIRouter(prefix="/domains", tags=["domains"])


@router.get("")
def list_domains(
    user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> Page[DomainResponse]:
    """The limit on a member's domains keeps this list to one page."""
    domains = service.list_domains(session, user)
    items = [build_domain_response(settings, domain) for domain in domains]
    return Page(items=items, next_cursor=None)


@router.post("", status_code=201)
def add_domain(
    request: DomainCreate, user: CurrentUser, session: SessionDep, context: ContextDep
) -> DomainResponse:
    with limit_dns_check(session, context.settings, user):
        domain = service.add_domain(session, user, request.hostname)
        verification.update_routing(session, context, domain)
    return build_domain_response(context.settings, domain)


@router.post("/{domain_id}/verify")
def verify_domain(
    domain_id: RowId, user: CurrentUser, session: SessionDep, context: ContextDep
) -> DomainResponse:
    """A failed check is a 200 whose `checkFailure` names the cause."""
    domain = service.get_owned_domain(session, user, domain_id)
    with limit_dns_check(session, context.settings, user):
        verification.verify_domain(session, context, domain)
    return build_domain_response(context.settings, domain)


@router.delete("/{domain_id}", status_code=204)
def remove_domain(domain_id: RowId, user: CurrentUser, session: SessionDep) -> None:
    service.remove_domain(session, user, domain_id)
