"""Clicks and their aggregates. Empty text means unknown, so that it can be part of a key.

These tables have no foreign keys, whose checks would run for every click. The click writer locks
the link's counter instead, and erasure deletes from CLICK_TABLES itself.
"""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Column, Identity, Index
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


class Click(SQLModel, table=True):
    __tablename__ = "clicks"
    __table_args__ = (Index("clicks_link_time_idx", "link_id", "clicked_at"),)

    # The primary key is also the index of the duplicate check; nothing reads clicks by `id`.
    device_hash: int = Field(primary_key=True, sa_type=BigInteger)
    clicked_at: datetime = Field(primary_key=True)
    id: int = Field(
        default=None, sa_column=Column(BigInteger, Identity(cache=1000), nullable=False)
    )
    link_id: int = Field(sa_type=BigInteger)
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

    country: str = Field(primary_key=True)
    region: str = Field(primary_key=True)
    city: str = Field(primary_key=True)


class TrafficClicks(ClickAggregate, table=True):
    __tablename__ = "traffic_clicks"

    referrer_host: str = Field(primary_key=True)
    device_type: DeviceType = define_enum(DeviceType, primary_key=True)
    click_source: ClickSource = define_enum(ClickSource, primary_key=True)


CLICK_TABLES: list[type[Click | ClickAggregate]] = [
    Click,
    DailyClicks,
    LocationClicks,
    TrafficClicks,
]
