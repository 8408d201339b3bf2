"""Applies DNS checks to a domain. A verified domain never loses that status by a check.

Call these functions outside a transaction, since they wait for DNS.
"""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError
from sqlmodel import Session

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.features.domains.dns_checks import Routing, check_ownership, check_routing
from atajo.features.domains.service import create_domain_not_found_error, create_domain_taken_error
from atajo.models.domain import Domain


def verify_domain(session: Session, context: AppContext, domain: Domain) -> None:
    if domain.verified_at is None:
        domain.check_failure = check_ownership(context.adapters.dns_resolver, domain)
        if domain.check_failure is None:
            domain.verified_at = get_current_time()
    update_routing(session, context, domain)


def update_routing(session: Session, context: AppContext, domain: Domain) -> None:
    resolver = context.adapters.dns_resolver
    routing = check_routing(resolver, domain.hostname, context.settings.default_hostname)
    if routing != Routing.UNKNOWN:
        domain.is_routed = routing == Routing.THIS_SERVICE
        domain.has_website = routing == Routing.OTHER_SERVER
    commit_check_result(session, domain)


def commit_check_result(session: Session, domain: Domain) -> None:
    # A rollback expires the attributes of `domain`.
    domain_id, hostname = domain.id, domain.hostname
    try:
        session.commit()
    except IntegrityError as error:
        session.rollback()
        raise create_domain_taken_error(hostname) from error
    except StaleDataError as error:
        # The member removed the domain during the check.
        session.rollback()
        raise create_domain_not_found_error(domain_id) from error
