from dataclasses import replace

import httpx
import pytest
import time_machine

from atajo.adapters.sri.soap import SoapSriClient
from atajo.core.clock import get_current_time
from atajo.features.invoices.jobs import RETRY_POLICY, advance_due_invoices
from atajo.features.invoices.service import issue_invoice
from dev.fakes.certificates import get_signing_identity
from tests.features.business.factories import create_business_request
from tests.features.invoices.loopback_sri import LoopbackSri, serve_sri


@pytest.fixture
def sri_timeout_seconds():
    return 30


@pytest.fixture
def sri():
    return LoopbackSri()


@pytest.fixture
def adapters(adapters, sri, sri_timeout_seconds):
    with (
        serve_sri(sri) as origin,
        httpx.Client(timeout=sri_timeout_seconds, trust_env=False) as http_client,
    ):
        yield replace(
            adapters, sri_client=SoapSriClient(http_client, origin, get_signing_identity())
        )


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


@pytest.fixture
def business_request(session, member):
    return create_business_request(session, member)


@pytest.fixture
def invoice(session, settings, business_request, clock):
    return issue_invoice(session, settings.issuer, business_request.id, "Plan anual", "120.00")


@pytest.fixture
def run_worker(context, session, clock):
    """Run the job `round_count` times, each after every lease and backoff has passed."""

    def run_worker(round_count=3):
        for _ in range(round_count):
            clock.shift(RETRY_POLICY.max_delay)
            advance_due_invoices(context)
        session.expire_all()

    return run_worker
