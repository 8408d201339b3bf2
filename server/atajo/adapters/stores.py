from collections.abc import Mapping

from atajo.core.settings import Settings


class StoreClient:
    pass


def create_store_clients(settings: Settings) -> Mapping[str, StoreClient]:
    return {}
