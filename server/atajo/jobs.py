"""Periodic jobs, and the leases that let any number of workers share pending rows."""

import logging
from collections.abc import Callable, Sequence
from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, wait
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from sqlmodel import Session, col, select

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.models.base import PendingWork

logger = logging.getLogger(__name__)

CLAIM_INTERVAL_SECONDS = 0.5

WorkT = TypeVar("WorkT", bound=PendingWork)


@dataclass(frozen=True)
class Job:
    """A function that the worker calls at start-up and then every `interval`."""

    run: Callable[[AppContext], None]
    interval: timedelta


@dataclass(frozen=True)
class RetryPolicy:
    """`lease` must exceed the longest attempt. It doubles per attempt, up to `max_delay`."""

    lease: timedelta = timedelta(minutes=1)
    max_delay: timedelta = timedelta(hours=1)

    def get_delay(self, attempt_count: int) -> timedelta:
        factor: int = 2 ** min(attempt_count - 1, 20)
        return min(self.lease * factor, self.max_delay)


def claim_due_rows(
    session: Session, model: type[WorkT], row_limit: int, retry_policy: RetryPolicy
) -> Sequence[WorkT]:
    """Lease due rows and commit. A row that nobody completes is due again after its lease."""
    now = get_current_time()
    rows = session.exec(
        select(model)
        .where(col(model.next_attempt_at) <= now)
        .order_by(col(model.next_attempt_at))
        .limit(row_limit)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for row in rows:
        row.attempt_count += 1
        row.next_attempt_at = now + retry_policy.get_delay(row.attempt_count)
    session.commit()
    return rows


def process_due_rows(
    context: AppContext,
    model: type[WorkT],
    process_row: Callable[[AppContext, WorkT], None],
    retry_policy: RetryPolicy,
    thread_count: int = 4,
) -> None:
    """Call `process_row` for each due row, outside any transaction, until none is due.

    `process_row` receives a detached row. It completes the work in a session of its own, by
    deleting the row or clearing `next_attempt_at`; an exception leaves the row for a retry.
    Idle threads keep claiming rows, so one slow row delays no other.
    """
    running: set[Future[None]] = set()
    with ThreadPoolExecutor(thread_count) as executor:
        while not context.shutdown_event.is_set():
            with context.open_session() as session:
                rows = claim_due_rows(session, model, thread_count - len(running), retry_policy)
            running |= {executor.submit(attempt_row, context, process_row, row) for row in rows}
            if not running:
                return
            running = wait(running, CLAIM_INTERVAL_SECONDS, FIRST_COMPLETED).not_done


def attempt_row(
    context: AppContext, process_row: Callable[[AppContext, WorkT], None], row: WorkT
) -> None:
    try:
        process_row(context, row)
    except Exception:
        logger.exception("Attempt %d of a %s row failed.", row.attempt_count, type(row).__name__)
