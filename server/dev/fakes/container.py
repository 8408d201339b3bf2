from atajo.adapters.container import Adapters
from dev.fakes.dns import FakeDnsResolver
from dev.fakes.geoip import FakeGeoipSource
from dev.fakes.page_fetcher import FakePageFetcher
from dev.fakes.sign_in import FakeIdentityProvider
from dev.fakes.smtp import PrintingMailer
from dev.fakes.sri import create_in_memory_sri_client
from dev.fakes.stores import FakeStoreClient


def create_fake_adapters() -> Adapters:
    return Adapters(
        mailer=PrintingMailer(),
        identity_providers={"apple": FakeIdentityProvider(), "google": FakeIdentityProvider()},
        dns_resolver=FakeDnsResolver(),
        page_fetcher=FakePageFetcher(),
        geoip_source=FakeGeoipSource(),
        sri_client=create_in_memory_sri_client(),
        store_clients={"ios": FakeStoreClient(), "android": FakeStoreClient()},
    )
