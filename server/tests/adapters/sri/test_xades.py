import shutil
import subprocess
from datetime import datetime

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from lxml import etree

from atajo.adapters.sri.xades import NAMESPACES, sign_document
from dev.fakes.certificates import get_signing_identity

DOCUMENT = '<factura id="comprobante"><razonSocial>Ñandú &amp; Cía.</razonSocial></factura>'
SIGNED_AT = "2027-01-10T09:30:00-05:00"

requires_xmlsec = pytest.mark.skipif(not shutil.which("xmlsec1"), reason="xmlsec1 is not installed")


@pytest.fixture
def signed_document():
    signed_at = datetime.fromisoformat(SIGNED_AT)
    return sign_document(DOCUMENT.encode(), get_signing_identity(), signed_at)


@pytest.fixture
def verify_signature(tmp_path):
    certificate_path = tmp_path / "signer.pem"
    certificate_path.write_bytes(get_signing_identity().certificate.public_bytes(Encoding.PEM))
    options = ["--id-attr:id", "factura", "--id-attr:Id", "SignedProperties"]
    command = ["xmlsec1", "--verify", "--trusted-pem", certificate_path, *options, "-"]
    return lambda document: subprocess.run(command, input=document, capture_output=True)


def select_values(document, path):
    return etree.fromstring(document).xpath(path, namespaces=NAMESPACES)


@requires_xmlsec
def test_xmlsec_accepts_signature(signed_document, verify_signature):
    result = verify_signature(signed_document)

    assert result.returncode == 0, result.stderr


@requires_xmlsec
@pytest.mark.parametrize("signed_text", ["Ñandú", SIGNED_AT])
def test_xmlsec_rejects_changed_document(signed_document, verify_signature, signed_text):
    result = verify_signature(signed_document.replace(signed_text.encode(), b"changed"))

    assert result.returncode != 0


def test_signature_covers_properties_certificate_and_document(signed_document):
    uris = select_values(signed_document, "//ds:Reference/@URI")

    assert uris == ["#SignedProperties", "#Certificate", "#comprobante"]


def test_signed_properties_identify_certificate(signed_document):
    values = select_values(signed_document, "//etsi:IssuerSerial/*/text()")

    serial_number = get_signing_identity().certificate.serial_number
    assert values == ["CN=Atajo development signer", str(serial_number)]
