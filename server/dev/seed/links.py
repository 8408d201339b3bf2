from atajo.context import AppContext


def seed_links(context: AppContext) -> None:
    pass
