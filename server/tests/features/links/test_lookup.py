import pytest

from atajo.core.clock import get_current_time
from tests.factories import create_link, create_user, create_verified_domain


@pytest.fixture
def look_up_url(member_client):
    """Return (isShortUrl, hasBeenShortened, the ID of `link`)."""

    def post_lookup(url):
        body = member_client.post("/api/links/lookup", json={"url": url}).json()
        return body["isShortUrl"], body["hasBeenShortened"], body["link"] and body["link"]["id"]

    return post_lookup


@pytest.mark.parametrize(
    "url", ["atajo.example/menu", "https://ATAJO.example/menu?qr=1", "atajo.example/menu。"]
)
def test_lookup_finds_own_short_url(look_up_url, session, member, url):
    link = create_link(session, member, slug="menu")

    assert look_up_url(url) == (True, False, link.id)


def test_lookup_finds_short_url_on_domain_that_is_not_routed_yet(look_up_url, session, member):
    domain = create_verified_domain(session, member, is_routed=False)
    link = create_link(session, member, domain=domain.hostname, slug="menu")

    assert look_up_url(f"{domain.hostname}/menu") == (True, False, link.id)


def test_lookup_hides_link_behind_short_url_of_another_member(look_up_url, session):
    create_link(session, create_user(session), slug="menu")

    assert look_up_url("atajo.example/menu") == (True, False, None)


def test_lookup_finds_shortened_destination(look_up_url, session, member):
    link = create_link(session, member, long_url="https://example.org/page")

    assert look_up_url("Example.org/page") == (False, True, link.id)


def test_lookup_accepts_destination_with_encoded_nul(look_up_url, session, member):
    link = create_link(session, member, long_url="https://example.org/a%00b")

    assert look_up_url(link.long_url) == (False, True, link.id)


def test_lookup_remembers_destination_of_deleted_link(look_up_url, session, member):
    link = create_link(session, member, deleted_at=get_current_time())

    assert look_up_url(link.long_url) == (False, True, None)


def test_lookup_ignores_destination_of_another_member(look_up_url, session):
    link = create_link(session, create_user(session))

    assert look_up_url(link.long_url) == (False, False, None)
