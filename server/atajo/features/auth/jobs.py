from datetime import timedelta

from sqlmodel import col, delete

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.jobs import Job
from atajo.models.auth import UsedNonce, VerificationCode

# Longer than any ID token is valid.
NONCE_RETENTION = timedelta(days=7)


def delete_expired_secrets(context: AppContext) -> None:
    now = get_current_time()
    with context.open_session() as session:
        session.exec(delete(UsedNonce).where(col(UsedNonce.created_at) < now - NONCE_RETENTION))
        session.exec(delete(VerificationCode).where(col(VerificationCode.expires_at) < now))
        session.commit()


JOBS = [Job(delete_expired_secrets, timedelta(hours=1))]
