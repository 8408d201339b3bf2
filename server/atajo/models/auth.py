from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import define_user_key


class AuthSession(SQLModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_user_key(index=True)
    created_at: datetime = Field(default_factory=get_current_time)
