"""Disabling and restoring links, users and domains."""

import pytest

from atajo.core.clock import get_current_time
from tests.factories import create_link, create_user, create_verified_domain, save_row
from tests.waiting import wait_until

SHORT_URL = "https://go.example.com/menu"
# (stop command, restore command, argument)
LINK_COMMANDS = ("disable-link", "restore-link", SHORT_URL)
USER_COMMANDS = ("suspend-user", "restore-user", "@owner")
DOMAIN_COMMANDS = ("suspend-domain", "restore-domain", "Go.Example.com")


@pytest.fixture
def member(session):
    return create_user(session, username="owner")


@pytest.fixture(autouse=True)
def link(session, member):
    create_verified_domain(session, member)
    return create_link(session, member, domain="go.example.com", slug="menu")


@pytest.mark.parametrize("commands", [LINK_COMMANDS, USER_COMMANDS, DOMAIN_COMMANDS])
def test_stop_command_stops_cached_link(client, run_command, commands):
    stop_command, _, argument = commands
    client.get(SHORT_URL)

    run_command(stop_command, argument)

    assert wait_until(lambda: client.get(SHORT_URL).status_code == 410)


@pytest.mark.parametrize("commands", [LINK_COMMANDS, USER_COMMANDS, DOMAIN_COMMANDS])
def test_restore_command_resumes_cached_link(client, run_command, commands):
    stop_command, restore_command, argument = commands
    run_command(stop_command, argument)
    client.get(SHORT_URL)

    run_command(restore_command, argument)

    assert wait_until(lambda: client.get(SHORT_URL).status_code == 302)


@pytest.mark.parametrize("command", ["disable-link", "suspend-user", "suspend-domain"])
def test_stop_command_names_unknown_argument(run_command, command):
    result = run_command(command, "unknown.example")

    assert result.exit_code == 1
    assert "unknown.example" in result.output


def test_restoring_user_keeps_link_disabled(client, run_command):
    run_command("disable-link", SHORT_URL)
    run_command("suspend-user", "owner")

    run_command("restore-user", "owner")

    assert client.get(SHORT_URL).status_code == 410


def test_owner_cannot_enable_disabled_link(member_client, run_command, link):
    run_command("disable-link", SHORT_URL)

    changes = {"isPaused": False, "longUrl": "https://example.org/other"}
    response = member_client.patch(f"/api/links/{link.id}", json=changes)

    assert response.json()["unavailableReason"] == "moderated"


def test_disabled_link_ignores_its_fallback_url(client, session, run_command, link):
    link.paused_at, link.fallback_url = get_current_time(), "https://example.org/fallback"
    save_row(session, link)

    run_command("disable-link", SHORT_URL)

    assert client.get(SHORT_URL).status_code == 410


def test_suspension_revokes_sessions_permanently(member_client, run_command):
    run_command("suspend-user", "owner")
    run_command("restore-user", "owner")

    assert member_client.get("/api/me").status_code == 401


def test_suspended_domain_refuses_new_link(member_client, run_command):
    run_command("suspend-domain", "go.example.com")

    fields = {"longUrl": "https://example.org/", "domain": "go.example.com"}

    assert member_client.post("/api/links", json=fields).status_code == 422
