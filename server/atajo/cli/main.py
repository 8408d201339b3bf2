import typer

from atajo.cli import accounts, domains, geoip, invoices, migrate, moderation, serve

app = typer.Typer(
    help="Run and operate the Atajo server.",
    no_args_is_help=True,
    add_completion=False,
    # Typer's tracebacks can print local variables, which include secrets.
    pretty_exceptions_enable=False,
)
for module in (migrate, serve, geoip, accounts, moderation, domains, invoices):
    app.add_typer(module.commands)
