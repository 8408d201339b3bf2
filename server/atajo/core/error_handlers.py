"""Converts every expected exception to the API's one error shape, or to a visitor's page."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from pydantic import BaseModel, JsonValue
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from atajo.core.errors import AppError, InvalidInputError, UnavailableError
from atajo.core.pages import get_request_locale, render_notice

logger = logging.getLogger(__name__)

# Python 3.13 renamed this status, so its code is not derived from HTTPStatus.
HTTP_ERROR_CODES = {413: "payload_too_large"}


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: dict[str, Any]


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server or an integration failed."},
}


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        AppError,
        RequestValidationError,
        HTTPException,
        exc.DataError,
        exc.OperationalError,
        exc.TimeoutError,
        Exception,
    ):
        app.add_exception_handler(exception_type, handle_exception)


async def handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    headers = exception.headers if isinstance(exception, HTTPException) else error.headers
    if is_page_request(request):
        is_server_error = error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        notice_name = "unavailable" if is_server_error else "not_found"
        page = render_notice(await get_request_locale(request), notice_name, error.status_code)
        page.headers.update(headers or {})
        return page
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(), error.status_code, headers)


def is_page_request(request: Request) -> bool:
    is_browser = "text/html" in request.headers.get("accept", "")
    return is_browser and request.scope["path"].startswith("/app/")


def convert_exception(exception: Exception) -> AppError:
    match exception:
        case AppError():
            return exception
        case RequestValidationError():
            return convert_validation_error(exception)
        case HTTPException():
            return convert_http_exception(exception)
        case exc.DataError():
            return InvalidInputError(
                "invalid_request", "A value contains a NUL character or is out of range."
            )
        case exc.OperationalError() | exc.TimeoutError():
            logger.warning("A database request failed: %s.", type(exception).__name__)
            return UnavailableError("service_unavailable", "The database is unavailable.")
        case _:
            return convert_http_exception(HTTPException(HTTPStatus.INTERNAL_SERVER_ERROR))


def convert_validation_error(exception: RequestValidationError) -> AppError:
    """Describe the first failure. Its input is left out, because it may be a password."""
    failure = exception.errors()[0]
    source, *path = failure["loc"]
    field = str(path[0] if path else source).encode(errors="replace").decode()
    details: dict[str, JsonValue] = {"field": field, "reason": failure["type"]}
    return InvalidInputError("invalid_request", f"{field}: {failure['msg']}", details)


def convert_http_exception(exception: HTTPException) -> AppError:
    status = HTTPStatus(exception.status_code)
    error = AppError(HTTP_ERROR_CODES.get(status, status.name.lower()), exception.detail)
    error.status_code = status
    return error
