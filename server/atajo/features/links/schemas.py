from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from atajo.core.hostnames import MAX_HOSTNAME_LENGTH
from atajo.core.schemas import ApiModel, RequestModel, Timestamp
from atajo.features.links.availability import UnavailableReason
from atajo.features.links.labels import MAX_TITLE_LENGTH

Title = Annotated[str, Field(max_length=MAX_TITLE_LENGTH)]


class LinkStatus(StrEnum):
    ACTIVE = "active"
    DISABLED = "disabled"
    DELETED = "deleted"


class LinkSort(StrEnum):
    NEWEST = "newest"
    CLICKS = "clicks"


class LinkCreate(RequestModel):
    long_url: str
    slug: str | None = None
    domain: Annotated[str, Field(max_length=MAX_HOSTNAME_LENGTH)] | None = None
    is_public: bool = False
    title: Title | None = None
    tags: list[str] = Field(default_factory=list)
    expires_at: Timestamp | None = None
    fallback_url: str | None = None


class LinkUpdate(RequestModel):
    """An omitted field is unchanged. Null clears `title`, `expiresAt` and `fallbackUrl`."""

    # A link's slug and domain never change, so a request that names them is an error.
    model_config = RequestModel.model_config | {"extra": "forbid"}

    long_url: str | None = None
    title: Title | None = None
    tags: list[str] | None = None
    is_public: bool | None = None
    is_paused: bool | None = None
    expires_at: Timestamp | None = None
    fallback_url: str | None = None


class LinkResponse(ApiModel):
    id: int
    owner_id: UUID | None
    domain: str
    slug: str
    short_url: str
    long_url: str
    title: str | None
    is_custom_title: bool
    preview_image_url: str | None
    is_preview_pending: bool
    is_public: bool
    is_custom_slug: bool
    clicks: int
    status: LinkStatus
    unavailable_reason: UnavailableReason | None
    is_paused: bool
    expires_at: Timestamp | None
    fallback_url: str | None
    tags: list[str]
    is_broken: bool
    created_at: Timestamp
    updated_at: Timestamp


class LinkLookupRequest(RequestModel):
    url: str


class LinkLookupResponse(ApiModel):
    """`link` is the member's link with that short URL, or else with that destination."""

    is_short_url: bool
    # Also true after the link is deleted, so that the app never shortens it again by itself.
    has_been_shortened: bool
    link: LinkResponse | None


class TagResponse(ApiModel):
    name: str
    link_count: int
