"""Builds the `LinkResponse` of a link."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, false, func
from sqlmodel import Session, and_, col, select
from sqlmodel.sql.expression import Select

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
# Plain columns load several times faster than `Link` objects. Those that need no conversion have
# the names of `LinkResponse` fields.
SELECT_LINK_VIEWS: Select[Any] = Select(
    col(Link.id),
    col(Link.owner_id),
    col(Link.domain),
    col(Link.slug),
    col(Link.long_url),
    col(Link.title),
    col(Link.is_custom_title),
    col(Link.thumbnail_key),
    func.coalesce(IS_PREVIEW_PENDING, false()).label("is_preview_pending"),
    col(Link.published_at).is_not(None).label("is_public"),
    col(Link.is_custom_slug),
    col(LinkCounter.click_count).label("clicks"),
    UNAVAILABLE_REASON.label("unavailable_reason"),
    col(Link.paused_at).is_not(None).label("is_paused"),
    col(Link.expires_at),
    col(Link.fallback_url),
    col(Link.tags),
    col(Link.broken_at).is_not(None).label("is_broken"),
    col(Link.created_at),
    col(Link.updated_at),
).join_from(Link, LinkCounter)
SELECT_LINK_VIEW = SELECT_LINK_VIEWS.where(col(Link.id) == bindparam("link_id")).execution_options(
    prepare=True
)


def get_link_response(session: Session, settings: Settings, link_id: int) -> LinkResponse:
    view = session.exec(SELECT_LINK_VIEW, params={"link_id": link_id}).one()
    return build_link_response(settings, view)


def build_link_response(settings: Settings, view: Row[Any]) -> LinkResponse:
    fields = build_response_fields(settings, view)
    return LinkResponse(**fields, status=get_link_status(fields["unavailable_reason"]))


def build_response_fields(settings: Settings, row: Row[Any]) -> dict[str, Any]:
    """Return the columns of `row`, with `domain`, `slug` and `thumbnail_key` made into URLs."""
    fields = dict(zip(row._fields, row, strict=True))
    domain, thumbnail_key = fields["domain"], fields.pop("thumbnail_key")
    thumbnail_url = f"{settings.short_base_url}/app/thumbnails/{thumbnail_key}"
    return fields | {
        "domain": get_display_domain(settings, domain),
        "short_url": build_short_url(settings, domain, fields["slug"]),
        "preview_image_url": thumbnail_url if thumbnail_key else None,
    }


def get_link_status(reason: str | None) -> LinkStatus:
    if reason is None:
        return LinkStatus.ACTIVE
    return LinkStatus.DELETED if reason == UnavailableReason.DELETED else LinkStatus.DISABLED
