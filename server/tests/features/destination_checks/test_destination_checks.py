from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from atajo.adapters.page_fetcher import FetchedPage, FetchError, UnknownHostError
from atajo.core.clock import get_current_time
from atajo.features.destination_checks.jobs import (
    HOST_LIMIT,
    RECENT_CLICK_AGE,
    run_due_checks,
    schedule_checks,
)
from atajo.models.link import LinkCounter
from atajo.models.mail import OutgoingMail
from tests.factories import create_link, save_row

NOW = datetime(2027, 3, 2, 12, tzinfo=UTC)
PAGE_URL = "https://shop.example/menu"
NEW_PAGE_URL = "https://shop.example/new-menu"
OK, NOT_FOUND, GONE, FORBIDDEN, RATE_LIMITED, SERVER_ERROR = (
    FetchedPage(PAGE_URL, status_code, "text/html", None, b"")
    for status_code in (200, 404, 410, 403, 429, 500)
)
UNKNOWN_HOST = UnknownHostError("shop.example has no address.")
TIMEOUT = FetchError("The request failed with TimeoutError.")


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def fetcher(adapters):
    return adapters.page_fetcher


@pytest.fixture
def link(session, member):
    return create_clicked_link(session, member, slug="menu")


@pytest.fixture
def run_daily_checks(context, fetcher, time_machine):
    """Run one day's checks per response."""

    def run_daily_checks(*responses, url=PAGE_URL):
        for response in responses:
            fetcher.responses[url] = response
            run_checks(context)
            time_machine.shift(timedelta(days=1))

    return run_daily_checks


def create_clicked_link(session, member, click_age=timedelta(), **columns):
    link = create_link(session, member, click_count=1, long_url=PAGE_URL, **columns)
    counter = session.get(LinkCounter, link.id)
    counter.last_clicked_at = get_current_time() - click_age
    save_row(session, counter)
    return link


def run_checks(context):
    schedule_checks(context)
    run_due_checks(context)


def is_broken(session, link):
    session.refresh(link)
    return link.broken_at is not None


@pytest.mark.parametrize("response", [NOT_FOUND, GONE, UNKNOWN_HOST])
def test_two_missing_results_mark_link(session, link, run_daily_checks, response):
    run_daily_checks(response, response)

    assert is_broken(session, link)


@pytest.mark.parametrize("response", [FORBIDDEN, RATE_LIMITED, SERVER_ERROR, TIMEOUT])
def test_inconclusive_results_do_not_mark_link(session, link, run_daily_checks, response):
    run_daily_checks(response, response, response)

    assert not is_broken(session, link)


@pytest.mark.parametrize("response", [OK, TIMEOUT])
def test_nonconsecutive_missing_results_do_not_mark_link(session, link, run_daily_checks, response):
    run_daily_checks(NOT_FOUND, response, NOT_FOUND)

    assert not is_broken(session, link)


def test_owner_gets_one_mail_that_names_link(session, member, link, run_daily_checks):
    run_daily_checks(NOT_FOUND, NOT_FOUND, NOT_FOUND, TIMEOUT, NOT_FOUND, NOT_FOUND)

    [mail] = session.exec(select(OutgoingMail)).all()
    assert mail.recipient == member.email
    assert f"https://atajo.example/menu\n\nIt leads to:\n{PAGE_URL}" in mail.text_body


def test_recovery_clears_mark(session, link, run_daily_checks):
    run_daily_checks(NOT_FOUND, NOT_FOUND, OK)

    assert not is_broken(session, link)


def test_recovery_clears_mark_of_idle_link(session, link, run_daily_checks, time_machine):
    run_daily_checks(NOT_FOUND, NOT_FOUND)
    time_machine.shift(RECENT_CLICK_AGE)

    run_daily_checks(OK)

    assert not is_broken(session, link)


def test_timeout_keeps_mark(session, link, run_daily_checks):
    run_daily_checks(NOT_FOUND, NOT_FOUND, TIMEOUT)

    assert is_broken(session, link)


def test_edit_clears_mark(member_client, link, run_daily_checks):
    run_daily_checks(NOT_FOUND, NOT_FOUND)

    response = member_client.patch(f"/api/links/{link.id}", json={"longUrl": NEW_PAGE_URL})

    assert response.json()["isBroken"] is False


def test_edit_restarts_failure_count(session, member_client, link, run_daily_checks):
    run_daily_checks(NOT_FOUND)
    member_client.patch(f"/api/links/{link.id}", json={"longUrl": NEW_PAGE_URL})

    run_daily_checks(NOT_FOUND, url=NEW_PAGE_URL)

    assert not is_broken(session, link)


def test_link_is_checked_once_a_day(context, link, fetcher, time_machine):
    run_checks(context)
    time_machine.shift(timedelta(hours=23))

    run_checks(context)

    assert fetcher.requested_urls == [PAGE_URL]


@pytest.mark.parametrize(
    "options", [{"click_age": timedelta(days=31)}, {"paused_at": NOW}, {"deleted_at": NOW}]
)
def test_idle_or_unavailable_link_is_not_checked(context, session, member, fetcher, options):
    create_clicked_link(session, member, **options)

    run_checks(context)

    assert fetcher.requested_urls == []


def test_checks_stop_30_days_after_last_click(context, link, fetcher, time_machine):
    run_checks(context)
    time_machine.shift(timedelta(days=31))

    run_checks(context)

    assert fetcher.requested_urls == [PAGE_URL]


def test_checks_of_one_host_are_rate_limited(context, session, member, fetcher):
    for _ in range(HOST_LIMIT.max_count + 2):
        create_clicked_link(session, member)

    run_checks(context)

    assert len(fetcher.requested_urls) == HOST_LIMIT.max_count


def test_rate_limited_check_runs_later(context, session, member, fetcher, time_machine):
    for _ in range(HOST_LIMIT.max_count + 2):
        create_clicked_link(session, member)
    run_checks(context)
    time_machine.shift(timedelta(hours=2))

    run_checks(context)

    assert len(fetcher.requested_urls) == HOST_LIMIT.max_count + 2
