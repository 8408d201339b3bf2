from collections.abc import Mapping

from atajo.core.settings import Settings


class IdentityProvider:
    pass


def create_identity_providers(settings: Settings) -> Mapping[str, IdentityProvider]:
    return {}
