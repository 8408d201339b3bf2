from atajo.core.settings import Settings


class GeoipSource:
    pass


def create_geoip_source(settings: Settings) -> GeoipSource | None:
    return None
