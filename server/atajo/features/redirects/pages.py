"""The pages that answer a request that is not redirected."""

from typing import NamedTuple

from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response

from atajo.core.pages import get_request_locale, render_notice
from atajo.features.links.availability import UnavailableReason

# Link previewers follow this file too, so short links stay allowed.
ROBOTS_TEXT = "User-agent: *\nDisallow: /api/\nDisallow: /app/thumbnails/\n"


class Notice(NamedTuple):
    catalog_name: str
    status_code: int


HOME_NOTICE = Notice("home", 200)
NOT_FOUND_NOTICE = Notice("not_found", 404)
OUTAGE_NOTICE = Notice("unavailable", 503)
# A visitor is not told which kind of moderation applies.
DISABLED_NOTICE = Notice("disabled", 410)
REASON_NOTICES: dict[str | None, Notice] = {
    UnavailableReason.DELETED: Notice("deleted", 410),
    UnavailableReason.OWNER_DELETED: Notice("deleted", 410),
    UnavailableReason.EXPIRED: Notice("expired", 410),
    # 410 would tell crawlers that the link is not coming back.
    UnavailableReason.PAUSED: Notice("paused", 404),
}


def get_reason_notice(reason: str | None) -> Notice:
    return REASON_NOTICES.get(reason, DISABLED_NOTICE)


async def render_visitor_page(request: Request, notice: Notice) -> Response:
    """`notice` applies to every path except the two that are not short links."""
    if request.scope["path"] == "/robots.txt":
        return PlainTextResponse(ROBOTS_TEXT)
    if request.scope["path"] == "/":
        notice = HOME_NOTICE
    return render_notice(await get_request_locale(request), *notice)
