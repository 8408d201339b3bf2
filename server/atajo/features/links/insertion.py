"""Inserts links with their counters and preview requests, one at a time or by the thousand."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from atajo.core.clock import get_current_time
from atajo.features.links.slugs import generate_slug
from atajo.models.link import DEFAULT_DOMAIN, Link, LinkCounter
from atajo.models.preview import PreviewRequest

MAX_SLUG_RETRY_COUNT = 5

INSERT_LINKS = (
    insert(Link)
    .on_conflict_do_nothing(index_elements=["domain", "slug"])
    .returning(col(Link.domain), col(Link.slug), col(Link.id))
)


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
    expires_at: datetime | None = None
    published_at: datetime | None = None
    idempotency_key: str | None = None
    created_at: datetime = field(default_factory=get_current_time)
    id: int | None = None


def insert_links(
    session: Session, links: list[NewLink], preview_interval: timedelta = timedelta()
) -> None:
    """Insert `links`. One whose slug is taken keeps `id` None; a generated slug is retried."""
    insert_batch(session, [link for link in links if link.is_custom_slug])
    for _ in range(1 + MAX_SLUG_RETRY_COUNT):
        pending_links = [link for link in links if link.id is None and not link.is_custom_slug]
        for link in pending_links:
            link.slug = generate_slug()
        insert_batch(session, pending_links)

    inserted_links = [link for link in links if link.id is not None]
    if inserted_links:
        now = get_current_time()
        counters = [{"link_id": link.id, "owner_id": link.owner_id} for link in inserted_links]
        previews = [
            {"link_id": link.id, "next_attempt_at": now + index * preview_interval}
            for index, link in enumerate(inserted_links)
        ]
        session.connection().execute(insert(LinkCounter), counters)
        session.connection().execute(insert(PreviewRequest), previews)


def insert_batch(session: Session, links: list[NewLink]) -> None:
    if not links:
        return
    rows = [build_link_row(link) for link in links]
    inserted_rows = session.connection().execute(INSERT_LINKS, rows)
    link_ids = {(domain, slug): link_id for domain, slug, link_id in inserted_rows}
    for link in links:
        link.id = link_ids.pop((link.domain, link.slug), None)


def build_link_row(link: NewLink) -> dict[str, object]:
    row = {**vars(link), "is_custom_title": link.title is not None, "updated_at": link.created_at}
    del row["id"]
    return row
