from pathlib import Path
from typing import Any

import httpx
from cryptography import x509

from atajo.adapters.apple_tokens import load_apple_key
from atajo.adapters.credentials import create_credential_error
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


def load_root_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(path.read_bytes())
    except ValueError as error:
        raise create_credential_error(
            "APPSTORE_ROOT_CERTIFICATE_FILE", "is not a DER certificate"
        ) from error


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings, http_client: httpx.Client) -> None:
        self.settings = settings
        self.http_client = http_client
        self.key = load_apple_key(settings.key_id, settings.private_key, "APPSTORE_PRIVATE_KEY")
        self.root_certificate = load_root_certificate(settings.root_certificate_file)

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
        bearer_token = self.key.sign_token(claims)
        origin = API_ORIGINS[transaction["environment"]]
        try:
            response = self.http_client.get(
                f"{origin}/inApps/v1/transactions/{transaction['transactionId']}",
                headers={"Authorization": f"Bearer {bearer_token}"},
            )
            return str(response.raise_for_status().json()["signedTransactionInfo"])
        except (httpx.HTTPError, ValueError, KeyError) as error:
            raise create_store_unavailable_error(type(error).__name__) from error
