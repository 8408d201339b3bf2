from atajo.adapters.dns import DnsResolver
from atajo.core.settings import Settings


def create_fake_dns_resolver(settings: Settings) -> DnsResolver:
    return DnsResolver()
