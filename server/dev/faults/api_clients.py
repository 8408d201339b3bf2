"""Many simultaneous API clients.

They use `http.client`: a shared httpx pool of this size starves the database proxy's threads.
"""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from http.client import HTTPConnection
from typing import NamedTuple

import httpx

from dev.faults.traffic import REQUEST_TIMEOUT_SECONDS

API_CLIENT_COUNT = 256


class Reply(NamedTuple):
    status: int
    seconds: float


def list_links(api: httpx.Client) -> Reply:
    """Send `GET /api/links` on a new connection, with the address and token of `api`."""
    start_time = time.perf_counter()
    connection = HTTPConnection(api.base_url.netloc.decode(), timeout=REQUEST_TIMEOUT_SECONDS)
    with closing(connection):
        headers = {"Authorization": api.headers["Authorization"]}
        connection.request("GET", "/api/links", headers=headers)
        response = connection.getresponse()
        response.read()
    return Reply(response.status, time.perf_counter() - start_time)


def list_links_concurrently(api: httpx.Client, requests_per_client: int) -> list[Reply]:
    with ThreadPoolExecutor(API_CLIENT_COUNT) as executor:
        return list(executor.map(list_links, [api] * API_CLIENT_COUNT * requests_per_client))
