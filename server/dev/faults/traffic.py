"""Steady visits to one link, each from a new address, so that each redirect is one click."""

import time
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager, suppress
from http.client import HTTPConnection, HTTPException
from ipaddress import IPv6Address
from itertools import count
from threading import Event
from urllib.parse import urlsplit

USER_AGENT = "Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0"
CONNECTIONS_PER_SERVER = 4
REQUEST_TIMEOUT_SECONDS = 30

address_numbers = count(int(IPv6Address("2001:db8::")))


def build_visitor_headers() -> dict[str, str]:
    return {"User-Agent": USER_AGENT, "X-Forwarded-For": str(IPv6Address(next(address_numbers)))}


class Traffic:
    def __init__(self) -> None:
        self.statuses: list[int] = []
        self.stop_event = Event()

    def send_visits(self, short_url: str, interval_seconds: float) -> None:
        """Visit until stopped, or until the server ends the connection."""
        url = urlsplit(short_url)
        connection = HTTPConnection(url.netloc, timeout=REQUEST_TIMEOUT_SECONDS)
        next_time = time.monotonic()
        with closing(connection), suppress(ConnectionError, HTTPException):
            while not self.stop_event.wait(next_time - time.monotonic()):
                next_time += interval_seconds
                connection.request("GET", url.path, headers=build_visitor_headers())
                response = connection.getresponse()
                self.statuses.append(response.status)
                response.read()


@contextmanager
def run_traffic(short_urls: Sequence[str], visits_per_second: int = 1000) -> Iterator[Traffic]:
    """Spread the visits evenly over `short_urls` until the block ends."""
    traffic = Traffic()
    urls = list(short_urls) * CONNECTIONS_PER_SERVER
    interval_seconds = len(urls) / visits_per_second
    with ThreadPoolExecutor(len(urls)) as executor:
        futures = [executor.submit(traffic.send_visits, url, interval_seconds) for url in urls]
        try:
            yield traffic
        finally:
            traffic.stop_event.set()
    for future in futures:
        future.result()
