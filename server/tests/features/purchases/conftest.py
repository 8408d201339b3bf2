import pytest

PURCHASE = {"platform": "android", "productId": "remove_ads", "purchaseToken": "fake-token"}


@pytest.fixture
def store(adapters):
    return adapters.store_clients["android"]


@pytest.fixture
def verify_purchase(member_client):
    return lambda headers=None, **fields: member_client.post(
        "/api/purchases/verify", json=PURCHASE | fields, headers=headers
    )


@pytest.fixture
def is_ad_free(member_client):
    return lambda: member_client.get("/api/me").json()["adFree"]
