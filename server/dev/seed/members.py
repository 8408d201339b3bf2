from atajo.context import AppContext


def seed_members(context: AppContext) -> None:
    pass
