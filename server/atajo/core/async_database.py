"""Single autocommit connections for the redirect path, which runs on the event loop."""

import asyncio
import os
import socket
from collections.abc import Mapping
from contextlib import suppress
from typing import Any

from psycopg import AsyncConnection
from psycopg.conninfo import make_conninfo

from atajo.core.database import CONNECTION_OPTIONS, DATABASE_TIMEOUT_SECONDS


async def open_connection(database_url: str) -> AsyncConnection:
    conninfo = make_conninfo(database_url, **CONNECTION_OPTIONS)
    return await AsyncConnection.connect(conninfo, autocommit=True)


async def fetch_rows(
    connection: AsyncConnection, query: str, parameters: Mapping[str, Any] | None = None
) -> list[tuple[Any, ...]]:
    """Run `query`. After `DATABASE_TIMEOUT_SECONDS`, close the socket, which fails the query.

    `asyncio.timeout` does not fit: psycopg answers a cancellation by waiting for the server.
    """
    loop = asyncio.get_running_loop()
    timer = loop.call_later(DATABASE_TIMEOUT_SECONDS, shut_down_socket, connection)
    try:
        cursor = await connection.execute(query, parameters)
        return await cursor.fetchall() if cursor.rowcount > 0 else []
    finally:
        timer.cancel()


def shut_down_socket(connection: AsyncConnection) -> None:
    with suppress(OSError), socket.socket(fileno=os.dup(connection.fileno())) as duplicate:
        duplicate.shutdown(socket.SHUT_RDWR)
