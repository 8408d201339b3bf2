"""Purchase verification with the App Store and Google Play."""

from collections.abc import Mapping

import httpx

from atajo.adapters.stores.app_store import AppStoreClient
from atajo.adapters.stores.play import PlayClient
from atajo.adapters.stores.protocol import StoreClient
from atajo.core.settings import Settings


def create_store_clients(
    settings: Settings, http_client: httpx.Client
) -> Mapping[str, StoreClient]:
    clients: dict[str, StoreClient] = {}
    if settings.appstore:
        clients["ios"] = AppStoreClient(settings.appstore, http_client)
    if settings.play:
        clients["android"] = PlayClient(settings.play, http_client)
    return clients
