"""The installed package works outside the checkout. Its dependencies come from this environment."""

import shutil
import subprocess
import sys

import pytest

from dev.faults.deployment import create_client
from dev.processes import SERVER_DIRECTORY, build_environment, run_server

PIP_COMMAND = [sys.executable, "-m", "pip", "--disable-pip-version-check", "--quiet"]
OFFLINE_OPTIONS = ["--no-index", "--no-deps", "--no-build-isolation"]


def build_wheel(repository):
    command = [*PIP_COMMAND, "wheel", *OFFLINE_OPTIONS, repository / "server"]
    subprocess.run(command, cwd=repository, check=True)
    return next(repository.glob("atajo-*.whl"))


def build_git_url(repository):
    identity = ["-c", "user.name=Test", "-c", "user.email=test@example.com"]
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "--message=Source"]):
        subprocess.run(["git", *identity, *arguments], cwd=repository, check=True)
    return f"git+{repository.as_uri()}#subdirectory=server"


@pytest.fixture
def repository(tmp_path):
    """A copy of the server's source, in the layout of the repository."""
    directory = tmp_path / "repository"
    ignore = shutil.ignore_patterns(".*", "__pycache__")
    shutil.copytree(SERVER_DIRECTORY, directory / "server", ignore=ignore)
    return directory


@pytest.mark.parametrize("build_requirement", [build_wheel, build_git_url])
def test_installed_server_migrates_and_serves(
    repository, empty_database_url, tmp_path, build_requirement
):
    target = tmp_path / "installation"
    requirement = build_requirement(repository)
    subprocess.run(
        [*PIP_COMMAND, "install", *OFFLINE_OPTIONS, "--target", target, requirement], check=True
    )
    environment = build_environment(empty_database_url, PYTHONPATH=str(target))
    script = str(target / "bin" / "atajo")

    subprocess.run([script, "migrate"], env=environment, cwd=tmp_path, check=True)
    with (
        run_server(environment, command=[script, "serve"], directory=tmp_path) as server,
        create_client(server.url) as client,
    ):
        page = client.get("/unknown", headers={"Accept-Language": "es"})

    assert (page.status_code, '<html lang="es"' in page.text) == (404, True)
