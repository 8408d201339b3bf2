import random
from datetime import timedelta
from urllib.parse import urlsplit

from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.core.rate_limits import RateLimit, increment_usage
from atajo.core.settings import Settings
from atajo.features.destination_checks.service import check_destination, record_result
from atajo.features.links.availability import IS_AVAILABLE
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.link import Link, LinkCounter
from atajo.models.preview import DestinationCheck

RECENT_CLICK_AGE = timedelta(days=30)
CHECK_INTERVAL = timedelta(days=1)
HOST_LIMIT = RateLimit("destination check", 10, timedelta(minutes=1))
# Checks over HOST_LIMIT are spread over this much time.
MAX_POSTPONEMENT = timedelta(hours=1)


def select_eligible_links() -> SelectOfScalar[Link]:
    is_recent = col(LinkCounter.last_clicked_at) > get_current_time() - RECENT_CLICK_AGE
    # Only a check can detect a recovery, so a marked link needs no recent click.
    is_marked = col(Link.broken_at).is_not(None)
    return select(Link).join(LinkCounter).where(is_recent | is_marked, IS_AVAILABLE)


def schedule_checks(context: AppContext) -> None:
    rows = select_eligible_links().with_only_columns(col(Link.id), literal(get_current_time()))
    statement = insert(DestinationCheck).from_select(["link_id", "next_attempt_at"], rows)
    with context.open_session() as session:
        session.exec(statement.on_conflict_do_nothing())
        session.commit()


def run_due_checks(context: AppContext) -> None:
    process_due_rows(context, DestinationCheck, run_check, RetryPolicy(), thread_count=8)


def run_check(context: AppContext, check: DestinationCheck) -> None:
    with context.open_session() as session:
        url = reserve_request(session, context.settings, session.merge(check))
        session.commit()
    if url is None:
        return
    result = check_destination(context.adapters.page_fetcher, url)
    with context.open_session() as session:
        link = session.get_one(Link, check.link_id, with_for_update={"key_share": True})
        check = session.merge(check)
        if link.long_url == url:
            record_result(session, context.settings, link, check, result)
        check.schedule(CHECK_INTERVAL)
        session.commit()


def reserve_request(session: Session, settings: Settings, check: DestinationCheck) -> str | None:
    """Return the URL to fetch now, or else delete or postpone the check."""
    link = session.exec(select_eligible_links().where(Link.id == check.link_id)).first()
    if link is None:
        session.delete(check)
        return None
    hostname = urlsplit(link.long_url).hostname or ""
    if increment_usage(session, settings, HOST_LIMIT, hostname) > HOST_LIMIT.max_count:
        check.schedule(HOST_LIMIT.window + MAX_POSTPONEMENT * random.random())
        return None
    return link.long_url


JOBS = [Job(schedule_checks, timedelta(hours=1)), Job(run_due_checks, timedelta(minutes=1))]
