import typer

from atajo.cli.environment import open_session
from atajo.features.domains.service import set_domain_suspended

commands = typer.Typer()


@commands.command("suspend-domain")
def suspend_domain(hostname: str) -> None:
    """Stop every link on a verified domain, and refuse new ones."""
    with open_session() as session:
        set_domain_suspended(session, hostname, True)
    typer.echo(f"Suspended {hostname}.")


@commands.command("restore-domain")
def restore_domain(hostname: str) -> None:
    """Undo suspend-domain."""
    with open_session() as session:
        set_domain_suspended(session, hostname, False)
    typer.echo(f"Restored {hostname}.")
