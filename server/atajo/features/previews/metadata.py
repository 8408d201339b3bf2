"""Reads the title and the image candidates of an HTML page."""

import re
from dataclasses import dataclass
from urllib.parse import urljoin

from bs4 import BeautifulSoup, Tag

from atajo.adapters.page_fetcher import FetchedPage
from atajo.features.links.labels import normalize_title

# CSS selectors, best first. Sites write each Open Graph name in either attribute.
TITLE_SELECTORS = [
    'meta[property="og:title"], meta[name="og:title"]',
    'meta[property="twitter:title"], meta[name="twitter:title"]',
]
IMAGE_SELECTORS = [
    'meta[property="og:image"], meta[name="og:image"]',
    'meta[property="twitter:image"], meta[name="twitter:image"]',
]
# Pillow cannot read SVG.
ICON_SELECTOR = 'link[href]:is([rel~="icon" i], [rel~="apple-touch-icon" i]):not([href*=".svg"])'
MAX_ICON_COUNT = 2
ICON_WIDTH_PATTERN = re.compile(r"(\d{1,4})x\d", re.IGNORECASE)
APPLE_TOUCH_ICON_WIDTH = 180


@dataclass(frozen=True)
class PageMetadata:
    title: str | None
    # The preview images, then the site's icons.
    image_urls: list[str]


def parse_metadata(page: FetchedPage) -> PageMetadata:
    document = BeautifulSoup(page.content, "lxml", from_encoding=page.charset)
    return PageMetadata(find_title(document), find_image_urls(document, page.url))


def build_favicon_url(page_url: str) -> str:
    return urljoin(page_url, "/favicon.ico")


def find_title(document: BeautifulSoup) -> str | None:
    titles = read_meta_contents(document, TITLE_SELECTORS)
    if title_element := document.select_one("title:not(svg title)"):
        titles.append(title_element.get_text())
    return next(filter(None, map(normalize_title, titles)), None)


def find_image_urls(document: BeautifulSoup, page_url: str) -> list[str]:
    base = document.select_one("base[href]")
    base_url = (base and resolve_url(page_url, str(base["href"]))) or page_url
    icons = sorted(document.select(ICON_SELECTOR), key=get_icon_width, reverse=True)
    references = [
        *read_meta_contents(document, IMAGE_SELECTORS),
        *(str(icon["href"]) for icon in icons[:MAX_ICON_COUNT]),
    ]
    urls = filter(None, (resolve_url(base_url, reference) for reference in references))
    return list(dict.fromkeys([*urls, build_favicon_url(page_url)]))


def read_meta_contents(document: BeautifulSoup, selectors: list[str]) -> list[str]:
    elements = filter(None, map(document.select_one, selectors))
    return [str(element["content"]) for element in elements if element.get("content")]


def get_icon_width(icon: Tag) -> int:
    if match := ICON_WIDTH_PATTERN.match(str(icon.get("sizes", ""))):
        return int(match[1])
    return APPLE_TOUCH_ICON_WIDTH if "apple-touch-icon" in icon["rel"] else 0


def resolve_url(base_url: str, reference: str) -> str | None:
    try:
        return urljoin(base_url, reference.strip())
    except ValueError:
        return None
