"""Sign in with Apple and with Google."""

from collections.abc import Mapping

import httpx

from atajo.adapters.sign_in.apple import AppleIdentityProvider
from atajo.adapters.sign_in.google import GoogleIdentityProvider
from atajo.adapters.sign_in.protocol import IdentityProvider
from atajo.core.settings import Settings


def create_identity_providers(
    settings: Settings, http_client: httpx.Client
) -> Mapping[str, IdentityProvider]:
    providers: dict[str, IdentityProvider] = {}
    if settings.apple:
        providers["apple"] = AppleIdentityProvider(settings.apple, http_client)
    if settings.google:
        providers["google"] = GoogleIdentityProvider(settings.google, http_client)
    return providers
