from atajo.adapters.page_fetcher import PageFetcher
from atajo.core.settings import Settings


def create_fake_page_fetcher(settings: Settings) -> PageFetcher:
    return PageFetcher()
