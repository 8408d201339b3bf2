"""Reads uncached links. Requests that arrive during one statement share the next one."""

import asyncio
from collections.abc import Collection

import psycopg

from atajo.context import AppContext
from atajo.core.async_database import open_connection
from atajo.core.metrics import cache_miss_count
from atajo.features.redirects.cache import RedirectCache
from atajo.features.redirects.targets import RedirectTarget, select_targets

Targets = dict[str, RedirectTarget]


class TargetLoader:
    def __init__(self, context: AppContext, cache: RedirectCache) -> None:
        self.context = context
        self.cache = cache
        self.connection: psycopg.AsyncConnection | None = None
        self.connection_lock = asyncio.Lock()
        self.next_keys: set[str] = set()
        self.next_batch: asyncio.Task[Targets] | None = None

    async def load_target(self, link_key: str) -> RedirectTarget | None:
        """Return None for an unknown link. Raises `psycopg.OperationalError` in an outage."""
        self.next_keys.add(link_key)
        self.next_batch = self.next_batch or asyncio.create_task(self.load_next_batch())
        # The shield keeps one cancelled request from cancelling the others of its batch.
        targets = await asyncio.shield(self.next_batch)
        return targets.get(link_key)

    async def load_next_batch(self) -> Targets:
        async with self.connection_lock:
            link_keys, self.next_keys, self.next_batch = self.next_keys, set(), None
            generation = self.cache.generation
            try:
                targets = await self.read_targets(link_keys)
            except psycopg.OperationalError:
                # The server may have closed the connection while it was idle.
                targets = await self.read_targets(link_keys)
        cache_miss_count.inc(len(link_keys))
        self.cache.store_targets(targets, generation)
        return targets

    async def read_targets(self, link_keys: Collection[str]) -> Targets:
        if self.context.database_outage.is_set():
            raise psycopg.OperationalError("The database is unreachable.")
        if self.connection is None or self.connection.closed:
            self.connection = await open_connection(self.context.settings.database_url)
        return await select_targets(self.connection, link_keys)

    async def close(self) -> None:
        if self.connection:
            await self.connection.close()
