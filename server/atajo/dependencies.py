"""FastAPI dependencies that all routers share."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from atajo.adapters.container import Adapters
from atajo.context import AppContext
from atajo.core.rate_limits import get_client_network
from atajo.core.settings import Settings


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_adapters(context: ContextDep) -> Adapters:
    return context.adapters


async def open_session(request: Request, context: ContextDep) -> AsyncIterator[Session]:
    """Yield a session that the endpoint commits itself.

    A request waits for a connection here, without holding a thread. Otherwise requests that
    wait for the pool take every thread, and those that hold a connection cannot finish.
    """
    async with request.app.state.database_semaphore:
        session = context.open_session()
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


async def get_request_network(request: Request) -> str:
    return get_client_network(request.client.host if request.client else "")


SettingsDep = Annotated[Settings, Depends(get_settings)]
AdaptersDep = Annotated[Adapters, Depends(get_adapters)]
# The function scope releases the connection before a slow client has read the response.
SessionDep = Annotated[Session, Depends(open_session, scope="function")]
ClientNetwork = Annotated[str, Depends(get_request_network)]
