from datetime import timedelta

from atajo.adapters.stores.protocol import PurchaseState
from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.features.purchases.service import RECHECK_INTERVAL, get_store_client, update_ad_free
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.entitlement import Entitlement

RETRY_POLICY = RetryPolicy(lease=timedelta(minutes=10), max_delay=RECHECK_INTERVAL)


def recheck_due_entitlements(context: AppContext) -> None:
    process_due_rows(context, Entitlement, recheck_entitlement, RETRY_POLICY)


def recheck_entitlement(context: AppContext, claimed: Entitlement) -> None:
    """Only a reported refund removes an entitlement. Any error leaves it for a retry."""
    store_client = get_store_client(context.adapters, claimed.platform)
    purchase = store_client.verify(claimed.product_id, claimed.purchase_token)
    with context.open_session() as session:
        key = (claimed.platform, claimed.purchase_id)
        entitlement = session.get(Entitlement, key, with_for_update=True)
        if entitlement is None:
            return  # Its account was erased during the check.
        entitlement.checked_at = get_current_time()
        if purchase.state == PurchaseState.REFUNDED:
            entitlement.is_active = False
            entitlement.next_attempt_at = None
            update_ad_free(session, {entitlement.user_id})
        else:
            entitlement.schedule(RECHECK_INTERVAL)
        session.commit()


JOBS = [Job(recheck_due_entitlements, timedelta(minutes=5))]
