"""The in-process cache of redirect targets."""

import asyncio
import logging
from collections.abc import Callable, Collection

from cachetools import LRUCache

from atajo.core.database import DATABASE_TIMEOUT_SECONDS
from atajo.core.metrics import cache_miss_count
from atajo.features.redirects.targets import LinkKey, RedirectTarget

logger = logging.getLogger(__name__)

ENTRY_OVERHEAD_BYTES = 500

Targets = dict[LinkKey, RedirectTarget]


class TargetUnavailableError(Exception):
    """The target is not cached, and the database did not answer."""


def estimate_entry_bytes(target: RedirectTarget) -> int:
    return ENTRY_OVERHEAD_BYTES + len(target.long_url) + len(target.fallback_url or b"")


class RedirectCache:
    """Misses that arrive while a query runs share the next query."""

    def __init__(
        self, load_targets: Callable[[Collection[LinkKey]], Targets], max_bytes: int
    ) -> None:
        self.load_targets = load_targets
        self.targets = LRUCache(max_bytes, estimate_entry_bytes)
        self.service_hosts: frozenset[str] = frozenset()
        self.eviction_count = 0
        self.query_lock = asyncio.Lock()
        self.next_keys: set[LinkKey] = set()
        self.next_query: asyncio.Task[Targets | None] | None = None

    async def get_target(self, key: LinkKey) -> RedirectTarget | None:
        try:
            target: RedirectTarget = self.targets[key]
        except KeyError:
            return await self.load_target(key)
        return target

    def evict(self, key: LinkKey) -> None:
        self.eviction_count += 1
        self.targets.pop(key, None)

    def clear(self) -> None:
        self.eviction_count += 1
        self.targets.clear()

    async def load_target(self, key: LinkKey) -> RedirectTarget | None:
        self.next_keys.add(key)
        self.next_query = query = self.next_query or asyncio.create_task(self.run_next_query())
        await asyncio.wait([query], timeout=DATABASE_TIMEOUT_SECONDS)
        targets = query.result() if query.done() else None
        if targets is None:
            raise TargetUnavailableError
        return targets.get(key)

    async def run_next_query(self) -> Targets | None:
        async with self.query_lock:
            keys, self.next_keys, self.next_query = self.next_keys, set(), None
            cache_miss_count.inc(len(keys))
            eviction_count = self.eviction_count
            try:
                targets = await asyncio.to_thread(self.load_targets, keys)
            except Exception as error:
                logger.warning("Loading %d links failed: %s.", len(keys), type(error).__name__)
                return None
            # A row read during an eviction may predate the change, so it must not be cached.
            if eviction_count == self.eviction_count:
                self.targets.update(targets)
            return targets
