"""Which hostnames a member may add."""

import idna
from pydantic import JsonValue
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError
from atajo.core.hostnames import get_host_suffixes, is_ip_address
from atajo.core.urls import parse_web_address
from atajo.features.domains.dns_checks import get_verify_record_name
from atajo.models.service_host import ServiceHost

HOSTNAME_FIELD: dict[str, JsonValue] = {"field": "hostname"}


def parse_custom_hostname(session: Session, text: str) -> str:
    """Return the normalized host of `text`, which may be a whole URL."""
    try:
        hostname = parse_web_address(text, "hostname").hostname
    except InvalidInputError as error:
        raise InvalidInputError("hostname_invalid", error.message, HOSTNAME_FIELD) from error
    if is_ip_address(hostname):
        message = f"hostname {hostname} is an IP address."
        raise InvalidInputError("hostname_is_ip", message, HOSTNAME_FIELD)
    validate_certifiable_hostname(hostname)
    is_service_host = col(ServiceHost.hostname).in_(get_host_suffixes(hostname))
    if session.exec(select(ServiceHost).where(is_service_host)).first():
        message = f"hostname {hostname} belongs to this service."
        raise InvalidInputError("hostname_reserved", message, HOSTNAME_FIELD)
    return hostname


def validate_certifiable_hostname(hostname: str) -> None:
    """A destination may have underscores, but a name in a TLS certificate may not."""
    try:
        idna.decode(hostname)
    except idna.IDNAError as error:
        raise InvalidInputError("hostname_invalid", f"hostname: {error}", HOSTNAME_FIELD) from error
    if not idna.valid_string_length(get_verify_record_name(hostname), trailing_dot=False):
        message = f"hostname has {len(hostname)} characters, too many for its TXT record's name."
        raise InvalidInputError("hostname_invalid", message, HOSTNAME_FIELD)
