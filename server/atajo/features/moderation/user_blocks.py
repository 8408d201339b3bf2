from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from atajo.core.errors import InvalidInputError
from atajo.core.pagination import CursorTime, Keyset, Page, PageRequest, select_page
from atajo.features.moderation.schemas import BlockResponse
from atajo.features.posts.service import get_public_user, get_user_by_username
from atajo.models.moderation import UserBlock
from atajo.models.user import User

SELECT_BLOCKS = (
    select(UserBlock, col(User.username))
    .join(User, col(User.id) == UserBlock.blocked_user_id)
    .where(
        col(UserBlock.user_id) == bindparam("user_id"), col(User.deletion_requested_at).is_(None)
    )
)
KEYSET = Keyset(
    [UserBlock.created_at, UserBlock.blocked_user_id],
    tuple[CursorTime, UUID],
    lambda row: (row[0].created_at, row[0].blocked_user_id),
)


def block_user(session: Session, user: User, username: str) -> None:
    blocked_user = get_public_user(session, username)
    if blocked_user.id == user.id:
        raise InvalidInputError("cannot_block_self", f"username {username} is the member's own.")
    statement = insert(UserBlock).values(user_id=user.id, blocked_user_id=blocked_user.id)
    session.exec(statement.on_conflict_do_nothing())
    session.commit()


def unblock_user(session: Session, user: User, username: str) -> None:
    """A suspended user can be unblocked too, so this does not use `get_public_user`."""
    blocked_user = get_user_by_username(session, username)
    session.exec(
        delete(UserBlock).where(
            col(UserBlock.user_id) == user.id, col(UserBlock.blocked_user_id) == blocked_user.id
        )
    )
    session.commit()


def list_blocks(session: Session, user: User, page_request: PageRequest) -> Page[BlockResponse]:
    rows, next_cursor = select_page(session, SELECT_BLOCKS, KEYSET, page_request, user_id=user.id)
    items = [BlockResponse(username=name, created_at=block.created_at) for block, name in rows]
    return Page(items=items, next_cursor=next_cursor)
