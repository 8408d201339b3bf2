from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock


class HostLimiter:
    """Limits how many threads of this process work on one host at the same time."""

    def __init__(self, max_thread_count: int) -> None:
        self.max_thread_count = max_thread_count
        self.active_hostnames: list[str] = []
        self.lock = Lock()

    @contextmanager
    def try_acquire(self, hostname: str) -> Iterator[bool]:
        """Yield whether `hostname` is under its limit, without waiting."""
        with self.lock:
            is_acquired = self.active_hostnames.count(hostname) < self.max_thread_count
            if is_acquired:
                self.active_hostnames.append(hostname)
        try:
            yield is_acquired
        finally:
            if is_acquired:
                with self.lock:
                    self.active_hostnames.remove(hostname)
