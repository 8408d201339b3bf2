"""Purchase verification with the App Store and Google Play."""

import json
from collections.abc import Mapping

import httpx
from cryptography import x509

from atajo.adapters.stores.app_store import AppStoreClient
from atajo.adapters.stores.play import PlayClient
from atajo.adapters.stores.protocol import StoreClient
from atajo.core.settings import Settings


def create_store_clients(
    settings: Settings, http_client: httpx.Client
) -> Mapping[str, StoreClient]:
    clients: dict[str, StoreClient] = {}
    if settings.appstore:
        root = x509.load_der_x509_certificate(settings.appstore.root_certificate_file.read_bytes())
        clients["ios"] = AppStoreClient(http_client, settings.appstore, root)
    if settings.play:
        service_account = json.loads(settings.play.service_account_file.read_bytes())
        clients["android"] = PlayClient(http_client, settings.play.package_name, service_account)
    return clients
