from sqlalchemy import String, cast, or_
from sqlmodel import Session, col, select

from atajo.core.errors import NotFoundError
from atajo.models.user import User


def get_user_by_identifier(session: Session, identifier: str) -> User:
    """Find a user by e-mail address, username or ID, as an operator names them."""
    text = identifier.lower().removeprefix("@")
    columns = (col(User.email), col(User.username), cast(User.id, String))
    user = session.exec(select(User).where(or_(*(column == text for column in columns)))).first()
    if user is None:
        raise NotFoundError("user_not_found", f"No user has the address, name or ID {identifier}.")
    return user
