"""Rechecks DNS, so that a member need not return to tap Verify once a record has propagated."""

from datetime import timedelta

from atajo.context import AppContext
from atajo.core.errors import ConflictError, NotFoundError
from atajo.features.domains.verification import verify_domain
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.domain import Domain, DomainStatus

PENDING_INTERVAL = timedelta(minutes=30)
ROUTING_INTERVAL = timedelta(hours=6)


def recheck_due_domains(context: AppContext) -> None:
    process_due_rows(context, Domain, recheck_domain, RetryPolicy())


def recheck_domain(context: AppContext, domain: Domain) -> None:
    with context.open_session() as session:
        session.add(domain)
        try:
            if domain.status != DomainStatus.FAILED:
                verify_domain(session, context, domain)
        except ConflictError:
            pass  # Another account verified the hostname, so this claim stays pending.
        except NotFoundError:
            return
        is_pending = domain.status == DomainStatus.PENDING
        domain.schedule(PENDING_INTERVAL if is_pending else ROUTING_INTERVAL)
        session.commit()


JOBS = [Job(recheck_due_domains, timedelta(minutes=1))]
