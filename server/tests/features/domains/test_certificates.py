import pytest

from atajo.core.clock import get_current_time
from tests.factories import create_verified_domain


@pytest.mark.parametrize(
    ("hostname", "expected_status"),
    [
        ("atajo.example", 204),
        ("go.example.com", 204),
        ("GO.example.com", 204),
        ("pending.example.com", 404),
        ("suspended.example.com", 404),
        ("sub.go.example.com", 404),
        ("192.0.2.1", 404),
        ("", 404),
    ],
)
def test_ask_permits_only_service_and_verified_hosts(
    client, session, member, hostname, expected_status
):
    create_verified_domain(session, member)
    create_verified_domain(session, member, "pending.example.com", verified_at=None)
    create_verified_domain(
        session, member, "suspended.example.com", suspended_at=get_current_time()
    )

    assert client.get("/app/tls/ask", params={"domain": hostname}).status_code == expected_status
