from datetime import datetime

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time


class BlockedHost(SQLModel, table=True):
    """A destination host that no link may redirect to. It covers its subdomains."""

    __tablename__ = "blocked_hosts"

    hostname: str = Field(primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)
