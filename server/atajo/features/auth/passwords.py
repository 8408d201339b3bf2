import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from atajo.core.errors import InvalidInputError

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# OWASP's minimum. The library's 64 MiB default would let ten sign-ins take 640 MiB at once.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def validate_password(password: str, field: str) -> None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password_length",
            f"{field} must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.",
            {"field": field},
        )


def hash_password(password: str) -> str:
    return password_hasher.hash(normalize_password(password))


def verify_password(password_hash: str, password: str) -> bool:
    try:
        return password_hasher.verify(password_hash, normalize_password(password))
    except VerifyMismatchError:
        return False


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFKC", password)
