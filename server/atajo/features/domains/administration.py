"""What operators do to domains."""

from sqlmodel import Session, col, select

from atajo.core.clock import get_current_time
from atajo.core.errors import ConflictError, NotFoundError
from atajo.core.notifications import notify_all_links_changed
from atajo.core.urls import parse_web_address
from atajo.features.domains.service import (
    find_verified_domain,
    generate_verify_token,
    list_serving_domains,
)
from atajo.models.domain import Domain


def set_domain_suspended(session: Session, hostname_text: str, is_suspended: bool) -> None:
    hostname = parse_web_address(hostname_text, "hostname").hostname
    # A released claim can lose its last link during its suspension.
    suspended_domains = session.exec(
        select(Domain).where(Domain.hostname == hostname, col(Domain.suspended_at).is_not(None))
    ).all()
    domains = [*list_serving_domains(session, hostname), *suspended_domains]
    if not domains:
        raise create_unverified_error(hostname)
    for domain in domains:
        domain.suspended_at = get_current_time() if is_suspended else None
    notify_all_links_changed(session)
    session.commit()


def release_domain(session: Session, hostname_text: str) -> None:
    """Let any account verify the hostname again. Its links keep their owner and destination."""
    hostname = parse_web_address(hostname_text, "hostname").hostname
    domain = find_verified_domain(session, hostname)
    if domain is None:
        raise create_unverified_error(hostname)
    if domain.suspended_at:
        # Otherwise, ending a later suspension of the next owner would restore these links too.
        raise ConflictError("domain_suspended", f"{hostname} is suspended; restore it first.")
    domain.verified_at = None
    # A leftover TXT record must not verify the released claim at its next recheck.
    domain.verify_token = generate_verify_token()
    session.commit()


def create_unverified_error(hostname: str) -> NotFoundError:
    return NotFoundError("domain_not_found", f"No account has verified {hostname}.")
