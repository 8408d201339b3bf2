"""A link as its owner sees it."""

from datetime import timedelta

from sqlalchemy import bindparam
from sqlmodel import Session, and_, col, select

from atajo.core.settings import Settings
from atajo.features.links.availability import CURRENT_TIME, UNAVAILABLE_REASON, UnavailableReason
from atajo.features.links.schemas import LinkResponse, LinkStatus
from atajo.features.links.short_urls import build_short_url, get_display_domain
from atajo.models.link import Link, LinkCounter
from atajo.models.preview import PreviewRequest

# The app polls while this is true, so it covers only a first attempt that is due or running.
# A scalar subquery runs per returned row; EXISTS would let PostgreSQL hash the whole queue.
IS_PREVIEW_PENDING = (
    select(
        and_(
            col(PreviewRequest.attempt_count) <= 1,
            col(PreviewRequest.next_attempt_at) <= CURRENT_TIME + timedelta(minutes=1),
        )
    )
    .where(PreviewRequest.link_id == Link.id)
    .scalar_subquery()
)
SELECT_LINK_VIEWS = select(
    Link, col(LinkCounter.click_count), UNAVAILABLE_REASON, IS_PREVIEW_PENDING
).join(LinkCounter)
SELECT_LINK_VIEW = SELECT_LINK_VIEWS.where(col(Link.id) == bindparam("link_id"))

LinkView = tuple[Link, int, str | None, bool | None]


def get_link_response(session: Session, settings: Settings, link_id: int) -> LinkResponse:
    view = session.exec(SELECT_LINK_VIEW, params={"link_id": link_id}).one()
    return build_link_response(settings, view)


def build_link_response(settings: Settings, view: LinkView) -> LinkResponse:
    link, click_count, reason, is_preview_pending = view
    return LinkResponse(
        id=link.id,
        owner_id=link.owner_id,
        domain=get_display_domain(settings, link.domain),
        slug=link.slug,
        short_url=build_short_url(settings, link.domain, link.slug),
        long_url=link.long_url,
        title=link.title,
        is_custom_title=link.is_custom_title,
        preview_image_url=build_thumbnail_url(settings, link),
        is_preview_pending=bool(is_preview_pending),
        is_public=link.published_at is not None,
        is_custom_slug=link.is_custom_slug,
        clicks=click_count,
        status=get_link_status(reason),
        unavailable_reason=UnavailableReason(reason) if reason else None,
        is_paused=link.paused_at is not None,
        expires_at=link.expires_at,
        fallback_url=link.fallback_url,
        tags=link.tags,
        is_broken=link.broken_at is not None,
        created_at=link.created_at,
        updated_at=link.updated_at,
    )


def build_thumbnail_url(settings: Settings, link: Link) -> str | None:
    if link.thumbnail_key is None:
        return None
    return f"{settings.short_base_url}/app/thumbnails/{link.thumbnail_key}"


def get_link_status(reason: str | None) -> LinkStatus:
    if reason is None:
        return LinkStatus.ACTIVE
    return LinkStatus.DELETED if reason == UnavailableReason.DELETED else LinkStatus.DISABLED
