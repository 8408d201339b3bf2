import pytest

from atajo.adapters.page_fetcher import FetchedPage, FetchError
from atajo.features.previews.service import Preview, fetch_preview
from atajo.features.previews.thumbnails import create_thumbnail
from dev.fakes.page_fetcher import FakePageFetcher
from tests.features.previews.images import create_image

PAGE_URL = "https://shop.example/menu"
PHOTO_URL = "https://shop.example/photo.png"
FAVICON_URL = "https://shop.example/favicon.ico"
HTML = b'<title>Menu</title><meta property="og:image" content="photo.png">'
PHOTO = create_image(color="red")
ICON = create_image(color="blue", image_format="ICO")


def add_response(fetcher, url, media_type, content, status_code=200):
    fetcher.responses[url] = FetchedPage(url, status_code, media_type, None, content)


@pytest.fixture
def fetcher():
    fetcher = FakePageFetcher()
    add_response(fetcher, PAGE_URL, "text/html", HTML)
    add_response(fetcher, PHOTO_URL, "image/png", PHOTO)
    add_response(fetcher, FAVICON_URL, "image/x-icon", ICON)
    return fetcher


def test_fetch_preview_returns_title_and_image(fetcher):
    assert fetch_preview(fetcher, PAGE_URL) == Preview("Menu", create_thumbnail(PHOTO))


@pytest.mark.parametrize(
    "photo_response",
    [
        FetchError("Timeout"),
        FetchedPage(PHOTO_URL, 404, "image/png", None, PHOTO),
        FetchedPage(PHOTO_URL, 200, "image/png", None, b"corrupt"),
    ],
    ids=["timeout", "missing", "corrupt"],
)
def test_fetch_preview_falls_back_to_site_icon(fetcher, photo_response):
    fetcher.responses[PHOTO_URL] = photo_response

    assert fetch_preview(fetcher, PAGE_URL).thumbnail == create_thumbnail(ICON)


def test_fetch_preview_keeps_title_without_any_image(fetcher):
    fetcher.responses[PHOTO_URL] = fetcher.responses[FAVICON_URL] = FetchError("Timeout")

    assert fetch_preview(fetcher, PAGE_URL) == Preview("Menu", None)


def test_fetch_preview_uses_image_destination_as_thumbnail(fetcher):
    assert fetch_preview(fetcher, PHOTO_URL) == Preview(None, create_thumbnail(PHOTO))


def test_fetch_preview_reads_no_title_from_download(fetcher):
    add_response(fetcher, PAGE_URL, "application/zip", HTML)

    assert fetch_preview(fetcher, PAGE_URL) == Preview(None, create_thumbnail(ICON))


def test_fetch_preview_ignores_error_page(fetcher):
    add_response(fetcher, PAGE_URL, "text/html", b"<title>Access denied</title>", 403)

    assert fetch_preview(fetcher, PAGE_URL) == Preview()


@pytest.mark.parametrize("status_code", [429, 500, 503])
def test_fetch_preview_raises_for_temporary_status(fetcher, status_code):
    add_response(fetcher, PAGE_URL, "text/html", HTML, status_code)

    with pytest.raises(FetchError):
        fetch_preview(fetcher, PAGE_URL)
