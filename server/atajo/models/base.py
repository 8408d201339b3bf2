"""Column definitions that several tables share."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Enum, Identity
from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time


def define_identity_key() -> Any:
    """A bigint primary key that PostgreSQL assigns on flush."""
    return Field(default=None, primary_key=True, sa_type=BigInteger, sa_column_args=[Identity()])


def define_link_key(**options: Any) -> Any:
    return Field(foreign_key="links.id", ondelete="CASCADE", sa_type=BigInteger, **options)


def define_user_key(**options: Any) -> Any:
    return Field(foreign_key="users.id", ondelete="CASCADE", **options)


def define_enum(enum_type: type[StrEnum], **options: Any) -> Any:
    """A varchar column of the enum's values, so that a new member needs no migration."""
    column_type: Any = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_type=column_type, **options)


class PendingWork(SQLModel):
    """Columns of a row that `process_due_rows` handles. NULL `next_attempt_at` is never due."""

    attempt_count: int = 0
    next_attempt_at: datetime | None = Field(default_factory=get_current_time, index=True)

    def schedule(self, delay: timedelta) -> None:
        """Make the row due again after `delay`, without the backoff of earlier attempts."""
        self.attempt_count = 0
        self.next_attempt_at = get_current_time() + delay
