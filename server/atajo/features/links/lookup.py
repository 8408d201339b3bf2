"""Finds the member's link whose short URL or destination is a given URL."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from atajo.core.settings import Settings
from atajo.core.urls import parse_web_address
from atajo.features.links.destinations import load_destination_policy
from atajo.features.links.queries import OWNER_ID, SELECT_OWNED_VIEWS
from atajo.features.links.schemas import LinkLookupResponse, LinkResponse
from atajo.features.links.short_urls import resolve_short_url
from atajo.features.links.views import build_link_response
from atajo.models.link import Link

HAS_DESTINATION = col(Link.long_url) == bindparam("long_url")
SELECT_BY_SHORT_URL = SELECT_OWNED_VIEWS.where(
    col(Link.domain) == bindparam("domain"), col(Link.slug) == bindparam("slug")
)
SELECT_BY_DESTINATION = SELECT_OWNED_VIEWS.where(HAS_DESTINATION).limit(1)
SELECT_HAS_BEEN_SHORTENED = select(exists().where(col(Link.owner_id) == OWNER_ID, HAS_DESTINATION))


def look_up_url(
    session: Session, settings: Settings, owner_id: UUID, url: str
) -> LinkLookupResponse:
    address = parse_web_address(url, "url")
    domain, slug = resolve_short_url(session, address)
    parameters = {"owner_id": owner_id, "domain": domain, "slug": slug, "long_url": address.url}

    def find_link(statement: Select[Any]) -> LinkResponse | None:
        view = session.exec(statement, params=parameters).first()
        return build_link_response(settings, view) if view else None

    link = find_link(SELECT_BY_SHORT_URL)
    policy = load_destination_policy(session, [address.hostname])
    if link is not None or address.hostname in policy.short_link_hosts:
        return LinkLookupResponse(is_short_url=True, has_been_shortened=False, link=link)

    has_been_shortened = session.exec(SELECT_HAS_BEEN_SHORTENED, params=parameters).one()
    link = find_link(SELECT_BY_DESTINATION) if has_been_shortened else None
    return LinkLookupResponse(is_short_url=False, has_been_shortened=has_been_shortened, link=link)
