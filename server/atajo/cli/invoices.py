from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import Session

from atajo.adapters.sri.protocol import SriClient
from atajo.cli.arguments import RowIdArgument
from atajo.cli.environment import open_migrated_context, open_session
from atajo.cli.output import print_row
from atajo.core.errors import NotConfiguredError
from atajo.core.settings.billing import IssuerSettings
from atajo.features.invoices import corrections
from atajo.features.invoices import service as invoices
from atajo.features.invoices.files import build_invoice_files
from atajo.features.invoices.payment_methods import BANK_TRANSFER_CODE

commands = typer.Typer()

InvoiceNumber = Annotated[str, typer.Argument(help="Such as 001-001-000000123.")]


@contextmanager
def open_invoicing() -> Iterator[tuple[Session, IssuerSettings, SriClient]]:
    with open_migrated_context() as context, context.open_session() as session:
        issuer, sri_client = context.settings.issuer, context.adapters.sri_client
        if issuer is None or sri_client is None:
            raise NotConfiguredError("SRI")
        yield session, issuer, sri_client


@commands.command("issue-invoice")
def issue_invoice(
    request_id: RowIdArgument,
    description: Annotated[str, typer.Option()],
    amount: Annotated[str, typer.Option(help="USD before IVA, such as 120.50.")],
    payment_code: Annotated[str, typer.Option(help="SRI's formaPago.")] = BANK_TRANSFER_CODE,
) -> None:
    """Number an invoice for a business request. The worker sends it to SRI."""
    with open_invoicing() as (session, issuer, _):
        invoice = invoices.issue_invoice(
            session, issuer, request_id, description, amount, payment_code
        )
    typer.echo(f"Queued invoice {invoice.number} for USD {invoice.total:.2f} with IVA.")


@commands.command("list-invoices")
def list_invoices() -> None:
    """List every invoice, with SRI's reason if it was rejected."""
    with open_session() as session:
        for invoice in invoices.list_invoices(session):
            identity = (invoice.number, invoice.environment, invoice.business_request_id)
            print_row(*identity, invoice.status, invoice.total, invoice.rejection_reason)


@commands.command("resubmit-invoice")
def resubmit_invoice(
    number: InvoiceNumber,
    tax_id: str | None = None,
    legal_name: str | None = None,
    address: str | None = None,
) -> None:
    """Send a rejected invoice again under its number, with the current issuer settings."""
    with open_invoicing() as (session, issuer, sri_client):
        invoice = invoices.get_invoice(session, issuer, number)
        corrections.resubmit_invoice(
            session,
            issuer,
            sri_client,
            invoice,
            tax_id=tax_id,
            legal_name=legal_name,
            address=address,
        )
    typer.echo(f"Queued invoice {invoice.number} again.")


@commands.command("discard-invoice")
def discard_invoice(number: InvoiceNumber) -> None:
    """Abandon a rejected invoice, so that its request can be invoiced under a new number."""
    with open_invoicing() as (session, issuer, sri_client):
        invoice = invoices.get_invoice(session, issuer, number)
        corrections.discard_invoice(session, sri_client, invoice)
    typer.echo(f"Discarded invoice {invoice.number}.")


@commands.command("export-invoice")
def export_invoice(
    number: InvoiceNumber,
    output_directory: Annotated[Path, typer.Option(exists=True, file_okay=False)] = Path(),
) -> None:
    """Write the XML and the PDF of an authorized invoice."""
    with open_invoicing() as (session, issuer, _):
        files = build_invoice_files(invoices.get_invoice(session, issuer, number))
    for file_name, content in files.items():
        (output_directory / file_name).write_bytes(content)
        typer.echo(output_directory / file_name)
