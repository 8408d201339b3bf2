import secrets
from dataclasses import dataclass

import httpx
from sqlmodel import Session, col, select

from atajo.adapters.page_fetcher import FetchError, PageFetcher
from atajo.core.errors import NotFoundError
from atajo.features.previews.metadata import build_favicon_url, parse_metadata
from atajo.features.previews.thumbnails import create_thumbnail
from atajo.models.link import Link
from atajo.models.preview import Thumbnail

MAX_PAGE_BYTES = 1024 * 1024
MAX_IMAGE_BYTES = 5 * 1024 * 1024
HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")


@dataclass(frozen=True)
class Preview:
    title: str | None = None
    thumbnail: bytes | None = None


def fetch_preview(fetcher: PageFetcher, url: str) -> Preview:
    """Raises FetchError for a failure that a retry may overcome."""
    page = fetcher.fetch(url, MAX_PAGE_BYTES)
    is_rate_limited = page.status_code == httpx.codes.TOO_MANY_REQUESTS
    if is_rate_limited or httpx.codes.is_server_error(page.status_code):
        raise FetchError(f"The destination answered {page.status_code}.")
    if not httpx.codes.is_success(page.status_code):
        return Preview()
    if page.media_type in HTML_MEDIA_TYPES:
        metadata = parse_metadata(page)
        return Preview(metadata.title, fetch_first_thumbnail(fetcher, metadata.image_urls))
    image_urls = [page.url] if page.media_type.startswith("image/") else []
    image_urls.append(build_favicon_url(page.url))
    return Preview(thumbnail=fetch_first_thumbnail(fetcher, image_urls))


def fetch_first_thumbnail(fetcher: PageFetcher, image_urls: list[str]) -> bytes | None:
    for image_url in image_urls:
        try:
            image = fetcher.fetch(image_url, MAX_IMAGE_BYTES)
        except FetchError:
            continue
        if image.status_code == httpx.codes.OK and (thumbnail := create_thumbnail(image.content)):
            return thumbnail
    return None


def apply_preview(session: Session, link: Link, preview: Preview) -> None:
    if not link.is_custom_title:
        link.title = preview.title
    if preview.thumbnail:
        link.thumbnail_key = secrets.token_urlsafe(18)
        session.merge(Thumbnail(link_id=link.id, key=link.thumbnail_key, content=preview.thumbnail))


def get_thumbnail_content(session: Session, key: str) -> bytes:
    content = session.exec(
        select(Thumbnail.content)
        .join(Link)
        .where(Thumbnail.key == key, Link.thumbnail_key == key, col(Link.deleted_at).is_(None))
    ).first()
    if content is None:
        raise NotFoundError("thumbnail_not_found", "No thumbnail has this key.")
    return content
