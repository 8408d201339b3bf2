from atajo.context import AppContext


def seed_previews(context: AppContext) -> None:
    pass
