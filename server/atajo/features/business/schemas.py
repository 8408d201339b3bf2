from pydantic import Field

from atajo.core.schemas import ApiModel, MessageText, RequestModel, Timestamp
from atajo.models.business import BusinessRequestStatus


class BusinessRequestCreate(RequestModel):
    """`taxId`, `legalName` and `address` are required for EC and ignored otherwise."""

    country: str = Field(pattern=r"^[A-Z]{2}$")
    message: MessageText
    tax_id: str = Field(default="", max_length=30)
    legal_name: str = Field(default="", max_length=300)
    address: str = Field(default="", max_length=300)


class BusinessRequestResponse(ApiModel):
    id: int
    country: str
    tax_id: str | None
    message: str
    status: BusinessRequestStatus
    invoice_number: str | None
    created_at: Timestamp
