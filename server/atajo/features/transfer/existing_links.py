"""Compares candidates with the stored links and with the earlier rows of the same file."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal
from sqlmodel import Session, col, select

from atajo.core.errors import ConflictError
from atajo.features.links.creation import create_slug_taken_error
from atajo.features.links.insertion import NewLink
from atajo.features.links.queries import match_owned_links
from atajo.models.link import Link


@dataclass
class ExistingLinks:
    # The destination by (domain, slug). None if the link is deleted or another member's.
    slug_destinations: dict[tuple[str, str], str | None]
    destinations: set[str]

    def validate_new(self, link: NewLink) -> None:
        key = (link.domain, link.slug)
        if link.is_custom_slug:
            is_duplicate = self.slug_destinations.get(key) == link.long_url
        else:
            is_duplicate = link.long_url in self.destinations
        if is_duplicate:
            raise ConflictError("already_imported", "The member already has this link.")
        if link.is_custom_slug and key in self.slug_destinations:
            raise create_slug_taken_error()

    def add(self, link: NewLink) -> None:
        self.slug_destinations[link.domain, link.slug] = link.long_url
        self.destinations.add(link.long_url)


def load_existing_links(session: Session, owner_id: UUID, links: list[NewLink]) -> ExistingLinks:
    slugs_by_domain = defaultdict(list)
    for link in links:
        if link.is_custom_slug:
            slugs_by_domain[link.domain].append(link.slug)
    slug_destinations = {}
    for domain, slugs in slugs_by_domain.items():
        rows = session.exec(
            select(Link.slug, Link.long_url, match_owned_links(owner_id)).where(
                Link.domain == domain, col(Link.slug) == any_(literal(slugs, ARRAY(Text)))
            )
        )
        for slug, long_url, is_owned in rows:
            slug_destinations[domain, slug] = long_url if is_owned else None

    urls = literal([link.long_url for link in links if not link.is_custom_slug], ARRAY(Text))
    destinations = session.exec(
        select(Link.long_url).where(match_owned_links(owner_id), col(Link.long_url) == any_(urls))
    )
    return ExistingLinks(slug_destinations, set(destinations))
