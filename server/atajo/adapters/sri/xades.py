"""The enveloped XAdES-BES signature that SRI prescribes: RSA-SHA1 over three references."""

import base64
import hashlib
from datetime import datetime

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding
from cryptography.hazmat.primitives.serialization import Encoding
from lxml import etree
from lxml.builder import ElementMaker

from atajo.adapters.sri.certificates import SigningIdentity

DS_NAMESPACE = "http://www.w3.org/2000/09/xmldsig#"
ETSI_NAMESPACE = "http://uri.etsi.org/01903/v1.3.2#"
NAMESPACES = {"ds": DS_NAMESPACE, "etsi": ETSI_NAMESPACE}
C14N_ALGORITHM = "http://www.w3.org/TR/2001/REC-xml-c14n-20010315"
SIGNED_PROPERTIES_TYPE = "http://uri.etsi.org/01903#SignedProperties"

ds = ElementMaker(namespace=DS_NAMESPACE, nsmap=NAMESPACES)
etsi = ElementMaker(namespace=ETSI_NAMESPACE, nsmap=NAMESPACES)


def sign_document(document: bytes, identity: SigningIdentity, signed_at: datetime) -> bytes:
    root = etree.fromstring(document)
    document_reference = ds.Reference(
        ds.Transforms(ds.Transform(Algorithm=f"{DS_NAMESPACE}enveloped-signature")),
        *build_digest(canonicalize(root)),
        Id="DocumentReference",
        URI="#comprobante",
    )
    signed_info = ds.SignedInfo(
        ds.CanonicalizationMethod(Algorithm=C14N_ALGORITHM),
        ds.SignatureMethod(Algorithm=f"{DS_NAMESPACE}rsa-sha1"),
    )
    signature_value = ds.SignatureValue()
    key_info = build_key_info(identity)
    properties = build_signed_properties(identity.certificate, signed_at)
    qualifying_properties = etsi.QualifyingProperties(properties, Target="#Signature")
    root.append(
        ds.Signature(
            signed_info, signature_value, key_info, ds.Object(qualifying_properties), Id="Signature"
        )
    )

    # Canonical forms include inherited namespaces, so each digest is taken inside the document.
    properties_digest = build_digest(canonicalize(properties))
    signed_info.extend(
        [
            ds.Reference(*properties_digest, Type=SIGNED_PROPERTIES_TYPE, URI="#SignedProperties"),
            ds.Reference(*build_digest(canonicalize(key_info)), URI="#Certificate"),
            document_reference,
        ]
    )
    signature = identity.private_key.sign(
        canonicalize(signed_info), padding.PKCS1v15(), hashes.SHA1()
    )
    signature_value.text = encode_base64(signature)
    return bytes(etree.tostring(root, xml_declaration=True, encoding="UTF-8"))


def build_key_info(identity: SigningIdentity) -> etree._Element:
    numbers = identity.private_key.public_key().public_numbers()
    certificate = encode_base64(identity.certificate.public_bytes(Encoding.DER))
    return ds.KeyInfo(
        ds.X509Data(ds.X509Certificate(certificate)),
        ds.KeyValue(
            ds.RSAKeyValue(
                ds.Modulus(encode_integer(numbers.n)), ds.Exponent(encode_integer(numbers.e))
            )
        ),
        Id="Certificate",
    )


def build_signed_properties(certificate: x509.Certificate, signed_at: datetime) -> etree._Element:
    certificate_element = etsi.Cert(
        etsi.CertDigest(*build_digest(certificate.public_bytes(Encoding.DER))),
        etsi.IssuerSerial(
            ds.X509IssuerName(certificate.issuer.rfc4514_string()),
            ds.X509SerialNumber(str(certificate.serial_number)),
        ),
    )
    return etsi.SignedProperties(
        etsi.SignedSignatureProperties(
            etsi.SigningTime(signed_at.isoformat(timespec="seconds")),
            etsi.SigningCertificate(certificate_element),
        ),
        etsi.SignedDataObjectProperties(
            etsi.DataObjectFormat(
                etsi.Description("contenido comprobante"),
                etsi.MimeType("text/xml"),
                ObjectReference="#DocumentReference",
            )
        ),
        Id="SignedProperties",
    )


def build_digest(content: bytes) -> list[etree._Element]:
    digest = encode_base64(hashlib.sha1(content).digest())
    return [ds.DigestMethod(Algorithm=f"{DS_NAMESPACE}sha1"), ds.DigestValue(digest)]


def canonicalize(element: etree._Element) -> bytes:
    return bytes(etree.tostring(element, method="c14n", with_comments=False))


def encode_integer(value: int) -> str:
    return encode_base64(value.to_bytes((value.bit_length() + 7) // 8))


def encode_base64(content: bytes) -> str:
    return base64.b64encode(content).decode()
