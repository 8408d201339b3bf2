from functools import partial

import pytest

from atajo.cli import environment
from atajo.features.geoip import service
from tests.geoip_files import CUENCA_LINE, QUITO_LINE


@pytest.fixture
def run_import(run_command, adapters, monkeypatch):
    """A function that runs the command with the fake download source."""
    monkeypatch.setattr(environment, "create_adapters", lambda _: adapters)
    return partial(run_command, "import-geoip")


def test_import_geoip_reports_progress(run_import, tmp_path, monkeypatch):
    monkeypatch.setattr(service, "PROGRESS_ROW_COUNT", 2)
    (tmp_path / "ranges.csv").write_text(QUITO_LINE + CUENCA_LINE)

    assert run_import(tmp_path / "ranges.csv").output == "Read 2 ranges.\nImported 2 ranges.\n"


def test_import_geoip_fails_with_the_malformed_line(run_import, tmp_path):
    (tmp_path / "ranges.csv").write_text(QUITO_LINE + "a,b\n")

    result = run_import(tmp_path / "ranges.csv")

    assert (result.exit_code, result.output[:7]) == (1, "Line 2:")


def test_import_geoip_downloads_without_a_file(run_import):
    assert run_import().output.startswith("Imported ")
