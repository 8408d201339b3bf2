"""Fetches a member's URL without letting it reach a private network or exhaust the worker."""

import asyncio
import ipaddress
import zlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Protocol

import httpx

from atajo.adapters.dns import DnsResolver, DnsUnavailableError, resolve_addresses
from atajo.core.hostnames import is_ip_address

FETCH_TIMEOUT_SECONDS = 8.0
MAX_REDIRECT_COUNT = 5
REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; AtajoBot/1.0; link preview)",
    "Accept": "text/html,image/*;q=0.9,*/*;q=0.8",
    "Accept-Encoding": "gzip",
}
GLOBAL_UNICAST_IPV6 = ipaddress.ip_network("2000::/3")
# Cloud platforms serve instance metadata in these, and `is_global` accepts them.
PLATFORM_NETWORKS = [ipaddress.ip_network("192.0.0.0/24"), ipaddress.ip_network("168.63.129.16/32")]
GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16

get_ssl_context = cache(httpx.create_ssl_context)


class FetchError(Exception):
    """No response was read: the URL was refused, or the request failed or timed out."""


class UnknownHostError(FetchError):
    """DNS answered that the host has no address."""


@dataclass(frozen=True)
class FetchedPage:
    # The URL that answered, after any redirects.
    url: str
    status_code: int
    media_type: str
    charset: str | None
    # The first `max_bytes` of the decompressed body.
    content: bytes


class PageFetcher(Protocol):
    def fetch(self, url: str, max_bytes: int) -> FetchedPage: ...


def create_http_transport() -> httpx.AsyncBaseTransport:
    return httpx.AsyncHTTPTransport(verify=get_ssl_context())


@dataclass(frozen=True)
class GuardedPageFetcher:
    resolver: DnsResolver
    create_transport: Callable[[], httpx.AsyncBaseTransport] = create_http_transport
    timeout_seconds: float = FETCH_TIMEOUT_SECONDS

    def fetch(self, url: str, max_bytes: int) -> FetchedPage:
        """Runs an event loop: httpx's own timeouts restart with every byte that arrives."""
        try:
            coroutine = self.follow_redirects(httpx.URL(url), max_bytes)
            return asyncio.run(asyncio.wait_for(coroutine, self.timeout_seconds))
        except (
            httpx.HTTPError,
            httpx.InvalidURL,
            DnsUnavailableError,
            OSError,
            ValueError,
            zlib.error,
        ) as error:
            raise FetchError(f"The request failed with {type(error).__name__}.") from error

    async def follow_redirects(self, url: httpx.URL, max_bytes: int) -> FetchedPage:
        for _ in range(1 + MAX_REDIRECT_COUNT):
            request = await asyncio.to_thread(self.build_pinned_request, url)
            # A new transport per request, because a pool would share connections between hosts.
            async with self.create_transport() as transport:
                response = await transport.handle_async_request(request)
                if not response.has_redirect_location:
                    media_type = response.headers.get("content-type", "").partition(";")[0]
                    return FetchedPage(
                        str(url),
                        response.status_code,
                        media_type.strip().lower(),
                        response.charset_encoding,
                        await read_body(response, max_bytes),
                    )
            url = url.join(response.headers["location"])
        raise FetchError(f"More than {MAX_REDIRECT_COUNT} redirects.")

    def build_pinned_request(self, url: httpx.URL) -> httpx.Request:
        """Address the request to the checked IP address, so that no second look-up can differ."""
        if url.scheme not in ("http", "https") or not url.raw_host:
            raise FetchError(f"Expected an http or https URL, got scheme {url.scheme!r}.")
        hostname = url.raw_host.decode().removesuffix(".")
        addresses = (
            [hostname] if is_ip_address(hostname) else resolve_addresses(self.resolver, hostname)
        )
        if not addresses:
            raise UnknownHostError(f"{hostname} has no address.")
        if not all(map(is_public_address, addresses)):
            raise FetchError(f"{hostname} has an address that is not public.")
        return httpx.Request(
            "GET",
            url.copy_with(host=addresses[0], userinfo=b""),
            headers={**REQUEST_HEADERS, "Host": url.netloc.decode()},
            extensions={"sni_hostname": hostname},
        )


def is_public_address(text: str) -> bool:
    address = ipaddress.ip_address(text)
    if isinstance(address, ipaddress.IPv6Address):
        # Mapped, NAT64, 6to4 and Teredo addresses can embed a private IPv4 address.
        is_native = address in GLOBAL_UNICAST_IPV6 and not (address.sixtofour or address.teredo)
        return is_native and address.is_global
    is_platform_address = any(address in network for network in PLATFORM_NETWORKS)
    return address.is_global and not address.is_multicast and not is_platform_address


async def read_body(response: httpx.Response, max_bytes: int) -> bytes:
    """Decompresses here, because httpx puts no limit on what one chunk expands to."""
    is_gzip = response.headers.get("content-encoding", "").lower() == "gzip"
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += decompressor.decompress(chunk, max_bytes + 1 - len(body)) if is_gzip else chunk
        if len(body) >= max_bytes or decompressor.eof:
            break
    return bytes(body[:max_bytes])
