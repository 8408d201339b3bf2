"""Which hosts a link may redirect to."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import ARRAY, Text, any_, bindparam, func
from sqlmodel import Session, col, select

from atajo.core.errors import InvalidInputError
from atajo.core.hostnames import get_host_suffixes
from atajo.core.urls import WebAddress, parse_web_address
from atajo.models.domain import Domain
from atajo.models.moderation import BlockedHost
from atajo.models.service_host import ServiceHost

HOSTNAMES = any_(bindparam("hostnames", type_=ARRAY(Text)))
SELECT_POLICY = select(
    func.array(select(ServiceHost.hostname).scalar_subquery()),
    func.array(
        select(Domain.hostname)
        .where(
            col(Domain.hostname) == HOSTNAMES,
            col(Domain.verified_at).is_not(None),
            col(Domain.is_routed),
        )
        .scalar_subquery()
    ),
    func.array(
        select(BlockedHost.hostname).where(col(BlockedHost.hostname) == HOSTNAMES).scalar_subquery()
    ),
).execution_options(prepare=True)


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
    """Load the part of the policy that concerns `hostnames`, in one query."""
    parameters = {"hostnames": collect_host_suffixes(hostnames)}
    service_hosts, routed_hosts, blocked_hosts = session.exec(
        SELECT_POLICY, params=parameters
    ).one()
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
