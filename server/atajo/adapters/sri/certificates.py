from dataclasses import dataclass

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import pkcs12

from atajo.core.errors import InvalidInputError


@dataclass(frozen=True)
class SigningIdentity:
    private_key: RSAPrivateKey
    certificate: x509.Certificate


def load_signing_identity(p12_content: bytes, password: str) -> SigningIdentity:
    """cryptography reads only the first key of a .p12, so that one must be the signing key."""
    try:
        key, certificate, _ = pkcs12.load_key_and_certificates(p12_content, password.encode())
    except ValueError as error:
        raise create_certificate_error("is not a .p12 that this password opens") from error
    if not isinstance(key, RSAPrivateKey) or certificate is None:
        raise create_certificate_error("holds no RSA key with its certificate")
    if not allows_signatures(certificate):
        raise create_certificate_error(
            "starts with an encryption key; export the signing key alone"
        )
    return SigningIdentity(key, certificate)


def allows_signatures(certificate: x509.Certificate) -> bool:
    try:
        return certificate.extensions.get_extension_for_class(x509.KeyUsage).value.digital_signature
    except x509.ExtensionNotFound:
        return True


def create_certificate_error(reason: str) -> InvalidInputError:
    return InvalidInputError("certificate_invalid", f"SRI_CERTIFICATE_FILE {reason}.")
