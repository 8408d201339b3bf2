"""Renders web pages and the HTML part of mail."""

from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.requests import Request
from starlette.responses import HTMLResponse

from atajo.core.errors import AppError
from atajo.core.i18n import Locale, negotiate_locale, translate

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}

environment = Environment(
    loader=PackageLoader("atajo"), autoescape=True, undefined=StrictUndefined, auto_reload=False
)


async def get_request_locale(request: Request) -> Locale:
    return negotiate_locale(request.headers.get("accept-language", ""))


def render_template(template_name: str, locale: Locale, **values: object) -> str:
    template = environment.get_template(template_name)
    return template.render(locale=locale, translate=partial(translate, locale), **values)


def render_page(
    template_name: str, locale: Locale, status_code: int = 200, **values: object
) -> HTMLResponse:
    # A form echoes its input, and a multipart body can decode to a lone surrogate.
    content = render_template(template_name, locale, **values).encode(errors="replace")
    return HTMLResponse(content, status_code, PAGE_HEADERS)


def render_notice(
    locale: Locale, name: str, status_code: int = 200, **parameters: object
) -> HTMLResponse:
    """Render the title and body that the catalog holds under `notice.<name>`."""
    title = translate(locale, f"notice.{name}.title")
    body = translate(locale, f"notice.{name}.body", **parameters)
    return render_page("pages/notice.html", locale, status_code, name=name, title=title, body=body)


def render_form(
    template_name: str, locale: Locale, error: AppError | None = None, **values: object
) -> HTMLResponse:
    """Render a form, with the catalog's `error.<code>` if `error` refused its submission."""
    if error is None:
        return render_page(template_name, locale, 200, error_key=None, **values)
    error_key = f"error.{error.code}"
    response = render_page(template_name, locale, error.status_code, error_key=error_key, **values)
    response.headers.update(error.headers)
    return response
