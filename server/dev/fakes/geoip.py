from atajo.adapters.geoip import GeoipSource
from atajo.core.settings import Settings


def create_fake_geoip_source(settings: Settings) -> GeoipSource | None:
    return None
