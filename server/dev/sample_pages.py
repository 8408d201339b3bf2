"""Prints the HTML of every notice page and mail as JSON: `python -m dev.sample_pages LOCALE`.

The screenshots use it, because some of them need an outage or days of failed checks to occur.
"""

import json
import sys

from sqlmodel import Session

from atajo.core.i18n import Locale, load_catalog
from atajo.core.pages import render_notice
from atajo.features.mail.outbox import enqueue_member_mail
from atajo.models.auth import CodePurpose
from atajo.models.mail import OutgoingMail
from atajo.models.user import User

SAMPLE_PARAMETERS = {
    "contact_email": "support@atajo.example",
    "date": "2027-01-24",
    "email": "reservations@cafeandino.example",
    "long_url": "https://cafeandino.example/menus/2027/autumn?utm_source=table&utm_medium=qr",
    "number": "001-001-000000042",
    "short_url": "https://atajo.example/menu",
}


def list_catalog_names(prefix: str) -> list[str]:
    """Return each `name` for which the catalog has `<prefix>.<name>.body`."""
    keys = load_catalog(Locale.EN)
    return [key.split(".")[1] for key in keys if key.startswith(prefix) and key.endswith(".body")]


def render_sample_notice(locale: Locale, name: str) -> str:
    return bytes(render_notice(locale, name, 200, **SAMPLE_PARAMETERS).body).decode()


def render_sample_mail(locale: Locale, name: str) -> str | None:
    # Without a database, the session only collects the row.
    session = Session()
    user = User(email="hello@cafeandino.example", locale=locale)
    code = "482913" if name in list(CodePurpose) else None
    enqueue_member_mail(session, user, name, SAMPLE_PARAMETERS, code=code)
    (mail,) = session.new
    assert isinstance(mail, OutgoingMail)
    return mail.html_body


def print_samples(locale: Locale) -> None:
    notices = {name: render_sample_notice(locale, name) for name in list_catalog_names("notice")}
    mails = {name: render_sample_mail(locale, name) for name in list_catalog_names("mail")}
    print(json.dumps({"notices": notices, "mails": mails}))


if __name__ == "__main__":
    print_samples(Locale(sys.argv[1]))
