import pytest

from atajo.models.support import SupportTicket
from tests.factories import save_row


@pytest.fixture
def ticket(session, member):
    return save_row(session, SupportTicket(user_id=member.id, message="Two\nlines"))


def test_list_tickets_prints_one_escaped_line(run_command, ticket, member):
    expected = f"{ticket.id}\t{ticket.created_at:%F}\t{member.email}\t'Two\\nlines'\n"

    assert run_command("list-tickets").output == expected


def test_resolve_ticket_removes_it_from_list(run_command, ticket):
    run_command("resolve-ticket", ticket.id)

    assert run_command("list-tickets").output == ""


@pytest.mark.parametrize("row_id", [987654, 10**30])
def test_resolve_ticket_names_unknown_id(run_command, row_id):
    result = run_command("resolve-ticket", row_id)

    assert result.exit_code != 0
    assert str(row_id) in result.output
