import pytest
from sqlmodel import select

from atajo.models.moderation import Report
from tests.factories import create_link, save_row


@pytest.fixture
def link(session, member):
    return create_link(session, member, slug="prize", long_url="https://bad.example/")


@pytest.fixture
def report(client, session, link):
    fields = {"url": "atajo.example/prize", "reason": "spam", "comment": "Two\nlines \x1b[2J"}
    client.post("/app/report", data=fields)
    return session.exec(select(Report)).one()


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


@pytest.mark.parametrize("row_id", [987654, 10**30])
def test_resolve_report_names_unknown_id(run_command, row_id):
    result = run_command("resolve-report", row_id)

    assert result.exit_code != 0
    assert str(row_id) in result.output
