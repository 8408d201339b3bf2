import pytest

from atajo.core.clock import get_current_time
from tests.factories import create_link, create_user, create_verified_domain

HOSTNAME = "go.example.com"


def post_link(client, **fields):
    return client.post("/api/links", json={"longUrl": "https://example.org/menu", **fields})


def test_link_on_verified_domain_redirects_on_its_host(member_client, published_domain):
    member_client.post(f"/api/domains/{published_domain.id}/verify")
    post_link(member_client, domain=HOSTNAME, slug="menu")

    response = member_client.get(f"https://{HOSTNAME}/menu")

    assert response.headers["location"] == "https://example.org/menu"


def test_same_slug_on_two_domains_is_two_links(member_client, session, member):
    create_verified_domain(session, member)
    post_link(member_client, slug="menu", longUrl="https://example.org/default")
    post_link(member_client, slug="menu", longUrl="https://example.org/custom", domain=HOSTNAME)

    locations = [
        member_client.get(url).headers["location"] for url in ("/menu", f"https://{HOSTNAME}/menu")
    ]

    assert locations == ["https://example.org/default", "https://example.org/custom"]


@pytest.mark.usefixtures("pending_domain")
def test_create_link_refuses_pending_domain(member_client):
    assert post_link(member_client, domain=HOSTNAME).status_code == 422


def test_create_link_refuses_domain_of_another_member(member_client, session):
    create_verified_domain(session, create_user(session))

    assert post_link(member_client, domain=HOSTNAME).status_code == 422


def test_next_owner_of_hostname_cannot_reuse_slug(member_client, session, member):
    previous_owner = create_user(session)
    create_link(
        session, previous_owner, domain=HOSTNAME, slug="menu", deleted_at=get_current_time()
    )
    create_verified_domain(session, member)

    assert post_link(member_client, domain=HOSTNAME, slug="menu").status_code == 409
