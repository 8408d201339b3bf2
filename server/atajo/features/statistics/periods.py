"""The buckets of a statistics range."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from dateutil.relativedelta import relativedelta

from atajo.core.clock import get_current_time
from atajo.core.errors import InvalidInputError
from atajo.features.statistics.schemas import Interval, StatisticsRange

RANGE_DAY_COUNTS = {StatisticsRange.WEEK: 7, StatisticsRange.MONTH: 30}
MAX_DAILY_AGE = timedelta(days=30)
MAX_WEEKLY_AGE = timedelta(days=365)
INTERVAL_STEPS = {
    Interval.DAY: relativedelta(days=1),
    Interval.WEEK: relativedelta(weeks=1),
    Interval.MONTH: relativedelta(months=1),
}

get_time_zone_names = cache(available_timezones)


@dataclass(frozen=True)
class Period:
    interval: Interval
    # The first day of each bucket. The last bucket contains today.
    dates: list[date]
    time_zone: tzinfo

    def get_start_times(self) -> list[datetime]:
        return [get_day_start(day, self.time_zone) for day in self.dates]


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in get_time_zone_names():
        raise InvalidInputError(
            "time_zone_unknown", f"timeZone {name!r} is not an IANA zone.", {"field": "timeZone"}
        )
    return ZoneInfo(name)


def get_day_start(day: date, time_zone: tzinfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def build_period(range_name: StatisticsRange, time_zone: tzinfo, created_at: datetime) -> Period:
    """Days are in `time_zone`. Weeks and months are in UTC, like the aggregates they read."""
    now = get_current_time()
    if range_name in RANGE_DAY_COUNTS:
        first_day = now.astimezone(time_zone).date() - timedelta(RANGE_DAY_COUNTS[range_name] - 1)
        return build_buckets(Interval.DAY, first_day, time_zone)
    if now - created_at <= MAX_DAILY_AGE:
        first_day = min(created_at, now).astimezone(time_zone).date()
        return build_buckets(Interval.DAY, first_day, time_zone)
    first_day = created_at.astimezone(UTC).date()
    if now - created_at <= MAX_WEEKLY_AGE:
        return build_buckets(Interval.WEEK, first_day - timedelta(first_day.weekday()), UTC)
    return build_buckets(Interval.MONTH, first_day.replace(day=1), UTC)


def build_buckets(interval: Interval, first_day: date, time_zone: tzinfo) -> Period:
    today = get_current_time().astimezone(time_zone).date()
    dates = [first_day]
    while (next_date := dates[-1] + INTERVAL_STEPS[interval]) <= today:
        dates.append(next_date)
    return Period(interval, dates, time_zone)
