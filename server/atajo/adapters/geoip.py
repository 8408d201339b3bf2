"""Downloads DB-IP City Lite."""

from collections.abc import Iterator
from datetime import timedelta
from typing import Protocol

import httpx

from atajo.core.clock import get_current_time
from atajo.core.errors import UnavailableError

DOWNLOAD_URL = "https://download.db-ip.com/free/dbip-city-lite-{month:%Y-%m}.csv.gz"


class GeoipSource(Protocol):
    def download(self) -> Iterator[bytes]:
        """Yield the chunks of the current gzip file."""


class DbIpSource:
    def __init__(self, http_client: httpx.Client) -> None:
        self.http_client = http_client

    def download(self) -> Iterator[bytes]:
        """A month's file may appear late; until then the previous one is current."""
        this_month = get_current_time().date().replace(day=1)
        try:
            for month in (this_month, this_month - timedelta(days=1)):
                url = DOWNLOAD_URL.format(month=month)
                with self.http_client.stream("GET", url, follow_redirects=True) as response:
                    if response.status_code != httpx.codes.NOT_FOUND:
                        yield from response.raise_for_status().iter_raw()
                        return
        except httpx.HTTPError as error:
            raise UnavailableError("geoip_download_failed", f"{url} failed: {error}") from error
        raise UnavailableError("geoip_download_failed", f"{url} does not exist.")
