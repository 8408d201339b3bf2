from datetime import datetime

from sqlalchemy.dialects.postgresql import INET
from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time


class IpRange(SQLModel, table=True):
    """An inclusive address range and its location. Empty text means unknown."""

    __tablename__ = "ip_ranges"

    start_address: str = Field(primary_key=True, sa_type=INET)
    end_address: str = Field(sa_type=INET)
    country: str
    region: str
    city: str


class GeoipImport(SQLModel, table=True):
    __tablename__ = "geoip_imports"

    imported_at: datetime = Field(default_factory=get_current_time, primary_key=True)
    range_count: int
