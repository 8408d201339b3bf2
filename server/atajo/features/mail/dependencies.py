from fastapi import Depends

from atajo.core.errors import NotConfiguredError
from atajo.dependencies import AdaptersDep


def require_mailer(adapters: AdaptersDep) -> None:
    if adapters.mailer is None:
        raise NotConfiguredError("SMTP")


MAILER_REQUIRED = Depends(require_mailer)
