from collections.abc import Mapping

from atajo.adapters.stores import StoreClient
from atajo.core.settings import Settings


def create_fake_store_clients(settings: Settings) -> Mapping[str, StoreClient]:
    return {}
