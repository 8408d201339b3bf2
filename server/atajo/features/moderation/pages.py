"""The page on which any visitor reports a short link."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from atajo.core.errors import AppError, InvalidInputError, NotFoundError, RateLimitedError
from atajo.core.i18n import Locale
from atajo.core.pages import render_form, render_notice
from atajo.dependencies import ClientNetwork, RequestLocale, SessionDep, SettingsDep
from atajo.features.moderation import reports
from atajo.features.moderation.enforcement import get_link_by_short_url
from atajo.features.moderation.schemas import MAX_COMMENT_LENGTH, ReportCreate
from atajo.models.moderation import ReportReason

router = APIRouter(prefix="/report")


@router.get("")
async def show_report_form(locale: RequestLocale, url: str = "") -> HTMLResponse:
    return render_report_form(locale, url, ReportCreate(reason=ReportReason.PHISHING))


@router.post("")
def report_link(
    locale: RequestLocale,
    session: SessionDep,
    settings: SettingsDep,
    network: ClientNetwork,
    url: Annotated[str, Form()] = "",
    reason: Annotated[ReportReason, Form()] = ReportReason.OTHER,
    # A browser counts a line break as one character and sends it as two.
    comment: Annotated[str, Form(max_length=2 * MAX_COMMENT_LENGTH)] = "",
) -> HTMLResponse:
    comment = comment.replace("\r\n", "\n").replace("\0", "")
    request = ReportCreate(reason=reason, comment=comment[:MAX_COMMENT_LENGTH])
    try:
        reports.enforce_report_limit(session, settings, network)
        link = get_link_by_short_url(session, url)
    except RateLimitedError as error:
        return render_report_form(locale, url, request, error)
    except (InvalidInputError, NotFoundError) as error:
        link_error = InvalidInputError("link_not_found", error.message)
        return render_report_form(locale, url, request, link_error)
    reports.report_link(session, settings, None, link, request)
    return render_notice(locale, "reported")


def render_report_form(
    locale: Locale, url: str, request: ReportCreate, error: AppError | None = None
) -> HTMLResponse:
    return render_form(
        "pages/report.html",
        locale,
        error,
        url=url,
        reason=request.reason,
        comment=request.comment,
        reasons=list(ReportReason),
        max_comment_length=MAX_COMMENT_LENGTH,
    )
