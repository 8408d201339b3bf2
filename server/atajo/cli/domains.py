import typer

from atajo.cli.environment import open_session
from atajo.features.domains.administration import release_domain, set_domain_suspended

commands = typer.Typer()


@commands.command("suspend-domain")
def suspend_domain(hostname: str) -> None:
    """Stop every link on a verified domain, and refuse new ones."""
    with open_session() as session:
        set_domain_suspended(session, hostname, is_suspended=True)
    typer.echo(f"Suspended {hostname}.")


@commands.command("restore-domain")
def restore_domain(hostname: str) -> None:
    """Undo suspend-domain."""
    with open_session() as session:
        set_domain_suspended(session, hostname, is_suspended=False)
    typer.echo(f"Restored {hostname}.")


@commands.command("release-domain")
def release_verified_domain(hostname: str) -> None:
    """Let a hostname's next owner verify it. Existing links stay with their owner."""
    with open_session() as session:
        release_domain(session, hostname)
    typer.echo(f"Released {hostname}.")
