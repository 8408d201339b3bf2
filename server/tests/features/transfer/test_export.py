import csv
from datetime import UTC, date, datetime

import time_machine

from atajo.core.clock import get_current_time
from atajo.features.transfer import exporting
from atajo.models.click import DailyClicks
from tests.factories import create_link, create_user, save_row

CREATED_AT = datetime(2027, 1, 7, 10, 30, tzinfo=UTC)


def read_rows(response):
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def test_export_writes_csv_that_excel_reads_as_utf8(member_client, session, member):
    create_link(
        session, member, 7, slug="menu", title="Menú", tags=["a", "b"], created_at=CREATED_AT
    )

    response = member_client.get("/api/links/export")

    assert response.content.decode() == (
        "\ufeffShort link,Destination URL,Title,Tags,Clicks,Created at (UTC),Status,"
        "Expires at (UTC),Fallback URL\r\n"
        'https://atajo.example/menu,https://example.org/page,Menú,"a, b",7,'
        "2027-01-07 10:30:00,active,,\r\n"
    )


def test_export_escapes_formula(member_client, session, member):
    create_link(session, member, title="=1+1")

    assert read_rows(member_client.get("/api/links/export"))[0]["Title"] == "'=1+1"


def test_export_omits_deleted_and_foreign_links(member_client, session, member):
    create_link(session, member, deleted_at=get_current_time())
    create_link(session, create_user(session))

    assert read_rows(member_client.get("/api/links/export")) == []


def test_export_includes_every_page(member_client, session, member, monkeypatch):
    monkeypatch.setattr(exporting, "EXPORT_PAGE_SIZE", 2)
    expected = [f"https://atajo.example/{create_link(session, member).slug}" for _ in range(5)]

    rows = read_rows(member_client.get("/api/links/export"))

    assert [row["Short link"] for row in rows] == expected[::-1]


@time_machine.travel(datetime(2027, 1, 9, 1, tzinfo=UTC))
def test_daily_clicks_export_fills_days_without_clicks(member_client, session, member):
    link = create_link(session, member, created_at=CREATED_AT)
    save_row(session, DailyClicks(link_id=link.id, day=date(2027, 1, 8), click_count=3))

    response = member_client.get(f"/api/links/{link.id}/stats/export")

    assert response.content.decode() == (
        "\ufeffDate (UTC),Clicks\r\n2027-01-07,0\r\n2027-01-08,3\r\n2027-01-09,0\r\n"
    )
