from atajo.core.settings import Settings


class DnsResolver:
    pass


def create_dns_resolver(settings: Settings) -> DnsResolver:
    return DnsResolver()
