import os
import signal
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from typing import Annotated, Any

import typer
import uvicorn

from atajo.cli.environment import open_migrated_context
from atajo.core.logging_config import configure_logging
from atajo.core.metrics import MULTIPROCESS_DIRECTORY_VARIABLE
from atajo.core.service_hosts import record_service_host
from atajo.worker import create_scheduler

commands = typer.Typer()

UVICORN_OPTIONS: dict[str, Any] = {
    "factory": True,
    # An access log would hold visitors' addresses.
    "access_log": False,
    "server_header": False,
    # A stalled request must not delay the final click flush until the process is killed.
    "timeout_graceful_shutdown": 5,
    # Longer than a proxy keeps an idle connection (Caddy: 120), or it could reuse a closing one.
    "timeout_keep_alive": 130,
    # uvicorn kills a worker that misses this ping, and its buffered clicks with it.
    "timeout_worker_healthcheck": 30,
    "ws": "none",
}


@commands.command("serve")
def run_server(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the API, the redirects and the web pages."""
    with open_migrated_context() as context, context.open_session() as session:
        # Each process repeats this at start-up, where a refusal would print a traceback.
        record_service_host(session, context.settings.default_hostname)
        forwarded_allow_ips = context.settings.forwarded_allow_ips
    with ExitStack() as stack:
        if workers > 1:
            metrics_directory = stack.enter_context(TemporaryDirectory(prefix="atajo-metrics-"))
            os.environ[MULTIPROCESS_DIRECTORY_VARIABLE] = metrics_directory
        uvicorn.run(
            "atajo.main:create_production_app",
            host=host,
            port=port,
            workers=workers,
            forwarded_allow_ips=forwarded_allow_ips,
            **UVICORN_OPTIONS,
        )


@commands.command("worker")
def run_worker() -> None:
    """Run the jobs: mail, previews, checks, invoices, erasure and geolocation updates."""
    with open_migrated_context() as context:
        configure_logging(context.settings.log_level)
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: context.shutdown_event.set())
        scheduler = create_scheduler(context)
        scheduler.start()
        typer.echo("The worker is running.")
        context.shutdown_event.wait()
        scheduler.shutdown()
