from dataclasses import dataclass
from typing import Any

import httpx
from cryptography import x509

from atajo.adapters.apple_tokens import sign_apple_token
from atajo.adapters.stores.apple_jws import decode_signed_transaction
from atajo.adapters.stores.protocol import (
    PurchaseState,
    StorePurchase,
    create_invalid_purchase_error,
    create_store_unavailable_error,
)
from atajo.core.settings.billing import AppStoreSettings

# App Review buys in the sandbox with the production app.
API_ORIGINS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}


@dataclass(frozen=True)
class AppStoreClient:
    http_client: httpx.Client
    settings: AppStoreSettings
    root_certificate: x509.Certificate

    def verify(self, product_id: str, purchase_token: str) -> StorePurchase:
        """The phone's token may predate a refund, so the state comes from Apple's API."""
        stored_transaction = self.decode_transaction(product_id, purchase_token)
        transaction = self.decode_transaction(product_id, self.fetch_token(stored_transaction))
        is_refunded = "revocationDate" in transaction
        state = PurchaseState.REFUNDED if is_refunded else PurchaseState.PURCHASED
        return StorePurchase(transaction["originalTransactionId"], state)

    def decode_transaction(self, product_id: str, token: str) -> dict[str, Any]:
        transaction = decode_signed_transaction(token, self.root_certificate)
        expected_fields = {
            "bundleId": self.settings.bundle_id,
            "productId": product_id,
            "type": "Non-Consumable",
        }
        for name, expected_value in expected_fields.items():
            if transaction.get(name) != expected_value:
                raise create_invalid_purchase_error(f"{name} is not {expected_value}")
        if transaction.get("environment") not in API_ORIGINS:
            raise create_invalid_purchase_error("environment is not Production or Sandbox")
        return transaction

    def fetch_token(self, transaction: dict[str, Any]) -> str:
        settings = self.settings
        claims = {"iss": settings.issuer_id, "aud": "appstoreconnect-v1", "bid": settings.bundle_id}
        bearer_token = sign_apple_token(settings.private_key, settings.key_id, claims)
        origin = API_ORIGINS[transaction["environment"]]
        try:
            response = self.http_client.get(
                f"{origin}/inApps/v1/transactions/{transaction['transactionId']}",
                headers={"Authorization": f"Bearer {bearer_token}"},
            )
            return str(response.raise_for_status().json()["signedTransactionInfo"])
        except (httpx.HTTPError, ValueError, KeyError) as error:
            raise create_store_unavailable_error(type(error).__name__) from error
