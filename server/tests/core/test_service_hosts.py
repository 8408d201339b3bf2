import pytest

from atajo.core.errors import ConflictError
from atajo.core.service_hosts import record_service_host
from tests.accounts import get_error
from tests.factories import create_link, create_verified_domain
from tests.features.transfer.uploads import PRINTED_ROW, SHEET_HEADER, import_lines, list_short_urls


@pytest.fixture
def domain_on_service_host(session, member):
    """A member's domain that had no links when SHORT_BASE_URL named it."""
    create_verified_domain(session, member, "go.example.com")
    record_service_host(session, "go.example.com")


def test_record_service_host_refuses_a_member_domain_with_links(session, member):
    create_link(session, member, domain="go.example.com")

    with pytest.raises(ConflictError, match=r"go\.example\.com"):
        record_service_host(session, "go.example.com")


@pytest.mark.usefixtures("domain_on_service_host")
def test_create_link_refuses_a_domain_that_became_a_service_host(member_client):
    fields = {"longUrl": "https://example.org/menu", "domain": "go.example.com"}

    response = member_client.post("/api/links", json=fields)

    assert get_error(response) == (422, "domain_not_verified")


@pytest.mark.usefixtures("domain_on_service_host")
def test_import_moves_a_row_on_a_service_host_to_the_default_domain(member_client):
    import_lines(member_client, SHEET_HEADER, PRINTED_ROW)

    assert list_short_urls(member_client) == {"https://atajo.example/menu"}
