"""The job schedule."""

from datetime import UTC, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.core.rate_limits import delete_expired_counters
from atajo.features.auth.jobs import JOBS as AUTH_JOBS
from atajo.features.deletion.jobs import JOBS as DELETION_JOBS
from atajo.features.destination_checks.jobs import JOBS as DESTINATION_CHECKS_JOBS
from atajo.features.domains.jobs import JOBS as DOMAINS_JOBS
from atajo.features.geoip.jobs import JOBS as GEOIP_JOBS
from atajo.features.invoices.jobs import JOBS as INVOICES_JOBS
from atajo.features.mail.jobs import JOBS as MAIL_JOBS
from atajo.features.previews.jobs import JOBS as PREVIEWS_JOBS
from atajo.features.purchases.jobs import JOBS as PURCHASES_JOBS
from atajo.jobs import Job


def delete_expired_rate_limits(context: AppContext) -> None:
    with context.open_session() as session:
        delete_expired_counters(session)


JOBS = [
    *AUTH_JOBS,
    *MAIL_JOBS,
    *DELETION_JOBS,
    *GEOIP_JOBS,
    *PREVIEWS_JOBS,
    *DESTINATION_CHECKS_JOBS,
    *DOMAINS_JOBS,
    *INVOICES_JOBS,
    *PURCHASES_JOBS,
    Job(delete_expired_rate_limits, timedelta(hours=1)),
]


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    # One thread per job, so that a long job delays no other.
    executor = ThreadPoolExecutor(len(JOBS))
    scheduler = BackgroundScheduler(executors={"default": executor}, timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    return scheduler
