"""What the redirect route needs to know about a link."""

import time
from collections.abc import Collection
from typing import NamedTuple

from psycopg import AsyncConnection
from pydantic_core import to_json
from sqlalchemy import JSON, Compiled, bindparam, func, literal_column, select, true
from sqlalchemy.dialects.postgresql.psycopg import PGDialect_psycopg
from sqlmodel import col

from atajo.core.async_database import fetch_rows
from atajo.features.links.availability import UNAVAILABLE_REASON, UnavailableReason
from atajo.models.link import Link

# The owner chose these states, so the owner's fallback URL applies to them and to no other.
FALLBACK_REASONS = (UnavailableReason.PAUSED, UnavailableReason.EXPIRED)


class RedirectTarget(NamedTuple):
    link_id: int
    long_url: bytes
    fallback_url: bytes | None
    expiry_timestamp: float | None
    # The reason at the time of the read.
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


def compile_target_statement() -> Compiled:
    """The text is the same for any number of keys, so psycopg prepares it.

    LIMIT keeps one index probe per key, whatever the planner's row estimate.
    """
    keys = func.json_array_elements_text(bindparam("keys", type_=JSON)).table_valued("value")
    link = (
        select(
            col(Link.id),
            col(Link.long_url),
            col(Link.fallback_url),
            col(Link.expires_at),
            UNAVAILABLE_REASON,
        )
        .where(col(Link.domain) == func.split_part(keys.c.value, "/", 1))
        .where(col(Link.slug) == func.split_part(keys.c.value, "/", 2))
        .limit(literal_column("1"))
        .lateral()
    )
    statement = select(keys.c.value, link).join_from(keys, link, true())
    return statement.compile(dialect=PGDialect_psycopg())  # type: ignore[no-untyped-call]


SELECT_TARGETS = compile_target_statement()


async def select_targets(
    connection: AsyncConnection, link_keys: Collection[str]
) -> dict[str, RedirectTarget]:
    """Return the targets of the `link_keys` that exist."""
    parameters = SELECT_TARGETS.construct_params({"keys": to_json(link_keys).decode()})
    rows = await fetch_rows(connection, SELECT_TARGETS.string, parameters)
    return {
        link_key: RedirectTarget(
            link_id,
            long_url.encode(),
            fallback_url.encode() if fallback_url else None,
            expires_at.timestamp() if expires_at else None,
            reason,
        )
        for link_key, link_id, long_url, fallback_url, expires_at, reason in rows
    }
