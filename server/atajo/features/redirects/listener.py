"""Keeps a process's cache current, and detects database outages as it does."""

import asyncio
import logging

import psycopg

from atajo.context import AppContext
from atajo.core.async_database import fetch_rows, open_connection
from atajo.core.notifications import ALL_LINKS_PAYLOAD, REDIRECT_CHANNEL
from atajo.features.redirects.cache import RedirectCache

logger = logging.getLogger(__name__)

PROBE_INTERVAL_SECONDS = 0.5
RECONNECT_INTERVAL_SECONDS = 0.25


class ChangeListener:
    def __init__(self, context: AppContext, cache: RedirectCache) -> None:
        self.context = context
        self.cache = cache

    async def subscribe(self) -> psycopg.AsyncConnection:
        """LISTEN and then clear the cache, so that no change falls between the two."""
        connection = await open_connection(self.context.settings.database_url)
        try:
            await fetch_rows(connection, f"LISTEN {REDIRECT_CHANNEL}")
            self.cache.evict_all_links()
            await self.refresh_service_hosts(connection)
        except BaseException:
            await connection.close()
            raise
        return connection

    async def listen_forever(self, connection: psycopg.AsyncConnection) -> None:
        """Apply the notifications of a `subscribe` connection, and replace it when it fails."""
        while True:
            try:
                await self.apply_notifications(connection)
            except psycopg.Error as error:
                logger.warning("The change listener lost its connection: %s", type(error).__name__)
            finally:
                await connection.close()
            connection = await self.resubscribe()

    async def apply_notifications(self, connection: psycopg.AsyncConnection) -> None:
        while True:
            async for notification in connection.notifies(timeout=PROBE_INTERVAL_SECONDS):
                if notification.payload == ALL_LINKS_PAYLOAD:
                    self.cache.evict_all_links()
                else:
                    self.cache.evict_link(notification.payload)
            await self.refresh_service_hosts(connection)

    async def refresh_service_hosts(self, connection: psycopg.AsyncConnection) -> None:
        """This query is also the probe: only a write detects a broken connection."""
        rows = await fetch_rows(connection, "SELECT hostname FROM service_hosts")
        self.cache.service_hosts = frozenset(hostname for (hostname,) in rows)

    async def resubscribe(self) -> psycopg.AsyncConnection:
        """Retry until it succeeds. The cache keeps serving in the meantime."""
        outage = self.context.database_outage
        while True:
            try:
                connection = await self.subscribe()
            except psycopg.Error as error:
                if not outage.is_set():
                    logger.error("The database is unreachable: %s", error)
                    outage.set()
                await asyncio.sleep(RECONNECT_INTERVAL_SECONDS)
            else:
                logger.info("The change listener is connected again.")
                outage.clear()
                return connection
