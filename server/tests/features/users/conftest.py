import pytest

from atajo.core.clock import get_current_time
from tests.accounts import EMAIL, get_password_hash
from tests.factories import create_user


@pytest.fixture
def member(session):
    return create_user(
        session,
        email=EMAIL,
        email_verified_at=get_current_time(),
        password_hash=get_password_hash(),
    )
