from enum import Enum, auto

import httpx
from sqlmodel import Session

from atajo.adapters.page_fetcher import FetchError, PageFetcher, UnknownHostError
from atajo.core.clock import get_current_time
from atajo.core.settings import Settings
from atajo.features.links.short_urls import build_short_url
from atajo.features.mail.outbox import enqueue_member_mail
from atajo.models.link import Link
from atajo.models.preview import DestinationCheck
from atajo.models.user import User

BROKEN_FAILURE_COUNT = 2
MISSING_STATUS_CODES = (httpx.codes.NOT_FOUND, httpx.codes.GONE)


class CheckResult(Enum):
    WORKING = auto()
    MISSING = auto()
    # A timeout, or a refusal such as 403 or 429, says nothing about what visitors get.
    INCONCLUSIVE = auto()


def check_destination(fetcher: PageFetcher, url: str) -> CheckResult:
    try:
        status_code = fetcher.fetch(url, max_bytes=1).status_code
    except UnknownHostError:
        return CheckResult.MISSING
    except FetchError:
        return CheckResult.INCONCLUSIVE
    if status_code in MISSING_STATUS_CODES:
        return CheckResult.MISSING
    return CheckResult.WORKING if httpx.codes.is_success(status_code) else CheckResult.INCONCLUSIVE


def record_result(
    session: Session, settings: Settings, link: Link, check: DestinationCheck, result: CheckResult
) -> None:
    previous_failure_count = check.failure_count if check.checked_url == link.long_url else 0
    check.checked_url = link.long_url
    check.failure_count = previous_failure_count + 1 if result == CheckResult.MISSING else 0
    if result == CheckResult.WORKING:
        link.broken_at = None
    elif check.failure_count >= BROKEN_FAILURE_COUNT and link.broken_at is None:
        link.broken_at = get_current_time()
        short_url = build_short_url(settings, link.domain, link.slug)
        parameters = {"short_url": short_url, "long_url": link.long_url}
        enqueue_member_mail(
            session, session.get_one(User, link.owner_id), "link_broken", parameters
        )
