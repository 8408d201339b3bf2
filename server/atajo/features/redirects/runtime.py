"""The per-process state behind redirects, and its background tasks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from atajo.core.database import create_database_engine
from atajo.core.settings import Settings
from atajo.features.clicks.writer import ClickWriter
from atajo.features.redirects.cache import RedirectCache
from atajo.features.redirects.listener import ChangeListener
from atajo.features.redirects.targets import load_targets


class RedirectRuntime:
    def __init__(self, settings: Settings) -> None:
        # One connection for cache misses and one for clicks, so that API load delays neither.
        self.engine = create_database_engine(settings.database_url, pool_size=2)
        self.cache = RedirectCache(
            partial(load_targets, self.engine.execution_options(isolation_level="AUTOCOMMIT")),
            settings.redirect_cache_megabytes * 1024 * 1024,
        )
        self.listener = ChangeListener(settings.database_url, self.cache)
        self.click_writer = ClickWriter(self.engine, settings.click_buffer_size)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(self.listener.run())
        await self.listener.ready_event.wait()
        self.click_writer.start()
        try:
            yield
        finally:
            await asyncio.to_thread(self.click_writer.stop)
            listener_task.cancel()
            await asyncio.wait([listener_task])
            self.engine.dispose()
