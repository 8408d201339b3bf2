"""The daily limit on new links. A deleted link still counts."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session

from atajo.core.errors import RateLimitedError
from atajo.core.rate_limits import RateLimit, increment_usage
from atajo.core.settings import Settings


def get_daily_limit(settings: Settings) -> RateLimit:
    return RateLimit("links", settings.daily_link_limit, timedelta(days=1))


def consume_quota(session: Session, settings: Settings, owner_id: UUID, link_count: int) -> int:
    """Count `link_count` new links and return how many remain today; negative if exceeded.

    The member's other link creations wait until this transaction ends.
    """
    limit = get_daily_limit(settings)
    return limit.max_count - increment_usage(session, settings, limit, str(owner_id), link_count)


def create_quota_error(settings: Settings) -> RateLimitedError:
    limit = get_daily_limit(settings)
    message = f"The limit of {limit.max_count} links per UTC day is reached."
    return RateLimitedError("daily_limit_reached", message, limit.get_reset_time())
