from atajo.adapters.sri import SriClient
from atajo.core.settings import Settings


def create_fake_sri_client(settings: Settings) -> SriClient | None:
    return None
