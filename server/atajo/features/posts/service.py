from datetime import datetime

from sqlalchemy import exists
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from atajo.core.errors import NotFoundError
from atajo.core.pagination import Keyset, Page, PageRequest, select_page
from atajo.core.settings import Settings
from atajo.features.links.availability import IS_AVAILABLE, select_owner_column
from atajo.features.links.short_urls import build_short_url, get_display_domain
from atajo.features.links.views import build_thumbnail_url
from atajo.features.posts.schemas import PostResponse, ProfileResponse
from atajo.models.link import Link
from atajo.models.moderation import UserBlock
from atajo.models.user import User

PostRow = tuple[Link, str | None]

# A subquery, not a join: the planner underestimates the row count and would scan all users.
SELECT_POSTS = select(Link, select_owner_column(User.username)).where(
    col(Link.published_at).is_not(None), IS_AVAILABLE
)
KEYSET = Keyset(
    [Link.published_at, Link.id], tuple[datetime, int], lambda row: (row[0].published_at, row[0].id)
)


def list_posts(
    session: Session, settings: Settings, viewer: User | None, page_request: PageRequest
) -> Page[PostResponse]:
    return select_post_page(session, settings, select_visible_posts(viewer), page_request)


def get_profile(
    session: Session,
    settings: Settings,
    viewer: User | None,
    username: str,
    page_request: PageRequest,
) -> ProfileResponse:
    author = get_public_user(session, username)
    statement = select_visible_posts(viewer).where(Link.owner_id == author.id)
    page = select_post_page(session, settings, statement, page_request)
    is_blocked = viewer is not None and session.get(UserBlock, (viewer.id, author.id)) is not None
    return ProfileResponse(**dict(page), username=username.lower(), is_blocked=is_blocked)


def get_post_row(session: Session, post_id: int) -> PostRow:
    row = session.exec(SELECT_POSTS.where(Link.id == post_id)).first()
    if row is None:
        raise NotFoundError("post_not_found", f"No public post has id {post_id}.")
    return row


def get_user_by_username(session: Session, username: str) -> User:
    user = session.exec(select(User).where(User.username == username.lower())).first()
    if user is None:
        raise create_user_not_found_error()
    return user


def get_public_user(session: Session, username: str) -> User:
    user = get_user_by_username(session, username)
    if user.deletion_requested_at or user.suspended_at:
        raise create_user_not_found_error()
    return user


def create_user_not_found_error() -> NotFoundError:
    return NotFoundError("user_not_found", "No user has this username.")


def select_visible_posts(viewer: User | None) -> Select[PostRow]:
    if viewer is None:
        return SELECT_POSTS
    is_blocked = exists().where(
        col(UserBlock.user_id) == viewer.id, col(UserBlock.blocked_user_id) == Link.owner_id
    )
    return SELECT_POSTS.where(~is_blocked)


def select_post_page(
    session: Session, settings: Settings, statement: Select[PostRow], page_request: PageRequest
) -> Page[PostResponse]:
    rows, next_cursor = select_page(session, statement, KEYSET, page_request)
    return Page(items=[build_post_response(settings, row) for row in rows], next_cursor=next_cursor)


def build_post_response(settings: Settings, row: PostRow) -> PostResponse:
    link, username = row
    return PostResponse(
        id=link.id,
        username=username,
        domain=get_display_domain(settings, link.domain),
        slug=link.slug,
        short_url=build_short_url(settings, link.domain, link.slug),
        long_url=link.long_url,
        title=link.title,
        preview_image_url=build_thumbnail_url(settings, link),
        published_at=link.published_at,
    )
