import pytest

from atajo.core.i18n import Locale
from atajo.core.pages import render_notice


def test_parameters_stay_text():
    response = render_notice(Locale.EN, "deletion_requested", contact_email="<script>")

    assert b"write to &lt;script&gt;." in response.body


@pytest.mark.parametrize(("locale", "direction"), [(Locale.FA, "rtl"), (Locale.HI, "ltr")])
def test_page_declares_its_language_and_direction(locale, direction):
    response = render_notice(locale, "home")

    assert f'<html lang="{locale}" dir="{direction}">'.encode() in response.body


def test_page_forbids_scripts_and_outside_resources():
    response = render_notice(Locale.EN, "home")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")
