"""The resolver and the transport are fakes, so no test here opens a socket."""

import asyncio
import gzip
import itertools
import tracemalloc

import httpx
import pytest

from atajo.adapters.page_fetcher import (
    MAX_REDIRECT_COUNT,
    FetchError,
    GuardedPageFetcher,
    UnknownHostError,
    is_public_address,
)
from dev.fakes.dns import FakeDnsResolver

PUBLIC_ADDRESS = "93.184.216.34"
PAGE_URL = "https://shop.example/menu"
MAX_BYTES = 1024


class FakeTransport(httpx.AsyncBaseTransport):
    """Answers with `responses` in order. When none is left, it never answers."""

    def __init__(self):
        self.responses = []
        self.requests = []

    async def handle_async_request(self, request):
        self.requests.append(request)
        if not self.responses:
            await asyncio.Event().wait()
        response = self.responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response


def create_response(chunks=(), status_code=200, headers=None):
    async def stream_chunks():
        for chunk in chunks:
            await asyncio.sleep(0)
            yield chunk

    return httpx.Response(status_code, headers=headers, content=stream_chunks())


def create_redirect(location):
    return create_response(status_code=302, headers={"Location": location})


@pytest.fixture
def resolver():
    resolver = FakeDnsResolver()
    resolver.records["shop.example", "A"] = [PUBLIC_ADDRESS]
    resolver.records["intranet.example", "A"] = ["10.0.0.5"]
    return resolver


@pytest.fixture
def transport():
    return FakeTransport()


@pytest.fixture
def fetcher(resolver, transport):
    return GuardedPageFetcher(resolver, lambda: transport)


def test_fetch_returns_media_type_charset_and_body(fetcher, transport):
    headers = {"Content-Type": "Text/HTML; charset=Shift_JIS"}
    transport.responses = [create_response([b"<html>", b"</html>"], headers=headers)]

    page = fetcher.fetch(PAGE_URL, MAX_BYTES)

    assert page.media_type == "text/html"
    assert page.charset == "shift_jis"
    assert page.content == b"<html></html>"


def test_fetch_connects_to_checked_address_under_original_hostname(fetcher, transport):
    transport.responses = [create_response()]

    fetcher.fetch("https://shop.example:8443/menu?day=1", MAX_BYTES)

    [request] = transport.requests
    assert request.url == f"https://{PUBLIC_ADDRESS}:8443/menu?day=1"
    assert request.headers["Host"] == "shop.example:8443"
    assert request.extensions["sni_hostname"] == "shop.example"


def test_fetch_connects_to_ipv6_only_host(fetcher, resolver, transport):
    resolver.records["modern.example", "AAAA"] = ["2606:2800:220:1::1"]
    transport.responses = [create_response()]

    fetcher.fetch("https://modern.example/", MAX_BYTES)

    assert transport.requests[0].url == "https://[2606:2800:220:1::1]/"


@pytest.mark.parametrize(
    "address",
    [
        *["127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "100.64.0.1"],
        *["169.254.1.1", "192.0.0.100", "224.0.0.1", "255.255.255.255"],
        *["::1", "::", "fe80::1", "fd00::1", "ff02::1"],
        *["::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::1"],
    ],
)
def test_is_public_address_rejects_special_address(address):
    assert not is_public_address(address)


@pytest.mark.parametrize(
    "url",
    [
        "https://intranet.example/",
        "http://10.0.0.5/",
        "http://[fd00::1]/",
        "http://10.5/",
        "http://167772165/",
        "ftp://shop.example/",
        "data:text/html,hello",
        "https://[broken/",
    ],
)
def test_fetch_refuses_url_without_request(fetcher, transport, url):
    with pytest.raises(FetchError):
        fetcher.fetch(url, MAX_BYTES)

    assert transport.requests == []


def test_fetch_refuses_host_with_one_private_address(fetcher, resolver):
    resolver.records["shop.example", "A"].append("10.0.0.5")

    with pytest.raises(FetchError, match="not public"):
        fetcher.fetch(PAGE_URL, MAX_BYTES)


def test_fetch_refuses_redirect_to_private_host(fetcher, transport):
    transport.responses = [create_redirect("https://intranet.example/")]

    with pytest.raises(FetchError, match="not public"):
        fetcher.fetch(PAGE_URL, MAX_BYTES)


def test_fetch_checks_same_host_again_after_redirect(fetcher, resolver, transport):
    answers = iter([[PUBLIC_ADDRESS], ["10.0.0.5"]])
    resolver.resolve = lambda hostname, record_type: next(answers)
    transport.responses = [create_redirect("/new-menu")]

    with pytest.raises(FetchError, match="not public"):
        fetcher.fetch(PAGE_URL, MAX_BYTES)


def test_fetch_resolves_relative_redirect_against_hostname(fetcher, transport):
    transport.responses = [create_redirect("/new-menu"), create_response()]

    assert fetcher.fetch(PAGE_URL, MAX_BYTES).url == "https://shop.example/new-menu"


def test_fetch_stops_redirect_loop(fetcher, transport):
    transport.responses = [create_redirect(PAGE_URL) for _ in range(MAX_REDIRECT_COUNT + 1)]

    with pytest.raises(FetchError, match="redirects"):
        fetcher.fetch(PAGE_URL, MAX_BYTES)


def test_fetch_reads_only_max_bytes_of_500_megabyte_body(fetcher, transport):
    chunks = iter([bytes(1_000_000)] * 500)
    transport.responses = [create_response(chunks)]

    page = fetcher.fetch(PAGE_URL, MAX_BYTES)

    assert len(page.content) == MAX_BYTES
    assert len(list(chunks)) == 499


def test_fetch_decompresses_gzip_across_chunks(fetcher, transport):
    body = gzip.compress(b"<title>Menu</title>")
    headers = {"Content-Encoding": "gzip"}
    transport.responses = [create_response([body[:15], body[15:]], headers=headers)]

    assert fetcher.fetch(PAGE_URL, MAX_BYTES).content == b"<title>Menu</title>"


def test_fetch_never_expands_gzip_past_max_bytes(fetcher, transport):
    body = gzip.compress(bytes(30_000_000))
    transport.responses = [create_response([body], headers={"Content-Encoding": "gzip"})]
    tracemalloc.start()

    fetcher.fetch(PAGE_URL, MAX_BYTES)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 10_000_000


@pytest.mark.parametrize(
    "responses", [[], [create_response(itertools.repeat(b""))]], ids=["no answer", "endless body"]
)
def test_fetch_times_out(resolver, transport, responses):
    transport.responses = responses
    fetcher = GuardedPageFetcher(resolver, lambda: transport, timeout_seconds=0.05)

    with pytest.raises(FetchError, match="TimeoutError"):
        fetcher.fetch(PAGE_URL, MAX_BYTES)


@pytest.mark.parametrize(
    "response",
    [
        httpx.ConnectError("Connection refused"),
        create_response([b"not gzip"], headers={"Content-Encoding": "gzip"}),
        create_redirect("https://shop.example:port/"),
    ],
    ids=["connection refused", "corrupt gzip", "invalid location"],
)
def test_fetch_converts_failure_to_fetch_error(fetcher, transport, response):
    transport.responses = [response]

    with pytest.raises(FetchError):
        fetcher.fetch(PAGE_URL, MAX_BYTES)


def test_fetch_reports_unknown_host(fetcher):
    with pytest.raises(UnknownHostError):
        fetcher.fetch("https://closed.example/", MAX_BYTES)


def test_fetch_does_not_report_dns_outage_as_unknown_host(fetcher, resolver):
    resolver.is_unavailable = True

    with pytest.raises(FetchError) as failure:
        fetcher.fetch(PAGE_URL, MAX_BYTES)

    assert failure.type is not UnknownHostError
