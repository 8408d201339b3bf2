"""The background thread that moves clicks from the buffer to the database."""

import logging
import time
from collections.abc import Sequence
from threading import Event, Thread

from sqlalchemy import Engine, exc

from atajo.core.database import create_database_engine, set_connection_parameters
from atajo.core.metrics import click_write_delay, dropped_click_count, stored_click_count
from atajo.features.clicks.buffer import ClickBuffer
from atajo.features.clicks.storage import store_clicks
from atajo.features.clicks.visits import PendingClick

logger = logging.getLogger(__name__)

# A killed process loses the clicks of this interval and of the write in progress.
WRITE_INTERVAL_SECONDS = 0.05
RETRY_INTERVAL_SECONDS = 1.0
SHUTDOWN_TIMEOUT_SECONDS = 15.0
IDLE_TRANSACTION_TIMEOUT_MILLISECONDS = 10_000
MAX_BATCH_SIZE = 2000

# Errors that a click's own values cause. Any other error is retried.
INVALID_CLICK_ERRORS = (exc.DataError, exc.IntegrityError)


def create_writer_engine(database_url: str) -> Engine:
    engine = create_database_engine(database_url, pool_size=1)
    # If the host fails during a batch, this timeout releases its locks on the counters.
    set_connection_parameters(
        engine, idle_in_transaction_session_timeout=IDLE_TRANSACTION_TIMEOUT_MILLISECONDS
    )
    return engine


class ClickWriter:
    def __init__(self, engine: Engine, buffer: ClickBuffer) -> None:
        self.engine = engine
        self.buffer = buffer
        # The clicks being written. They stay here until their transaction has committed.
        self.batch: list[PendingClick] = []
        self.reported_overflow_count = 0
        self.stop_event = Event()
        # A daemon thread cannot keep the process alive after `stop` has timed out.
        self.thread = Thread(target=self.write_until_stopped, name="click-writer", daemon=True)

    def start(self) -> None:
        self.thread.start()

    def stop(self) -> None:
        """Wait until the buffer is stored, or for `SHUTDOWN_TIMEOUT_SECONDS`."""
        self.stop_event.set()
        self.thread.join(SHUTDOWN_TIMEOUT_SECONDS)
        if lost_count := self.count_unwritten_clicks():
            report_lost_clicks(lost_count, "the database was unavailable at shutdown")

    def count_unwritten_clicks(self) -> int:
        return len(self.batch) + len(self.buffer)

    def write_until_stopped(self) -> None:
        while not self.stop_event.is_set() or self.count_unwritten_clicks():
            next_write_time = time.monotonic() + WRITE_INTERVAL_SECONDS
            try:
                self.write_batch()
            except Exception as error:
                logger.warning(
                    "Cannot store %d clicks, retrying: %s",
                    self.count_unwritten_clicks(),
                    describe_error(error),
                )
                # After a failover, the old connection may still work but be read-only.
                self.engine.dispose()
                time.sleep(RETRY_INTERVAL_SECONDS)
            self.report_overflow()
            if len(self.buffer) < MAX_BATCH_SIZE:
                self.stop_event.wait(next_write_time - time.monotonic())

    def write_batch(self) -> None:
        self.batch = self.batch or self.buffer.take_clicks(MAX_BATCH_SIZE)
        if self.batch:
            self.store_valid_clicks(self.batch)
            click_write_delay.observe(time.time() - self.batch[0].epoch_milliseconds / 1000)
            self.batch = []

    def store_valid_clicks(self, clicks: Sequence[PendingClick]) -> None:
        """Store `clicks`, halving a refused batch until each invalid click is isolated."""
        try:
            stored_click_count.inc(store_clicks(self.engine, clicks))
        except INVALID_CLICK_ERRORS as error:
            if len(clicks) > 1:
                middle = len(clicks) // 2
                self.store_valid_clicks(clicks[:middle])
                self.store_valid_clicks(clicks[middle:])
            else:
                report_lost_clicks(1, f"PostgreSQL rejected it with {describe_error(error)}")

    def report_overflow(self) -> None:
        if new_count := self.buffer.overflow_count - self.reported_overflow_count:
            self.reported_overflow_count += new_count
            report_lost_clicks(new_count, f"the buffer of {self.buffer.capacity} was full")


def report_lost_clicks(click_count: int, reason: str) -> None:
    dropped_click_count.inc(click_count)
    logger.error("Dropped %d clicks: %s.", click_count, reason)


def describe_error(error: Exception) -> str:
    """Name the error without its message, which can quote a visitor's address."""
    return type(error.orig if isinstance(error, exc.DBAPIError) else error).__name__
