import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute

from atajo.adapters.container import Adapters
from atajo.context import AppContext, create_context
from atajo.core.error_handlers import register_error_handlers
from atajo.core.service_hosts import record_service_host
from atajo.core.settings import Settings
from atajo.routes import api_router, pages_router


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    # The default documentation paths would shadow the slugs "docs" and "redoc".
    app = FastAPI(
        title="Atajo",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=get_operation_id,
    )
    app.state.context = create_context(settings, adapters)
    app.state.database_semaphore = asyncio.Semaphore(settings.database_pool_size)
    register_error_handlers(app)
    app.include_router(api_router)
    app.include_router(pages_router)
    return app


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    with context.open_session() as session:
        record_service_host(session, context.settings.default_hostname)
    yield
    context.engine.dispose()
