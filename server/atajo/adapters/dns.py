from collections.abc import Callable
from functools import cache
from typing import Literal, Protocol

import dns.exception
import dns.name
import dns.rdatatype
import dns.resolver

DNS_TIMEOUT_SECONDS = 2.5

RecordType = Literal["A", "AAAA", "CNAME", "TXT"]


class DnsUnavailableError(Exception):
    """No name server answered, so whether the record exists is unknown."""


class DnsResolver(Protocol):
    def resolve(self, hostname: str, record_type: RecordType) -> list[str]:
        """Return the values of the records; none if the name or the record does not exist."""


class SystemDnsResolver:
    """Asks the name servers in the host's configuration."""

    def __init__(
        self,
        create_resolver: Callable[[], dns.resolver.Resolver] = dns.resolver.Resolver,
        timeout_seconds: float = DNS_TIMEOUT_SECONDS,
    ) -> None:
        # Created on first use, so that a host without name servers can still serve redirects.
        self.get_resolver = cache(create_resolver)
        self.timeout_seconds = timeout_seconds

    def resolve(self, hostname: str, record_type: RecordType) -> list[str]:
        try:
            answer = self.get_resolver().resolve(
                f"{hostname}.", record_type, lifetime=self.timeout_seconds
            )
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer, dns.name.NameTooLong):
            return []
        except dns.exception.DNSException as error:
            raise DnsUnavailableError(
                f"{record_type} {hostname}: {type(error).__name__}"
            ) from error
        if record_type == "TXT":
            # One TXT value may be split into several strings.
            return [b"".join(record.strings).decode(errors="replace") for record in answer]
        return [record.to_text().removesuffix(".").lower() for record in answer]


def resolve_addresses(resolver: DnsResolver, hostname: str) -> list[str]:
    return resolver.resolve(hostname, "A") or resolver.resolve(hostname, "AAAA")
