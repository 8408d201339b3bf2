from collections import OrderedDict
from collections.abc import Mapping

from atajo.features.redirects.targets import RedirectTarget

# The measured size of an entry without its URLs: key, tuple and dictionary slot.
ENTRY_OVERHEAD_BYTES = 350


def estimate_entry_size(target: RedirectTarget) -> int:
    return ENTRY_OVERHEAD_BYTES + len(target.long_url) + len(target.fallback_url or b"")


class RedirectCache:
    """The most recently used targets of one process, by link key. Not thread-safe.

    cachetools' LRUCache keeps three dictionaries, which costs a third more memory per link.
    """

    def __init__(self, max_bytes: int) -> None:
        self.max_bytes = max_bytes
        self.used_bytes = 0
        # Least recently used first.
        self.targets: OrderedDict[str, RedirectTarget] = OrderedDict()
        # Every host that SHORT_BASE_URL has named.
        self.service_hosts: frozenset[str] = frozenset()
        # Increases with each eviction, so that a read can tell that it overlapped one.
        self.generation = 0

    def get_target(self, link_key: str) -> RedirectTarget | None:
        if target := self.targets.get(link_key):
            self.targets.move_to_end(link_key)
        return target

    def store_targets(self, targets: Mapping[str, RedirectTarget], read_generation: int) -> None:
        """Store `targets` unless an eviction since `read_generation` may have made them stale."""
        if read_generation != self.generation:
            return
        for link_key, target in targets.items():
            self.remove_entry(link_key)
            self.targets[link_key] = target
            self.used_bytes += estimate_entry_size(target)
        while self.used_bytes > self.max_bytes:
            self.remove_entry(next(iter(self.targets)))

    def evict_link(self, link_key: str) -> None:
        self.generation += 1
        self.remove_entry(link_key)

    def evict_all_links(self) -> None:
        self.generation += 1
        self.targets.clear()
        self.used_bytes = 0

    def remove_entry(self, link_key: str) -> None:
        if target := self.targets.pop(link_key, None):
            self.used_bytes -= estimate_entry_size(target)
