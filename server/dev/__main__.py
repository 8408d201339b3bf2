"""The server's dev entry: `python -m dev`."""

import logging
import os
import signal
from contextlib import ExitStack
from typing import Annotated

import psycopg
import typer

from atajo.cli.environment import exit_with_error
from atajo.core.logging_config import configure_logging
from dev.databases import (
    create_temporary_database,
    describe_connection_error,
    get_database_url,
    prepare_database,
)
from dev.logins import TEST_EMAIL, TEST_PASSWORD
from dev.seed.run import seed_empty_database
from dev.server import LOOPBACK_ADDRESS, create_dev_app, find_lan_address, serve_with_jobs
from dev.settings import create_dev_settings


def run_dev_server(
    port: int = 8000,
    seed: Annotated[bool, typer.Option(help="Put sample data in an empty database.")] = True,
    temporary: Annotated[
        bool, typer.Option(help="Use a database that is dropped on exit.")
    ] = False,
) -> None:
    configure_logging(logging.WARNING)
    # SIGTERM unwinds the stack like Ctrl-C, so that a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    is_offline = os.environ.get("DEV_OFFLINE") == "1"
    address = LOOPBACK_ADDRESS if is_offline else find_lan_address()
    short_base_url = os.environ.get("SHORT_BASE_URL") or f"http://{address}:{port}"

    with ExitStack() as stack:
        database_url = get_database_url()
        try:
            if temporary:
                database_url = stack.enter_context(create_temporary_database(database_url))
            else:
                prepare_database(database_url)
        except psycopg.Error as error:
            exit_with_error(describe_connection_error(error))

        app = create_dev_app(create_dev_settings(database_url, short_base_url), is_offline)
        if seed:
            seed_empty_database(app.state.context)
            typer.echo(f"Test login   {TEST_EMAIL} / {TEST_PASSWORD}")
        typer.echo(f"API          http://{address}:{port}/api")
        typer.echo(f"Short links  {short_base_url}")
        serve_with_jobs(app, LOOPBACK_ADDRESS if is_offline else "0.0.0.0", port)


typer.run(run_dev_server)
