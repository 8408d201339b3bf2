"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import ipaddress
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlmodel import Session, col, delete

from atajo.core.clock import EPOCH, get_current_time
from atajo.core.errors import RateLimitedError
from atajo.core.settings import Settings
from atajo.models.rate_limit import RateLimitCounter

# Plain SQL, because SQLAlchemy compiles its ON CONFLICT construct again on every call.
INCREMENT_USAGE = text("""
    INSERT INTO rate_limit_counters AS counter (key, reset_at, usage_count)
    VALUES (:key, :reset_at, :amount)
    ON CONFLICT (key, reset_at) DO UPDATE SET usage_count = counter.usage_count + :amount
    RETURNING usage_count
""").execution_options(prepare=True)


@dataclass(frozen=True)
class RateLimit:
    """Windows are aligned to the epoch, so a one-day window is a UTC day."""

    name: str
    max_count: int
    window: timedelta

    def get_reset_time(self) -> datetime:
        now = get_current_time()
        return now - (now - EPOCH) % self.window + self.window


def increment_usage(
    session: Session, settings: Settings, limit: RateLimit, subject: str, amount: int = 1
) -> int:
    """Add `amount` to the current window of `subject` and return the window's total.

    The counter stays locked until the transaction ends, and a rollback undoes the increment.
    `subject` is stored as an HMAC, because it may be an IP or e-mail address.
    """
    key = settings.sign(f"rate-limit:{limit.name}", subject)
    parameters = {"key": key, "reset_at": limit.get_reset_time(), "amount": amount}
    return int(session.connection().execute(INCREMENT_USAGE, parameters).scalar_one())


def enforce_rate_limit(
    session: Session, settings: Settings, limit: RateLimit, subject: str
) -> None:
    """Count one attempt and commit it, so that a later error cannot roll it back."""
    attempt_count = increment_usage(session, settings, limit, subject)
    session.commit()
    if attempt_count > limit.max_count:
        message = f"The {limit.name} limit of {limit.max_count} per {limit.window} is exceeded."
        raise RateLimitedError("rate_limited", message, limit.get_reset_time())


def get_client_network(client_host: str) -> str:
    """Return the rate-limit subject of an address: an IPv6 subscriber controls a whole /64."""
    try:
        address = ipaddress.ip_address(client_host)
    except ValueError:
        return client_host
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


def delete_expired_counters(session: Session) -> None:
    session.exec(
        delete(RateLimitCounter).where(col(RateLimitCounter.reset_at) < get_current_time())
    )
    session.commit()
