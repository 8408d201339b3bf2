import pytest

from tests.adapters.sign_in.issuer import FakeIssuer


@pytest.fixture
def issuer():
    return FakeIssuer()
