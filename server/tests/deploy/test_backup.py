"""The backup and restore commands of docs/deployment.md."""

import subprocess

import pytest
from fastapi.testclient import TestClient

from atajo.features.clicks.storage import store_clicks
from atajo.main import create_app
from dev.settings import create_dev_settings
from tests.click_helpers import build_click, get_click_totals
from tests.factories import SHORT_BASE_URL, create_link

DUMP_OPTIONS = [
    "--format=custom",
    "--exclude-table-data=ip_ranges",
    "--exclude-table-data=geoip_imports",
]


@pytest.fixture
def link(engine, session, member):
    link = create_link(session, member)
    store_clicks(engine, [build_click(link)])
    return link


@pytest.fixture
def restored_app(database_url, empty_database_url, adapters, link, tmp_path):
    path = tmp_path / "atajo.dump"
    subprocess.run(["pg_dump", *DUMP_OPTIONS, f"--file={path}", database_url], check=True)
    subprocess.run(
        ["pg_restore", "--no-owner", "--exit-on-error", f"--dbname={empty_database_url}", path],
        check=True,
    )
    app = create_app(create_dev_settings(empty_database_url, SHORT_BASE_URL), adapters)
    yield app
    app.state.context.engine.dispose()


def test_restored_link_redirects(restored_app, link):
    with TestClient(restored_app, SHORT_BASE_URL, follow_redirects=False) as client:
        assert client.get(f"/{link.slug}").headers["location"] == link.long_url


def test_restored_link_keeps_its_clicks(restored_app, link):
    with restored_app.state.context.open_session() as session:
        assert get_click_totals(session, link) == [1] * 5
