from itertools import count

import pytest

from atajo.core.clock import to_epoch_milliseconds
from atajo.features.clicks.storage import store_clicks
from atajo.features.clicks.visits import PendingClick
from atajo.models.click import ClickSource, DeviceType
from tests.features.statistics.support import NOW


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def add_clicks(engine):
    """Store clicks of distinct devices through the click writer."""
    device_hashes = count(1)

    def add_clicks(link, clicked_at=NOW, click_count=1, **fields):
        defaults = {
            "link_id": link.id,
            "epoch_milliseconds": to_epoch_milliseconds(clicked_at),
            "ip_address": None,
            "referrer_host": "",
            "device_type": DeviceType.IOS,
            "click_source": ClickSource.LINK,
        }
        clicks = [
            PendingClick(device_hash=next(device_hashes), **defaults | fields)
            for _ in range(click_count)
        ]
        store_clicks(engine, clicks)

    return add_clicks
