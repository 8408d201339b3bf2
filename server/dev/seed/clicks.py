from datetime import datetime, timedelta
from random import Random

from atajo.core.clock import get_current_time, to_epoch_milliseconds
from atajo.features.clicks.visits import PendingClick
from atajo.models.click import ClickSource, DeviceType

ADDRESSES = ["127.0.0.1", *(f"203.0.113.{number}" for number in range(1, 8))]
ADDRESS_WEIGHTS = [44, 24, 12, 8, 5, 3, 2, 2]
REFERRERS = ["", "instagram.com", "google.com", "facebook.com", "t.co"]
# Monday to Sunday.
WEEKDAY_WEIGHTS = [4, 4, 5, 5, 7, 11, 9]


def generate_clicks(link_id: int, created_at: datetime, click_count: int) -> list[PendingClick]:
    """Return clicks that grow over the link's life and peak at weekends."""
    random = Random(link_id)
    age: timedelta = get_current_time() - created_at
    times = [created_at + age * random.random() ** 0.7 for _ in range(click_count * 20)]
    weights = [WEEKDAY_WEIGHTS[time.weekday()] for time in times]
    return [
        PendingClick(
            link_id,
            to_epoch_milliseconds(time),
            random.getrandbits(63),
            random.choices(ADDRESSES, ADDRESS_WEIGHTS)[0],
            random.choices(REFERRERS, [55, 25, 11, 7, 2])[0],
            random.choices(list(DeviceType), [36, 47, 15, 2])[0],
            random.choices(list(ClickSource), [58, 42])[0],
        )
        for time in random.choices(times, weights, k=click_count)
    ]
