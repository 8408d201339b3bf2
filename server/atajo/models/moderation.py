from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import define_enum, define_identity_key, define_link_key, define_user_key


class BlockedHost(SQLModel, table=True):
    """A destination host that no link may redirect to. It covers its subdomains."""

    __tablename__ = "blocked_hosts"

    hostname: str = Field(primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


class UserBlock(SQLModel, table=True):
    __tablename__ = "user_blocks"

    user_id: UUID = define_user_key(primary_key=True)
    blocked_user_id: UUID = define_user_key(primary_key=True, index=True)
    created_at: datetime = Field(default_factory=get_current_time)


class ReportReason(StrEnum):
    PHISHING = "phishing"
    SPAM = "spam"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Report(SQLModel, table=True):
    """A report of a user, or of one of their links."""

    __tablename__ = "reports"

    id: int = define_identity_key()
    # NULL for a visitor.
    reporter_id: UUID | None = define_user_key(default=None, index=True)
    reported_user_id: UUID = define_user_key(index=True)
    link_id: int | None = define_link_key(default=None, index=True)
    # The link's destination when it was reported, since its owner can edit it afterwards.
    long_url: str | None = None
    reason: ReportReason = define_enum(ReportReason)
    comment: str
    created_at: datetime = Field(default_factory=get_current_time)
    resolved_at: datetime | None = None
