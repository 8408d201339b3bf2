from atajo.core.settings import Settings


class Mailer:
    pass


def create_mailer(settings: Settings) -> Mailer | None:
    return None
