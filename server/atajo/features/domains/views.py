import idna

from atajo.core.settings import Settings
from atajo.features.domains.dns_checks import get_verify_record_name
from atajo.features.domains.schemas import DomainResponse
from atajo.models.domain import Domain


def build_domain_response(settings: Settings, domain: Domain) -> DomainResponse:
    display_hostname = idna.decode(domain.hostname)
    return DomainResponse(
        id=domain.id,
        hostname=domain.hostname,
        display_hostname=display_hostname,
        status=domain.status,
        verify_record_name=get_verify_record_name(domain.hostname),
        verify_token=domain.verify_token,
        verified_at=domain.verified_at,
        # A slower, concurrent check can store its failure after the verification.
        check_failure=None if domain.verified_at else domain.check_failure,
        routing_target=settings.default_hostname,
        is_routed=domain.is_routed,
        has_website=domain.has_website,
        suggested_hostname=suggest_hostname(display_hostname) if domain.has_website else None,
    )


def suggest_hostname(hostname: str) -> str | None:
    site_hostname = hostname.removeprefix("www.")
    return None if site_hostname.startswith("go.") else f"go.{site_hostname}"
