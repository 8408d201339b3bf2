from atajo.core.settings import Settings


class PageFetcher:
    pass


def create_page_fetcher(settings: Settings) -> PageFetcher:
    return PageFetcher()
