from datetime import timedelta

import pytest
from sqlmodel import func, select

from atajo.core.clock import get_current_time
from atajo.features.deletion.jobs import erase_due_users
from atajo.features.deletion.service import GRACE_PERIOD
from atajo.models import load_metadata
from atajo.models.link import Link
from atajo.models.user import User
from tests.accounts import get_error, sign_up
from tests.factories import create_auth_headers, create_link, create_user, create_verified_domain
from tests.features.deletion.sample_rows import fill_tables

# No row of these tables belongs to a member. Every other table, new ones too, must be erased.
SHARED_TABLE_PREFIXES = ("blocked_hosts", "ip_", "geoip", "rate_limit", "service_", "used_nonces")


@pytest.fixture
def member(session):
    return create_user(session, deletion_requested_at=get_current_time() - GRACE_PERIOD)


def list_member_tables():
    tables = load_metadata().sorted_tables
    return [table for table in tables if not table.name.startswith(SHARED_TABLE_PREFIXES)]


def list_nonempty_table_names(session):
    return {
        table.name
        for table in list_member_tables()
        if session.exec(select(func.count()).select_from(table)).one()
    }


def test_erasure_leaves_only_tombstones_and_invoices(context, session, member):
    fill_tables(session, list_member_tables(), member, create_link(session, member))

    erase_due_users(context)

    assert list_nonempty_table_names(session) == {"links", "invoices"}


def test_erasure_keeps_every_row_of_another_member(context, session, member):
    other_member = create_user(session)
    fill_tables(session, list_member_tables(), other_member, create_link(session, other_member))

    erase_due_users(context)

    assert list_nonempty_table_names(session) == {table.name for table in list_member_tables()}


def test_tombstone_keeps_only_the_domain_and_slug(context, session, member):
    link = create_link(session, member, title="Secret", tags=["secret"], domain="go.example.com")
    session.expunge(link)

    erase_due_users(context)

    tombstone = session.exec(select(Link)).one()
    kept_names = {name for name, value in link if value and getattr(tombstone, name) == value}
    assert kept_names == {"domain", "slug"}


def test_tombstone_answers_410(client, context, session, member):
    link = create_link(session, member)

    erase_due_users(context)

    assert client.get(f"/{link.slug}").status_code == 410


@pytest.mark.parametrize("domain", ["", "go.example.com"])
def test_nobody_can_claim_an_erased_slug(client, context, session, settings, member, domain):
    create_link(session, member, slug="menu", domain=domain)
    erase_due_users(context)
    successor = create_user(session)
    create_verified_domain(session, successor, "go.example.com")

    response = client.post(
        "/api/links",
        json={"longUrl": "https://example.org", "slug": "menu", "domain": domain or None},
        headers=create_auth_headers(session, settings, successor),
    )

    assert get_error(response) == (409, "slug_taken")


def test_account_within_the_grace_period_is_kept(context, session):
    requested_at = get_current_time() - GRACE_PERIOD + timedelta(minutes=1)
    user = create_user(session, deletion_requested_at=requested_at)

    erase_due_users(context)

    assert session.exec(select(User.id)).all() == [user.id]


def test_one_run_erases_every_due_account(context, session, member):
    create_user(session, deletion_requested_at=member.deletion_requested_at)

    erase_due_users(context)

    assert session.exec(select(User.id)).all() == []


def test_erased_address_can_sign_up_again(client, context, member):
    erase_due_users(context)

    assert sign_up(client, member.email).status_code == 201
