from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import define_enum, define_identity_key, define_user_key


class TicketStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class SupportTicket(SQLModel, table=True):
    __tablename__ = "support_tickets"

    id: int = define_identity_key()
    user_id: UUID = define_user_key(index=True)
    message: str
    status: TicketStatus = define_enum(TicketStatus, default=TicketStatus.OPEN)
    created_at: datetime = Field(default_factory=get_current_time)
