"""The per-process state behind redirects, and its background tasks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from atajo.context import AppContext
from atajo.features.clicks.buffer import ClickBuffer
from atajo.features.clicks.writer import ClickWriter, create_writer_engine
from atajo.features.redirects.cache import RedirectCache
from atajo.features.redirects.listener import ChangeListener
from atajo.features.redirects.loader import TargetLoader


class RedirectRuntime:
    """The loader, listener and writer have a connection each, so API load delays none of them."""

    def __init__(self, context: AppContext) -> None:
        settings = context.settings
        self.hash_key = settings.sign("device-hash", "key")
        self.cache = RedirectCache(settings.redirect_cache_megabytes * 1024**2)
        self.loader = TargetLoader(context, self.cache)
        self.listener = ChangeListener(context, self.cache)
        self.click_buffer = ClickBuffer(settings.click_buffer_size)
        self.writer_engine = create_writer_engine(settings.database_url)

    @asynccontextmanager
    async def run_tasks(self) -> AsyncIterator[None]:
        """Run the listener and the writer, and store the buffered clicks on exit."""
        connection = await self.listener.subscribe()
        listener_task = asyncio.create_task(self.listener.listen_forever(connection))
        writer = ClickWriter(self.writer_engine, self.click_buffer)
        writer.start()
        try:
            yield
        finally:
            await asyncio.to_thread(writer.stop)
            self.writer_engine.dispose()
            listener_task.cancel()
            await asyncio.wait([listener_task])
            await self.loader.close()
