import pytest

from atajo.core.clock import get_current_time
from tests.accounts import get_error
from tests.factories import create_link, create_verified_domain

HOSTNAME = "go.example.com"


def test_remove_domain_deletes_unused_domain(member_client, pending_domain):
    member_client.delete(f"/api/domains/{pending_domain.id}")

    assert member_client.get("/api/domains").json()["items"] == []


@pytest.mark.parametrize("columns", [{}, {"paused_at": get_current_time()}])
def test_remove_domain_refuses_domain_with_links(member_client, session, member, columns):
    domain = create_verified_domain(session, member)
    create_link(session, member, domain=HOSTNAME, **columns)

    response = member_client.delete(f"/api/domains/{domain.id}")

    assert get_error(response) == (409, "domain_has_links")


def test_remove_domain_ignores_deleted_links(member_client, session, member):
    domain = create_verified_domain(session, member)
    create_link(session, member, domain=HOSTNAME, deleted_at=get_current_time())

    assert member_client.delete(f"/api/domains/{domain.id}").status_code == 204


def test_remove_domain_refuses_suspended_domain(member_client, session, member):
    domain = create_verified_domain(session, member, suspended_at=get_current_time())

    assert member_client.delete(f"/api/domains/{domain.id}").json()["code"] == "domain_suspended"
