import pytest

from atajo.features.redirects.cache import RedirectCache, estimate_entry_size
from atajo.features.redirects.targets import RedirectTarget

TARGET = RedirectTarget(1, b"https://example.org/", None, None, None)


@pytest.fixture
def cache():
    """A cache that is full with the keys /a and /b."""
    cache = RedirectCache(max_bytes=2 * estimate_entry_size(TARGET))
    cache.store_targets({"/a": TARGET, "/b": TARGET}, cache.generation)
    return cache


def test_full_cache_discards_the_least_recently_used_link(cache):
    cache.get_target("/a")

    cache.store_targets({"/c": TARGET}, cache.generation)

    assert set(cache.targets) == {"/a", "/c"}


def test_evict_link_keeps_other_links(cache):
    cache.evict_link("/a")

    assert set(cache.targets) == {"/b"}


@pytest.mark.parametrize(
    "evict", [RedirectCache.evict_all_links, lambda cache: cache.evict_link("/c")]
)
def test_store_targets_discards_a_read_that_overlapped_an_eviction(cache, evict):
    read_generation = cache.generation
    evict(cache)

    cache.store_targets({"/c": TARGET}, read_generation)

    assert cache.get_target("/c") is None


def test_storing_a_cached_link_again_discards_nothing(cache):
    cache.store_targets({"/b": TARGET}, cache.generation)

    assert set(cache.targets) == {"/a", "/b"}


@pytest.mark.parametrize(
    "evict", [RedirectCache.evict_all_links, lambda cache: cache.evict_link("/a")]
)
def test_eviction_frees_capacity(cache, evict):
    evict(cache)

    cache.store_targets({"/b": TARGET, "/c": TARGET}, cache.generation)

    assert set(cache.targets) == {"/b", "/c"}
