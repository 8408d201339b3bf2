"""What an operator can do with an invoice that SRI rejected."""

from datetime import timedelta

from sqlmodel import Session

from atajo.adapters.sri.protocol import SriClient
from atajo.core.errors import ConflictError
from atajo.core.settings.billing import IssuerSettings
from atajo.features.business.service import parse_tax_id
from atajo.features.invoices.service import parse_invoice_text
from atajo.models.invoice import Invoice, InvoiceStatus


def require_rejection(session: Session, sri_client: SriClient, invoice: Invoice) -> None:
    """Ask SRI again: an earlier submission may have been authorized since the rejection."""
    if invoice.status != InvoiceStatus.REJECTED:
        message = f"Invoice {invoice.number} is {invoice.status}, not rejected."
        raise ConflictError("not_rejected", message)
    session.commit()  # No transaction stays open during the request.
    decisions = sri_client.get_authorizations(invoice.access_key)
    if any(decision.is_authorized for decision in decisions):
        requeue_invoice(session, invoice, InvoiceStatus.RECEIVED)
        message = f"SRI has authorized invoice {invoice.number}. The worker now delivers it."
        raise ConflictError("not_rejected", message)


def resubmit_invoice(
    session: Session,
    issuer: IssuerSettings,
    sri_client: SriClient,
    invoice: Invoice,
    *,
    tax_id: str | None = None,
    legal_name: str | None = None,
    address: str | None = None,
) -> None:
    """Sign and send the invoice again, with the same number and access key."""
    require_rejection(session, sri_client, invoice)
    if tax_id is not None:
        invoice.buyer_tax_id = parse_tax_id(tax_id)
    if legal_name is not None:
        invoice.buyer_name = parse_invoice_text(legal_name, "legal name")
    if address is not None:
        invoice.buyer_address = parse_invoice_text(address, "address")
    invoice.iva_percent = issuer.iva_percent
    invoice.iva_rate_code = issuer.iva_rate_code
    requeue_invoice(session, invoice, InvoiceStatus.DRAFT)


def discard_invoice(session: Session, sri_client: SriClient, invoice: Invoice) -> None:
    """Free the business request for an invoice with a new number, date and access key."""
    require_rejection(session, sri_client, invoice)
    invoice.status = InvoiceStatus.DISCARDED
    invoice.business_request_id = None
    session.commit()


def requeue_invoice(session: Session, invoice: Invoice, status: InvoiceStatus) -> None:
    invoice.status = status
    invoice.rejection_reason = None
    invoice.delay_reported_at = None
    invoice.schedule(timedelta())
    session.commit()
