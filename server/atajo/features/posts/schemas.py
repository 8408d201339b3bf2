from atajo.core.pagination import Page
from atajo.core.schemas import ApiModel, Timestamp


class PostResponse(ApiModel):
    """A public link. It holds no statistics and nothing about its owner but the username."""

    id: int
    username: str
    domain: str
    slug: str
    short_url: str
    long_url: str
    title: str | None
    preview_image_url: str | None
    published_at: Timestamp


class ProfileResponse(Page[PostResponse]):
    username: str
    # A blocked user's profile lists no posts.
    is_blocked: bool
