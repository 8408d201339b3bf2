import typer

from atajo.cli.arguments import RowIdArgument
from atajo.cli.environment import open_session
from atajo.cli.output import print_row
from atajo.features.support import service as support

commands = typer.Typer()


@commands.command("list-tickets")
def list_tickets() -> None:
    """List the open support tickets."""
    with open_session() as session:
        for ticket, user in support.list_open_tickets(session):
            print_row(ticket.id, ticket.created_at.date(), user.email, repr(ticket.message))


@commands.command("resolve-ticket")
def resolve_ticket(ticket_id: RowIdArgument) -> None:
    """Close a support ticket."""
    with open_session() as session:
        support.close_ticket(session, ticket_id)
    typer.echo(f"Closed ticket {ticket_id}.")
