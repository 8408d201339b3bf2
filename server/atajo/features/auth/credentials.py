"""E-mail addresses and passwords."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from email_validator import EmailNotValidError, validate_email
from sqlmodel import Session, select

from atajo.core.errors import InvalidInputError
from atajo.models.user import User

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254

# OWASP's minimum. The library's 64 MiB default would let ten sign-ins take 640 MiB at once.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def normalize_email(text: str) -> str:
    try:
        # The slice keeps an oversized address invalid and the validator's work bounded.
        address = validate_email(
            text.strip()[: MAX_EMAIL_LENGTH + 1], check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise InvalidInputError("email_invalid", f"email: {error}", {"field": "email"}) from error
    return str(address.ascii_email).lower()


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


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
