from datetime import timedelta
from urllib.parse import quote

import httpx
import jwt
from cachetools.func import ttl_cache

from atajo.adapters.stores.protocol import (
    PurchaseState,
    StorePurchase,
    create_invalid_purchase_error,
    create_store_unavailable_error,
)
from atajo.adapters.stores.service_accounts import load_service_account
from atajo.core.clock import get_current_time
from atajo.core.settings.billing import PlaySettings

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Half of an access token's lifetime.
CACHE_SECONDS = 30 * 60
PURCHASE_STATES = {0: PurchaseState.PURCHASED, 1: PurchaseState.REFUNDED, 2: PurchaseState.PENDING}
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)


class PlayClient:
    def __init__(self, settings: PlaySettings, http_client: httpx.Client) -> None:
        self.http_client = http_client
        self.purchases_url = f"{API_URL}/{settings.package_name}/purchases"
        self.service_account = load_service_account(settings.service_account_file)
        self.get_access_token = ttl_cache(ttl=CACHE_SECONDS)(self.fetch_access_token)
        self.get_voided_tokens = ttl_cache(ttl=CACHE_SECONDS)(self.fetch_voided_tokens)

    def verify(self, product_id: str, purchase_token: str) -> StorePurchase:
        path = f"products/{product_id}/tokens/{quote(purchase_token, safe='')}"
        try:
            response = self.fetch_resource(path)
            if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
                raise create_invalid_purchase_error(f"Google Play answered {response.status_code}")
            state = PURCHASE_STATES[response.raise_for_status().json()["purchaseState"]]
            is_voided = purchase_token in self.get_voided_tokens()
        except (httpx.HTTPError, ValueError, KeyError) as error:
            # httpx's message holds the URL, and with it the token, so the cause is left out.
            raise create_store_unavailable_error(type(error).__name__) from None
        return StorePurchase(purchase_token, PurchaseState.REFUNDED if is_voided else state)

    def fetch_resource(self, path: str, parameters: dict[str, str] | None = None) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.get_access_token()}"}
        return self.http_client.get(
            f"{self.purchases_url}/{path}", params=parameters, headers=headers
        )

    def fetch_voided_tokens(self) -> set[str]:
        """Return the refunds and chargebacks of the last 30 days, the API's default range."""
        tokens: set[str] = set()
        parameters: dict[str, str] = {}
        while True:
            page = self.fetch_resource("voidedpurchases", parameters).raise_for_status().json()
            tokens.update(purchase["purchaseToken"] for purchase in page.get("voidedPurchases", []))
            next_page_token = page.get("tokenPagination", {}).get("nextPageToken")
            if not next_page_token:
                return tokens
            parameters = {"token": next_page_token}

    def fetch_access_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.service_account.email,
            "aud": TOKEN_URL,
            "scope": SCOPE,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self.service_account.private_key, "RS256"),
        }
        response = self.http_client.post(TOKEN_URL, data=form)
        return str(response.raise_for_status().json()["access_token"])
