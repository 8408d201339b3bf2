from datetime import UTC, datetime

import pytest

from tests.accounts import EMAIL, get_password_hash
from tests.factories import create_user


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Stopped at the start of a rate-limit window, so that no test spans two windows."""
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def member(session):
    return create_user(session, email=EMAIL, password_hash=get_password_hash())
