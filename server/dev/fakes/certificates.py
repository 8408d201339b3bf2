"""Throwaway keys and certificates, generated at run time."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from atajo.adapters.sri.certificates import SigningIdentity
from atajo.core.clock import get_current_time

PrivateKey = rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey


def generate_rsa_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key: PrivateKey) -> str:
    """Return the PEM text of a .p8 file or of a service account's `private_key`."""
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def create_certificate(
    name: str,
    key: PrivateKey,
    issuer: tuple[x509.Certificate, PrivateKey] | None = None,
    extensions: Sequence[x509.ExtensionType] = (),
) -> x509.Certificate:
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer[0].subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_current_time() - timedelta(days=1),
        not_valid_after=get_current_time() + timedelta(days=30),
    )
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    return builder.sign(issuer[1] if issuer else key, hashes.SHA256())


@cache
def get_signing_identity() -> SigningIdentity:
    key = generate_rsa_key()
    return SigningIdentity(key, create_certificate("Atajo development signer", key))
