from atajo.context import AppContext


def seed_posts(context: AppContext) -> None:
    pass
