"""The clients of outside services. A missing one means that it is not configured."""

from collections.abc import Mapping
from dataclasses import dataclass

from atajo.adapters.dns import DnsResolver, create_dns_resolver
from atajo.adapters.geoip import GeoipSource, create_geoip_source
from atajo.adapters.page_fetcher import PageFetcher, create_page_fetcher
from atajo.adapters.sign_in import IdentityProvider, create_identity_providers
from atajo.adapters.smtp import Mailer, create_mailer
from atajo.adapters.sri import SriClient, create_sri_client
from atajo.adapters.stores import StoreClient, create_store_clients
from atajo.core.settings import Settings


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer | None
    identity_providers: Mapping[str, IdentityProvider]
    dns_resolver: DnsResolver
    page_fetcher: PageFetcher
    geoip_source: GeoipSource | None
    sri_client: SriClient | None
    store_clients: Mapping[str, StoreClient]


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=create_mailer(settings),
        identity_providers=create_identity_providers(settings),
        dns_resolver=create_dns_resolver(settings),
        page_fetcher=create_page_fetcher(settings),
        geoip_source=create_geoip_source(settings),
        sri_client=create_sri_client(settings),
        store_clients=create_store_clients(settings),
    )
