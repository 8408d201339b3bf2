"""Compares candidates with the stored links and with the earlier rows of the same file."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func
from sqlmodel import Session, col, select

from atajo.core.errors import ConflictError
from atajo.features.links.creation import create_slug_taken_error
from atajo.features.links.insertion import NewLink
from atajo.features.links.queries import match_owned_links
from atajo.features.transfer.candidates import Candidate
from atajo.models.link import Link


class OwnedLink(NamedTuple):
    long_url: str
    # None for an earlier row of the same file.
    created_at: datetime | None


@dataclass
class ExistingLinks:
    # Every taken (domain, slug). None if its link is deleted or another member's.
    links_by_slug: dict[tuple[str, str], OwnedLink | None]
    destinations: set[str]
    import_keys: set[str]
    deleted_import_keys: set[str]

    def validate_new(self, candidate: Candidate) -> None:
        link = candidate.link
        if self.has_link(candidate):
            raise ConflictError("already_imported", "The member already has this link.")
        if link.is_custom_slug and (link.domain, link.slug) in self.links_by_slug:
            raise create_slug_taken_error()

    def has_link(self, candidate: Candidate) -> bool:
        link = candidate.link
        if link.idempotency_key in self.import_keys:
            return True
        if not link.is_custom_slug:
            return link.long_url in self.destinations
        owned_link = self.links_by_slug.get((link.domain, link.slug))
        if owned_link is None:
            return False
        # The creation time identifies a link whose destination was edited after the export.
        has_same_time = bool(candidate.row.created_at) and owned_link.created_at == link.created_at
        return has_same_time or owned_link.long_url == link.long_url

    def add_link(self, link: NewLink) -> None:
        self.links_by_slug[link.domain, link.slug] = OwnedLink(link.long_url, created_at=None)
        self.destinations.add(link.long_url)
        # A deleted link keeps its key, which is unique per member.
        if link.idempotency_key in self.deleted_import_keys:
            link.idempotency_key = None


def load_existing_links(session: Session, owner_id: UUID, links: list[NewLink]) -> ExistingLinks:
    urls = [link.long_url for link in links if not link.is_custom_slug]
    destinations = session.exec(
        select(Link.long_url).where(match_owned_links(owner_id), match_any(Link.long_url, urls))
    )
    keys = [link.idempotency_key for link in links if link.idempotency_key]
    key_rows = session.exec(
        select(Link.idempotency_key, Link.deleted_at).where(
            Link.owner_id == owner_id, match_any(Link.idempotency_key, keys)
        )
    ).all()
    return ExistingLinks(
        links_by_slug=load_links_by_slug(session, owner_id, links),
        destinations=set(destinations),
        import_keys={key for key, deleted_at in key_rows if key and not deleted_at},
        deleted_import_keys={key for key, deleted_at in key_rows if key and deleted_at},
    )


def load_links_by_slug(
    session: Session, owner_id: UUID, links: list[NewLink]
) -> dict[tuple[str, str], OwnedLink | None]:
    slugs_by_domain = defaultdict(list)
    for link in links:
        if link.is_custom_slug:
            slugs_by_domain[link.domain].append(link.slug)
    links_by_slug = {}
    for domain, slugs in slugs_by_domain.items():
        rows = session.exec(
            select(Link.slug, Link.long_url, Link.created_at, match_owned_links(owner_id)).where(
                Link.domain == domain, match_any(Link.slug, slugs)
            )
        )
        for slug, long_url, created_at, is_owned in rows:
            # An export has no fractions of a second.
            owned_link = OwnedLink(long_url, created_at.replace(microsecond=0))
            links_by_slug[domain, slug] = owned_link if is_owned else None
    return links_by_slug


def match_any(column: str | None, values: list[str]) -> ColumnElement[bool]:
    """`values` contain no spaces. psycopg sends one string much faster than a long list."""
    return col(column) == any_(func.string_to_array(" ".join(values), " "))
