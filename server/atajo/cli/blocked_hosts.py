from pathlib import Path
from typing import Annotated

import typer

from atajo.cli.environment import open_session
from atajo.features.moderation import blocked_hosts
from atajo.features.moderation.blocked_hosts import BlockResult
from atajo.features.moderation.host_lists import parse_host, parse_host_list

commands = typer.Typer()

DryRunOption = Annotated[
    bool, typer.Option("--dry-run", help="Count the links that would stop, and change nothing.")
]


@commands.command("block-host")
def block_host(host: str, is_dry_run: DryRunOption = False) -> None:
    """Refuse a destination host and its subdomains, for existing links too."""
    with open_session() as session:
        result = blocked_hosts.add_blocked_hosts(session, [parse_host(host)], is_dry_run)
    print_block_result(result, is_dry_run)


@commands.command("import-blocked-hosts")
def import_blocked_hosts(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    is_dry_run: DryRunOption = False,
) -> None:
    """Block the hosts in FILE: a plain list, a hosts file, or a sheet with a host column."""
    with open_session() as session:
        hostnames = parse_host_list(file.read_bytes())
        result = blocked_hosts.add_blocked_hosts(session, hostnames, is_dry_run)
    typer.echo(f"Hosts in the file: {len(hostnames)}.")
    print_block_result(result, is_dry_run)


@commands.command("unblock-host")
def unblock_host(host: str) -> None:
    """Undo block-host."""
    with open_session() as session:
        hostname = parse_host(host)
        blocked_hosts.remove_blocked_host(session, hostname)
        covering_hostname = blocked_hosts.find_covering_host(session, hostname)
    typer.echo(f"Removed {hostname} from the block list.")
    if covering_hostname:
        typer.echo(f"The block of {covering_hostname} still covers it.")


@commands.command("list-blocked-hosts")
def list_blocked_hosts() -> None:
    """List the blocked destination hosts."""
    with open_session() as session:
        for hostname in blocked_hosts.list_blocked_hosts(session):
            typer.echo(hostname)


def print_block_result(result: BlockResult, is_dry_run: bool) -> None:
    typer.echo(f"Newly blocked hosts: {result.added_host_count}.")
    typer.echo(f"Links stopped: {result.stopped_link_count}.")
    if is_dry_run:
        typer.echo("This was a dry run, so nothing changed.")
