"""Evicts cached targets when any process commits a change."""

import asyncio
import logging
from typing import Any

import psycopg

from atajo.core.database import CONNECTION_OPTIONS, DATABASE_TIMEOUT_SECONDS
from atajo.core.notifications import ALL_LINKS_PAYLOAD, REDIRECT_CHANNEL
from atajo.features.redirects.cache import RedirectCache

logger = logging.getLogger(__name__)

PROBE_INTERVAL_SECONDS = 0.5
RECONNECT_DELAY_SECONDS = 0.25

Connection = psycopg.AsyncConnection[tuple[Any, ...]]


class ChangeListener:
    def __init__(self, database_url: str, cache: RedirectCache) -> None:
        self.database_url = database_url
        self.cache = cache
        self.ready_event = asyncio.Event()

    async def run(self) -> None:
        """Listen until cancelled. While the database is unreachable, the cache keeps serving."""
        while True:
            try:
                await self.listen()
            except (psycopg.Error, TimeoutError) as error:
                if self.ready_event.is_set():
                    logger.warning("The change listener disconnected: %s.", type(error).__name__)
            self.ready_event.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen(self) -> None:
        conninfo = psycopg.conninfo.make_conninfo(self.database_url, **CONNECTION_OPTIONS)
        connection = await Connection.connect(conninfo, autocommit=True)
        try:
            await connection.execute(f"LISTEN {REDIRECT_CHANNEL}")
            # Changes made before LISTEN were missed.
            self.cache.clear()
            while True:
                await self.refresh_service_hosts(connection)
                self.ready_event.set()
                async for notification in connection.notifies(timeout=PROBE_INTERVAL_SECONDS):
                    self.apply_change(notification.payload)
        finally:
            await connection.close()

    async def refresh_service_hosts(self, connection: Connection) -> None:
        """This query is also the probe that detects a dead connection."""
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
            cursor = await connection.execute("SELECT hostname FROM service_hosts")
            self.cache.service_hosts = frozenset(row[0] for row in await cursor.fetchall())

    def apply_change(self, payload: str) -> None:
        if payload == ALL_LINKS_PAYLOAD:
            self.cache.clear()
        else:
            domain, _, slug = payload.partition("/")
            self.cache.evict((domain, slug))
