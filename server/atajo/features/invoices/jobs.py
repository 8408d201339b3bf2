from datetime import timedelta

from atajo.context import AppContext
from atajo.core.errors import NotConfiguredError
from atajo.features.invoices.submission import InvoiceSubmission
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.invoice import Invoice

RETRY_POLICY = RetryPolicy(lease=timedelta(minutes=1), max_delay=timedelta(minutes=30))


def advance_due_invoices(context: AppContext) -> None:
    process_due_rows(context, Invoice, advance_invoice, RETRY_POLICY, thread_count=2)


def advance_invoice(context: AppContext, invoice: Invoice) -> None:
    issuer, sri_client = context.settings.issuer, context.adapters.sri_client
    if issuer is None or sri_client is None or issuer.environment != invoice.environment:
        raise NotConfiguredError(f"SRI {invoice.environment}")
    with context.open_session() as session:
        session.add(invoice)
        InvoiceSubmission(session, context.settings, issuer, sri_client, invoice).advance()


JOBS = [Job(advance_due_invoices, timedelta(seconds=2))]
