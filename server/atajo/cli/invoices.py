from typing import Annotated

import typer

from atajo.cli.environment import open_context, open_session
from atajo.context import AppContext
from atajo.core.errors import NotConfiguredError
from atajo.core.settings.billing import IssuerSettings
from atajo.features.business import service as business
from atajo.features.invoices import service as invoices
from atajo.features.invoices.payment_methods import BANK_TRANSFER_CODE

commands = typer.Typer()


@commands.command("list-business-requests")
def list_business_requests() -> None:
    """List the business requests that are not invoiced."""
    with open_session() as session:
        for request, user in business.list_open_requests(session):
            fields = (request.id, request.status, request.country, request.tax_id, user.email)
            typer.echo("\t".join([*map(str, fields), repr(request.message)]))


@commands.command("mark-contacted")
def mark_contacted(request_id: int) -> None:
    """Show the member that the team has answered a business request."""
    with open_session() as session:
        business.mark_contacted(session, request_id)
    typer.echo(f"Marked request {request_id} as contacted.")


@commands.command("issue-invoice")
def issue_invoice(
    request_id: int,
    description: Annotated[str, typer.Option()],
    amount: Annotated[str, typer.Option(help="USD before IVA, such as 120.50.")],
    payment_code: Annotated[str, typer.Option(help="SRI's formaPago.")] = BANK_TRANSFER_CODE,
) -> None:
    """Number an invoice for a business request. The worker sends it to SRI."""
    with open_context() as context, context.open_session() as session:
        issuer = get_issuer(context)
        invoice = invoices.issue_invoice(
            session, issuer, request_id, description, amount, payment_code
        )
    typer.echo(f"Queued invoice {invoice.number} for USD {invoice.total:.2f} with IVA.")


@commands.command("resubmit-invoice")
def resubmit_invoice(
    request_id: int, tax_id: str | None = None, legal_name: str | None = None
) -> None:
    """Send a rejected invoice again under its number, with the current issuer settings."""
    with open_context() as context, context.open_session() as session:
        issuer = get_issuer(context)
        invoice = invoices.resubmit_invoice(session, issuer, request_id, tax_id, legal_name)
    typer.echo(f"Queued invoice {invoice.number} again.")


@commands.command("list-invoices")
def list_invoices() -> None:
    """List every invoice, with SRI's reason if it was rejected."""
    with open_session() as session:
        for invoice in invoices.list_invoices(session):
            fields = (invoice.number, invoice.business_request_id, invoice.status, invoice.total)
            typer.echo("\t".join([*map(str, fields), invoice.rejection_reason or ""]))


def get_issuer(context: AppContext) -> IssuerSettings:
    if context.settings.issuer is None or context.adapters.sri_client is None:
        raise NotConfiguredError("SRI")
    return context.settings.issuer
