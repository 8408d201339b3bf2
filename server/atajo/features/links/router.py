from typing import Annotated

from fastapi import APIRouter, Header, Query

from atajo.core.pagination import Page, PageRequestDep
from atajo.core.schemas import RowId
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.links import creation, editing, lookup, queries
from atajo.features.links.schemas import (
    LinkCreate,
    LinkLookupRequest,
    LinkLookupResponse,
    LinkResponse,
    LinkSort,
    LinkUpdate,
    TagResponse,
)
from atajo.features.links.views import get_link_response

router = APIRouter(tags=["links"])

FilterText = Annotated[str, Query(max_length=200)]


@router.post("/links", status_code=201)
def create_link(
    request: LinkCreate,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
    idempotency_key: Annotated[str | None, Header(max_length=128)] = None,
) -> LinkResponse:
    return creation.create_link(session, settings, user, request, idempotency_key or None)


@router.get("/links")
def list_links(
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
    page_request: PageRequestDep,
    search: FilterText = "",
    tag: FilterText = "",
    sort: LinkSort = LinkSort.NEWEST,
) -> Page[LinkResponse]:
    return queries.list_links(session, settings, user.id, page_request, search, tag, sort)


@router.post("/links/lookup")
def look_up_url(
    request: LinkLookupRequest, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> LinkLookupResponse:
    """A POST, so that the URL stays out of proxy logs."""
    return lookup.look_up_url(session, settings, user.id, request.url)


@router.get("/links/{link_id}")
def get_link(
    link_id: RowId, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> LinkResponse:
    link = queries.get_owned_link(session, user.id, link_id)
    return get_link_response(session, settings, link.id)


@router.patch("/links/{link_id}")
def update_link(
    link_id: RowId,
    changes: LinkUpdate,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
) -> LinkResponse:
    editing.update_link(session, user, link_id, changes)
    return get_link_response(session, settings, link_id)


@router.delete("/links/{link_id}", status_code=204)
def delete_link(link_id: RowId, user: CurrentUser, session: SessionDep) -> None:
    editing.delete_link(session, user, link_id)


@router.get("/tags")
def list_tags(user: CurrentUser, session: SessionDep) -> Page[TagResponse]:
    return Page(items=queries.list_tags(session, user.id), next_cursor=None)
