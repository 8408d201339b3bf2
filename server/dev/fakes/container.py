from atajo.adapters.container import Adapters
from atajo.core.settings import Settings
from dev.fakes.dns import create_fake_dns_resolver
from dev.fakes.geoip import create_fake_geoip_source
from dev.fakes.page_fetcher import create_fake_page_fetcher
from dev.fakes.sign_in import create_fake_identity_providers
from dev.fakes.smtp import create_fake_mailer
from dev.fakes.sri import create_fake_sri_client
from dev.fakes.stores import create_fake_store_clients


def create_fake_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=create_fake_mailer(settings),
        identity_providers=create_fake_identity_providers(settings),
        dns_resolver=create_fake_dns_resolver(settings),
        page_fetcher=create_fake_page_fetcher(settings),
        geoip_source=create_fake_geoip_source(settings),
        sri_client=create_fake_sri_client(settings),
        store_clients=create_fake_store_clients(settings),
    )
