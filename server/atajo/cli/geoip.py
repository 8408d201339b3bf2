from contextlib import nullcontext
from pathlib import Path
from typing import Annotated

import typer

from atajo.cli.environment import open_migrated_context
from atajo.features.geoip.service import download_file, import_file

commands = typer.Typer()


@commands.command("import-geoip")
def import_geoip(
    file: Annotated[Path | None, typer.Argument(exists=True, dir_okay=False)] = None,
    allow_smaller: Annotated[
        bool,
        typer.Option("--allow-smaller", help="Accept far fewer ranges than the last import had."),
    ] = False,
) -> None:
    """Load DB-IP City Lite from FILE (.csv or .csv.gz), or download the current file."""
    with (
        open_migrated_context() as context,
        nullcontext(file) if file else download_file(context.adapters.geoip_source) as path,
        context.open_session() as session,
    ):
        range_count = import_file(session, path, print_progress, allow_smaller)
    typer.echo(f"Imported {range_count:,} ranges.")


def print_progress(range_count: int) -> None:
    typer.echo(f"Read {range_count:,} ranges.")
