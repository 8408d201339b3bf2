from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from atajo.models.base import PendingWork, define_enum, define_user_key


class StorePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Entitlement(PendingWork, table=True):
    """One store purchase. Its key makes it belong to one account at a time."""

    __tablename__ = "entitlements"

    platform: StorePlatform = define_enum(StorePlatform, primary_key=True)
    # Apple's original transaction ID, or Google's purchase token.
    purchase_id: str = Field(primary_key=True)
    user_id: UUID = define_user_key(index=True)
    product_id: str
    purchase_token: str
    is_active: bool
    checked_at: datetime
