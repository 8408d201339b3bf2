"""Checks that creating, editing and importing a link share."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import Session, col, select

from atajo.core.clock import get_current_time
from atajo.core.errors import InvalidInputError
from atajo.models.domain import Domain
from atajo.models.service_host import ServiceHost
from atajo.models.user import User


def validate_publisher(owner: User) -> None:
    if owner.username is None:
        raise InvalidInputError(
            "username_required", "Publishing a link needs a username.", {"field": "isPublic"}
        )


def validate_expiry_time(expires_at: datetime | None) -> None:
    if expires_at is not None and expires_at <= get_current_time():
        raise InvalidInputError(
            "expiry_in_past", "expiresAt must be in the future.", {"field": "expiresAt"}
        )


def lock_usable_domains(session: Session, owner_id: UUID) -> set[str]:
    """Return the member's verified hostnames, locked against removal until the commit."""
    statement = select(Domain.hostname).where(
        Domain.owner_id == owner_id,
        col(Domain.verified_at).is_not(None),
        col(Domain.suspended_at).is_(None),
        # A host that SHORT_BASE_URL has named serves only the default domain's links.
        ~exists().where(col(ServiceHost.hostname) == Domain.hostname),
    )
    return set(session.exec(statement.with_for_update(read=True, key_share=True)))
