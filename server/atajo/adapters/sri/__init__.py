"""Ecuador's tax authority, the Servicio de Rentas Internas."""

import httpx

from atajo.adapters.sri.certificates import load_signing_identity
from atajo.adapters.sri.protocol import SriClient
from atajo.adapters.sri.soap import SRI_ORIGINS, SoapSriClient
from atajo.core.settings import Settings


def create_sri_client(settings: Settings, http_client: httpx.Client) -> SriClient | None:
    if settings.sri is None or settings.issuer is None:
        return None
    identity = load_signing_identity(
        settings.sri.certificate_file.read_bytes(),
        settings.sri.certificate_password.get_secret_value(),
    )
    return SoapSriClient(http_client, SRI_ORIGINS[settings.issuer.environment], identity)
