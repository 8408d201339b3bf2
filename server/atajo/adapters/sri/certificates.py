"""Finds the signing key in a .p12. Some of Ecuador's authorities add an encryption key to it."""

from collections.abc import Iterator
from dataclasses import dataclass

from asn1crypto.pkcs12 import Pfx, SafeContents
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from cryptography.hazmat.primitives.serialization import load_der_private_key, pkcs12

from atajo.adapters.credentials import create_credential_error

VARIABLE_NAME = "SRI_CERTIFICATE_FILE"


@dataclass(frozen=True)
class SigningIdentity:
    private_key: RSAPrivateKey
    certificate: x509.Certificate


def load_signing_identity(p12_content: bytes, password: str) -> SigningIdentity:
    try:
        first_key, first_certificate, other_certificates = pkcs12.load_key_and_certificates(
            p12_content, password.encode()
        )
        keys = [first_key, *read_shrouded_keys(p12_content, password)]
    except ValueError as error:
        raise create_credential_error(
            VARIABLE_NAME, "is not a .p12 that SRI_CERTIFICATE_PASSWORD decrypts"
        ) from error
    for certificate in filter(None, [first_certificate, *other_certificates]):
        for key in keys:
            if isinstance(key, RSAPrivateKey) and is_signing_pair(key, certificate):
                return SigningIdentity(key, certificate)
    raise create_credential_error(
        VARIABLE_NAME, "holds no RSA key whose certificate allows signatures"
    )


def read_shrouded_keys(p12_content: bytes, password: str) -> Iterator[PrivateKeyTypes]:
    """cryptography returns all certificates of a .p12, but only its first key."""
    for content_info in Pfx.load(p12_content).authenticated_safe:
        if content_info["content_type"].native != "data":
            continue
        for bag in SafeContents.load(content_info["content"].native):
            if bag["bag_id"].native == "pkcs8_shrouded_key_bag":
                yield load_der_private_key(bag["bag_value"].untag().dump(), password.encode())


def is_signing_pair(key: RSAPrivateKey, certificate: x509.Certificate) -> bool:
    if key.public_key() != certificate.public_key():
        return False
    try:
        return certificate.extensions.get_extension_for_class(x509.KeyUsage).value.digital_signature
    except x509.ExtensionNotFound:
        return True
