from datetime import timedelta

from sqlmodel import col, delete

from atajo.context import AppContext
from atajo.features.deletion.erasure import erase_next_due_user
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.auth import TokenRevocation


def erase_due_users(context: AppContext) -> None:
    with context.open_session() as session:
        while not context.shutdown_event.is_set() and erase_next_due_user(session):
            pass


def revoke_pending_tokens(context: AppContext) -> None:
    process_due_rows(context, TokenRevocation, revoke_token, RetryPolicy())


def revoke_token(context: AppContext, revocation: TokenRevocation) -> None:
    context.adapters.identity_providers[revocation.provider].revoke(revocation.refresh_token)
    with context.open_session() as session:
        session.exec(delete(TokenRevocation).where(col(TokenRevocation.id) == revocation.id))
        session.commit()


JOBS = [Job(erase_due_users, timedelta(hours=1)), Job(revoke_pending_tokens, timedelta(seconds=5))]
