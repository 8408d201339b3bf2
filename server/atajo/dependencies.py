"""FastAPI dependencies that all routers share."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from atajo.adapters.container import Adapters
from atajo.context import AppContext
from atajo.core.errors import UnavailableError
from atajo.core.i18n import Locale
from atajo.core.pages import get_request_locale
from atajo.core.rate_limits import get_client_network
from atajo.core.settings import Settings

# Long enough for a burst of slow requests to drain. An outage is answered without queueing.
QUEUE_TIMEOUT_SECONDS = 25


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_adapters(context: ContextDep) -> Adapters:
    return context.adapters


def require_database(context: AppContext) -> None:
    """Fail at once in an outage, where each queued request would wait for its own timeout."""
    if context.database_outage.is_set():
        raise UnavailableError("service_unavailable", "The database is unavailable.")


async def open_session(request: Request, context: ContextDep) -> AsyncIterator[Session]:
    """Yield a session that the endpoint commits itself.

    A request waits for a connection here, without holding a thread. Otherwise requests that
    wait for the pool take every thread, and those that hold a connection cannot finish.
    """
    require_database(context)
    semaphore: asyncio.Semaphore = request.app.state.database_semaphore
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise UnavailableError("service_unavailable", "No database connection is free.") from error
    # A GET writes nothing, so it skips the round trips of BEGIN and ROLLBACK.
    is_read = request.method == "GET"
    session = context.open_session(autocommit=is_read)
    try:
        require_database(context)
        yield session
    finally:
        try:
            if session.in_transaction() and not is_read:
                await run_in_threadpool(session.close)
            else:
                # With nothing to roll back, this does no I/O.
                session.close()
        finally:
            semaphore.release()


async def get_request_network(request: Request) -> str:
    return get_client_network(request.client.host if request.client else "")


SettingsDep = Annotated[Settings, Depends(get_settings)]
AdaptersDep = Annotated[Adapters, Depends(get_adapters)]
# The function scope releases the connection before a slow client has read the response.
SessionDep = Annotated[Session, Depends(open_session, scope="function")]
ClientNetwork = Annotated[str, Depends(get_request_network)]
RequestLocale = Annotated[Locale, Depends(get_request_locale)]
