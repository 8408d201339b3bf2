import logging
from datetime import timedelta
from urllib.parse import urlsplit

from sqlmodel import col, delete, update

from atajo.adapters.page_fetcher import FetchError
from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.features.previews.host_limiter import HostLimiter
from atajo.features.previews.service import Preview, apply_preview, fetch_preview
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.link import Link
from atajo.models.preview import PreviewRequest

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
THREAD_COUNT = 16
# Many links to one slow site leave the other threads free.
HOST_THREAD_COUNT = 4
BUSY_HOST_DELAY = timedelta(seconds=2)

host_limiter = HostLimiter(HOST_THREAD_COUNT)


def fetch_pending_previews(context: AppContext) -> None:
    process_due_rows(context, PreviewRequest, process_request, RetryPolicy(), THREAD_COUNT)


def process_request(context: AppContext, request: PreviewRequest) -> None:
    with context.open_session() as session:
        link = session.get_one(Link, request.link_id)
    if link.deleted_at or request.attempt_count > MAX_ATTEMPT_COUNT:
        complete_request(context, link, Preview())
        return
    with host_limiter.try_acquire(urlsplit(link.long_url).hostname or "") as is_acquired:
        if is_acquired:
            attempt_fetch(context, link)
        else:
            postpone_request(context, request)


def attempt_fetch(context: AppContext, link: Link) -> None:
    """After a failure, the request is due again when its lease ends."""
    try:
        preview = fetch_preview(context.adapters.page_fetcher, link.long_url)
    except FetchError as error:
        logger.info("The preview of link %d failed: %s", link.id, error)
    else:
        complete_request(context, link, preview)


def complete_request(context: AppContext, fetched_link: Link, preview: Preview) -> None:
    with context.open_session() as session:
        link = session.get_one(Link, fetched_link.id, with_for_update={"key_share": True})
        # An edit has renewed the request, which then belongs to the new destination.
        if link.long_url != fetched_link.long_url:
            return
        apply_preview(session, link, preview)
        session.exec(delete(PreviewRequest).where(col(PreviewRequest.link_id) == link.id))
        session.commit()


def postpone_request(context: AppContext, request: PreviewRequest) -> None:
    """End the lease early, without counting it as an attempt."""
    with context.open_session() as session:
        session.exec(
            update(PreviewRequest)
            .where(col(PreviewRequest.link_id) == request.link_id)
            .values(
                attempt_count=request.attempt_count - 1,
                next_attempt_at=get_current_time() + BUSY_HOST_DELAY,
            )
        )
        session.commit()


JOBS = [Job(fetch_pending_previews, timedelta(seconds=1))]
