"""Runs the production commands as child processes, for benchmarks and tests."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx
import psutil

from dev.settings import DEV_SECRET_KEY

SERVER_DIRECTORY = Path(__file__).parents[1]
ATAJO_COMMAND = (sys.executable, "-m", "atajo")
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 40
# Other variables could configure a real mail server or store.
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "LANG", "LC_", "TMPDIR", "PG")


@dataclass(frozen=True)
class ChildProcess:
    popen: subprocess.Popen[bytes]
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_processes(self) -> list[psutil.Process]:
        """Return the process and then its descendants."""
        process = psutil.Process(self.popen.pid)
        return [process, *process.children(recursive=True)]

    def terminate(self) -> None:
        self.popen.terminate()
        self.popen.wait(STOP_TIMEOUT_SECONDS)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants."""
        with suppress(ProcessLookupError):
            os.killpg(self.popen.pid, signal.SIGKILL)
        self.popen.wait()


@dataclass(frozen=True)
class ServerProcess(ChildProcess):
    url: str


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(database_url: str, **variables: str) -> dict[str, str]:
    """Return production settings that reach no host but the database."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.startswith(INHERITED_VARIABLE_PREFIXES)
    }
    return {
        **inherited,
        "DATABASE_URL": database_url,
        "SECRET_KEY": DEV_SECRET_KEY,
        "SHORT_BASE_URL": "https://atajo.example",
        "GEOIP_AUTO_UPDATE": "false",
        **variables,
    }


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], directory: Path = SERVER_DIRECTORY
) -> Iterator[ChildProcess]:
    """Start `command` in a process group of its own, and end that group on exit."""
    with NamedTemporaryFile(prefix="atajo-", suffix=".log") as log_file:
        popen = subprocess.Popen(
            command,
            env=environment,
            cwd=directory,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            process_group=0,
        )
        process = ChildProcess(popen, Path(log_file.name))
        try:
            yield process
        finally:
            with suppress(subprocess.TimeoutExpired):
                process.terminate()
            if popen.returncode is None:
                process.kill()


@contextmanager
def run_server(
    environment: Mapping[str, str],
    worker_count: int = 1,
    command: Sequence[str] = (*ATAJO_COMMAND, "serve"),
    directory: Path = SERVER_DIRECTORY,
) -> Iterator[ServerProcess]:
    """Start a uvicorn server on a free loopback port, and wait for all of its workers."""
    port = find_free_port()
    arguments = [*command, "--port", str(port), "--workers", str(worker_count)]
    with run_process(arguments, environment, directory) as process:
        server = ServerProcess(process.popen, process.log_path, f"http://127.0.0.1:{port}")
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not is_serving(server, worker_count):
            if server.popen.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"{arguments} did not start:\n{server.read_log()}")
            time.sleep(0.1)
        yield server


def is_serving(server: ServerProcess, worker_count: int) -> bool:
    if server.read_log().count("Application startup complete") < worker_count:
        return False
    try:
        httpx.head(f"{server.url}/app/health/live", trust_env=False)
    except httpx.TransportError:
        return False
    return True
