from sqlmodel import Session

from atajo.models.user import User


def lock_user(session: Session, user: User) -> None:
    """Reload `user`, and make other changes to it wait until the transaction ends.

    Lock the user before their codes or sessions, so that concurrent changes cannot deadlock.
    """
    session.refresh(user, with_for_update={"key_share": True})
