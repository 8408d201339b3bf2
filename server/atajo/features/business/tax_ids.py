"""Ecuador's cédula (10 digits) and RUC (13 digits)."""

import re

CEDULA_LENGTH = 10
PROVINCE_CODES = {*range(1, 25), 30, 50}
# Public bodies and companies. Some registered ones fail their checksum, so it is not checked.
ORGANIZATION_TYPE_DIGITS = "69"


def normalize_tax_id(text: str) -> str | None:
    digits = re.sub(r"[\s.-]", "", text)
    if not re.fullmatch(r"[0-9]{10}([0-9]{3})?", digits) or int(digits[:2]) not in PROVINCE_CODES:
        return None
    if len(digits) == CEDULA_LENGTH:
        return digits if is_cedula(digits) else None
    has_establishment = int(digits[CEDULA_LENGTH:]) > 0
    is_holder_valid = digits[2] in ORGANIZATION_TYPE_DIGITS or is_cedula(digits[:CEDULA_LENGTH])
    return digits if has_establishment and is_holder_valid else None


def is_cedula(digits: str) -> bool:
    """The third digit is at most 6, and the Luhn checksum holds."""
    products = (int(digit) * (2 - index % 2) for index, digit in enumerate(digits))
    return digits[2] <= "6" and sum(sum(divmod(product, 10)) for product in products) % 10 == 0
