from fastapi import APIRouter

from atajo.core.pagination import Page, PageRequestDep
from atajo.core.schemas import RowId
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.moderation import reports, user_blocks
from atajo.features.moderation.schemas import BlockResponse, ReportCreate
from atajo.features.posts.service import get_posted_link, get_public_user

router = APIRouter(tags=["moderation"])


@router.post("/posts/{post_id}/reports", status_code=204)
def report_post(
    post_id: RowId,
    request: ReportCreate,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
) -> None:
    reports.enforce_report_limit(session, settings, str(user.id))
    link = get_posted_link(session, post_id)
    reports.report_link(session, settings, user, link, request)


@router.post("/users/{username}/reports", status_code=204)
def report_user(
    username: str,
    request: ReportCreate,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
) -> None:
    reports.enforce_report_limit(session, settings, str(user.id))
    reports.report_user(session, settings, user, get_public_user(session, username), request)


@router.get("/me/blocks")
def list_blocks(
    user: CurrentUser, session: SessionDep, page_request: PageRequestDep
) -> Page[BlockResponse]:
    return user_blocks.list_blocks(session, user, page_request)


@router.put("/me/blocks/{username}", status_code=204)
def block_user(username: str, user: CurrentUser, session: SessionDep) -> None:
    user_blocks.block_user(session, user, username)


@router.delete("/me/blocks/{username}", status_code=204)
def unblock_user(username: str, user: CurrentUser, session: SessionDep) -> None:
    user_blocks.unblock_user(session, user, username)
