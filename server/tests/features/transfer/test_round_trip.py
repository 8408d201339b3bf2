from datetime import UTC, datetime

import pytest

from atajo.core.clock import to_epoch_milliseconds
from tests.factories import create_auth_headers, create_link, create_user
from tests.features.transfer.uploads import import_lines, list_links

PAST_TIME = datetime(2024, 2, 1, 10, 30, tzinfo=UTC)
FUTURE_TIME = datetime(2999, 2, 1, 10, 30, tzinfo=UTC)
FALLBACK_URL = "https://example.net/closed"


@pytest.fixture
def transfer_link(member_client, session, settings, member):
    def transfer(**columns):
        """Export a link with `columns`, and return it as another member has imported it."""
        create_link(session, member, domain="old.example.com", **columns)
        exported_text = member_client.get("/api/links/export").content.decode()
        member_client.headers.update(create_auth_headers(session, settings, create_user(session)))
        import_lines(member_client, exported_text)
        [link] = list_links(member_client)
        return link

    return transfer


@pytest.mark.parametrize(
    ("columns", "field", "expected"),
    [
        ({"slug": "menu"}, "slug", "menu"),
        ({"title": "=1+1"}, "title", "=1+1"),
        ({"tags": ["-20%", "print"]}, "tags", ["-20%", "print"]),
        ({"created_at": PAST_TIME}, "createdAt", to_epoch_milliseconds(PAST_TIME)),
        ({"expires_at": FUTURE_TIME}, "expiresAt", to_epoch_milliseconds(FUTURE_TIME)),
        ({"fallback_url": FALLBACK_URL}, "fallbackUrl", FALLBACK_URL),
    ],
)
def test_round_trip_keeps_field(transfer_link, columns, field, expected):
    assert transfer_link(**columns)[field] == expected


@pytest.mark.parametrize(
    ("columns", "expected_reason"),
    [
        ({}, None),
        ({"paused_at": PAST_TIME}, "paused"),
        ({"expires_at": PAST_TIME}, "expired"),
        ({"moderated_at": PAST_TIME}, "paused"),
    ],
)
def test_round_trip_keeps_availability(transfer_link, columns, expected_reason):
    assert transfer_link(**columns)["unavailableReason"] == expected_reason
