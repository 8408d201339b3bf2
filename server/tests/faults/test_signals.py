from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx
from sqlalchemy import text
from sqlmodel import select

from atajo.core.clock import get_current_time
from atajo.models.link import Link
from atajo.models.preview import PreviewRequest
from dev.faults.deployment import DESTINATION_URL
from dev.faults.traffic import run_traffic
from dev.processes import ATAJO_COMMAND, build_environment, run_process, run_server
from tests.click_helpers import get_click_totals
from tests.factories import create_link, save_row
from tests.waiting import wait_until

WORKER_COMMAND = [*ATAJO_COMMAND, "worker"]


def test_sigterm_under_load_loses_no_click(deployment, link):
    with run_traffic(link.urls) as traffic:
        wait_until(lambda: len(traffic.statuses) > 500)
        for server in deployment.servers:
            server.terminate()

    assert deployment.get_click_count(link) == len(traffic.statuses)


def test_sigterm_reaches_every_process_of_a_server(database_url, session, member):
    link = create_link(session, member)
    with (
        run_server(build_environment(database_url), worker_count=2) as server,
        run_traffic([f"{server.url}/{link.slug}"] * 2) as traffic,
    ):
        wait_until(lambda: len(traffic.statuses) > 500)
        server.terminate()

    assert get_click_totals(session, link) == [len(traffic.statuses)] * 5


def test_sigkill_under_load_leaves_consistent_totals(deployment, session, link):
    with run_traffic(link.urls):
        wait_until(lambda: deployment.get_click_count(link) > 500)
        for server in deployment.servers:
            server.kill()

    row_count, *totals = get_click_totals(session, link)
    assert totals == [row_count] * 4


def test_sigkill_loses_no_acknowledged_link(deployment, session):
    acknowledged_ids = set()

    def create_links(api):
        with suppress(httpx.TransportError):
            while (response := api.post("/links", json={"longUrl": DESTINATION_URL})).is_success:
                acknowledged_ids.add(response.json()["id"])

    with ThreadPoolExecutor(4) as executor:
        executor.map(create_links, [deployment.sign_in_member() for _ in range(4)])
        wait_until(lambda: len(acknowledged_ids) > 20)
        deployment.servers[0].kill()

    assert acknowledged_ids <= set(session.exec(select(Link.id)))


def test_another_worker_completes_the_job_of_a_killed_one(database_url, engine, session, member):
    # The preview job completes for a deleted link without fetching anything.
    link = create_link(session, member, deleted_at=get_current_time())
    request = save_row(session, PreviewRequest(link_id=link.id))
    environment = build_environment(database_url)
    with engine.begin() as connection:
        # The lock holds the first worker in the middle of the job, after its claim.
        connection.execute(text("LOCK TABLE links"))
        with run_process(WORKER_COMMAND, environment) as first_worker:
            wait_until(lambda: session.exec(select(PreviewRequest.attempt_count)).one(), 90)
            first_worker.kill()
    request.next_attempt_at = get_current_time()  # Ends the lease.
    save_row(session, request)

    with run_process(WORKER_COMMAND, environment):
        assert wait_until(lambda: not session.exec(select(PreviewRequest.link_id)).all(), 90)
