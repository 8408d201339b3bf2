from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
from sqlmodel import select

from atajo.adapters.page_fetcher import FetchError
from atajo.core.clock import get_current_time
from atajo.features.previews.jobs import MAX_ATTEMPT_COUNT, THREAD_COUNT, fetch_pending_previews
from atajo.models.preview import PreviewRequest
from tests.factories import create_link, save_row
from tests.waiting import wait_until

PAGE_URL = "https://shop.example/autumn-menu"


@pytest.fixture
def fetcher(adapters):
    return adapters.page_fetcher


@pytest.fixture
def link_path(member_client):
    link = member_client.post("/api/links", json={"longUrl": PAGE_URL}).json()
    return f"/api/links/{link['id']}"


@pytest.fixture
def thumbnail_url(context, member_client, link_path):
    fetch_pending_previews(context)
    return member_client.get(link_path).json()["previewImageUrl"]


def create_pending_link(session, member, long_url):
    link = create_link(session, member, long_url=long_url)
    save_row(session, PreviewRequest(link_id=link.id))
    return link


def test_create_link_does_not_wait_for_preview(member_client, link_path, fetcher):
    assert member_client.get(link_path).json()["isPreviewPending"]
    assert fetcher.requested_urls == []


def test_job_stores_title(context, member_client, link_path):
    fetch_pending_previews(context)

    assert member_client.get(link_path).json()["title"] == "Autumn menu"


def test_job_completes_request(context, member_client, link_path):
    fetch_pending_previews(context)

    assert member_client.get(link_path).json()["isPreviewPending"] is False


def test_job_keeps_custom_title(context, member_client, link_path):
    member_client.patch(link_path, json={"title": "Table card"})

    fetch_pending_previews(context)

    assert member_client.get(link_path).json()["title"] == "Table card"


def test_job_discards_preview_of_destination_edited_during_fetch(
    context, member_client, link_path, fetcher
):
    fetch = fetcher.fetch

    def edit_then_fetch(url, max_bytes):
        member_client.patch(link_path, json={"longUrl": "https://shop.example/winter-menu"})
        return fetch(url, max_bytes)

    fetcher.fetch = edit_then_fetch

    fetch_pending_previews(context)

    assert member_client.get(link_path).json()["title"] == "Winter menu"


def test_job_does_not_fetch_deleted_link(context, member_client, link_path, fetcher):
    member_client.delete(link_path)

    fetch_pending_previews(context)

    assert fetcher.requested_urls == []


def test_job_retries_failed_fetch(context, session, member, fetcher, time_machine):
    link = create_pending_link(session, member, PAGE_URL)
    fetcher.responses[PAGE_URL] = FetchError("Timeout")
    fetch_pending_previews(context)
    fetcher.responses.clear()
    time_machine.move_to(get_current_time() + timedelta(minutes=2))

    fetch_pending_previews(context)

    session.refresh(link)
    assert link.title == "Autumn menu"


def test_job_stops_after_max_attempt_count(context, session, member, fetcher, time_machine):
    create_pending_link(session, member, PAGE_URL)
    fetcher.responses[PAGE_URL] = FetchError("Timeout")

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        fetch_pending_previews(context)
        time_machine.move_to(get_current_time() + timedelta(hours=1))

    assert len(fetcher.requested_urls) == MAX_ATTEMPT_COUNT
    assert session.exec(select(PreviewRequest)).all() == []


def test_many_links_to_slow_site_do_not_delay_other_link(context, session, member, fetcher):
    for index in range(THREAD_COUNT + 1):
        create_pending_link(session, member, f"https://slow.example/{index}")
    link = create_pending_link(session, member, PAGE_URL)
    slow_site_event = Event()
    fetch = fetcher.fetch

    def fetch_with_slow_site(url, max_bytes):
        if "slow.example" in url:
            slow_site_event.wait()
        return fetch(url, max_bytes)

    def get_title():
        session.refresh(link)
        return link.title

    fetcher.fetch = fetch_with_slow_site

    with ThreadPoolExecutor() as executor:
        executor.submit(fetch_pending_previews, context)
        try:
            assert wait_until(get_title) == "Autumn menu"
        finally:
            slow_site_event.set()


def test_thumbnail_is_served_without_sign_in(client, thumbnail_url):
    del client.headers["Authorization"]

    response = client.get(thumbnail_url)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/webp")


def test_thumbnail_of_previous_destination_is_not_found(member_client, link_path, thumbnail_url):
    member_client.patch(link_path, json={"longUrl": "https://shop.example/winter-menu"})

    assert member_client.get(thumbnail_url).status_code == 404


def test_thumbnail_of_deleted_link_is_not_found(member_client, link_path, thumbnail_url):
    member_client.delete(link_path)

    assert member_client.get(thumbnail_url).status_code == 404
