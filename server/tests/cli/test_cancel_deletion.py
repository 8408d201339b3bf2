import pytest

from atajo.core.clock import get_current_time
from tests.accounts import EMAIL, get_password_hash, log_in
from tests.factories import create_link, create_user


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


def test_cancel_deletion_fails_for_an_unknown_user(run_command):
    result = run_command("cancel-deletion", "bob")

    assert (result.exit_code, result.stderr) == (1, "No user has the address, name or ID bob.\n")
