import secrets
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import exists
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select

from atajo.core.errors import ConflictError, InvalidInputError, NotFoundError
from atajo.features.domains.hostnames import HOSTNAME_FIELD, parse_custom_hostname
from atajo.features.links.queries import match_owned_links
from atajo.models.domain import Domain
from atajo.models.link import Link
from atajo.models.service_host import ServiceHost
from atajo.models.user import User

MAX_DOMAIN_COUNT = 20
FIRST_CHECK_DELAY = timedelta(minutes=10)


def add_domain(session: Session, owner: User, hostname_text: str) -> Domain:
    hostname = parse_custom_hostname(session, hostname_text)
    if len(list_domains(session, owner)) >= MAX_DOMAIN_COUNT:
        message = f"A member may have up to {MAX_DOMAIN_COUNT} domains."
        raise InvalidInputError("too_many_domains", message, HOSTNAME_FIELD)
    verified_domain = find_verified_domain(session, hostname)
    if verified_domain and verified_domain.owner_id != owner.id:
        raise create_domain_taken_error(hostname)
    domain = Domain(owner_id=owner.id, hostname=hostname, verify_token=generate_verify_token())
    domain.schedule(FIRST_CHECK_DELAY)
    session.add(domain)
    try:
        session.commit()
    except IntegrityError as error:
        session.rollback()
        message = f"The member has already added {hostname}."
        raise ConflictError("domain_already_added", message, HOSTNAME_FIELD) from error
    return domain


def generate_verify_token() -> str:
    return secrets.token_hex(12)


def create_domain_taken_error(hostname: str) -> ConflictError:
    return ConflictError(
        "domain_taken", f"Another account has verified {hostname}.", HOSTNAME_FIELD
    )


def create_domain_not_found_error(domain_id: int) -> NotFoundError:
    return NotFoundError("domain_not_found", f"The member has no domain with id {domain_id}.")


def list_domains(session: Session, owner: User) -> Sequence[Domain]:
    return session.exec(
        select(Domain).where(Domain.owner_id == owner.id).order_by(col(Domain.id))
    ).all()


def get_owned_domain(session: Session, owner: User, domain_id: int, lock: bool = False) -> Domain:
    domain = session.get(Domain, domain_id, with_for_update=lock or None)
    if domain is None or domain.owner_id != owner.id:
        raise create_domain_not_found_error(domain_id)
    return domain


def find_verified_domain(session: Session, hostname: str) -> Domain | None:
    return session.exec(
        select(Domain).where(Domain.hostname == hostname, col(Domain.verified_at).is_not(None))
    ).first()


def remove_domain(session: Session, owner: User, domain_id: int) -> None:
    domain = get_owned_domain(session, owner, domain_id, lock=True)
    if domain.suspended_at:
        raise ConflictError("domain_suspended", f"{domain.hostname} is suspended.")
    link_ids = select(Link.id).where(match_owned_links(owner.id), Link.domain == domain.hostname)
    if session.exec(link_ids.limit(1)).first():
        raise ConflictError(
            "domain_has_links", f"{domain.hostname} has links that are not deleted."
        )
    session.delete(domain)
    session.commit()


def list_serving_domains(session: Session, hostname: str) -> Sequence[Domain]:
    """Return the verified claim to `hostname`, and each released claim that still has links."""
    has_links = exists().where(
        col(Link.domain) == hostname,
        col(Link.owner_id) == Domain.owner_id,
        col(Link.deleted_at).is_(None),
    )
    is_serving = col(Domain.verified_at).is_not(None) | has_links
    return session.exec(select(Domain).where(Domain.hostname == hostname, is_serving)).all()


def is_certificate_allowed(session: Session, hostname: str) -> bool:
    if session.get(ServiceHost, hostname):
        return True
    return any(domain.suspended_at is None for domain in list_serving_domains(session, hostname))
