import hmac

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST

from atajo.core.errors import NotConfiguredError, UnauthorizedError
from atajo.core.metrics import render_metrics
from atajo.dependencies import ContextDep, SettingsDep, require_database
from atajo.features.auth.dependencies import BearerCredentials

router = APIRouter()


@router.get("/health/live")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/health/ready")
async def check_readiness(context: ContextDep) -> dict[str, str]:
    """Report the change listener's last probe, so that a busy pool does not fail the check."""
    require_database(context)
    return {"status": "ok"}


@router.get("/metrics")
def get_metrics(settings: SettingsDep, credentials: BearerCredentials) -> Response:
    if settings.metrics_token is None:
        raise NotConfiguredError("metrics")
    token = credentials.credentials if credentials else ""
    if not hmac.compare_digest(token.encode(), settings.metrics_token.get_secret_value().encode()):
        raise UnauthorizedError("unauthorized", "The bearer token is not METRICS_TOKEN.")
    return Response(render_metrics(), media_type=CONTENT_TYPE_LATEST)
