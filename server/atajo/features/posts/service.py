from operator import attrgetter
from typing import Any

from sqlalchemy import Row, bindparam, exists
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from atajo.core.errors import NotFoundError
from atajo.core.pagination import CursorTime, Keyset, Page, PageRequest, select_page
from atajo.core.settings import Settings
from atajo.features.links.availability import IS_AVAILABLE, select_owner_column
from atajo.features.links.views import build_response_fields
from atajo.features.posts.schemas import PostResponse, ProfileResponse
from atajo.models.link import Link
from atajo.models.moderation import UserBlock
from atajo.models.user import User

SELECT_POSTS: Select[Any] = Select(
    col(Link.id),
    # A subquery, not a join: the planner underestimates the row count and would scan all users.
    select_owner_column(User.username).label("username"),
    col(Link.domain),
    col(Link.slug),
    col(Link.long_url),
    col(Link.title),
    col(Link.thumbnail_key),
    col(Link.published_at),
).where(col(Link.published_at).is_not(None), IS_AVAILABLE)
# A guest's `viewer_id` is NULL, which matches no block.
SELECT_VISIBLE_POSTS = SELECT_POSTS.where(
    ~exists().where(
        col(UserBlock.user_id) == bindparam("viewer_id"),
        col(UserBlock.blocked_user_id) == Link.owner_id,
    )
)
SELECT_AUTHOR_POSTS = SELECT_VISIBLE_POSTS.where(col(Link.owner_id) == bindparam("author_id"))
KEYSET = Keyset(
    [Link.published_at, Link.id], tuple[CursorTime, int], attrgetter("published_at", "id")
)


def list_posts(
    session: Session,
    settings: Settings,
    viewer: User | None,
    page_request: PageRequest,
    author: User | None = None,
) -> Page[PostResponse]:
    rows, next_cursor = select_page(
        session,
        SELECT_AUTHOR_POSTS if author else SELECT_VISIBLE_POSTS,
        KEYSET,
        page_request,
        viewer_id=viewer.id if viewer else None,
        author_id=author.id if author else None,
    )
    return Page(items=[build_post_response(settings, row) for row in rows], next_cursor=next_cursor)


def get_profile(
    session: Session,
    settings: Settings,
    viewer: User | None,
    username: str,
    page_request: PageRequest,
) -> ProfileResponse:
    author = get_public_user(session, username)
    page = list_posts(session, settings, viewer, page_request, author)
    is_blocked = viewer is not None and session.get(UserBlock, (viewer.id, author.id)) is not None
    return ProfileResponse(**dict(page), username=username.lower(), is_blocked=is_blocked)


def get_post_row(session: Session, post_id: int) -> Row[Any]:
    row: Row[Any] | None = session.exec(SELECT_POSTS.where(Link.id == post_id)).first()
    if row is None:
        raise NotFoundError("post_not_found", f"No public post has id {post_id}.")
    return row


def get_posted_link(session: Session, post_id: int) -> Link:
    return session.get_one(Link, get_post_row(session, post_id).id)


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


def build_post_response(settings: Settings, row: Row[Any]) -> PostResponse:
    return PostResponse(**build_response_fields(settings, row))
