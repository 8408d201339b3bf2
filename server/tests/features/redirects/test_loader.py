import asyncio

from atajo.features.redirects.cache import RedirectCache
from atajo.features.redirects.loader import TargetLoader
from tests.factories import create_link


def run_with_loader(context, use_loader):
    async def run_and_close():
        loader = TargetLoader(context, RedirectCache(max_bytes=10_000))
        try:
            return await use_loader(loader)
        finally:
            await loader.close()

    return asyncio.run(run_and_close())


def test_concurrent_requests_each_get_their_own_target(context, session, member):
    first, second = (create_link(session, member, slug=slug) for slug in ("first", "second"))
    slugs = ["first", "unknown", "second", "first"]

    targets = run_with_loader(
        context, lambda loader: asyncio.gather(*(loader.load_target(f"/{slug}") for slug in slugs))
    )

    link_ids = [target and target.link_id for target in targets]
    assert link_ids == [first.id, None, second.id, first.id]


def test_cancelled_request_does_not_cancel_its_batch(context, session, member):
    link = create_link(session, member)

    async def cancel_one_of_two(loader):
        cancelled, kept = (
            asyncio.create_task(loader.load_target(f"/{link.slug}")) for _ in range(2)
        )
        await asyncio.sleep(0)
        cancelled.cancel()
        return await kept

    assert run_with_loader(context, cancel_one_of_two).link_id == link.id


def test_read_that_overlaps_an_eviction_is_not_cached(context, session, member):
    link = create_link(session, member, slug="menu")

    async def evict_during_read(loader):
        request = asyncio.create_task(loader.load_target(f"/{link.slug}"))
        while not loader.connection_lock.locked():  # noqa: ASYNC110
            await asyncio.sleep(0)
        loader.cache.evict_link("/menu")
        await request
        return loader.cache.get_target("/menu")

    assert run_with_loader(context, evict_during_read) is None
