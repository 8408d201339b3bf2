import pytest
from fastapi.testclient import TestClient

from atajo.features.auth.limits import ATTEMPT_WINDOW, PASSWORD_ATTEMPT_LIMIT
from atajo.main import create_app
from tests.accounts import get_error, log_in, sign_up
from tests.factories import SHORT_BASE_URL


def exhaust_password_attempts(client):
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_count):
        log_in(client, password="wrong password")


def create_client(app, address):
    return TestClient(app, base_url=SHORT_BASE_URL, client=(address, 50000))


@pytest.fixture
def strict_app(settings, adapters):
    """A second server on the same database, which allows two attempts per network."""
    app = create_app(settings.model_copy(update={"network_attempt_limit": 2}), adapters)
    yield app
    app.state.context.engine.dispose()


def test_failed_logins_block_the_right_password_too(client, member):
    exhaust_password_attempts(client)

    assert get_error(log_in(client)) == (429, "rate_limited")


def test_account_limit_holds_across_servers_and_networks(client, strict_app, member):
    exhaust_password_attempts(client)

    assert log_in(create_client(strict_app, "192.0.2.1")).status_code == 429


def test_account_limit_ends_with_its_window(client, member, clock):
    exhaust_password_attempts(client)

    clock.shift(ATTEMPT_WINDOW)

    assert log_in(client).status_code == 200


def test_account_limit_excludes_other_accounts(client, member):
    exhaust_password_attempts(client)

    assert sign_up(client, email="bob@example.com").status_code == 201


def test_successful_logins_do_not_count_against_the_account(client, member):
    status_codes = {log_in(client).status_code for _ in range(PASSWORD_ATTEMPT_LIMIT.max_count + 1)}

    assert status_codes == {200}


def test_network_limit_spans_accounts(strict_app):
    client = create_client(strict_app, "192.0.2.1")

    status_codes = [sign_up(client, f"user{index}@example.com").status_code for index in range(3)]

    assert status_codes == [201, 201, 429]


def test_network_limit_excludes_other_networks(strict_app):
    for _ in range(3):
        log_in(create_client(strict_app, "192.0.2.1"))

    assert sign_up(create_client(strict_app, "192.0.2.2")).status_code == 201
