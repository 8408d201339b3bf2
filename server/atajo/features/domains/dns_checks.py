"""What DNS says about a domain. Nothing here touches the database."""

from enum import Enum, auto

from atajo.adapters.dns import DnsResolver, DnsUnavailableError
from atajo.models.domain import CheckFailure, Domain


class Routing(Enum):
    THIS_SERVICE = auto()
    OTHER_SERVER = auto()
    NO_ADDRESS = auto()
    UNKNOWN = auto()


def get_verify_record_name(hostname: str) -> str:
    return f"_shortlink-verify.{hostname}"


def check_ownership(resolver: DnsResolver, domain: Domain) -> CheckFailure | None:
    try:
        values = resolver.resolve(get_verify_record_name(domain.hostname), "TXT")
    except DnsUnavailableError:
        return CheckFailure.DNS_TIMEOUT
    # Some DNS panels store the quotes that people paste with the value.
    if domain.verify_token in (value.strip(' "') for value in values):
        return None
    return CheckFailure.RECORD_MISMATCH if values else CheckFailure.RECORD_MISSING


def check_routing(resolver: DnsResolver, hostname: str, service_hostname: str) -> Routing:
    """An apex domain cannot have a CNAME, so the service's own addresses also count."""
    try:
        if service_hostname in resolver.resolve(hostname, "CNAME"):
            return Routing.THIS_SERVICE
        addresses = resolve_all_addresses(resolver, hostname)
        if not addresses:
            return Routing.NO_ADDRESS
        is_routed = addresses <= resolve_all_addresses(resolver, service_hostname)
    except DnsUnavailableError:
        return Routing.UNKNOWN
    return Routing.THIS_SERVICE if is_routed else Routing.OTHER_SERVER


def resolve_all_addresses(resolver: DnsResolver, hostname: str) -> set[str]:
    """Include both families: a leftover AAAA record sends IPv6 visitors to the old server."""
    return {*resolver.resolve(hostname, "A"), *resolver.resolve(hostname, "AAAA")}
