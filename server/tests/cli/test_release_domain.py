"""`member` is the next owner of a hostname that another account has verified."""

import pytest

from atajo.features.domains.dns_checks import get_verify_record_name
from atajo.features.domains.jobs import recheck_due_domains
from tests.accounts import get_error
from tests.factories import create_auth_headers, create_link, create_user, create_verified_domain

HOSTNAME = "go.example.com"
SHORT_URL = f"https://{HOSTNAME}/menu"


@pytest.fixture
def previous_owner(session):
    return create_user(session)


@pytest.fixture
def previous_owner_headers(session, settings, previous_owner):
    return create_auth_headers(session, settings, previous_owner)


@pytest.fixture(autouse=True)
def domain(session, previous_owner):
    return create_verified_domain(session, previous_owner, HOSTNAME)


@pytest.fixture
def link(session, previous_owner):
    return create_link(session, previous_owner, domain=HOSTNAME, slug="menu")


@pytest.fixture
def transfer_domain(run_command, member_client, adapters):
    """A function that releases the hostname, and returns the reply to `member`'s verification."""

    def transfer_domain():
        run_command("release-domain", HOSTNAME)
        claim = member_client.post("/api/domains", json={"hostname": HOSTNAME}).json()
        publish_token(adapters, claim["verifyToken"])
        return member_client.post(f"/api/domains/{claim['id']}/verify")

    return transfer_domain


def publish_token(adapters, token):
    adapters.dns_resolver.records[get_verify_record_name(HOSTNAME), "TXT"] = [token]


def post_link(client, slug, headers=None):
    fields = {"longUrl": "https://example.org/new", "domain": HOSTNAME, "slug": slug}
    return client.post("/api/links", json=fields, headers=headers)


def is_certificate_allowed(client):
    return client.get("/app/tls/ask", params={"domain": HOSTNAME}).is_success


def test_next_owner_can_verify_the_hostname(transfer_domain, link):
    assert transfer_domain().json()["status"] == "verified"


def test_existing_link_keeps_redirecting(transfer_domain, client, link):
    transfer_domain()

    assert client.get(SHORT_URL).headers["location"] == link.long_url


def test_next_owner_cannot_claim_an_existing_slug(transfer_domain, member_client, link):
    transfer_domain()

    assert get_error(post_link(member_client, link.slug)) == (409, "slug_taken")


def test_previous_owner_can_edit_an_existing_link(
    transfer_domain, client, link, previous_owner_headers
):
    transfer_domain()

    response = client.patch(
        f"/api/links/{link.id}",
        json={"longUrl": "https://example.org/new"},
        headers=previous_owner_headers,
    )

    assert response.status_code == 200


def test_previous_owner_cannot_create_a_link(run_command, client, previous_owner_headers):
    run_command("release-domain", HOSTNAME)

    response = post_link(client, "offer", previous_owner_headers)

    assert get_error(response) == (422, "domain_not_verified")


def test_leftover_record_does_not_verify_the_released_claim(
    run_command, context, session, adapters, domain
):
    publish_token(adapters, domain.verify_token)
    run_command("release-domain", HOSTNAME)

    recheck_due_domains(context)

    session.refresh(domain)
    assert domain.verified_at is None


def test_released_hostname_with_links_keeps_its_certificate(run_command, client, link):
    run_command("release-domain", HOSTNAME)

    assert is_certificate_allowed(client)


def test_released_hostname_without_links_gets_no_certificate(run_command, client):
    run_command("release-domain", HOSTNAME)

    assert not is_certificate_allowed(client)


def test_suspension_stops_the_previous_owners_links(transfer_domain, run_command, client, link):
    transfer_domain()

    run_command("suspend-domain", HOSTNAME)

    assert client.get(SHORT_URL).status_code == 410


def test_restore_applies_to_a_released_claim_whose_links_are_deleted(
    run_command, client, session, domain, link, previous_owner_headers
):
    run_command("release-domain", HOSTNAME)
    run_command("suspend-domain", HOSTNAME)
    client.delete(f"/api/links/{link.id}", headers=previous_owner_headers)

    run_command("restore-domain", HOSTNAME)

    session.refresh(domain)
    assert domain.suspended_at is None


def test_release_refuses_a_suspended_domain(run_command):
    run_command("suspend-domain", HOSTNAME)

    result = run_command("release-domain", HOSTNAME)

    assert (result.exit_code, result.stderr) == (1, f"{HOSTNAME} is suspended; restore it first.\n")


def test_release_names_an_unverified_hostname(run_command):
    result = run_command("release-domain", "other.example")

    assert (result.exit_code, result.stderr) == (1, "No account has verified other.example.\n")
