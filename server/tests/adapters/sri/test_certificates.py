import pytest
from asn1crypto.pkcs12 import AuthenticatedSafe, Pfx
from cryptography import x509
from cryptography.hazmat.primitives.serialization import PrivateFormat, pkcs12

from atajo.adapters.sri.certificates import load_signing_identity
from atajo.core.errors import InvalidInputError
from dev.fakes.certificates import create_certificate, generate_rsa_key

PASSWORD = "secret-1234"
MODERN_CIPHER = pkcs12.PBES.PBESv2SHA256AndAES256CBC
LEGACY_CIPHER = pkcs12.PBES.PBESv1SHA1And3KeyTripleDESCBC


def create_p12(name, can_sign=True, cipher=MODERN_CIPHER):
    key = generate_rsa_key()
    usage = x509.KeyUsage(can_sign, False, not can_sign, *[False] * 6)
    certificate = create_certificate(name, key, extensions=[usage])
    builder = PrivateFormat.PKCS12.encryption_builder().kdf_rounds(1).key_cert_algorithm(cipher)
    encryption = builder.build(PASSWORD.encode())
    return pkcs12.serialize_key_and_certificates(None, key, certificate, None, encryption)


def merge_p12_files(*contents):
    """Return one .p12 with the keys and certificates of all `contents`, without a MAC."""
    parts = [part for content in contents for part in Pfx.load(content).authenticated_safe]
    auth_safe = {"content_type": "data", "content": AuthenticatedSafe(parts).dump()}
    return Pfx({"version": "v3", "auth_safe": auth_safe}).dump()


@pytest.mark.parametrize("cipher", [MODERN_CIPHER, LEGACY_CIPHER])
def test_load_signing_identity_reads_single_key(cipher):
    identity = load_signing_identity(create_p12("Signer", cipher=cipher), PASSWORD)

    assert identity.certificate.subject.rfc4514_string() == "CN=Signer"


@pytest.mark.parametrize("cipher", [MODERN_CIPHER, LEGACY_CIPHER])
def test_load_signing_identity_skips_leading_encryption_key(cipher):
    content = merge_p12_files(
        create_p12("Decryption", can_sign=False, cipher=cipher), create_p12("Signer", cipher=cipher)
    )

    identity = load_signing_identity(content, PASSWORD)

    assert identity.certificate.subject.rfc4514_string() == "CN=Signer"
    assert identity.private_key.public_key() == identity.certificate.public_key()


def test_load_signing_identity_rejects_file_without_signing_key():
    with pytest.raises(InvalidInputError, match="no RSA key whose certificate allows signatures"):
        load_signing_identity(create_p12("Decryption", can_sign=False), PASSWORD)


def test_load_signing_identity_rejects_wrong_password():
    with pytest.raises(InvalidInputError, match="SRI_CERTIFICATE_PASSWORD"):
        load_signing_identity(create_p12("Signer"), "wrong")
