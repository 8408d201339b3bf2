"""Buffers clicks in memory, and stores them in batches from one background thread."""

import logging
from collections import deque
from threading import Event, Thread

from sqlalchemy import Engine
from sqlalchemy.exc import DataError, IntegrityError

from atajo.core.metrics import dropped_click_count, stored_click_count
from atajo.features.clicks.storage import store_clicks
from atajo.features.clicks.visits import PendingClick

logger = logging.getLogger(__name__)

# A killed process loses the clicks of about one interval.
FLUSH_INTERVAL_SECONDS = 0.06
RETRY_INTERVAL_SECONDS = 1
MAX_BATCH_SIZE = 2000


class ClickWriter:
    def __init__(self, engine: Engine, buffer_size: int) -> None:
        self.engine = engine
        self.buffer_size = buffer_size
        self.buffer: deque[PendingClick] = deque()
        self.overflow_count = 0
        self.reported_overflow_count = 0
        self.stop_event = Event()
        self.thread = Thread(target=self.run, name="click-writer", daemon=True)

    def start(self) -> None:
        self.thread.start()

    def stop(self) -> None:
        """Store the buffered clicks, then end the thread."""
        self.stop_event.set()
        self.thread.join()

    def append(self, click: PendingClick) -> None:
        if len(self.buffer) < self.buffer_size:
            self.buffer.append(click)
        else:
            self.overflow_count += 1

    def run(self) -> None:
        interval = FLUSH_INTERVAL_SECONDS
        while not self.stop_event.wait(interval):
            interval = FLUSH_INTERVAL_SECONDS if self.flush() else RETRY_INTERVAL_SECONDS
        if not self.flush():
            drop_clicks(len(self.buffer), "the database was unavailable at shutdown")

    def flush(self) -> bool:
        """Store the clicks buffered so far. After a failure they stay buffered; return False."""
        self.report_overflow()
        remaining_count = len(self.buffer)
        while remaining_count:
            batch = [self.buffer.popleft() for _ in range(min(remaining_count, MAX_BATCH_SIZE))]
            try:
                self.store_batch(batch)
            except Exception as error:
                self.buffer.extendleft(reversed(batch))
                # Only the type is logged, because PostgreSQL's message can quote an address.
                logger.warning("%d clicks wait after %s.", len(self.buffer), type(error).__name__)
                return False
            remaining_count -= len(batch)
        return True

    def store_batch(self, batch: list[PendingClick]) -> None:
        """Halve a batch that PostgreSQL rejects, until only the bad click is left to drop."""
        try:
            stored_click_count.inc(store_clicks(self.engine, batch))
        except (DataError, IntegrityError):
            if len(batch) == 1:
                drop_clicks(1, "PostgreSQL rejected its values")
                return
            self.store_batch(batch[: len(batch) // 2])
            self.store_batch(batch[len(batch) // 2 :])

    def report_overflow(self) -> None:
        new_count = self.overflow_count - self.reported_overflow_count
        if new_count:
            self.reported_overflow_count += new_count
            drop_clicks(new_count, f"the buffer of {self.buffer_size} was full")


def drop_clicks(click_count: int, reason: str) -> None:
    dropped_click_count.inc(click_count)
    logger.error("Dropped %d clicks: %s.", click_count, reason)
