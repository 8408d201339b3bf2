"""Six-digit codes that prove access to a mailbox. Each is single-use."""

import hmac
import secrets
import unicodedata
from datetime import timedelta

from sqlmodel import Session, col, delete

from atajo.core.clock import get_current_time
from atajo.core.errors import InvalidInputError
from atajo.core.rate_limits import enforce_rate_limit
from atajo.core.settings import Settings
from atajo.features.auth.limits import CODE_REQUEST_LIMIT
from atajo.features.auth.locks import lock_user
from atajo.features.mail.outbox import enqueue_member_mail
from atajo.models.auth import CodePurpose, VerificationCode
from atajo.models.user import User

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


def request_code(
    session: Session, settings: Settings, user: User, purpose: CodePurpose, email: str
) -> None:
    enforce_rate_limit(session, settings, CODE_REQUEST_LIMIT, f"{purpose}:{user.id}")
    lock_user(session, user)
    issue_code(session, settings, user, purpose, email)
    session.commit()


def issue_code(
    session: Session, settings: Settings, user: User, purpose: CodePurpose, email: str
) -> None:
    """Replace the member's code for `purpose`, and queue it for `email`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    session.merge(
        VerificationCode(
            user_id=user.id,
            purpose=purpose,
            email=email,
            code_hash=hash_code(settings, code),
            attempt_count=0,
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    enqueue_member_mail(session, user, purpose, recipient=email, code=code)


def redeem_code(
    session: Session, settings: Settings, user: User, purpose: CodePurpose, code: str
) -> str:
    """Delete the code in the caller's transaction, and return the address that received it."""
    lock_user(session, user)
    row = session.get(VerificationCode, (user.id, purpose), with_for_update=True)
    if (
        row is None
        or row.expires_at <= get_current_time()
        or row.attempt_count >= MAX_ATTEMPT_COUNT
        # A request that overlapped a change of address mailed its code to the previous one.
        or (purpose != CodePurpose.CHANGE_EMAIL and row.email != user.email)
    ):
        raise create_expired_code_error()
    if not hmac.compare_digest(row.code_hash, hash_code(settings, code)):
        row.attempt_count += 1
        session.commit()
        raise InvalidInputError("code_wrong", "code is wrong.", {"field": "code"})
    session.delete(row)
    return row.email


def revoke_user_codes(session: Session, user: User) -> None:
    """Codes from before a change of password or address must not undo that change."""
    session.exec(delete(VerificationCode).where(col(VerificationCode.user_id) == user.id))


def create_expired_code_error() -> InvalidInputError:
    return InvalidInputError(
        "code_expired",
        f"code is expired, used, or was wrong {MAX_ATTEMPT_COUNT} times.",
        {"field": "code"},
    )


def hash_code(settings: Settings, code: str) -> bytes:
    """Spaces are ignored, and Persian or Devanagari digits equal their ASCII forms."""
    digits = "".join(str(unicodedata.decimal(char)) for char in code if char.isdecimal())
    return settings.sign("verification-code", digits)
