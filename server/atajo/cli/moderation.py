import typer

from atajo.cli.arguments import RowIdArgument
from atajo.cli.environment import open_migrated_context, open_session
from atajo.cli.output import print_row
from atajo.features.moderation import reports
from atajo.features.moderation.enforcement import set_link_moderated

commands = typer.Typer()


@commands.command("list-reports")
def list_reports() -> None:
    """List the open reports."""
    with open_migrated_context() as context, context.open_session() as session:
        for report in reports.list_open_reports(session):
            subject = reports.describe_report(session, context.settings, report)
            created_on = report.created_at.date()
            print_row(report.id, created_on, report.reason, subject, repr(report.comment))


@commands.command("resolve-report")
def resolve_report(report_id: RowIdArgument) -> None:
    """Close a report. This changes no link or user."""
    with open_session() as session:
        reports.resolve_report(session, report_id)
    typer.echo(f"Resolved report {report_id}.")


@commands.command("disable-link")
def disable_link(short_url: str) -> None:
    """Stop a link. Its owner sees why and cannot undo it."""
    with open_session() as session:
        set_link_moderated(session, short_url, is_moderated=True)
    typer.echo(f"Disabled {short_url}.")


@commands.command("restore-link")
def restore_link(short_url: str) -> None:
    """Undo disable-link."""
    with open_session() as session:
        set_link_moderated(session, short_url, is_moderated=False)
    typer.echo(f"Restored {short_url}.")
