from atajo.adapters.stores.protocol import (
    PurchaseState,
    StorePurchase,
    create_invalid_purchase_error,
    create_store_unavailable_error,
)


class FakeStoreClient:
    """Accepts any token that starts with `fake-`."""

    def __init__(self) -> None:
        self.states: dict[str, PurchaseState] = {}
        self.is_unavailable = False

    def verify(self, product_id: str, purchase_token: str) -> StorePurchase:
        if self.is_unavailable:
            raise create_store_unavailable_error("simulated outage")
        if not purchase_token.startswith("fake-"):
            raise create_invalid_purchase_error("expected the prefix fake-")
        return StorePurchase(
            purchase_token, self.states.get(purchase_token, PurchaseState.PURCHASED)
        )
