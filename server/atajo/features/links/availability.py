"""The one definition of whether a link redirects, as SQL that any query on `links` can use."""

from enum import StrEnum
from typing import TypeVar

from sqlalchemy import (
    ColumnElement,
    DateTime,
    any_,
    bindparam,
    case,
    exists,
    false,
    func,
    literal_column,
)
from sqlmodel import col, select

from atajo.core.clock import get_current_time
from atajo.models.domain import Domain
from atajo.models.link import Link
from atajo.models.moderation import BlockedHost
from atajo.models.user import User

ValueT = TypeVar("ValueT")

# Evaluated each time a statement runs, so that statements can be built once.
CURRENT_TIME = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))


class UnavailableReason(StrEnum):
    DELETED = "deleted"
    OWNER_DELETED = "owner_deleted"
    OWNER_SUSPENDED = "owner_suspended"
    MODERATED = "moderated"
    HOST_BLOCKED = "host_blocked"
    DOMAIN_SUSPENDED = "domain_suspended"
    PAUSED = "paused"
    EXPIRED = "expired"


def select_owner_column(column: ValueT) -> ColumnElement[ValueT]:
    statement = select(col(column)).where(User.id == Link.owner_id)
    return statement.correlate(Link).scalar_subquery()


# In order of precedence: the reasons that the owner cannot undo come first.
REASON_CONDITIONS = {
    UnavailableReason.DELETED: col(Link.deleted_at).is_not(None),
    UnavailableReason.OWNER_DELETED: select_owner_column(User.deletion_requested_at).is_not(None),
    UnavailableReason.OWNER_SUSPENDED: select_owner_column(User.suspended_at).is_not(None),
    UnavailableReason.MODERATED: col(Link.moderated_at).is_not(None),
    UnavailableReason.HOST_BLOCKED: exists().where(
        col(BlockedHost.hostname) == any_(col(Link.destination_hosts))
    ),
    UnavailableReason.DOMAIN_SUSPENDED: exists().where(
        col(Domain.hostname) == Link.domain,
        col(Domain.owner_id) == Link.owner_id,
        col(Domain.suspended_at).is_not(None),
    ),
    UnavailableReason.PAUSED: col(Link.paused_at).is_not(None),
    UnavailableReason.EXPIRED: col(Link.expires_at) <= CURRENT_TIME,
}

# The first reason that applies to a `Link` row, or NULL if the link is active.
UNAVAILABLE_REASON: ColumnElement[str | None] = case(
    *((condition, literal_column(f"'{reason}'")) for reason, condition in REASON_CONDITIONS.items())
)

# PostgreSQL expects `IS NULL` to match 0.5% of rows, and would then sort a whole table rather than
# read one page from an index. It expects a coalesce() to match half of them.
IS_AVAILABLE: ColumnElement[bool] = func.coalesce(UNAVAILABLE_REASON.is_(None), false())
