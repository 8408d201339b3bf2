"""Inserts links in batches, with their counters and preview requests."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from atajo.core.clock import get_current_time
from atajo.features.links.slugs import generate_slug
from atajo.models.link import DEFAULT_DOMAIN

MAX_SLUG_RETRY_COUNT = 5

# The rows are one JSON parameter: binding each value would take longer than inserting it.
INSERT_LINKS = text("""
    WITH new_links AS (
        INSERT INTO links (
            owner_id, domain, slug, is_custom_slug, long_url, fallback_url, destination_hosts,
            title, is_custom_title, tags, paused_at, expires_at, published_at, idempotency_key,
            created_at, updated_at
        )
        SELECT
            owner_id, domain, slug, is_custom_slug, long_url, fallback_url, destination_hosts,
            title, title IS NOT NULL, tags, paused_at, expires_at, published_at, idempotency_key,
            created_at, created_at
        FROM json_populate_recordset(NULL::links, CAST(:rows AS json))
        ON CONFLICT (domain, slug) DO NOTHING
        RETURNING id, owner_id, domain, slug
    ), new_counters AS (
        INSERT INTO link_counters (link_id, owner_id, click_count)
        SELECT id, owner_id, 0 FROM new_links
    ), new_preview_requests AS (
        INSERT INTO preview_requests (link_id, attempt_count, next_attempt_at)
        SELECT id, 0, :now + :preview_interval * (row_number() OVER (ORDER BY id) - 1)
        FROM new_links
    )
    SELECT domain, slug, id FROM new_links
""").execution_options(prepare=True)


@dataclass(kw_only=True)
class NewLink:
    """Validated column values. `insert_links` sets `id`, and `slug` if it is empty."""

    owner_id: UUID
    long_url: str
    destination_hosts: list[str]
    domain: str = DEFAULT_DOMAIN
    slug: str = ""
    is_custom_slug: bool = False
    title: str | None = None
    tags: list[str] = field(default_factory=list)
    fallback_url: str | None = None
    paused_at: datetime | None = None
    expires_at: datetime | None = None
    published_at: datetime | None = None
    idempotency_key: str | None = None
    created_at: datetime = field(default_factory=get_current_time)
    id: int | None = None


def insert_links(
    session: Session, links: list[NewLink], preview_interval: timedelta = timedelta()
) -> None:
    """Insert `links`. One whose slug is taken keeps `id` None; a generated slug is retried."""
    insert_batch(session, [link for link in links if link.is_custom_slug], preview_interval)
    for _ in range(1 + MAX_SLUG_RETRY_COUNT):
        pending_links = [link for link in links if link.id is None and not link.is_custom_slug]
        for link in pending_links:
            link.slug = generate_slug()
        insert_batch(session, pending_links, preview_interval)


def insert_batch(session: Session, links: list[NewLink], preview_interval: timedelta) -> None:
    if not links:
        return
    parameters = {
        "rows": to_json(links).decode(),
        "now": get_current_time(),
        "preview_interval": preview_interval,
    }
    inserted_rows = session.connection().execute(INSERT_LINKS, parameters)
    link_ids = {(domain, slug): link_id for domain, slug, link_id in inserted_rows}
    for link in links:
        link.id = link_ids.pop((link.domain, link.slug), None)
