from datetime import timedelta

from sqlmodel import col, delete

from atajo.adapters.page_fetcher import FetchError
from atajo.context import AppContext
from atajo.features.previews.service import Preview, apply_preview, fetch_preview
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.link import Link
from atajo.models.preview import PreviewRequest

MAX_ATTEMPT_COUNT = 3
THREAD_COUNT = 16


def fetch_pending_previews(context: AppContext) -> None:
    process_due_rows(context, PreviewRequest, process_request, RetryPolicy(), THREAD_COUNT)


def process_request(context: AppContext, request: PreviewRequest) -> None:
    with context.open_session() as session:
        link = session.get_one(Link, request.link_id)
    preview = Preview()
    if link.deleted_at is None and request.attempt_count <= MAX_ATTEMPT_COUNT:
        try:
            preview = fetch_preview(context.adapters.page_fetcher, link.long_url)
        except FetchError:
            return
    with context.open_session() as session:
        current_link = session.get_one(Link, link.id, with_for_update={"key_share": True})
        # An edit has renewed the request, which then belongs to the new destination.
        if current_link.long_url != link.long_url:
            return
        apply_preview(session, current_link, preview)
        session.exec(delete(PreviewRequest).where(col(PreviewRequest.link_id) == link.id))
        session.commit()


JOBS = [Job(fetch_pending_previews, timedelta(seconds=1))]
