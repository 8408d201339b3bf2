"""`GET /{slug}`: plain ASGI, ahead of FastAPI's routing and dependency injection."""

from functools import lru_cache

import psycopg
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from atajo.core.hostnames import is_ip_address, normalize_hostname
from atajo.core.metrics import redirect_count
from atajo.core.notifications import build_link_key
from atajo.features.clicks.visits import build_click
from atajo.features.links.short_urls import get_path_slug
from atajo.features.links.slugs import SERVABLE_SLUG_PATTERN
from atajo.features.redirects.pages import (
    NOT_FOUND_NOTICE,
    OUTAGE_NOTICE,
    Notice,
    get_reason_notice,
    render_visitor_page,
)
from atajo.features.redirects.runtime import RedirectRuntime
from atajo.models.link import DEFAULT_DOMAIN

ROUTED_PATH_PREFIXES = ("/api/", "/app/")
# Longer than any host and port. It bounds the size of a cache key.
MAX_HOST_BYTES = 300
# Without no-store, a browser would miss an edit of the link, and we would miss its next click.
NO_STORE_HEADER = (b"cache-control", b"no-store")
EMPTY_BODY_HEADER = (b"content-length", b"0")


class RedirectMiddleware:
    def __init__(self, app: ASGIApp, runtime: RedirectRuntime) -> None:
        self.app = app
        self.runtime = runtime

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_read = scope["type"] == "http" and scope["method"] in ("GET", "HEAD")
        if not is_read or scope["path"].startswith(ROUTED_PATH_PREFIXES):
            await self.app(scope, receive, send)
        elif notice := await self.send_redirect(scope, send):
            page = await render_visitor_page(Request(scope), notice)
            await page(scope, receive, send)

    async def send_redirect(self, scope: Scope, send: Send) -> Notice | None:
        """Send the 302, or else return the page to show."""
        runtime = self.runtime
        headers = dict(scope["headers"])
        host_header = headers.get(b"host", b"")[:MAX_HOST_BYTES]
        domain = parse_domain(host_header, runtime.cache.service_hosts)
        slug = get_path_slug(scope["path"])
        if not SERVABLE_SLUG_PATTERN.fullmatch(slug):
            return NOT_FOUND_NOTICE
        link_key = build_link_key(domain, slug)
        try:
            target = runtime.cache.get_target(link_key) or await runtime.loader.load_target(
                link_key
            )
        except psycopg.OperationalError:
            return OUTAGE_NOTICE
        if target is None:
            return NOT_FOUND_NOTICE
        reason = target.get_unavailable_reason()
        location = target.get_location(reason)
        if location is None:
            return get_reason_notice(reason)

        if click := build_click(scope, headers, target.link_id, runtime.hash_key):
            runtime.click_buffer.add_click(click)
        redirect_count.inc()
        # Starlette's RedirectResponse would percent-encode `location` again.
        response_headers = [(b"location", location), NO_STORE_HEADER, EMPTY_BODY_HEADER]
        await send({"type": "http.response.start", "status": 302, "headers": response_headers})
        await send({"type": "http.response.body"})
        return None


@lru_cache(maxsize=4096)
def parse_domain(host_header: bytes, service_hosts: frozenset[str]) -> str:
    """Return the `Link.domain` that a Host header selects.

    A host that no member can verify, such as localhost or an address, is the default domain.
    An unknown name is not, because its printed slugs would then open other members' links.
    """
    hostname = normalize_hostname(host_header.decode("latin-1").partition(":")[0])
    if hostname is None or is_ip_address(hostname) or hostname in service_hosts:
        return DEFAULT_DOMAIN
    return hostname
