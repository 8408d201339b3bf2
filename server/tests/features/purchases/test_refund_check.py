import pytest
import time_machine

from atajo.adapters.stores.protocol import PurchaseState
from atajo.core.clock import get_current_time
from atajo.features.purchases.jobs import recheck_due_entitlements
from atajo.features.purchases.service import RECHECK_INTERVAL


@pytest.fixture
def run_next_check(context, verify_purchase):
    """Buy the product, and return a function that runs the job one interval later."""
    verify_purchase()
    with time_machine.travel(get_current_time()) as clock:

        def run_next_check():
            clock.shift(RECHECK_INTERVAL)
            recheck_due_entitlements(context)

        yield run_next_check


def test_paid_purchase_stays_active(run_next_check, is_ad_free):
    run_next_check()

    assert is_ad_free() is True


def test_refund_after_an_earlier_check_deactivates_entitlement(run_next_check, is_ad_free, store):
    run_next_check()
    store.states["fake-token"] = PurchaseState.REFUNDED

    run_next_check()

    assert is_ad_free() is False


def test_store_outage_removes_no_entitlement(run_next_check, is_ad_free, store):
    store.is_unavailable = True

    run_next_check()

    assert is_ad_free() is True


def test_refund_during_outage_is_found_afterwards(run_next_check, is_ad_free, store):
    store.states["fake-token"] = PurchaseState.REFUNDED
    store.is_unavailable = True
    run_next_check()
    store.is_unavailable = False

    run_next_check()

    assert is_ad_free() is False


def test_reversed_refund_can_be_restored(run_next_check, verify_purchase, store):
    store.states["fake-token"] = PurchaseState.REFUNDED
    run_next_check()
    store.states.clear()

    assert verify_purchase().json()["adFree"] is True
