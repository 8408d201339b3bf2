from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from atajo.core.clock import get_current_time
from atajo.models.base import PendingWork, define_enum, define_identity_key, define_user_key

PENDING_PERIOD = timedelta(days=7)


class DomainStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    FAILED = "failed"
    SUSPENDED = "suspended"


class CheckFailure(StrEnum):
    RECORD_MISSING = "record_missing"
    RECORD_MISMATCH = "record_mismatch"
    DNS_TIMEOUT = "dns_timeout"


class Domain(PendingWork, table=True):
    """One member's claim to a hostname. Many may claim it, and only one can verify it."""

    __tablename__ = "domains"
    __table_args__ = (
        UniqueConstraint("owner_id", "hostname"),
        Index(
            "domains_verified_hostname_key",
            "hostname",
            unique=True,
            postgresql_where=text("verified_at IS NOT NULL"),
        ),
    )

    id: int = define_identity_key()
    owner_id: UUID = define_user_key()
    hostname: str = Field(index=True)
    verify_token: str
    # Whether DNS pointed the hostname at this service at the last check.
    is_routed: bool = False
    # Whether it pointed at some other server, whose website repointing would take offline.
    has_website: bool = False
    check_failure: CheckFailure | None = define_enum(CheckFailure, default=None)
    verified_at: datetime | None = None
    suspended_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def status(self) -> DomainStatus:
        if self.suspended_at:
            return DomainStatus.SUSPENDED
        if self.verified_at:
            return DomainStatus.VERIFIED
        is_overdue = get_current_time() - self.created_at >= PENDING_PERIOD
        return DomainStatus.FAILED if is_overdue else DomainStatus.PENDING
