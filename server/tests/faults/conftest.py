import pytest

from dev.faults.deployment import run_deployment


@pytest.fixture
def variables():
    """Further environment variables of the deployment; a test parametrizes this to set them."""
    return {}


@pytest.fixture
def deployment(database_url, variables):
    with run_deployment(database_url, **variables) as deployment:
        yield deployment


@pytest.fixture
def link(deployment):
    return deployment.create_cached_link()
