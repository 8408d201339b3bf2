import pytest
from typer.testing import CliRunner

from atajo.cli.main import app as cli_app
from atajo.core.clock import get_current_time
from atajo.models.support import SupportTicket
from dev.settings import DEV_SECRET_KEY
from tests.accounts import EMAIL, get_password_hash, log_in
from tests.factories import SHORT_BASE_URL, create_link, create_user, save_row


@pytest.fixture
def run_command(database_url):
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": DEV_SECRET_KEY,
        "SHORT_BASE_URL": SHORT_BASE_URL,
    }
    return lambda *arguments: CliRunner().invoke(cli_app, arguments, env=environment)


@pytest.fixture
def deleted_member(session):
    return create_user(
        session,
        email=EMAIL,
        username="ana",
        password_hash=get_password_hash(),
        deletion_requested_at=get_current_time(),
    )


@pytest.mark.parametrize("identifier", [EMAIL.upper(), "ana", "@ana", "{id}"])
def test_cancel_deletion_restores_the_login(run_command, client, deleted_member, identifier):
    run_command("cancel-deletion", identifier.format(id=deleted_member.id))

    assert log_in(client).status_code == 200


def test_cancel_deletion_restores_the_links(run_command, client, session, deleted_member):
    link = create_link(session, deleted_member)

    run_command("cancel-deletion", "ana")

    assert client.get(f"/{link.slug}").status_code == 302


def test_cancel_deletion_keeps_a_suspension(run_command, client, deleted_member):
    run_command("suspend-user", "ana")

    run_command("cancel-deletion", "ana")

    assert log_in(client).json()["code"] == "account_suspended"


def test_cancel_deletion_fails_without_a_pending_deletion(run_command, member):
    result = run_command("cancel-deletion", member.email)

    assert (result.exit_code, result.stderr) == (1, f"User {member.id} has no pending deletion.\n")


def test_command_fails_for_an_unknown_user(run_command):
    result = run_command("suspend-user", "bob")

    assert (result.exit_code, result.stderr) == (1, "No user has the address, name or ID bob.\n")


def test_suspend_user_ends_the_session(run_command, member_client, member):
    run_command("suspend-user", member.username)

    assert member_client.get("/api/me").status_code == 401


def test_restore_user_allows_the_login(run_command, client, session):
    password_hash = get_password_hash()
    create_user(session, email=EMAIL, password_hash=password_hash, suspended_at=get_current_time())

    run_command("restore-user", EMAIL)

    assert log_in(client).status_code == 200


def test_list_tickets_escapes_control_characters(run_command, session, member):
    save_row(session, SupportTicket(user_id=member.id, message="Help\x1b[2J"))

    assert run_command("list-tickets").stdout.endswith(f"{member.email}\t'Help\\x1b[2J'\n")


def test_resolved_ticket_leaves_the_list(run_command, session, member):
    ticket = save_row(session, SupportTicket(user_id=member.id, message="Help"))

    run_command("resolve-ticket", str(ticket.id))

    assert run_command("list-tickets").stdout == ""


def test_resolve_ticket_fails_for_an_unknown_id(run_command):
    result = run_command("resolve-ticket", "7")

    assert (result.exit_code, result.stderr) == (1, "No ticket has id 7.\n")
