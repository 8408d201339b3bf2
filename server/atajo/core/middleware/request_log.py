"""Logs and measures requests by route name, never by URL, header or client address."""

import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from atajo.core.metrics import request_duration

logger = logging.getLogger("atajo.requests")

POLLED_PATH_PREFIXES = ("/app/health/", "/app/metrics")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(POLLED_PATH_PREFIXES):
            return await self.app(scope, receive, send)
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            duration = time.perf_counter() - start_time
            route_name = scope["route"].name if "route" in scope else "unmatched"
            request_duration.labels(route_name, status).observe(duration)
            logger.info("%s %s %d %.1f ms", scope["method"], route_name, status, duration * 1000)
