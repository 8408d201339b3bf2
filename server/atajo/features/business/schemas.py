from babel import Locale
from pydantic import Field, field_validator

from atajo.core.schemas import ApiModel, MessageText, RequestModel, Timestamp
from atajo.core.settings.billing import MAX_INVOICE_TEXT_LENGTH
from atajo.models.business import BusinessRequestStatus

UNKNOWN_TERRITORY = "ZZ"


class BusinessRequestCreate(RequestModel):
    """`taxId`, `legalName` and `address` are required for EC and ignored otherwise."""

    country: str = Field(pattern=r"^[A-Z]{2}$")
    message: MessageText
    tax_id: str = Field(default="", max_length=30)
    legal_name: str = Field(default="", max_length=MAX_INVOICE_TEXT_LENGTH)
    address: str = Field(default="", max_length=MAX_INVOICE_TEXT_LENGTH)

    @field_validator("country")
    @classmethod
    def require_known_country(cls, code: str) -> str:
        if code == UNKNOWN_TERRITORY or code not in Locale("en").territories:
            raise ValueError(f"expected an ISO 3166-1 alpha-2 code, got {code}")
        return code


class BusinessRequestResponse(ApiModel):
    id: int
    country: str
    tax_id: str | None
    legal_name: str | None
    address: str | None
    message: str
    status: BusinessRequestStatus
    invoice_number: str | None
    created_at: Timestamp
