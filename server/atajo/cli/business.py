import typer

from atajo.cli.arguments import RowIdArgument
from atajo.cli.environment import open_session
from atajo.cli.output import print_row
from atajo.features.business import service as business

commands = typer.Typer()


@commands.command("list-business-requests")
def list_business_requests() -> None:
    """List the business requests that are not invoiced."""
    with open_session() as session:
        for request, user in business.list_open_requests(session):
            buyer = (request.country, request.tax_id, request.legal_name, user.email)
            print_row(request.id, request.status, *buyer, repr(request.message))


@commands.command("mark-contacted")
def mark_contacted(request_id: RowIdArgument) -> None:
    """Show the member that the team has answered a business request."""
    with open_session() as session:
        business.mark_contacted(session, request_id)
    typer.echo(f"Marked request {request_id} as contacted.")
