"""What a copied, scanned or pasted URL already is to a member."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import Session, col, select

from atajo.core.settings import Settings
from atajo.core.urls import parse_web_address
from atajo.features.links.destinations import load_destination_policy
from atajo.features.links.queries import match_owned_links
from atajo.features.links.schemas import LinkLookupResponse, LinkResponse
from atajo.features.links.short_urls import resolve_short_url
from atajo.features.links.views import SELECT_LINK_VIEWS, build_link_response
from atajo.models.link import Link


def look_up_url(
    session: Session, settings: Settings, owner_id: UUID, url: str
) -> LinkLookupResponse:
    address = parse_web_address(url, "url")
    domain, slug = resolve_short_url(session, address)
    has_short_url = (col(Link.domain) == domain) & (col(Link.slug) == slug)
    link = find_owned_link(session, settings, owner_id, has_short_url)
    policy = load_destination_policy(session, [address.hostname])
    if link is not None or address.hostname in policy.short_link_hosts:
        return LinkLookupResponse(is_short_url=True, has_been_shortened=False, link=link)

    has_destination = col(Link.long_url) == address.url
    has_been_shortened = exists().where(col(Link.owner_id) == owner_id, has_destination)
    return LinkLookupResponse(
        is_short_url=False,
        has_been_shortened=session.exec(select(has_been_shortened)).one(),
        link=find_owned_link(session, settings, owner_id, has_destination),
    )


def find_owned_link(
    session: Session, settings: Settings, owner_id: UUID, condition: ColumnElement[bool]
) -> LinkResponse | None:
    statement = SELECT_LINK_VIEWS.where(match_owned_links(owner_id), condition)
    view = session.exec(statement.limit(1)).first()
    return build_link_response(settings, view) if view else None
