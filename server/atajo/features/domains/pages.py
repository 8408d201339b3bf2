from fastapi import APIRouter

from atajo.core.errors import NotFoundError
from atajo.dependencies import SessionDep
from atajo.features.domains.service import is_certificate_allowed

router = APIRouter()


@router.get("/tls/ask", status_code=204)
def authorize_certificate(domain: str, session: SessionDep) -> None:
    """Caddy asks here before it obtains a certificate. The proxy keeps this path internal."""
    if not is_certificate_allowed(session, domain.lower()):
        raise NotFoundError("domain_not_found", f"domain {domain!r} is not verified.")
