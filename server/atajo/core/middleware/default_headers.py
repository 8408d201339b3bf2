from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
# Without includeSubDomains, which would also apply to the subdomains of a member's domain.
HTTPS_HEADERS = {**DEFAULT_HEADERS, "Strict-Transport-Security": "max-age=31536000"}


class DefaultHeadersMiddleware:
    """Adds each default header that a response does not set itself."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_defaults(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                defaults = HTTPS_HEADERS if scope["scheme"] == "https" else DEFAULT_HEADERS
                for name, value in defaults.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_defaults)
