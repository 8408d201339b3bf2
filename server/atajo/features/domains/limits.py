from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import BoundedSemaphore

from sqlmodel import Session

from atajo.core.errors import UnavailableError
from atajo.core.rate_limits import RateLimit, enforce_rate_limit
from atajo.core.settings import Settings
from atajo.models.user import User

DNS_CHECK_LIMIT = RateLimit("DNS check", 30, timedelta(minutes=10))
# A request counts against the database pool while it waits for DNS, so without this limit one
# unresponsive name server could stall the whole API.
MAX_CONCURRENT_CHECK_COUNT = 4

check_semaphore = BoundedSemaphore(MAX_CONCURRENT_CHECK_COUNT)


@contextmanager
def limit_dns_check(session: Session, settings: Settings, user: User) -> Iterator[None]:
    enforce_rate_limit(session, settings, DNS_CHECK_LIMIT, str(user.id))
    if not check_semaphore.acquire(blocking=False):
        message = f"{MAX_CONCURRENT_CHECK_COUNT} DNS checks are already in progress."
        raise UnavailableError("service_unavailable", message)
    try:
        yield
    finally:
        check_semaphore.release()
