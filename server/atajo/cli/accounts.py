import typer

from atajo.cli.arguments import UserArgument
from atajo.cli.environment import open_migrated_context, open_session
from atajo.features.deletion.service import cancel_deletion
from atajo.features.moderation.enforcement import set_user_suspended
from atajo.features.users.lookup import get_user_by_identifier
from atajo.features.users.recovery import recover_account

commands = typer.Typer()


@commands.command("suspend-user")
def suspend_user(user: UserArgument) -> None:
    """Sign a user out, refuse their sign-in and stop their links."""
    with open_session() as session:
        set_user_suspended(session, get_user_by_identifier(session, user), is_suspended=True)
    typer.echo(f"Suspended {user}.")


@commands.command("restore-user")
def restore_user(user: UserArgument) -> None:
    """End a user's suspension."""
    with open_session() as session:
        set_user_suspended(session, get_user_by_identifier(session, user), is_suspended=False)
    typer.echo(f"Restored {user}.")


@commands.command("cancel-deletion")
def cancel_user_deletion(user: UserArgument) -> None:
    """Restore an account that awaits erasure, with its links and posts."""
    with open_session() as session:
        cancel_deletion(session, get_user_by_identifier(session, user))
    typer.echo(f"Cancelled the deletion of {user}.")


@commands.command("recover-account")
def recover_user_account(user: UserArgument, email: str) -> None:
    """Give an account the address EMAIL, and revoke its password and sessions."""
    with open_migrated_context() as context, context.open_session() as session:
        recover_account(session, context.settings, get_user_by_identifier(session, user), email)
    typer.echo(f"{email} can now reset the password of {user}.")
