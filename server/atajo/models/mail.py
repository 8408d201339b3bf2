from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from atajo.core.clock import get_current_time
from atajo.models.base import PendingWork, define_identity_key, define_user_key


class OutgoingMail(PendingWork, table=True):
    """A message that is not sent yet."""

    __tablename__ = "outgoing_mail"

    id: int = define_identity_key()
    # The member whose data the message holds.
    user_id: UUID | None = define_user_key(default=None)
    recipient: str
    reply_to: str | None = None
    subject: str
    text_body: str
    html_body: str | None = None
    # Base64 content by file name.
    attachments: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
