"""What the redirect route needs to know about a link."""

import time
from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import Engine, bindparam, select, tuple_
from sqlmodel import col

from atajo.features.links.availability import UNAVAILABLE_REASON, UnavailableReason
from atajo.models.link import Link

# (Link.domain, Link.slug)
LinkKey = tuple[str, str]

FALLBACK_REASONS = (UnavailableReason.PAUSED, UnavailableReason.EXPIRED)

SELECT_TARGETS = select(
    col(Link.domain),
    col(Link.slug),
    col(Link.id),
    col(Link.long_url),
    col(Link.fallback_url),
    col(Link.expires_at),
    UNAVAILABLE_REASON,
).where(tuple_(col(Link.domain), col(Link.slug)).in_(bindparam("keys", expanding=True)))


class RedirectTarget(NamedTuple):
    link_id: int
    long_url: bytes
    fallback_url: bytes | None
    expiry_timestamp: float | None
    stored_reason: str | None

    def get_unavailable_reason(self) -> str | None:
        """Expiry is checked again here, because it happens while the target is cached."""
        if self.stored_reason or self.expiry_timestamp is None:
            return self.stored_reason
        return UnavailableReason.EXPIRED if self.expiry_timestamp <= time.time() else None

    def get_location(self, reason: str | None) -> bytes | None:
        if reason is None:
            return self.long_url
        return self.fallback_url if reason in FALLBACK_REASONS else None


def load_targets(engine: Engine, keys: Collection[LinkKey]) -> dict[LinkKey, RedirectTarget]:
    with engine.connect() as connection:
        rows = connection.execute(SELECT_TARGETS, {"keys": list(keys)}).all()
    return {
        (domain, slug): RedirectTarget(
            link_id,
            long_url.encode(),
            fallback_url.encode() if fallback_url else None,
            expires_at.timestamp() if expires_at else None,
            reason,
        )
        for domain, slug, link_id, long_url, fallback_url, expires_at, reason in rows
    }
