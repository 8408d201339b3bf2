from html import escape
from urllib.parse import unquote, urlsplit

from atajo.adapters.page_fetcher import FetchedPage, FetchError


class FakePageFetcher:
    """Serves `responses`. Any other URL is a page titled after its last path segment."""

    def __init__(self) -> None:
        self.responses: dict[str, FetchedPage | FetchError] = {}
        self.requested_urls: list[str] = []

    def fetch(self, url: str, max_bytes: int) -> FetchedPage:
        self.requested_urls.append(url)
        response = self.responses.get(url) or build_default_page(url)
        if isinstance(response, FetchError):
            raise response
        return response


def build_default_page(url: str) -> FetchedPage:
    segment = unquote(urlsplit(url).path.rstrip("/").rpartition("/")[2])
    html = f"<title>{escape(segment.replace('-', ' ').capitalize())}</title>"
    return FetchedPage(url, 200, "text/html", "utf-8", html.encode())
