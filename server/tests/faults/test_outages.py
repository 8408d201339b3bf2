import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.faults.changes import block_destination
from dev.faults.proxy import Outage
from dev.faults.traffic import build_visitor_headers, run_traffic
from tests.waiting import wait_until

BUFFER_SIZE = 50


def wait_for_readiness(deployment, expected_status):
    wait_until(lambda: deployment.get_readiness_statuses() == {expected_status})


def count_logged_drops(deployment):
    log = "".join(server.read_log() for server in deployment.servers)
    return sum(map(int, re.findall(r"Dropped (\d+) clicks", log)))


@pytest.mark.parametrize("outage", Outage)
def test_every_visit_during_an_outage_is_redirected_and_stored(deployment, link, outage):
    with run_traffic(link.urls) as traffic:
        wait_until(lambda: deployment.get_click_count(link))
        with deployment.proxy.simulate_outage(outage):
            wait_for_readiness(deployment, 503)
            visit_count = len(traffic.statuses)
            wait_until(lambda: len(traffic.statuses) > visit_count + 500)

    assert wait_until(lambda: deployment.get_click_count(link) == len(traffic.statuses))


@pytest.mark.parametrize("outage", Outage)
def test_other_requests_get_503_during_an_outage(deployment, link, outage):
    with deployment.proxy.simulate_outage(outage):
        uncached_response = deployment.visitor.get(f"{deployment.servers[0].url}/uncached")
        wait_for_readiness(deployment, 503)
        api_response = link.api.get("/links")

    assert (uncached_response.status_code, api_response.status_code) == (503, 503)


def test_api_recovers_without_a_restart(deployment, link):
    with deployment.proxy.simulate_outage(Outage.CLOSED):
        wait_for_readiness(deployment, 503)

    wait_for_readiness(deployment, 200)

    assert link.api.get("/links").status_code == 200


def test_change_during_an_outage_applies_after_it(deployment, link):
    with deployment.proxy.simulate_outage(Outage.CLOSED):
        wait_for_readiness(deployment, 503)
        block_destination(deployment, link)

    wait_for_readiness(deployment, 200)

    assert [deployment.visitor.head(url).status_code for url in link.urls] == [410, 410]


def test_sigterm_during_an_outage_waits_to_store_clicks(deployment, link):
    server = deployment.servers[0]
    with ThreadPoolExecutor() as executor, deployment.proxy.simulate_outage(Outage.CLOSED):
        wait_for_readiness(deployment, 503)
        deployment.visitor.get(link.urls[0], headers=build_visitor_headers())
        executor.submit(server.terminate)
        wait_until(lambda: "Waiting for application shutdown" in server.read_log())

    assert deployment.get_click_count(link) == 1


@pytest.mark.parametrize("variables", [{"CLICK_BUFFER_SIZE": str(BUFFER_SIZE)}])
def test_full_buffer_logs_each_redirect_that_it_does_not_store(deployment, link):
    with deployment.proxy.simulate_outage(Outage.CLOSED), run_traffic(link.urls) as traffic:
        wait_until(lambda: count_logged_drops(deployment))

    visit_count = len(traffic.statuses)
    assert wait_until(
        lambda: deployment.get_click_count(link) + count_logged_drops(deployment) == visit_count
    )
