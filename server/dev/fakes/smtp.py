from atajo.adapters.smtp import Mailer
from atajo.core.settings import Settings


def create_fake_mailer(settings: Settings) -> Mailer | None:
    return None
