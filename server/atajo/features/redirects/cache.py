from collections.abc import Mapping

from cachetools import LRUCache

from atajo.features.redirects.targets import RedirectTarget

# The measured size of an entry without its URLs: key, tuple and the cache's own bookkeeping.
ENTRY_OVERHEAD_BYTES = 450


def estimate_entry_size(target: RedirectTarget) -> int:
    return ENTRY_OVERHEAD_BYTES + len(target.long_url) + len(target.fallback_url or b"")


class RedirectCache:
    """The most recently used targets of one process, by link key. Not thread-safe."""

    def __init__(self, max_bytes: int) -> None:
        self.targets: LRUCache[str, RedirectTarget] = LRUCache(max_bytes, estimate_entry_size)
        # Every host that SHORT_BASE_URL has named.
        self.service_hosts: frozenset[str] = frozenset()
        # Increases with each eviction, so that a read can tell that it overlapped one.
        self.generation = 0

    def get_target(self, link_key: str) -> RedirectTarget | None:
        try:
            target: RedirectTarget = self.targets[link_key]
        except KeyError:
            return None
        return target

    def store_targets(self, targets: Mapping[str, RedirectTarget], read_generation: int) -> None:
        """Store `targets` unless an eviction since `read_generation` may have made them stale."""
        if read_generation == self.generation:
            self.targets.update(targets)

    def evict_link(self, link_key: str) -> None:
        self.generation += 1
        self.targets.pop(link_key, None)

    def evict_all_links(self) -> None:
        self.generation += 1
        self.targets.clear()
