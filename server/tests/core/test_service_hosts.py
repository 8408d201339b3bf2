import pytest

from atajo.core.errors import ConflictError
from atajo.core.service_hosts import record_service_host
from tests.factories import create_link


def test_record_service_host_refuses_a_member_domain_with_links(session, member):
    create_link(session, member, domain="go.example.com")

    with pytest.raises(ConflictError, match=r"go\.example\.com"):
        record_service_host(session, "go.example.com")
