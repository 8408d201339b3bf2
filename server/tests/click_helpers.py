"""Builds visits and clicks, and reads what was stored."""

import zlib
from datetime import UTC, datetime, timedelta

from sqlmodel import func, select

from atajo.core.clock import to_epoch_milliseconds
from atajo.features.clicks.visits import PendingClick
from atajo.models.click import (
    Click,
    ClickSource,
    DailyClicks,
    DeviceType,
    LocationClicks,
    TrafficClicks,
)
from atajo.models.geoip import IpRange
from atajo.models.link import LinkCounter
from tests.factories import save_row

START_TIME = datetime(2026, 3, 1, 12, tzinfo=UTC)
IPHONE_USER_AGENT = (
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 "
    "(KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1"
)
BROWSER_HEADERS = {"User-Agent": IPHONE_USER_AGENT}


def build_click(link, seconds=0, device="a", **fields):
    """A click `seconds` after `START_TIME`."""
    epoch_milliseconds = to_epoch_milliseconds(START_TIME + timedelta(seconds=seconds))
    device_hash = zlib.crc32(f"{link.id}:{device}".encode())
    defaults = (None, "", DeviceType.OTHER, ClickSource.LINK)
    return PendingClick(link.id, epoch_milliseconds, device_hash, *defaults)._replace(**fields)


def create_ip_range(session, start, end, country="EC", region="Pichincha", city="Quito"):
    row = IpRange(start_address=start, end_address=end, country=country, region=region, city=city)
    return save_row(session, row)


def count_clicks(session):
    return session.exec(select(func.count()).select_from(Click)).one()


def get_click_totals(session, link):
    """Return the link's click rows, its counter and the sum of each aggregate, in one snapshot."""
    totals = [
        select(func.coalesce(func.sum(model.click_count), 0)).where(model.link_id == link.id)
        for model in (LinkCounter, DailyClicks, LocationClicks, TrafficClicks)
    ]
    row_count = select(func.count()).where(Click.link_id == link.id)
    return list(session.exec(select(*(q.scalar_subquery() for q in [row_count, *totals]))).one())
