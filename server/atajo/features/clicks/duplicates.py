from collections import defaultdict
from collections.abc import Iterable
from operator import attrgetter

from atajo.features.clicks.visits import PendingClick

DUPLICATE_WINDOW_MILLISECONDS = 10_000


def drop_duplicates(
    clicks: Iterable[PendingClick], stored_clicks: Iterable[tuple[int, int]]
) -> list[PendingClick]:
    """Keep each click that is outside the window of every counted click of its device.

    `stored_clicks` holds (device_hash, epoch_milliseconds) of clicks that are already counted.
    """
    counted_times = defaultdict(list)
    for device_hash, epoch_milliseconds in stored_clicks:
        counted_times[device_hash].append(epoch_milliseconds)
    counted_clicks = []
    for click in sorted(clicks, key=attrgetter("epoch_milliseconds")):
        times = counted_times[click.device_hash]
        if not times or all(
            abs(click.epoch_milliseconds - time) > DUPLICATE_WINDOW_MILLISECONDS for time in times
        ):
            times.append(click.epoch_milliseconds)
            counted_clicks.append(click)
    return counted_clicks
