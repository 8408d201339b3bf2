"""The clients of outside services. A missing one means that it is not configured."""

from collections.abc import Mapping
from dataclasses import dataclass

import httpx

from atajo.adapters.dns import DnsResolver, SystemDnsResolver
from atajo.adapters.geoip import DbIpSource, GeoipSource
from atajo.adapters.page_fetcher import GuardedPageFetcher, PageFetcher
from atajo.adapters.sign_in import create_identity_providers
from atajo.adapters.sign_in.protocol import IdentityProvider
from atajo.adapters.smtp import Mailer, create_mailer
from atajo.adapters.sri import create_sri_client
from atajo.adapters.sri.protocol import SriClient
from atajo.adapters.stores import create_store_clients
from atajo.adapters.stores.protocol import StoreClient
from atajo.core.settings import Settings

HTTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer | None
    identity_providers: Mapping[str, IdentityProvider]
    dns_resolver: DnsResolver
    page_fetcher: PageFetcher
    geoip_source: GeoipSource
    sri_client: SriClient | None
    store_clients: Mapping[str, StoreClient]


def create_adapters(settings: Settings) -> Adapters:
    http_client = httpx.Client(timeout=HTTP_TIMEOUT_SECONDS)
    dns_resolver = SystemDnsResolver()
    return Adapters(
        mailer=create_mailer(settings),
        identity_providers=create_identity_providers(settings, http_client),
        dns_resolver=dns_resolver,
        page_fetcher=GuardedPageFetcher(dns_resolver),
        geoip_source=DbIpSource(http_client),
        sri_client=create_sri_client(settings, http_client),
        store_clients=create_store_clients(settings, http_client),
    )
