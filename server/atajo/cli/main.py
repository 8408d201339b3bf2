import typer

from atajo.cli import (
    accounts,
    blocked_hosts,
    business,
    domains,
    geoip,
    invoices,
    migrate,
    moderation,
    serve,
    support,
)

app = typer.Typer(
    help="Run and operate the Atajo server.",
    no_args_is_help=True,
    add_completion=False,
    # Typer's tracebacks can print local variables, which include secrets.
    pretty_exceptions_enable=False,
)
for module in (
    migrate,
    serve,
    geoip,
    accounts,
    support,
    moderation,
    blocked_hosts,
    domains,
    business,
    invoices,
):
    app.add_typer(module.commands)
