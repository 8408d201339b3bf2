from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field

from atajo.models.base import PendingWork, define_enum, define_identity_key


class InvoiceStatus(StrEnum):
    # Numbered, and not sent in its current form.
    DRAFT = "draft"
    # Signed and perhaps sent: SRI is asked before it is sent again.
    SUBMITTED = "submitted"
    RECEIVED = "received"
    AUTHORIZED = "authorized"
    REJECTED = "rejected"


class Invoice(PendingWork, table=True):
    """A tax record. It is never deleted, and it outlives its buyer's account."""

    __tablename__ = "invoices"
    __table_args__ = (UniqueConstraint("environment", "series", "sequence_number"),)

    id: int = define_identity_key()
    business_request_id: int | None = Field(
        foreign_key="business_requests.id", ondelete="SET NULL", unique=True, sa_type=BigInteger
    )
    environment: str
    # The establishment and emission point, as 001-001.
    series: str
    sequence_number: int
    access_key: str = Field(unique=True)
    issued_on: date
    buyer_tax_id: str
    buyer_name: str
    buyer_address: str
    description: str
    payment_code: str
    subtotal: Decimal = Field(max_digits=14, decimal_places=2)
    iva_percent: Decimal = Field(max_digits=4, decimal_places=2)
    iva_rate_code: str
    iva_amount: Decimal = Field(max_digits=14, decimal_places=2)
    status: InvoiceStatus = define_enum(InvoiceStatus, default=InvoiceStatus.DRAFT)
    signed_xml: bytes | None = None
    signed_at: datetime | None = None
    authorized_at: datetime | None = None
    rejection_reason: str | None = None
    delay_reported_at: datetime | None = None

    @property
    def number(self) -> str:
        return f"{self.series}-{self.sequence_number:09d}"

    @property
    def total(self) -> Decimal:
        return self.subtotal + self.iva_amount
