from fastapi import APIRouter

from atajo.core.pagination import Page, PageRequestDep
from atajo.core.schemas import RowId
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import OptionalUser
from atajo.features.posts import service
from atajo.features.posts.schemas import PostResponse, ProfileResponse

router = APIRouter(tags=["posts"])

# An empty requirement declares the bearer token optional.
OPTIONAL_SECURITY: dict[str, object] = {"security": [{}]}


@router.get("/explore", openapi_extra=OPTIONAL_SECURITY)
def list_posts(
    viewer: OptionalUser, session: SessionDep, settings: SettingsDep, page_request: PageRequestDep
) -> Page[PostResponse]:
    return service.list_posts(session, settings, viewer, page_request)


@router.get("/users/{username}", openapi_extra=OPTIONAL_SECURITY)
def get_profile(
    username: str,
    viewer: OptionalUser,
    session: SessionDep,
    settings: SettingsDep,
    page_request: PageRequestDep,
) -> ProfileResponse:
    return service.get_profile(session, settings, viewer, username, page_request)


@router.get("/posts/{post_id}")
def get_post(post_id: RowId, session: SessionDep, settings: SettingsDep) -> PostResponse:
    return service.build_post_response(settings, service.get_post_row(session, post_id))
