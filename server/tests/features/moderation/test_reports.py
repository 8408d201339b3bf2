import pytest
from sqlmodel import select

from atajo.features.moderation.reports import REPORT_LIMIT
from atajo.models.mail import OutgoingMail
from atajo.models.moderation import Report
from tests.factories import create_link, create_user
from tests.features.posts.factories import create_post


@pytest.fixture
def author(session):
    return create_user(session, username="author")


@pytest.fixture
def post(session, author):
    return create_post(session, author, slug="prize", long_url="https://bad.example/login")


def report_post(client, post, **fields):
    return client.post(f"/api/posts/{post.id}/reports", json={"reason": "phishing", **fields})


def submit_form(client, **fields):
    return client.post(
        "/app/report", data={"url": "atajo.example/prize", "reason": "spam", **fields}
    )


def test_report_post_stores_report(member_client, session, member, post):
    report_post(member_client, post)

    report = session.exec(select(Report)).one()
    assert (report.reporter_id, report.link_id, report.reason) == (member.id, post.id, "phishing")


def test_report_post_mails_team(member_client, session, settings, member, post):
    report_post(member_client, post, comment="It asks for my PIN")

    mail = session.exec(select(OutgoingMail)).one()
    assert (mail.recipient, mail.reply_to) == (settings.support_email, member.email)
    assert "https://atajo.example/prize -> https://bad.example/login" in mail.text_body
    assert "It asks for my PIN" in mail.text_body


def test_report_user_stores_report_without_link(member_client, session, author):
    member_client.post("/api/users/author/reports", json={"reason": "offensive"})

    report = session.exec(select(Report)).one()
    assert (report.reported_user_id, report.link_id) == (author.id, None)


def test_report_post_answers_404_for_private_link(member_client, session, author):
    assert report_post(member_client, create_link(session, author)).status_code == 404


@pytest.mark.parametrize("fields", [{"reason": "x"}, {"comment": "a" * 1001}, {"comment": "\0"}])
def test_report_post_refuses_invalid_field(member_client, post, fields):
    assert report_post(member_client, post, **fields).status_code == 422


@pytest.mark.usefixtures("frozen_clock")
def test_report_post_is_rate_limited(member_client, post):
    for _ in range(REPORT_LIMIT.max_count):
        report_post(member_client, post)

    assert report_post(member_client, post).status_code == 429


def test_reports_never_disable_link(member_client, post):
    for _ in range(REPORT_LIMIT.max_count):
        report_post(member_client, post)

    assert member_client.get("/prize").status_code == 302


@pytest.mark.parametrize(
    "url",
    ["atajo.example/prize", " HTTPS://Atajo.Example/prize?qr=1 ", "http://atajo.example/prize."],
)
def test_form_accepts_each_spelling_of_short_url(client, session, post, url):
    submit_form(client, url=url)

    assert session.exec(select(Report.link_id, Report.reporter_id)).one() == (post.id, None)


def test_form_reports_private_link_on_custom_domain(client, session, author):
    link = create_link(session, author, domain="go.example.com", slug="menu")

    submit_form(client, url="go.example.com/menu")

    assert session.exec(select(Report.link_id)).one() == link.id


@pytest.mark.usefixtures("post")
def test_form_mails_team(client, session, settings):
    submit_form(client)

    assert session.exec(select(OutgoingMail.recipient)).one() == settings.support_email


@pytest.mark.usefixtures("post")
def test_form_shows_confirmation_page(client):
    assert "Thank you for your report" in submit_form(client).text


@pytest.mark.usefixtures("post")
def test_form_stores_longest_comment_with_line_breaks(client, session):
    submit_form(client, comment="a\r\n" * 500)

    assert session.exec(select(Report.comment)).one() == "a\n" * 500


@pytest.mark.parametrize("url", ["", "hello world", "atajo.example/unknown", "example.org/prize"])
@pytest.mark.usefixtures("post")
def test_form_explains_unknown_link(client, url):
    response = submit_form(client, url=url)

    assert response.status_code == 422
    assert "find that short link" in response.text


def test_form_keeps_typed_markup_as_text(client):
    response = submit_form(client, url='"><b>', comment="</textarea><b>")

    assert "&lt;/textarea&gt;&lt;b&gt;" in response.text
    assert "<b>" not in response.text


@pytest.mark.usefixtures("frozen_clock", "post")
def test_form_is_rate_limited(client):
    for _ in range(REPORT_LIMIT.max_count):
        submit_form(client)

    response = submit_form(client)

    assert response.status_code == 429
    assert "Too many attempts" in response.text


def test_form_is_prefilled_from_query(client):
    assert 'value="atajo.example/prize"' in client.get("/app/report?url=atajo.example/prize").text
