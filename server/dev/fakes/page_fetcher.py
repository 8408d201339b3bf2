import zlib
from html import escape
from urllib.parse import quote, unquote, urlsplit

from atajo.adapters.page_fetcher import FetchedPage, FetchError
from dev.seed.images import draw_landscape

IMAGE_PATH_PREFIX = "/images/"


class FakePageFetcher:
    """Serves `responses`. Any other URL is a page titled after its last path segment."""

    def __init__(self) -> None:
        self.responses: dict[str, FetchedPage | FetchError] = {}
        self.requested_urls: list[str] = []

    def fetch(self, url: str, max_bytes: int) -> FetchedPage:
        self.requested_urls.append(url)
        response = self.responses.get(url) or build_default_response(url)
        if isinstance(response, FetchError):
            raise response
        return response


def build_default_response(url: str) -> FetchedPage:
    path = urlsplit(url).path
    if path.startswith(IMAGE_PATH_PREFIX):
        return FetchedPage(url, 200, "image/png", None, draw_landscape(zlib.crc32(url.encode())))
    segment = unquote(path.rstrip("/").rpartition("/")[2])
    html = (
        f"<title>{escape(segment.replace('-', ' ').capitalize())}</title>"
        f'<meta property="og:image" content="{IMAGE_PATH_PREFIX}{quote(segment)}.png">'
    )
    return FetchedPage(url, 200, "text/html", "utf-8", html.encode())
