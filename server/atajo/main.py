import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute

from atajo.adapters.container import Adapters, create_adapters
from atajo.context import AppContext, create_context
from atajo.core.error_handlers import register_error_handlers
from atajo.core.logging_config import configure_logging
from atajo.core.middleware.body_limit import DEFAULT_MAX_BODY_BYTES, BodyLimitMiddleware
from atajo.core.middleware.default_headers import DefaultHeadersMiddleware
from atajo.core.middleware.request_log import RequestLogMiddleware
from atajo.core.service_hosts import record_service_host
from atajo.core.settings import Settings
from atajo.features.redirects.middleware import RedirectMiddleware
from atajo.features.redirects.runtime import RedirectRuntime
from atajo.features.transfer.csv_table import MAX_FILE_BYTES
from atajo.routes import api_router, pages_router


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_adapters(settings))
    # A full collection pauses every request. This keeps the imported modules out of it.
    gc.freeze()
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Atajo",
        version="1.0.0",
        lifespan=run_lifespan,
        # Every path outside /api and /app is a slug, the default documentation paths included.
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=get_operation_id,
        # FastAPI would look for an OpenTelemetry provider on every request, redirects included.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = create_context(settings, adapters)
    app.state.database_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.redirects = RedirectRuntime(app.state.context)
    register_error_handlers(app)
    app.include_router(api_router)
    app.include_router(pages_router)

    # The middleware added last runs first.
    max_bytes_by_path = {"/api/links/import": MAX_FILE_BYTES + DEFAULT_MAX_BODY_BYTES}
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=max_bytes_by_path)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(RedirectMiddleware, runtime=app.state.redirects)
    return app


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    with context.open_session() as session:
        record_service_host(session, context.settings.default_hostname)
    async with app.state.redirects.run_tasks():
        yield
    context.engine.dispose()
