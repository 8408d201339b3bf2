from atajo.core.settings import Settings


class SriClient:
    pass


def create_sri_client(settings: Settings) -> SriClient | None:
    return None
