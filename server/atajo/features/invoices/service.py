"""Numbers invoices and reads them back."""

import re
from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import Session, col, func, select

from atajo.core.clock import ECUADOR_TIME_ZONE, get_current_time
from atajo.core.database import AdvisoryLock, acquire_lock
from atajo.core.errors import ConflictError, InvalidInputError, NotFoundError
from atajo.core.settings.billing import MAX_INVOICE_TEXT_LENGTH, IssuerSettings
from atajo.core.text import collapse_whitespace
from atajo.features.business.service import lock_request
from atajo.features.invoices.access_keys import generate_access_key
from atajo.features.invoices.payment_methods import BANK_TRANSFER_CODE, PAYMENT_METHOD_NAMES
from atajo.models.invoice import Invoice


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
    request = lock_request(session, request_id)
    if existing_invoice := session.exec(
        select(Invoice).filter_by(business_request_id=request_id)
    ).first():
        message = f"Request {request_id} already has invoice {existing_invoice.number}."
        raise ConflictError("already_invoiced", message)
    if not (request.tax_id and request.legal_name and request.address):
        raise InvalidInputError("not_ecuador", f"Request {request_id} is not from Ecuador.")
    if payment_code not in PAYMENT_METHOD_NAMES:
        message = f"payment_code must be one of {list(PAYMENT_METHOD_NAMES)}; got {payment_code!r}."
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
        iva_percent=issuer.iva_percent,
        iva_rate_code=issuer.iva_rate_code,
    )
    session.add(invoice)
    session.commit()
    return invoice


def get_invoice(session: Session, issuer: IssuerSettings, number: str) -> Invoice:
    """`number` has the form 001-001-000000123, and is unique within the issuer's environment."""
    if match := re.fullmatch(r"([0-9]{3}-[0-9]{3})-([0-9]{1,9})", number):
        statement = select(Invoice).filter_by(
            environment=issuer.environment, series=match[1], sequence_number=int(match[2])
        )
        if invoice := session.exec(statement).first():
            return invoice
    raise NotFoundError(
        "invoice_not_found", f"No {issuer.environment} invoice has number {number!r}."
    )


def list_invoices(session: Session) -> Sequence[Invoice]:
    return session.exec(select(Invoice).order_by(col(Invoice.id))).all()


def get_next_sequence_number(session: Session, issuer: IssuerSettings, series: str) -> int:
    last_number = session.exec(
        select(func.max(Invoice.sequence_number)).where(
            Invoice.environment == issuer.environment, Invoice.series == series
        )
    ).one()
    return max((last_number or 0) + 1, issuer.first_sequence_number)


def parse_amount(text: str) -> Decimal:
    if not re.fullmatch(r"[0-9]{1,9}(\.[0-9]{1,2})?", text) or Decimal(text) == 0:
        message = f"amount must be positive with up to two decimals, such as 120.50; got {text!r}."
        raise InvalidInputError("amount_invalid", message)
    return Decimal(text)


def parse_invoice_text(text: str, field: str) -> str:
    line = collapse_whitespace(text)
    if not 0 < len(line) <= MAX_INVOICE_TEXT_LENGTH:
        message = f"{field} must have 1 to {MAX_INVOICE_TEXT_LENGTH} characters; got {len(line)}."
        raise InvalidInputError("text_invalid", message)
    return line
