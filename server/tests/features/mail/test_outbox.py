import pytest
from sqlmodel import select

from atajo.core.clock import get_current_time
from atajo.core.i18n import Locale, translate
from atajo.features.mail.outbox import enqueue_member_mail, enqueue_team_mail
from atajo.models.mail import OutgoingMail
from tests.factories import create_user


def list_mail(session):
    return session.exec(select(OutgoingMail)).all()


@pytest.mark.parametrize("locale", Locale)
def test_member_mail_follows_the_members_locale(session, locale):
    enqueue_member_mail(session, create_user(session, locale=locale), "reset_password", code="123")

    assert list_mail(session)[0].subject == translate(locale, "mail.reset_password.subject")


def test_persian_mail_is_right_to_left(session):
    enqueue_member_mail(session, create_user(session, locale=Locale.FA), "reset_password")

    assert '<html lang="fa" dir="rtl">' in list_mail(session)[0].html_body


def test_parameters_stay_text_in_the_html_part(session, member):
    parameters = {"email": "<b>{x}</b>", "contact_email": "support@atajo.example"}

    enqueue_member_mail(session, member, "email_changed", parameters)

    assert "&lt;b&gt;{x}&lt;/b&gt;" in list_mail(session)[0].html_body


def test_member_without_an_address_gets_no_mail(session):
    enqueue_member_mail(session, create_user(session, email=None), "reset_password")

    assert list_mail(session) == []


def test_rollback_discards_queued_mail(session, member):
    enqueue_member_mail(session, member, "reset_password")

    session.rollback()

    assert list_mail(session) == []


@pytest.mark.parametrize(
    ("email", "is_confirmed", "expected_line"),
    [
        ("ana@example.com", True, "From ana <ana@example.com>"),
        ("ana@example.com", False, "From ana <ana@example.com> (unconfirmed)"),
        (None, False, "From ana (no e-mail address)"),
    ],
)
def test_team_mail_names_its_author(session, settings, email, is_confirmed, expected_line):
    verified_at = get_current_time() if is_confirmed else None
    author = create_user(session, username="ana", email=email, email_verified_at=verified_at)

    enqueue_team_mail(session, settings, "Subject", "Body", author)

    assert list_mail(session)[0].text_body.splitlines()[0] == expected_line
