from atajo.context import AppContext


def seed_clicks(context: AppContext) -> None:
    pass
