from atajo.core.errors import ConflictError
from atajo.features.invoices.ride import build_ride
from atajo.models.invoice import Invoice


def build_invoice_files(invoice: Invoice) -> dict[str, bytes]:
    """Return the signed XML and the RIDE of an authorized invoice, by file name."""
    if invoice.signed_xml is None or invoice.authorized_at is None:
        message = f"Invoice {invoice.number} is {invoice.status}, not authorized."
        raise ConflictError("not_authorized", message)
    return {
        f"factura-{invoice.number}.xml": invoice.signed_xml,
        f"factura-{invoice.number}.pdf": build_ride(invoice.signed_xml, invoice.authorized_at),
    }
