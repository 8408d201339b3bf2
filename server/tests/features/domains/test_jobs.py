from datetime import timedelta

from atajo.features.domains.jobs import recheck_due_domains
from atajo.models.domain import DomainStatus
from tests.factories import create_user, create_verified_domain


def test_job_verifies_published_domain(context, session, published_domain):
    recheck_due_domains(context)

    session.refresh(published_domain)
    assert published_domain.status == DomainStatus.VERIFIED


def test_job_skips_failed_domain(context, session, published_domain):
    published_domain.created_at -= timedelta(days=8)
    session.commit()

    recheck_due_domains(context)

    session.refresh(published_domain)
    assert published_domain.status == DomainStatus.FAILED


def test_job_detects_removed_routing_record(context, session, member):
    domain = create_verified_domain(session, member, is_routed=True)

    recheck_due_domains(context)

    session.refresh(domain)
    assert (domain.status, domain.is_routed) == (DomainStatus.VERIFIED, False)


def test_job_reschedules_claim_to_taken_hostname(context, session, published_domain):
    create_verified_domain(session, create_user(session))

    recheck_due_domains(context)

    session.refresh(published_domain)
    assert (published_domain.status, published_domain.attempt_count) == (DomainStatus.PENDING, 0)
