"""Clicks and their aggregates. Empty text means unknown, so that it can be part of a key.

These tables have no foreign keys, whose checks would run for every click. The click writer locks
the link's counter instead, and erasure deletes from CLICK_TABLES itself.
"""

from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Column, Computed, DateTime, Identity, Index, String
from sqlmodel import Field, SQLModel

from atajo.models.base import define_enum


class DeviceType(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    DESKTOP = "desktop"
    OTHER = "other"


class ClickSource(StrEnum):
    LINK = "link"
    QR = "qr"


def define_text_key() -> Any:
    """A key column that is compared by bytes, which is faster than by the database's locale."""
    column_type: Any = String(collation="C")
    return Field(primary_key=True, sa_type=column_type)


class Click(SQLModel, table=True):
    __tablename__ = "clicks"
    # With the minute first, duplicate checks and inserts touch only the newest index pages.
    __table_args__ = (Index("clicks_minute_device_idx", "clicked_minute", "device_hash"),)

    # The primary key is also the index of the statistics; nothing reads clicks by `id`.
    link_id: int = Field(primary_key=True, sa_type=BigInteger)
    clicked_at: datetime = Field(primary_key=True)
    device_hash: int = Field(primary_key=True, sa_type=BigInteger)
    id: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    clicked_minute: datetime = Field(
        default=None,
        sa_column=Column(
            DateTime(timezone=True),
            Computed("date_bin('1 minute', clicked_at, 'epoch')", persisted=True),
            nullable=False,
        ),
    )
    country: str
    region: str
    city: str
    referrer_host: str
    device_type: DeviceType = define_enum(DeviceType)
    click_source: ClickSource = define_enum(ClickSource)


class ClickAggregate(SQLModel):
    link_id: int = Field(primary_key=True, sa_type=BigInteger)
    click_count: int = Field(sa_type=BigInteger)


class DailyClicks(ClickAggregate, table=True):
    __tablename__ = "daily_clicks"

    # A UTC day.
    day: date = Field(primary_key=True)


class LocationClicks(ClickAggregate, table=True):
    __tablename__ = "location_clicks"

    country: str = define_text_key()
    region: str = define_text_key()
    city: str = define_text_key()


class TrafficClicks(ClickAggregate, table=True):
    __tablename__ = "traffic_clicks"

    referrer_host: str = define_text_key()
    device_type: DeviceType = define_enum(DeviceType, primary_key=True)
    click_source: ClickSource = define_enum(ClickSource, primary_key=True)


CLICK_TABLES: list[type[Click | ClickAggregate]] = [
    Click,
    DailyClicks,
    LocationClicks,
    TrafficClicks,
]
