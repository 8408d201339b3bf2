"""Reads of one member's links."""

from functools import lru_cache
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from atajo.core.errors import NotFoundError
from atajo.core.pagination import CursorTime, Keyset, Page, PageRequest, select_page
from atajo.core.settings import Settings
from atajo.features.links.filters import HAS_TAGS, build_list_condition
from atajo.features.links.schemas import LinkResponse, LinkSort, TagResponse
from atajo.features.links.views import SELECT_LINK_VIEWS, build_link_response
from atajo.models.link import Link, LinkCounter

MAX_LISTED_TAG_COUNT = 200
OWNER_ID: ColumnElement[UUID] = bindparam("owner_id")

KEYSETS = {
    LinkSort.NEWEST: Keyset(
        [Link.created_at, Link.id], tuple[CursorTime, int], attrgetter("created_at", "id")
    ),
    LinkSort.CLICKS: Keyset(
        [LinkCounter.click_count, LinkCounter.link_id], tuple[int, int], attrgetter("clicks", "id")
    ),
}


def match_owned_links(owner_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return and_(col(Link.owner_id) == owner_id, col(Link.deleted_at).is_(None))


SELECT_OWNED_VIEWS = SELECT_LINK_VIEWS.where(match_owned_links(OWNER_ID))


def get_owned_link(session: Session, owner_id: UUID, link_id: int, lock: bool = False) -> Link:
    statement = select(Link).where(Link.id == link_id, match_owned_links(owner_id))
    link = session.exec(statement.with_for_update(key_share=True) if lock else statement).first()
    if link is None:
        raise NotFoundError("link_not_found", f"The member has no link with id {link_id}.")
    return link


def list_links(
    session: Session,
    settings: Settings,
    owner_id: UUID,
    page_request: PageRequest,
    search: str = "",
    tag: str = "",
    sort: LinkSort = LinkSort.NEWEST,
) -> Page[LinkResponse]:
    condition, parameters = build_list_condition(session, owner_id, search, tag)
    statement = build_list_statement(sort, condition)
    views, next_cursor = select_page(session, statement, KEYSETS[sort], page_request, **parameters)
    items = [build_link_response(settings, view) for view in views]
    return Page(items=items, next_cursor=next_cursor)


@lru_cache
def build_list_statement(sort: LinkSort, condition: ColumnElement[bool] | None) -> Select[Any]:
    """Cached, so that `select_page` can reuse the statements that it derives from this one."""
    statement = SELECT_OWNED_VIEWS
    if condition is not None:
        statement = statement.where(condition)
    if sort == LinkSort.CLICKS:
        statement = statement.where(col(LinkCounter.owner_id) == OWNER_ID)
    return statement


def list_tags(session: Session, owner_id: UUID) -> list[TagResponse]:
    """Return the most used tags first."""
    name = func.unnest(Link.tags).label("name")
    rows = session.exec(
        select(name, func.count())
        .where(match_owned_links(owner_id), HAS_TAGS)
        .group_by(name)
        .order_by(func.count().desc(), name)
        .limit(MAX_LISTED_TAG_COUNT)
    )
    return [TagResponse(name=name, link_count=link_count) for name, link_count in rows]
