from datetime import timedelta

from sqlmodel import Session

from atajo.core.rate_limits import RateLimit, enforce_rate_limit
from atajo.core.settings import Settings

ATTEMPT_WINDOW = timedelta(minutes=15)
PASSWORD_ATTEMPT_LIMIT = RateLimit("password attempt", 10, ATTEMPT_WINDOW)
CODE_REQUEST_LIMIT = RateLimit("code request", 10, timedelta(days=1))


def enforce_network_limit(session: Session, settings: Settings, client_network: str) -> None:
    limit = RateLimit("network attempt", settings.network_attempt_limit, ATTEMPT_WINDOW)
    enforce_rate_limit(session, settings, limit, client_network)
