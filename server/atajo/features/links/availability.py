"""The one definition of whether a link redirects, as SQL that any query on `links` can use."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BindParameter, ColumnElement, any_, case, exists, literal_column
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from atajo.models.domain import Domain
from atajo.models.link import Link
from atajo.models.moderation import BlockedHost
from atajo.models.user import User


class UnavailableReason(StrEnum):
    DELETED = "deleted"
    OWNER_DELETED = "owner_deleted"
    OWNER_SUSPENDED = "owner_suspended"
    MODERATED = "moderated"
    HOST_BLOCKED = "host_blocked"
    DOMAIN_SUSPENDED = "domain_suspended"
    PAUSED = "paused"
    EXPIRED = "expired"


def build_unavailable_reason(now: datetime | BindParameter[datetime]) -> ColumnElement[str | None]:
    """Return the first `UnavailableReason` that applies to a `Link` row, or NULL."""
    owner = aliased(User)

    def get_owner_column(column: datetime | None) -> ColumnElement[datetime | None]:
        return select(col(column)).where(owner.id == Link.owner_id).scalar_subquery()

    conditions = {
        UnavailableReason.DELETED: col(Link.deleted_at).is_not(None),
        UnavailableReason.OWNER_DELETED: get_owner_column(owner.deletion_requested_at).is_not(None),
        UnavailableReason.OWNER_SUSPENDED: get_owner_column(owner.suspended_at).is_not(None),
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
        UnavailableReason.EXPIRED: col(Link.expires_at) <= now,
    }
    return case(
        *((condition, literal_column(f"'{reason}'")) for reason, condition in conditions.items())
    )
