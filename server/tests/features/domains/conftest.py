import pytest

from atajo.models.domain import Domain
from tests.factories import save_row


@pytest.fixture
def dns_records(adapters):
    return adapters.dns_resolver.records


@pytest.fixture
def pending_domain(session, member):
    return save_row(
        session, Domain(owner_id=member.id, hostname="go.example.com", verify_token="9f3c1a7b")
    )


@pytest.fixture
def published_domain(pending_domain, dns_records):
    """A pending domain whose TXT record is correct."""
    dns_records["_shortlink-verify.go.example.com", "TXT"] = [pending_domain.verify_token]
    return pending_domain
