from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.core.i18n import Locale
from atajo.models.base import define_enum


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Stored in lowercase. NULL when a platform sign-in supplies no address.
    email: str | None = Field(default=None, unique=True)
    email_verified_at: datetime | None = None
    password_hash: str | None = None
    username: str | None = Field(default=None, unique=True)
    locale: Locale = define_enum(Locale, default=Locale.EN)
    ad_free: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
    deletion_requested_at: datetime | None = None
    suspended_at: datetime | None = None
