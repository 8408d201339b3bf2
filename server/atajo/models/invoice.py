from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, Column, Integer, UniqueConstraint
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
    # Rejected and abandoned. Its number stays taken.
    DISCARDED = "discarded"


CENT = Decimal("0.01")
VERSION_COLUMN = Column("version", Integer, nullable=False)


class Invoice(PendingWork, table=True):
    """A tax record. It is never deleted, and it outlives its buyer's account."""

    __tablename__ = "invoices"
    __table_args__ = (UniqueConstraint("environment", "series", "sequence_number"),)
    # Each update, a worker's claim included, increments the version. A worker that continues
    # after another has taken its lease therefore fails with StaleDataError and changes nothing.
    __mapper_args__ = {"version_id_col": VERSION_COLUMN}  # noqa: RUF012

    id: int = define_identity_key()
    version: int = Field(default=1, sa_column=VERSION_COLUMN)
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
    status: InvoiceStatus = define_enum(InvoiceStatus, default=InvoiceStatus.DRAFT)
    signed_xml: bytes | None = None
    signed_at: datetime | None = None
    authorized_at: datetime | None = None
    rejection_reason: str | None = None
    # The time of SRI's latest negative decision, by SRI's clock.
    refused_at: datetime | None = None
    delay_reported_at: datetime | None = None

    @property
    def number(self) -> str:
        return f"{self.series}-{self.sequence_number:09d}"

    @property
    def iva_amount(self) -> Decimal:
        return (self.subtotal * self.iva_percent / 100).quantize(CENT, ROUND_HALF_UP)

    @property
    def total(self) -> Decimal:
        return self.subtotal + self.iva_amount
