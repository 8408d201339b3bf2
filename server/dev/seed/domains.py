from atajo.context import AppContext


def seed_domains(context: AppContext) -> None:
    pass
