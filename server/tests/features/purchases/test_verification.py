from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import col, select

from atajo.adapters.stores.protocol import PurchaseState
from atajo.features.purchases.service import VERIFICATION_LIMIT
from atajo.models.entitlement import Entitlement
from atajo.models.user import User
from tests.accounts import get_error
from tests.factories import create_auth_headers, create_user


@pytest.fixture
def create_other_headers(session, settings):
    return lambda: create_auth_headers(session, settings, create_user(session))


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_verified_purchase_removes_ads(verify_purchase, platform):
    assert verify_purchase(platform=platform).json()["adFree"] is True


def test_repeated_verification_stores_one_entitlement(verify_purchase, session):
    verify_purchase()

    assert verify_purchase().status_code == 200
    assert len(session.exec(select(Entitlement)).all()) == 1


def test_restore_moves_purchase_to_another_account(
    verify_purchase, is_ad_free, create_other_headers
):
    verify_purchase()

    other_user = verify_purchase(create_other_headers()).json()

    assert (other_user["adFree"], is_ad_free()) == (True, False)


def test_account_stays_ad_free_while_it_holds_another_purchase(
    verify_purchase, is_ad_free, create_other_headers
):
    verify_purchase()
    verify_purchase(platform="ios", purchaseToken="fake-second")

    verify_purchase(create_other_headers())

    assert is_ad_free() is True


def test_concurrent_restores_leave_one_ad_free_account(
    verify_purchase, session, create_other_headers
):
    accounts = [create_other_headers() for _ in range(6)]

    with ThreadPoolExecutor(len(accounts)) as executor:
        status_codes = {
            response.status_code for response in executor.map(verify_purchase, accounts)
        }

    assert status_codes == {200}
    ad_free_ids = session.exec(select(User.id).where(col(User.ad_free))).all()
    assert ad_free_ids == [session.exec(select(Entitlement.user_id)).one()]


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [(PurchaseState.PENDING, "purchase_pending"), (PurchaseState.REFUNDED, "purchase_refunded")],
)
def test_unpaid_purchase_keeps_ads(verify_purchase, is_ad_free, store, state, expected_code):
    store.states["fake-token"] = state

    assert verify_purchase().json()["code"] == expected_code
    assert is_ad_free() is False


@pytest.mark.parametrize("fields", [{"purchaseToken": "unknown"}, {"productId": "other"}])
def test_invalid_purchase_is_refused(verify_purchase, fields):
    response = verify_purchase(**fields)

    assert get_error(response) == (422, "purchase_invalid")


def test_store_outage_is_reported_as_unavailable(verify_purchase, store):
    store.is_unavailable = True

    response = verify_purchase()

    assert get_error(response) == (503, "store_unavailable")


def test_store_without_settings_is_reported_as_not_configured(verify_purchase, adapters):
    del adapters.store_clients["android"]

    assert verify_purchase().json()["code"] == "not_configured"


@pytest.mark.usefixtures("frozen_clock")
def test_verification_is_rate_limited(verify_purchase):
    for _ in range(VERIFICATION_LIMIT.max_count):
        verify_purchase(purchaseToken="unknown")

    assert verify_purchase().status_code == 429
