"""Account deletion without the app, confirmed by a mailed code."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from atajo.core.errors import InvalidInputError, RateLimitedError
from atajo.core.pages import render_form, render_notice
from atajo.dependencies import ClientNetwork, RequestLocale, SessionDep, SettingsDep
from atajo.features.auth.limits import enforce_network_limit
from atajo.features.deletion import service
from atajo.features.mail.dependencies import MAILER_REQUIRED

router = APIRouter(prefix="/delete-account")

FormText = Annotated[str, Form()]


@router.get("")
async def show_deletion_form(locale: RequestLocale) -> HTMLResponse:
    return render_form("pages/delete_account.html", locale, email="")


@router.post("", dependencies=[MAILER_REQUIRED])
def request_deletion_code(
    locale: RequestLocale,
    session: SessionDep,
    settings: SettingsDep,
    network: ClientNetwork,
    email: FormText = "",
) -> HTMLResponse:
    try:
        enforce_network_limit(session, settings, network)
        service.request_deletion_code(session, settings, email)
    except (InvalidInputError, RateLimitedError) as error:
        return render_form("pages/delete_account.html", locale, error, email=email)
    return render_form("pages/confirm_deletion.html", locale, email=email)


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
    except (InvalidInputError, RateLimitedError) as error:
        can_retry_code = error.code == "code_wrong"
        template_name = "confirm_deletion" if can_retry_code else "delete_account"
        return render_form(f"pages/{template_name}.html", locale, error, email=email)
    return render_notice(locale, "deletion_requested", contact_email=settings.contact_email)
