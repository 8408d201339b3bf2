"""An account's e-mail address: one normalized form, held by one account."""

from email_validator import EmailNotValidError, validate_email
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from atajo.core.errors import AppError, ConflictError, InvalidInputError
from atajo.models.user import User

MAX_EMAIL_LENGTH = 254
# Mail software decodes an RFC 2047 encoded word, and would deliver to another address.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(text: str) -> str:
    try:
        # The slice keeps an oversized address invalid and the validator's work bounded.
        address = validate_email(
            text.strip()[: MAX_EMAIL_LENGTH + 1], check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise create_invalid_email_error(str(error)) from error
    if ENCODED_WORD_PREFIX in address.local_part:
        raise create_invalid_email_error(f"The address contains {ENCODED_WORD_PREFIX}.")
    return str(address.ascii_email).lower()


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def flush_user_email(session: Session, user: User) -> None:
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise create_email_taken_error() from error


def create_invalid_email_error(reason: str) -> AppError:
    return InvalidInputError("email_invalid", f"email: {reason}", {"field": "email"})


def create_email_taken_error() -> AppError:
    return ConflictError("email_taken", "An account has this e-mail address.", {"field": "email"})
