"""Events that no process should fail under, so these tests share one deployment."""

import pytest

from dev.faults.api_clients import list_links_concurrently
from dev.faults.changes import CHANGES
from dev.faults.deployment import DESTINATION_URL, run_deployment
from dev.faults.traffic import build_visitor_headers, run_traffic
from tests.waiting import wait_until


@pytest.fixture(scope="module")
def shared_deployment(migrated_database_url):
    with run_deployment(migrated_database_url) as deployment:
        yield deployment


@pytest.fixture
def deployment(shared_deployment, database_url):
    return shared_deployment


@pytest.mark.parametrize("apply_change", CHANGES)
def test_every_server_applies_a_change_to_a_cached_link(deployment, link, apply_change):
    assert deployment.list_locations(link) == [DESTINATION_URL] * 2

    apply_change(deployment, link)

    assert wait_until(lambda: DESTINATION_URL not in deployment.list_locations(link))


def test_visitor_of_both_servers_counts_once(deployment, link):
    headers = build_visitor_headers()
    for url in link.urls:
        deployment.visitor.get(url, headers=headers)

    # A server stores clicks in order, so a later click from each shows that both have written.
    later_link = deployment.create_cached_link()
    for url in later_link.urls:
        deployment.visitor.get(url, headers=build_visitor_headers())
    wait_until(lambda: deployment.get_click_count(later_link) == 2)

    assert deployment.get_click_count(link) == 1


def test_concurrent_api_clients_and_visitors_all_succeed(deployment, link):
    with run_traffic(link.urls, visits_per_second=200) as traffic:
        replies = list_links_concurrently(link.api, requests_per_client=2)

    assert ({reply.status for reply in replies}, set(traffic.statuses)) == ({200}, {302})
