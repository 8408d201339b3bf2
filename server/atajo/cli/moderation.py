from pathlib import Path
from typing import Annotated

import typer

from atajo.cli.environment import open_context, open_session
from atajo.features.moderation import blocked_hosts, reports
from atajo.features.moderation.enforcement import set_link_moderated

commands = typer.Typer()


@commands.command("list-reports")
def list_reports() -> None:
    """List the open reports."""
    with open_context() as context, context.open_session() as session:
        for report in reports.list_open_reports(session):
            subject = reports.describe_report(session, context.settings, report)
            typer.echo(f"{report.id}\t{report.reason}\t{subject}\t{report.comment!r}")


@commands.command("resolve-report")
def resolve_report(report_id: int) -> None:
    """Close a report. This changes no link or user."""
    with open_session() as session:
        reports.resolve_report(session, report_id)
    typer.echo(f"Resolved report {report_id}.")


@commands.command("disable-link")
def disable_link(short_url: str) -> None:
    """Stop a link. Its owner sees why and cannot undo it."""
    with open_session() as session:
        set_link_moderated(session, short_url, True)
    typer.echo(f"Disabled {short_url}.")


@commands.command("restore-link")
def restore_link(short_url: str) -> None:
    """Undo disable-link."""
    with open_session() as session:
        set_link_moderated(session, short_url, False)
    typer.echo(f"Restored {short_url}.")


@commands.command("block-host")
def block_host(host: str) -> None:
    """Refuse a destination host and its subdomains, for existing links too."""
    with open_session() as session:
        hostname = blocked_hosts.parse_host(host)
        blocked_hosts.add_blocked_hosts(session, [hostname])
    typer.echo(f"Blocked {hostname}.")


@commands.command("unblock-host")
def unblock_host(host: str) -> None:
    """Undo block-host."""
    with open_session() as session:
        hostname = blocked_hosts.parse_host(host)
        blocked_hosts.remove_blocked_host(session, hostname)
    typer.echo(f"Unblocked {hostname}.")


@commands.command("import-blocked-hosts")
def import_blocked_hosts(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Block the hosts in FILE: one host or URL per line, or a hosts file."""
    with open_session() as session:
        hostnames = blocked_hosts.parse_host_list(file.read_bytes())
        added_count = blocked_hosts.add_blocked_hosts(session, hostnames)
    typer.echo(f"Read {len(hostnames)} hosts, of which {added_count} are newly blocked.")


@commands.command("list-blocked-hosts")
def list_blocked_hosts() -> None:
    """List the blocked destination hosts."""
    with open_session() as session:
        for hostname in blocked_hosts.list_blocked_hosts(session):
            typer.echo(hostname)
