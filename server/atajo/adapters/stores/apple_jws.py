"""Verifies a transaction that the App Store signed, against our own copy of Apple's root."""

import base64
from datetime import timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm

from atajo.adapters.stores.protocol import create_invalid_purchase_error
from atajo.core.clock import EPOCH

LEAF_MARKER = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def decode_signed_transaction(token: str, root: x509.Certificate) -> dict[str, Any]:
    try:
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(base64.b64decode(certificate))
            for certificate in jwt.get_unverified_header(token)["x5c"]
        )
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER)
        leaf.extensions.get_extension_for_oid(LEAF_MARKER)
        public_key: Any = leaf.public_key()
        transaction = jwt.decode(token, public_key, algorithms=["ES256"])
        signed_at = EPOCH + timedelta(milliseconds=transaction["signedDate"])
    except VERIFICATION_ERRORS as error:
        raise create_invalid_purchase_error(type(error).__name__) from error
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise create_invalid_purchase_error("a certificate was not valid at signedDate")
    return transaction
