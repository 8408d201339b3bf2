"""The 49-digit clave de acceso, which is also the authorization number."""

import secrets
from datetime import date
from itertools import cycle

from atajo.core.settings.billing import IssuerSettings

INVOICE_DOCUMENT_CODE = "01"
NORMAL_EMISSION_CODE = "1"
ENVIRONMENT_CODES = {"test": "1", "production": "2"}


def generate_access_key(issuer: IssuerSettings, issued_on: date, sequence_number: int) -> str:
    digits = (
        f"{issued_on:%d%m%Y}{INVOICE_DOCUMENT_CODE}{issuer.ruc}"
        f"{ENVIRONMENT_CODES[issuer.environment]}{issuer.establishment}{issuer.emission_point}"
        f"{sequence_number:09d}{secrets.randbelow(10**8):08d}{NORMAL_EMISSION_CODE}"
    )
    return f"{digits}{compute_check_digit(digits)}"


def compute_check_digit(digits: str) -> int:
    weighted_sum = sum(
        int(digit) * weight for digit, weight in zip(digits[::-1], cycle(range(2, 8)))
    )
    check_digit = 11 - weighted_sum % 11
    return {11: 0, 10: 1}.get(check_digit, check_digit)
