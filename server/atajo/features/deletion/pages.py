"""Account deletion without the app, confirmed by a mailed code."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from atajo.core.errors import AppError
from atajo.core.i18n import Locale
from atajo.core.pages import render_form, render_notice
from atajo.core.settings import Settings
from atajo.dependencies import AdaptersDep, ClientNetwork, RequestLocale, SessionDep, SettingsDep
from atajo.features.auth.limits import enforce_network_limit
from atajo.features.deletion import service
from atajo.features.mail.dependencies import require_mailer

EMAIL_FORM = "pages/delete_account.html"
CODE_FORM = "pages/confirm_deletion.html"

router = APIRouter(prefix="/delete-account")

FormText = Annotated[str, Form()]


@router.get("")
async def show_deletion_form(locale: RequestLocale, settings: SettingsDep) -> HTMLResponse:
    return render_deletion_form(EMAIL_FORM, locale, settings)


@router.post("")
def request_deletion_code(
    locale: RequestLocale,
    session: SessionDep,
    settings: SettingsDep,
    adapters: AdaptersDep,
    network: ClientNetwork,
    email: FormText = "",
) -> HTMLResponse:
    try:
        require_mailer(adapters)
        enforce_network_limit(session, settings, network)
        service.request_deletion_code(session, settings, email)
    except AppError as error:
        return render_deletion_form(EMAIL_FORM, locale, settings, email, error)
    return render_deletion_form(CODE_FORM, locale, settings, email)


@router.post("/confirm")
def confirm_deletion(
    locale: RequestLocale,
    session: SessionDep,
    settings: SettingsDep,
    network: ClientNetwork,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        enforce_network_limit(session, settings, network)
        service.confirm_deletion(session, settings, email, code)
    except AppError as error:
        template_name = CODE_FORM if error.code == "code_wrong" else EMAIL_FORM
        return render_deletion_form(template_name, locale, settings, email, error)
    return render_notice(locale, "deletion_requested", contact_email=settings.contact_email)


def render_deletion_form(
    template_name: str,
    locale: Locale,
    settings: Settings,
    email: str = "",
    error: AppError | None = None,
) -> HTMLResponse:
    return render_form(
        template_name, locale, error, email=email, contact_email=settings.contact_email
    )
