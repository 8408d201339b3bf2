from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import define_identity_key, define_user_key


class DomainStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    FAILED = "failed"
    SUSPENDED = "suspended"


class Domain(SQLModel, table=True):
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
    verified_at: datetime | None = None
    suspended_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
