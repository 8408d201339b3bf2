"""Expected failures. Each reaches an API client as `{code, message, details}`."""

import math
from datetime import datetime

from pydantic import JsonValue

from atajo.core.clock import get_current_time, to_epoch_milliseconds


class AppError(Exception):
    """`code` is stable and translated by the app; `message` is technical English."""

    status_code = 400

    def __init__(
        self, code: str, message: str, details: dict[str, JsonValue] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}

    @property
    def headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(AppError):
    """The app signs out on this status, so a signed-in member's wrong password is not one."""

    status_code = 401

    @property
    def headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    status_code = 404


class ConflictError(AppError):
    status_code = 409


class PayloadTooLargeError(AppError):
    status_code = 413


class InvalidInputError(AppError):
    """`details["field"]` names the request field to show the error beside, if there is one."""

    status_code = 422


class RateLimitedError(AppError):
    status_code = 429

    def __init__(self, code: str, message: str, reset_at: datetime) -> None:
        super().__init__(code, message, {"resetAt": to_epoch_milliseconds(reset_at)})
        self.reset_at = reset_at

    @property
    def headers(self) -> dict[str, str]:
        remaining_seconds = (self.reset_at - get_current_time()).total_seconds()
        return {"Retry-After": str(max(1, math.ceil(remaining_seconds)))}


class UnavailableError(AppError):
    status_code = 503


class NotConfiguredError(UnavailableError):
    def __init__(self, integration: str) -> None:
        super().__init__(
            "not_configured",
            f"The {integration} integration is not configured.",
            {"integration": integration},
        )
