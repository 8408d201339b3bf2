from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import define_enum, define_identity_key, define_user_key


class BusinessRequestStatus(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    INVOICED = "invoiced"


class BusinessRequest(SQLModel, table=True):
    __tablename__ = "business_requests"

    id: int = define_identity_key()
    user_id: UUID = define_user_key(index=True)
    country: str
    message: str
    # These three are set exactly for Ecuador.
    tax_id: str | None = None
    legal_name: str | None = None
    address: str | None = None
    status: BusinessRequestStatus = define_enum(
        BusinessRequestStatus, default=BusinessRequestStatus.NEW
    )
    invoice_number: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
