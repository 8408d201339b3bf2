from collections.abc import Mapping

from atajo.adapters.sign_in import IdentityProvider
from atajo.core.settings import Settings


def create_fake_identity_providers(settings: Settings) -> Mapping[str, IdentityProvider]:
    return {}
