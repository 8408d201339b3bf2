import datetime
from enum import StrEnum

from atajo.core.schemas import ApiModel
from atajo.features.links.schemas import LinkResponse
from atajo.models.click import ClickSource, DeviceType


class StatisticsRange(StrEnum):
    WEEK = "7d"
    MONTH = "30d"
    ALL = "all"


class Interval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class CountRow(ApiModel):
    click_count: int


class TimeSeriesRow(CountRow):
    date: datetime.date


class CountryRow(CountRow):
    country: str | None


class RegionRow(CountryRow):
    region: str | None


class CityRow(RegionRow):
    city: str | None


class ReferrerRow(CountRow):
    referrer_host: str | None


class DeviceTypeRow(CountRow):
    device_type: DeviceType


class ClickSourceRow(CountRow):
    click_source: ClickSource


class TopLinkRow(CountRow):
    link: LinkResponse


class StatisticsResponse(ApiModel):
    """Each breakdown holds its top 50 rows; the remainder of `rangeClicks` is "other"."""

    total_clicks: int
    range_clicks: int
    interval: Interval
    time_series: list[TimeSeriesRow]
    countries: list[CountryRow]
    regions: list[RegionRow]
    cities: list[CityRow]
    referrers: list[ReferrerRow]
    device_types: list[DeviceTypeRow]
    click_sources: list[ClickSourceRow]


class OverviewResponse(StatisticsResponse):
    # The same length of time, one range earlier. Null for all-time.
    previous_range_clicks: int | None
    top_links: list[TopLinkRow]
