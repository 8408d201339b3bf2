import typer

from atajo.cli.environment import open_context
from atajo.core.migrations import upgrade_database

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    with open_context() as context:
        upgrade_database(context.engine)
    typer.echo("The database is up to date.")
