import subprocess

import pytest

from dev.faults.deployment import create_client
from dev.faults.traffic import run_traffic
from dev.processes import ATAJO_COMMAND, build_environment, run_server
from tests.click_helpers import BROWSER_HEADERS, count_clicks
from tests.factories import create_auth_headers, create_link
from tests.waiting import wait_until

METRICS_TOKEN = "metrics-token-for-tests"
VISITOR_ADDRESS = "203.0.113.77"


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SHORT_BASE_URL"])
def test_serve_names_a_missing_setting(database_url, name):
    environment = build_environment(database_url, **{name: ""})

    result = subprocess.run([*ATAJO_COMMAND, "serve"], env=environment, capture_output=True)

    assert f"{name}: Field required" in result.stderr.decode()


def test_serve_refuses_a_short_base_url_on_a_member_domain(
    run_command, session, settings, member, monkeypatch
):
    monkeypatch.setattr("uvicorn.run", lambda *arguments, **options: None)
    create_link(session, member, domain=settings.default_hostname)

    result = run_command("serve")

    assert (result.exit_code, result.stderr) == (
        1,
        "SHORT_BASE_URL names atajo.example, a member's domain with links. Use another host.\n",
    )


def test_metrics_are_the_total_of_all_workers(database_url, session, member):
    link = create_link(session, member)
    environment = build_environment(database_url, METRICS_TOKEN=METRICS_TOKEN)
    with run_server(environment, worker_count=2) as server, create_client(server.url) as client:
        with run_traffic([f"{server.url}/{link.slug}"] * 8) as traffic:
            wait_until(lambda: len(traffic.statuses) > 500)

        response = client.get("/app/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"})

    assert f"atajo_redirects_total {len(traffic.statuses)}.0" in response.text


def test_log_holds_no_address_token_or_query(database_url, session, settings, member):
    link = create_link(session, member)
    headers = {
        **BROWSER_HEADERS,
        **create_auth_headers(session, settings, member),
        "X-Forwarded-For": VISITOR_ADDRESS,
    }
    environment = build_environment(database_url, LOG_LEVEL="DEBUG")
    with run_server(environment) as server, create_client(server.url) as client:
        for path in (f"/{link.slug}", "/unknown", "/api/links?search=confidential"):
            client.get(path, headers=headers)
        server.terminate()
        log = server.read_log()

    private_values = (VISITOR_ADDRESS, headers["Authorization"].split()[1], "confidential")
    assert "GET list_links 200" in log
    assert [value for value in private_values if value in log] == []


def test_untrusted_client_cannot_choose_its_address(database_url, session, member):
    link = create_link(session, member)
    environment = build_environment(database_url, FORWARDED_ALLOW_IPS="192.0.2.1")
    with run_server(environment) as server, create_client(server.url) as client:
        for address in ("203.0.113.1", "203.0.113.2"):
            client.get(f"/{link.slug}", headers={**BROWSER_HEADERS, "X-Forwarded-For": address})

    assert count_clicks(session) == 1
