import json
import traceback
from urllib.parse import parse_qs

import httpx
import jwt
import pytest

from atajo.adapters.stores import create_store_clients
from atajo.adapters.stores.protocol import PurchaseState, StorePurchase
from atajo.core.errors import InvalidInputError, UnavailableError
from dev.fakes.certificates import encode_private_key, generate_rsa_key
from dev.settings import create_dev_settings
from tests.factories import SHORT_BASE_URL

PRODUCT_ID = "remove_ads"
PURCHASE_TOKEN = "play-token"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/example.atajo/purchases"
PRODUCT_URL = f"{PURCHASES_URL}/products/{PRODUCT_ID}/tokens/{PURCHASE_TOKEN}"
VOIDED_URL = f"{PURCHASES_URL}/voidedpurchases"
ACCOUNT_EMAIL = "atajo@project.example"
ACCOUNT_KEY = generate_rsa_key()


@pytest.fixture
def responses():
    return {
        TOKEN_URL: httpx.Response(200, json={"access_token": "access-token", "expires_in": 3599}),
        PRODUCT_URL: httpx.Response(200, json={"purchaseState": 0, "acknowledgementState": 0}),
        VOIDED_URL: httpx.Response(200, json={}),
    }


@pytest.fixture
def requests():
    return []


@pytest.fixture
def play_client(tmp_path, responses, requests):
    def handle_request(request):
        requests.append(request)
        return responses.get(str(request.url), httpx.Response(404))

    account = {"client_email": ACCOUNT_EMAIL, "private_key": encode_private_key(ACCOUNT_KEY)}
    account_path = tmp_path / "service-account.json"
    account_path.write_text(json.dumps(account))
    play = {"package_name": "example.atajo", "service_account_file": account_path}
    settings = create_dev_settings("postgresql:///unused", SHORT_BASE_URL, play=play)
    http_client = httpx.Client(transport=httpx.MockTransport(handle_request))
    return create_store_clients(settings, http_client)["android"]


@pytest.mark.parametrize(
    ("purchase_state", "expected_state"),
    [(0, PurchaseState.PURCHASED), (1, PurchaseState.REFUNDED), (2, PurchaseState.PENDING)],
)
def test_verify_reports_purchase_state(play_client, responses, purchase_state, expected_state):
    responses[PRODUCT_URL] = httpx.Response(200, json={"purchaseState": purchase_state})

    purchase = play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)

    assert purchase == StorePurchase(PURCHASE_TOKEN, expected_state)


def test_verify_finds_refund_on_later_page_of_voided_purchases(play_client, responses):
    responses[VOIDED_URL] = httpx.Response(200, json={"tokenPagination": {"nextPageToken": "p2"}})
    responses[f"{VOIDED_URL}?token=p2"] = httpx.Response(
        200, json={"voidedPurchases": [{"purchaseToken": PURCHASE_TOKEN}]}
    )

    assert play_client.verify(PRODUCT_ID, PURCHASE_TOKEN).state == PurchaseState.REFUNDED


def test_verify_requests_access_token_as_service_account(play_client, requests):
    play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)

    form = parse_qs(requests[0].content.decode())
    claims = jwt.decode(
        form["assertion"][0], ACCOUNT_KEY.public_key(), ["RS256"], audience=TOKEN_URL
    )
    assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
    assert claims["iss"] == ACCOUNT_EMAIL
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


def test_verify_sends_access_token(play_client, requests):
    play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)

    assert requests[1].headers["Authorization"] == "Bearer access-token"


def test_verify_reuses_access_token_and_voided_purchases(play_client, requests):
    play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)
    requests.clear()

    play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)

    assert [request.url for request in requests] == [PRODUCT_URL]


def test_verify_keeps_token_in_one_path_segment(play_client, requests):
    with pytest.raises(InvalidInputError):
        play_client.verify(PRODUCT_ID, "a/b?c")

    assert requests[-1].url.raw_path.endswith(b"/tokens/a%2Fb%3Fc")


@pytest.mark.parametrize("status_code", [400, 404, 410])
def test_verify_rejects_unknown_token(play_client, responses, status_code):
    responses[PRODUCT_URL] = httpx.Response(status_code)

    with pytest.raises(InvalidInputError):
        play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)


@pytest.mark.parametrize(
    ("url", "status_code"),
    [
        (TOKEN_URL, 400),
        (PRODUCT_URL, 401),
        (PRODUCT_URL, 429),
        (PRODUCT_URL, 503),
        (VOIDED_URL, 500),
    ],
)
def test_verify_treats_api_failure_as_outage(play_client, responses, url, status_code):
    responses[url] = httpx.Response(status_code)

    with pytest.raises(UnavailableError):
        play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)


def test_outage_traceback_omits_purchase_token(play_client, responses):
    responses[PRODUCT_URL] = httpx.Response(503)

    with pytest.raises(UnavailableError) as raised:
        play_client.verify(PRODUCT_ID, PURCHASE_TOKEN)

    assert PURCHASE_TOKEN not in "".join(traceback.format_exception(raised.value))
