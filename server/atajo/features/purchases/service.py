from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import Session, col, select, update

from atajo.adapters.container import Adapters
from atajo.adapters.stores.protocol import PurchaseState, StoreClient, create_invalid_purchase_error
from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.core.database import acquire_key_lock
from atajo.core.errors import ConflictError, InvalidInputError, NotConfiguredError
from atajo.core.rate_limits import RateLimit, enforce_rate_limit
from atajo.features.purchases.schemas import PurchaseVerification
from atajo.models.entitlement import Entitlement, StorePlatform
from atajo.models.user import User

VERIFICATION_LIMIT = RateLimit("purchase verification", 30, timedelta(hours=1))
RECHECK_INTERVAL = timedelta(days=1)


def get_store_client(adapters: Adapters, platform: StorePlatform) -> StoreClient:
    if platform not in adapters.store_clients:
        raise NotConfiguredError(f"{platform} store")
    return adapters.store_clients[platform]


def verify_purchase(
    session: Session, context: AppContext, user: User, request: PurchaseVerification
) -> None:
    """Grant the purchase to `user`, taking it from the account that held it before."""
    store_client = get_store_client(context.adapters, request.platform)
    expected_product_id = context.settings.remove_ads_product_id
    if request.product_id != expected_product_id:
        raise create_invalid_purchase_error(f"productId is not {expected_product_id}")
    enforce_rate_limit(session, context.settings, VERIFICATION_LIMIT, str(user.id))
    purchase = store_client.verify(request.product_id, request.purchase_token)
    if purchase.state == PurchaseState.PENDING:
        raise ConflictError("purchase_pending", "The store has not received the payment yet.")
    if purchase.state == PurchaseState.REFUNDED:
        raise InvalidInputError("purchase_refunded", "The purchase was refunded or cancelled.")

    # The row may not exist yet, so concurrent verifications of one purchase lock its ID instead.
    acquire_key_lock(session.connection(), purchase.purchase_id)
    previous = session.get(Entitlement, (request.platform, purchase.purchase_id))
    affected_user_ids = {user.id, previous.user_id} if previous else {user.id}
    entitlement = Entitlement(
        **request.model_dump(),
        purchase_id=purchase.purchase_id,
        user_id=user.id,
        is_active=True,
        checked_at=get_current_time(),
    )
    entitlement.schedule(RECHECK_INTERVAL)
    session.merge(entitlement)
    update_ad_free(session, affected_user_ids)
    session.commit()
    session.refresh(user)


def update_ad_free(session: Session, user_ids: set[UUID]) -> None:
    """Derive `ad_free` from the entitlements."""
    # Only a statement after the lock sees an entitlement that its previous holder committed.
    locked_users = select(User.id).where(col(User.id).in_(user_ids)).order_by(col(User.id))
    session.exec(locked_users.with_for_update(key_share=True))
    is_entitled = exists().where(col(Entitlement.user_id) == User.id, col(Entitlement.is_active))
    session.exec(update(User).where(col(User.id).in_(user_ids)).values(ad_free=is_entitled))
