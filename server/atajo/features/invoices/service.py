"""What an operator does: number an invoice once, and correct it after a rejection."""

import re
from collections.abc import Sequence
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from sqlmodel import Session, col, func, select

from atajo.core.clock import ECUADOR_TIME_ZONE, get_current_time
from atajo.core.database import AdvisoryLock, acquire_lock
from atajo.core.errors import ConflictError, InvalidInputError, NotFoundError
from atajo.core.settings.billing import IssuerSettings
from atajo.core.text import collapse_whitespace
from atajo.features.business.service import get_request, parse_tax_id
from atajo.features.invoices.access_keys import generate_access_key
from atajo.features.invoices.payment_methods import BANK_TRANSFER_CODE, PAYMENT_METHOD_NAMES
from atajo.models.invoice import Invoice, InvoiceStatus

IVA_RATE_CODES = {Decimal(0): "0", Decimal(5): "5", Decimal(13): "10", Decimal(15): "4"}
MAX_TEXT_LENGTH = 300
CENT = Decimal("0.01")


def issue_invoice(
    session: Session,
    issuer: IssuerSettings,
    request_id: int,
    description: str,
    amount: str,
    payment_code: str = BANK_TRANSFER_CODE,
) -> Invoice:
    """Take the next number. `amount` is in USD, before IVA."""
    acquire_lock(session.connection(), AdvisoryLock.INVOICE_NUMBERING)
    request = get_request(session, request_id)
    if existing_invoice := find_request_invoice(session, request_id):
        message = f"Request {request_id} already has invoice {existing_invoice.number}."
        raise ConflictError("already_invoiced", message)
    if not (request.tax_id and request.legal_name and request.address):
        raise InvalidInputError("not_ecuador", f"Request {request_id} is not from Ecuador.")
    if payment_code not in PAYMENT_METHOD_NAMES:
        message = f"The payment code must be one of {', '.join(PAYMENT_METHOD_NAMES)}."
        raise InvalidInputError("payment_code_invalid", message)

    series = f"{issuer.establishment}-{issuer.emission_point}"
    sequence_number = get_next_sequence_number(session, issuer, series)
    issued_on = get_current_time().astimezone(ECUADOR_TIME_ZONE).date()
    invoice = Invoice(
        business_request_id=request.id,
        environment=issuer.environment,
        series=series,
        sequence_number=sequence_number,
        access_key=generate_access_key(issuer, issued_on, sequence_number),
        issued_on=issued_on,
        buyer_tax_id=request.tax_id,
        buyer_name=request.legal_name,
        buyer_address=request.address,
        description=parse_invoice_text(description, "description"),
        payment_code=payment_code,
        subtotal=parse_amount(amount),
    )
    apply_iva(issuer, invoice)
    session.add(invoice)
    session.commit()
    return invoice


def resubmit_invoice(
    session: Session, issuer: IssuerSettings, request_id: int, tax_id: str | None, name: str | None
) -> Invoice:
    """Sign and send a rejected invoice again, with the same number and access key."""
    invoice = find_request_invoice(session, request_id)
    if invoice is None:
        raise NotFoundError("invoice_not_found", f"Request {request_id} has no invoice.")
    if invoice.status != InvoiceStatus.REJECTED:
        raise ConflictError("not_rejected", f"Invoice {invoice.number} is {invoice.status}.")
    if tax_id:
        invoice.buyer_tax_id = parse_tax_id(tax_id)
    if name:
        invoice.buyer_name = parse_invoice_text(name, "legal name")
    apply_iva(issuer, invoice)
    invoice.status = InvoiceStatus.DRAFT
    invoice.rejection_reason = invoice.delay_reported_at = None
    invoice.schedule(timedelta())
    session.commit()
    return invoice


def list_invoices(session: Session) -> Sequence[Invoice]:
    return session.exec(select(Invoice).order_by(col(Invoice.id))).all()


def find_request_invoice(session: Session, request_id: int) -> Invoice | None:
    statement = select(Invoice).where(Invoice.business_request_id == request_id)
    return session.exec(statement.with_for_update()).first()


def get_next_sequence_number(session: Session, issuer: IssuerSettings, series: str) -> int:
    last_number = session.exec(
        select(func.max(Invoice.sequence_number)).where(
            Invoice.environment == issuer.environment, Invoice.series == series
        )
    ).one()
    return max((last_number or 0) + 1, issuer.first_sequence_number)


def apply_iva(issuer: IssuerSettings, invoice: Invoice) -> None:
    rate_code = issuer.iva_rate_code or IVA_RATE_CODES.get(issuer.iva_percent)
    if rate_code is None:
        message = f"Set ISSUER_IVA_RATE_CODE to SRI's code for {issuer.iva_percent}% IVA."
        raise InvalidInputError("iva_rate_unknown", message)
    invoice.iva_percent = issuer.iva_percent
    invoice.iva_rate_code = rate_code
    invoice.iva_amount = (invoice.subtotal * issuer.iva_percent / 100).quantize(CENT, ROUND_HALF_UP)


def parse_amount(text: str) -> Decimal:
    if not re.fullmatch(r"[0-9]{1,9}(\.[0-9]{1,2})?", text) or Decimal(text) == 0:
        message = f"amount must be positive with up to two decimals, such as 120.50; got {text!r}."
        raise InvalidInputError("amount_invalid", message)
    return Decimal(text)


def parse_invoice_text(text: str, field: str) -> str:
    line = collapse_whitespace(text)
    if not 0 < len(line) <= MAX_TEXT_LENGTH:
        raise InvalidInputError(
            "text_invalid", f"{field} must have 1 to {MAX_TEXT_LENGTH} characters."
        )
    return line
