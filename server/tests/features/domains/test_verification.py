from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
from sqlmodel import delete

from atajo.core.clock import get_current_time
from atajo.features.domains.limits import DNS_CHECK_LIMIT, MAX_CONCURRENT_CHECK_COUNT
from atajo.models.domain import Domain
from tests.accounts import get_error
from tests.factories import create_user, create_verified_domain, save_row
from tests.waiting import wait_until

TXT_RECORD = ("_shortlink-verify.go.example.com", "TXT")
SERVICE_RECORDS = {
    ("atajo.example", "A"): ["192.0.2.1", "192.0.2.2"],
    ("atajo.example", "AAAA"): ["2001:db8::1"],
}


def verify_domain(client, domain):
    return client.post(f"/api/domains/{domain.id}/verify")


def set_age(session, domain, age):
    domain.created_at = get_current_time() - age
    save_row(session, domain)


@pytest.mark.parametrize(
    "values", [["9f3c1a7b"], ["v=spf1 -all", "9f3c1a7b"], ['"9f3c1a7b"'], [" 9f3c1a7b "]]
)
def test_verify_accepts_matching_record(member_client, pending_domain, dns_records, values):
    dns_records[TXT_RECORD] = values

    assert verify_domain(member_client, pending_domain).json()["status"] == "verified"


@pytest.mark.parametrize(
    ("values", "expected_failure"),
    [([], "record_missing"), (["other"], "record_mismatch"), (["9f3c1a7b0"], "record_mismatch")],
)
def test_verify_keeps_domain_pending_and_names_cause(
    member_client, pending_domain, dns_records, values, expected_failure
):
    dns_records[TXT_RECORD] = values

    domain = verify_domain(member_client, pending_domain).json()

    assert (domain["status"], domain["checkFailure"]) == ("pending", expected_failure)


def test_verify_reports_dns_timeout(member_client, published_domain, adapters):
    adapters.dns_resolver.is_unavailable = True

    domain = verify_domain(member_client, published_domain).json()

    assert (domain["status"], domain["checkFailure"]) == ("pending", "dns_timeout")


@pytest.mark.parametrize(
    ("age", "expected"), [(timedelta(days=6, hours=23), "pending"), (timedelta(days=7), "failed")]
)
def test_unverified_domain_fails_after_seven_days(
    member_client, session, pending_domain, age, expected
):
    set_age(session, pending_domain, age)

    assert member_client.get("/api/domains").json()["items"][0]["status"] == expected


def test_verify_accepts_failed_domain(member_client, session, published_domain):
    set_age(session, published_domain, timedelta(days=30))

    assert verify_domain(member_client, published_domain).json()["status"] == "verified"


def test_verify_ignores_pending_claim_of_another_member(member_client, session, published_domain):
    create_verified_domain(session, create_user(session), verified_at=None)

    assert verify_domain(member_client, published_domain).json()["status"] == "verified"


def test_verify_refuses_second_account(member_client, session, published_domain):
    create_verified_domain(session, create_user(session))

    response = verify_domain(member_client, published_domain)

    assert get_error(response) == (409, "domain_taken")


def test_verify_keeps_domain_verified_without_record(member_client, session, member):
    domain = create_verified_domain(session, member)

    assert verify_domain(member_client, domain).json()["status"] == "verified"


def test_verify_does_not_end_suspension(member_client, session, member):
    domain = create_verified_domain(session, member, suspended_at=get_current_time())

    assert verify_domain(member_client, domain).json()["status"] == "suspended"


def test_verify_answers_404_for_domain_removed_during_check(
    member_client, session, pending_domain, adapters, monkeypatch
):
    def remove_domain(hostname, record_type):
        session.exec(delete(Domain))
        session.commit()
        return []

    monkeypatch.setattr(adapters.dns_resolver, "resolve", remove_domain)

    assert verify_domain(member_client, pending_domain).status_code == 404


@pytest.mark.usefixtures("frozen_clock")
def test_verify_is_rate_limited(member_client, pending_domain):
    for _ in range(DNS_CHECK_LIMIT.max_count):
        verify_domain(member_client, pending_domain)

    assert verify_domain(member_client, pending_domain).status_code == 429


def test_verify_is_refused_at_concurrency_limit(
    member_client, pending_domain, adapters, monkeypatch
):
    blocked_lookups, release_event = [], Event()

    def resolve_slowly(hostname, record_type):
        blocked_lookups.append(hostname)
        release_event.wait(timeout=60)
        return []

    monkeypatch.setattr(adapters.dns_resolver, "resolve", resolve_slowly)
    with ThreadPoolExecutor(MAX_CONCURRENT_CHECK_COUNT) as executor:
        for _ in range(MAX_CONCURRENT_CHECK_COUNT):
            executor.submit(verify_domain, member_client, pending_domain)
        wait_until(lambda: len(blocked_lookups) == MAX_CONCURRENT_CHECK_COUNT)
        response = verify_domain(member_client, pending_domain)
        release_event.set()

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("records", "expected"),
    [
        ({"CNAME": ["atajo.example"]}, True),
        ({"A": ["192.0.2.1"]}, True),
        ({"A": ["192.0.2.1"], "AAAA": ["2001:db8::1"]}, True),
        ({"A": ["192.0.2.1"], "AAAA": ["2001:db8::99"]}, False),
        ({"A": ["192.0.2.1", "198.51.100.7"]}, False),
        ({"CNAME": ["sites.example.net"], "A": ["198.51.100.7"]}, False),
        ({}, False),
    ],
)
def test_verify_reports_routing(member_client, pending_domain, dns_records, records, expected):
    dns_records.update(SERVICE_RECORDS)
    dns_records.update({("go.example.com", type_): values for type_, values in records.items()})

    assert verify_domain(member_client, pending_domain).json()["isRouted"] is expected


def test_dns_outage_keeps_known_routing(member_client, session, member, adapters):
    domain = create_verified_domain(session, member, is_routed=True)
    adapters.dns_resolver.is_unavailable = True

    assert verify_domain(member_client, domain).json()["isRouted"] is True
