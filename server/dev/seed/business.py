from atajo.context import AppContext


def seed_business(context: AppContext) -> None:
    pass
