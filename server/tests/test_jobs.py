from datetime import timedelta
from threading import Event

import pytest
import time_machine
from sqlmodel import select

from atajo.core.clock import get_current_time
from atajo.jobs import RetryPolicy, claim_due_rows, process_due_rows
from atajo.models.preview import PreviewRequest
from tests.factories import create_link, save_row

RETRY_POLICY = RetryPolicy(lease=timedelta(minutes=1), max_delay=timedelta(minutes=5))


def create_pending_row(session, member):
    return save_row(session, PreviewRequest(link_id=create_link(session, member).id))


def claim_link_ids(context):
    with context.open_session() as session:
        return [row.link_id for row in claim_due_rows(session, PreviewRequest, 10, RETRY_POLICY)]


@pytest.mark.parametrize(("attempt_count", "expected_minutes"), [(1, 1), (3, 4), (1000, 5)])
def test_retry_delay_doubles_up_to_max_delay(attempt_count, expected_minutes):
    assert RETRY_POLICY.get_delay(attempt_count) == timedelta(minutes=expected_minutes)


def test_claim_due_rows_skips_leased_row(context, session, member):
    create_pending_row(session, member)
    claim_link_ids(context)

    assert claim_link_ids(context) == []


def test_claim_due_rows_skips_locked_row(context, session, member):
    create_pending_row(session, member)
    session.exec(select(PreviewRequest).with_for_update()).all()

    assert claim_link_ids(context) == []


def test_claim_due_rows_reclaims_row_after_its_lease(context, session, member):
    row = create_pending_row(session, member)
    claim_link_ids(context)

    with time_machine.travel(get_current_time() + RETRY_POLICY.lease):
        assert claim_link_ids(context) == [row.link_id]


def test_process_due_rows_continues_after_failed_row(context, session, member):
    rows = [create_pending_row(session, member) for _ in range(2)]
    attempted_link_ids = []

    def fail_row(context, row):
        attempted_link_ids.append(row.link_id)
        raise RuntimeError

    process_due_rows(context, PreviewRequest, fail_row, RETRY_POLICY, thread_count=1)

    assert attempted_link_ids == [row.link_id for row in rows]


def test_process_due_rows_claims_new_row_while_another_is_running(context, session, member):
    slow_row = create_pending_row(session, member)
    new_row_processed = Event()
    wait_results = []

    def process_row(context, row):
        if row.link_id == slow_row.link_id:
            create_pending_row(session, member)
            wait_results.append(new_row_processed.wait(timeout=20))
        else:
            new_row_processed.set()

    process_due_rows(context, PreviewRequest, process_row, RETRY_POLICY, thread_count=2)

    assert wait_results == [True]
