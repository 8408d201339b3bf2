import pytest

from atajo.features.domains.service import MAX_DOMAIN_COUNT
from tests.accounts import get_error
from tests.factories import create_user, create_verified_domain


def add_domain(client, hostname):
    return client.post("/api/domains", json={"hostname": hostname})


def test_add_domain_returns_pending_domain(member_client):
    response = add_domain(member_client, "go.example.com")

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_add_domain_names_both_dns_records(member_client):
    domain = add_domain(member_client, "go.example.com").json()

    assert domain["verifyRecordName"] == "_shortlink-verify.go.example.com"
    assert domain["routingTarget"] == "atajo.example"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("HTTPS://Go.Example.com/", "go.example.com"),
        ("  go.example.com. ", "go.example.com"),
        ("http://go.example.com/menu?x=1", "go.example.com"),
        ("Bücher.example", "xn--bcher-kva.example"),
        ("xn--bcher-kva.example", "xn--bcher-kva.example"),
        ("notatajo.example", "notatajo.example"),
    ],
)
def test_add_domain_normalizes_hostname(member_client, text, expected):
    assert add_domain(member_client, text).json()["hostname"] == expected


def test_add_domain_displays_international_name_in_unicode(member_client):
    assert add_domain(member_client, "bücher.example").json()["displayHostname"] == "bücher.example"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "hostname_invalid"),
        ("example", "hostname_invalid"),
        ("go example.com", "hostname_invalid"),
        ("*.example.com", "hostname_invalid"),
        ("go_links.example.com", "hostname_invalid"),
        ("go-.example.com", "hostname_invalid"),
        ("xn--a.example", "hostname_invalid"),
        ("shop@example.com", "hostname_invalid"),
        ("go\0.example.com", "hostname_invalid"),
        (".".join(["a" * 59] * 4), "hostname_invalid"),
        ("192.0.2.1", "hostname_is_ip"),
        ("https://[2001:db8::1]/", "hostname_is_ip"),
        ("ATAJO.example", "hostname_reserved"),
        ("go.atajo.example", "hostname_reserved"),
    ],
)
def test_add_domain_refuses_hostname(member_client, text, expected_code):
    response = add_domain(member_client, text)

    assert get_error(response) == (422, expected_code)


@pytest.mark.usefixtures("pending_domain")
def test_add_domain_refuses_duplicate(member_client):
    response = add_domain(member_client, "GO.example.com")

    assert get_error(response) == (409, "domain_already_added")


def test_add_domain_refuses_hostname_verified_by_another_member(member_client, session):
    create_verified_domain(session, create_user(session))

    response = add_domain(member_client, "go.example.com")

    assert get_error(response) == (409, "domain_taken")


def test_add_domain_issues_new_token_despite_pending_claim(member_client, session):
    other_claim = create_verified_domain(session, create_user(session), verified_at=None)

    domain = add_domain(member_client, "go.example.com").json()

    assert domain["verifyToken"] != other_claim.verify_token


def test_add_domain_refuses_domain_over_limit(member_client, session, member):
    for index in range(MAX_DOMAIN_COUNT):
        create_verified_domain(session, member, f"site{index}.example.com")

    assert add_domain(member_client, "go.example.com").json()["code"] == "too_many_domains"


@pytest.mark.parametrize(
    ("hostname", "expected"),
    [
        ("example.com", "go.example.com"),
        ("www.example.com", "go.example.com"),
        ("go.example.com", None),
    ],
)
def test_add_domain_suggests_alternative_to_website(member_client, dns_records, hostname, expected):
    dns_records[hostname, "A"] = ["198.51.100.7"]

    domain = add_domain(member_client, hostname).json()

    assert (domain["hasWebsite"], domain["suggestedHostname"]) == (True, expected)


def test_add_domain_suggests_nothing_for_unused_hostname(member_client):
    domain = add_domain(member_client, "example.com").json()

    assert (domain["hasWebsite"], domain["suggestedHostname"]) == (False, None)


def test_add_domain_succeeds_during_dns_outage(member_client, adapters):
    adapters.dns_resolver.is_unavailable = True

    assert add_domain(member_client, "go.example.com").status_code == 201


def test_list_domains_returns_only_own_domains(member_client, session, pending_domain):
    create_verified_domain(session, create_user(session), "other.example.com")

    items = member_client.get("/api/domains").json()["items"]

    assert [item["id"] for item in items] == [pending_domain.id]
