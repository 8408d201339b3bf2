from datetime import timedelta

import pytest
from sqlmodel import select

from atajo.core.clock import get_current_time
from atajo.features.links.availability import UNAVAILABLE_REASON
from atajo.models.link import Link
from tests.factories import create_link, create_user, create_verified_domain

YESTERDAY = get_current_time() - timedelta(days=1)
TOMORROW = get_current_time() + timedelta(days=1)


def get_reason(session, link):
    return session.exec(select(UNAVAILABLE_REASON).where(Link.id == link.id)).one()


@pytest.mark.parametrize(
    ("columns", "expected_reason"),
    [
        ({}, None),
        ({"expires_at": TOMORROW}, None),
        ({"broken_at": YESTERDAY}, None),
        ({"expires_at": YESTERDAY}, "expired"),
        ({"paused_at": YESTERDAY}, "paused"),
        ({"moderated_at": YESTERDAY, "paused_at": YESTERDAY}, "moderated"),
        ({"deleted_at": YESTERDAY, "moderated_at": YESTERDAY}, "deleted"),
    ],
)
def test_reason_follows_link_columns(session, member, columns, expected_reason):
    assert get_reason(session, create_link(session, member, **columns)) == expected_reason


@pytest.mark.parametrize(
    ("column", "expected_reason"),
    [("deletion_requested_at", "owner_deleted"), ("suspended_at", "owner_suspended")],
)
def test_reason_follows_owner_columns(session, column, expected_reason):
    link = create_link(session, create_user(session, **{column: YESTERDAY}))

    assert get_reason(session, link) == expected_reason


def test_suspended_domain_disables_its_links(session, member):
    domain = create_verified_domain(session, member, suspended_at=YESTERDAY)

    link = create_link(session, member, domain=domain.hostname)

    assert get_reason(session, link) == "domain_suspended"


def test_resuming_does_not_undo_moderation(patch_link, session, member):
    link = create_link(session, member, paused_at=YESTERDAY, moderated_at=YESTERDAY)

    body = patch_link(link, isPaused=False).json()

    assert (body["status"], body["unavailableReason"]) == ("disabled", "moderated")
