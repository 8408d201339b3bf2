"""Listing and resolving reports and support tickets."""

import pytest
from sqlmodel import select

from atajo.models.moderation import Report
from atajo.models.support import SupportTicket
from tests.factories import create_link, save_row


@pytest.fixture
def link(session, member):
    return create_link(session, member, slug="prize", long_url="https://bad.example/")


@pytest.fixture
def report(client, session, link):
    fields = {"url": "atajo.example/prize", "reason": "spam", "comment": "Two\nlines \x1b[2J"}
    client.post("/app/report", data=fields)
    return session.exec(select(Report)).one()


@pytest.fixture
def ticket(session, member):
    return save_row(session, SupportTicket(user_id=member.id, message="Two\nlines"))


def test_list_reports_prints_one_escaped_line(run_command, report, member):
    assert run_command("list-reports").output.split("\t") == [
        str(report.id),
        f"{report.created_at:%F}",
        "spam",
        f"https://atajo.example/prize -> https://bad.example/ of user {member.username}",
        "'Two\\nlines \\x1b[2J'\n",
    ]


@pytest.mark.usefixtures("report")
def test_list_reports_keeps_destination_that_was_reported(run_command, session, link):
    link.long_url = "https://harmless.example/"
    save_row(session, link)

    assert (
        "https://bad.example/ (now https://harmless.example/)" in run_command("list-reports").output
    )


def test_resolve_report_removes_it_from_list(run_command, report):
    run_command("resolve-report", report.id)

    assert run_command("list-reports").output == ""


def test_list_tickets_prints_one_escaped_line(run_command, ticket, member):
    expected = f"{ticket.id}\t{ticket.created_at:%F}\t{member.email}\t'Two\\nlines'\n"

    assert run_command("list-tickets").output == expected


def test_resolve_ticket_removes_it_from_list(run_command, ticket):
    run_command("resolve-ticket", ticket.id)

    assert run_command("list-tickets").output == ""


@pytest.mark.parametrize("command", ["resolve-report", "resolve-ticket"])
def test_resolve_command_names_unknown_id(run_command, command):
    result = run_command(command, 987654)

    assert result.exit_code == 1
    assert "id 987654" in result.output
