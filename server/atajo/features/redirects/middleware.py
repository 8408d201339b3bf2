"""`GET /{slug}`: plain ASGI, ahead of FastAPI's routing and dependency injection."""

from functools import lru_cache

from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from atajo.core.hostnames import is_ip_address, normalize_hostname
from atajo.core.metrics import redirect_count
from atajo.core.pages import get_request_locale, render_notice
from atajo.features.clicks.visits import build_click
from atajo.features.clicks.writer import ClickWriter
from atajo.features.links.availability import UnavailableReason
from atajo.features.links.short_urls import get_path_slug
from atajo.features.links.slugs import SERVABLE_SLUG_PATTERN
from atajo.features.redirects.cache import RedirectCache, TargetUnavailableError
from atajo.models.link import DEFAULT_DOMAIN

ROUTED_PATH_PREFIXES = ("/api/", "/app/")
NO_STORE_HEADER = (b"cache-control", b"no-store")
EMPTY_BODY_HEADER = (b"content-length", b"0")
NOT_FOUND_NOTICE = ("not_found", 404)
# (catalog name, status) by reason. A paused link may return, so it is not 410.
REASON_NOTICES: dict[str | None, tuple[str, int]] = {
    UnavailableReason.DELETED: ("deleted", 410),
    UnavailableReason.OWNER_DELETED: ("deleted", 410),
    UnavailableReason.EXPIRED: ("expired", 410),
    UnavailableReason.PAUSED: ("paused", 404),
}
DISABLED_NOTICE = ("disabled", 410)


class RedirectMiddleware:
    def __init__(
        self, app: ASGIApp, cache: RedirectCache, click_writer: ClickWriter, hash_key: bytes
    ) -> None:
        self.app = app
        self.cache = cache
        self.click_writer = click_writer
        self.hash_key = hash_key

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_read = scope["type"] == "http" and scope["method"] in ("GET", "HEAD")
        if not is_read or scope["path"].startswith(ROUTED_PATH_PREFIXES):
            await self.app(scope, receive, send)
        elif notice := await self.send_redirect(scope, send):
            page = await render_notice_page(scope, *notice)
            await page(scope, receive, send)

    async def send_redirect(self, scope: Scope, send: Send) -> tuple[str, int] | None:
        """Send the 302, or else return the name and status of the page to show."""
        headers = dict(scope["headers"])
        slug = get_path_slug(scope["path"])
        if not SERVABLE_SLUG_PATTERN.fullmatch(slug):
            return ("home", 200) if scope["path"] == "/" else NOT_FOUND_NOTICE
        hostname = parse_custom_hostname(headers.get(b"host", b"")[:300])
        # An unknown host never falls back to the default domain, where its slug is another link.
        domain = (
            DEFAULT_DOMAIN if not hostname or hostname in self.cache.service_hosts else hostname
        )
        try:
            target = await self.cache.get_target((domain, slug))
        except TargetUnavailableError:
            return "unavailable", 503
        if target is None:
            return NOT_FOUND_NOTICE
        reason = target.get_unavailable_reason()
        location = target.get_location(reason)
        if location is None:
            return REASON_NOTICES.get(reason, DISABLED_NOTICE)

        if click := build_click(scope, headers, target.link_id, self.hash_key):
            self.click_writer.append(click)
        redirect_count.inc()
        response_headers = [(b"location", location), NO_STORE_HEADER, EMPTY_BODY_HEADER]
        await send({"type": "http.response.start", "status": 302, "headers": response_headers})
        await send({"type": "http.response.body"})
        return None


@lru_cache(maxsize=4096)
def parse_custom_hostname(host_header: bytes) -> str | None:
    """Return None for a host that cannot be a custom domain, such as localhost or an address."""
    hostname = normalize_hostname(host_header.decode("latin-1").partition(":")[0])
    return None if hostname is None or is_ip_address(hostname) else hostname


async def render_notice_page(scope: Scope, name: str, status_code: int) -> Response:
    return render_notice(await get_request_locale(Request(scope)), name, status_code)
