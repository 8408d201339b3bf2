"""Which hosts a link may redirect to."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import ARRAY, Text, any_, literal
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError
from atajo.core.hostnames import get_host_suffixes
from atajo.core.urls import WebAddress, parse_web_address
from atajo.models.domain import Domain
from atajo.models.moderation import BlockedHost
from atajo.models.service_host import ServiceHost


@dataclass(frozen=True)
class DestinationPolicy:
    short_link_hosts: frozenset[str]
    blocked_hosts: frozenset[str]

    def validate(self, address: WebAddress, field: str = "longUrl") -> None:
        if address.hostname in self.short_link_hosts:
            raise InvalidInputError("already_short_link", "Already a short link", {"field": field})
        if not self.blocked_hosts.isdisjoint(get_host_suffixes(address.hostname)):
            raise InvalidInputError(
                "host_blocked", f"The host {address.hostname} is blocked.", {"field": field}
            )


def load_destination_policy(session: Session, hostnames: Iterable[str]) -> DestinationPolicy:
    """Load the part of the policy that concerns `hostnames`, in a fixed number of queries."""
    suffixes = any_(literal(collect_host_suffixes(hostnames), ARRAY(Text)))
    service_hosts = session.exec(select(ServiceHost.hostname)).all()
    routed_hosts = session.exec(
        select(Domain.hostname).where(
            col(Domain.hostname) == suffixes,
            col(Domain.verified_at).is_not(None),
            col(Domain.is_routed),
        )
    )
    blocked_hosts = session.exec(
        select(BlockedHost.hostname).where(col(BlockedHost.hostname) == suffixes)
    )
    www_hosts = [f"www.{hostname}" for hostname in service_hosts]
    return DestinationPolicy(
        frozenset([*service_hosts, *www_hosts, *routed_hosts]), frozenset(blocked_hosts)
    )


def parse_destination(session: Session, text: str, field: str) -> WebAddress:
    address = parse_web_address(text, field)
    load_destination_policy(session, [address.hostname]).validate(address, field)
    return address


def collect_host_suffixes(hostnames: Iterable[str]) -> list[str]:
    return sorted({suffix for hostname in hostnames for suffix in get_host_suffixes(hostname)})
