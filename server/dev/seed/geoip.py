from atajo.context import AppContext


def seed_geoip(context: AppContext) -> None:
    pass
