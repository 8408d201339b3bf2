from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key: bytes = Field(primary_key=True)
    reset_at: datetime = Field(primary_key=True)
    usage_count: int
