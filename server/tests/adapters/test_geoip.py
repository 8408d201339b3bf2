from datetime import UTC, datetime

import httpx
import pytest
import time_machine

from atajo.adapters.geoip import DbIpSource
from atajo.core.errors import UnavailableError

JANUARY_URL = "https://download.db-ip.com/free/dbip-city-lite-2027-01.csv.gz"
DECEMBER_URL = "https://download.db-ip.com/free/dbip-city-lite-2026-12.csv.gz"


@time_machine.travel(datetime(2027, 1, 2, tzinfo=UTC))
def download_file(handle_request):
    source = DbIpSource(httpx.Client(transport=httpx.MockTransport(handle_request)))
    return b"".join(source.download())


def serve_files(files):
    def handle_request(request):
        content = files.get(str(request.url))
        return httpx.Response(200, content=iter([content])) if content else httpx.Response(404)

    return handle_request


def test_download_prefers_the_current_month():
    assert download_file(serve_files({JANUARY_URL: b"new", DECEMBER_URL: b"old"})) == b"new"


def test_download_uses_the_previous_month_while_the_current_is_late():
    assert download_file(serve_files({DECEMBER_URL: b"old"})) == b"old"


def test_download_fails_when_neither_month_is_published():
    with pytest.raises(UnavailableError, match="does not exist"):
        download_file(serve_files({}))


def test_download_fails_on_server_error():
    with pytest.raises(UnavailableError, match="503"):
        download_file(lambda _: httpx.Response(503))


def test_download_fails_on_timeout():
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(UnavailableError, match="timed out"):
        download_file(raise_timeout)
