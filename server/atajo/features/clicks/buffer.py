from collections import deque

from atajo.features.clicks.visits import PendingClick


class ClickBuffer:
    """A bounded queue with one producer, the event loop, and one consumer, the writer thread."""

    def __init__(self, capacity: int) -> None:
        self.capacity = capacity
        self.clicks: deque[PendingClick] = deque()
        # Only the producer changes this total, so it needs no lock.
        self.overflow_count = 0

    def __len__(self) -> int:
        return len(self.clicks)

    def add_click(self, click: PendingClick) -> None:
        if len(self.clicks) < self.capacity:
            self.clicks.append(click)
        else:
            self.overflow_count += 1

    def take_clicks(self, max_count: int) -> list[PendingClick]:
        return [self.clicks.popleft() for _ in range(min(max_count, len(self.clicks)))]
