from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from atajo.core.i18n import Locale
from atajo.core.pages import render_page
from atajo.core.settings import Settings
from atajo.dependencies import RequestLocale, SettingsDep

router = APIRouter()


@router.get("/privacy")
async def show_privacy_policy(locale: RequestLocale, settings: SettingsDep) -> HTMLResponse:
    return render_legal_page("privacy", locale, settings)


@router.get("/terms")
async def show_terms(locale: RequestLocale, settings: SettingsDep) -> HTMLResponse:
    return render_legal_page("terms", locale, settings)


def render_legal_page(
    name: Literal["privacy", "terms"], locale: Locale, settings: Settings
) -> HTMLResponse:
    page_locale = Locale.ES if locale is Locale.ES else Locale.EN
    template_name = f"legal/{name}.{page_locale}.html"
    return render_page(template_name, page_locale, contact_email=settings.contact_email)
