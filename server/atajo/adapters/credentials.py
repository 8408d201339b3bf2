"""Parses the integrations' keys at start-up, so that an unusable one stops the process there."""

from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from atajo.core.errors import InvalidInputError


def parse_private_key(pem_text: str) -> PrivateKeyTypes | None:
    """Return None unless `pem_text` is an unencrypted PEM key."""
    try:
        return load_pem_private_key(pem_text.encode(), password=None)
    except (TypeError, ValueError, UnsupportedAlgorithm):
        return None


def create_credential_error(variable_name: str, reason: str) -> InvalidInputError:
    return InvalidInputError("credential_invalid", f"{variable_name} {reason}.")
