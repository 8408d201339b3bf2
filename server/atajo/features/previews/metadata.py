from dataclasses import dataclass
from urllib.parse import urljoin

from bs4 import BeautifulSoup

from atajo.adapters.page_fetcher import FetchedPage
from atajo.features.links.labels import normalize_title

# (CSS selector, attribute), best first
TITLE_SOURCES = [
    ('meta[property="og:title"]', "content"),
    ('meta[name="twitter:title"]', "content"),
]
IMAGE_SOURCES = [
    ('meta[property="og:image"], meta[name="og:image"]', "content"),
    ('meta[name="twitter:image"]', "content"),
    ('link[rel~="apple-touch-icon" i]', "href"),
    ('link[rel~="icon" i]:not([href*=".svg"])', "href"),
]


@dataclass(frozen=True)
class PageMetadata:
    title: str | None
    # The preview image, then the site's icons.
    image_urls: list[str]


def parse_metadata(page: FetchedPage) -> PageMetadata:
    document = BeautifulSoup(page.content, "lxml", from_encoding=page.charset)
    titles = read_attributes(document, TITLE_SOURCES)
    if title_element := document.select_one("title:not(svg title)"):
        titles.append(title_element.get_text())
    base_urls = resolve_urls(page.url, read_attributes(document, [("base", "href")]))
    image_urls = [
        *resolve_urls(next(iter(base_urls), page.url), read_attributes(document, IMAGE_SOURCES)),
        urljoin(page.url, "/favicon.ico"),
    ]
    title = next(filter(None, map(normalize_title, titles)), None)
    return PageMetadata(title, list(dict.fromkeys(image_urls)))


def read_attributes(document: BeautifulSoup, sources: list[tuple[str, str]]) -> list[str]:
    return [
        str(element[attribute]).strip()
        for selector, attribute in sources
        if (element := document.select_one(selector)) and element.get(attribute)
    ]


def resolve_urls(base_url: str, references: list[str]) -> list[str]:
    urls = []
    for reference in references:
        try:
            urls.append(urljoin(base_url, reference))
        except ValueError:
            continue
    return urls
