import base64
from dataclasses import dataclass
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from atajo.adapters.stores import create_store_clients
from atajo.adapters.stores.apple_jws import INTERMEDIATE_MARKER, LEAF_MARKER
from atajo.adapters.stores.protocol import PurchaseState, StorePurchase
from atajo.core.clock import get_current_time, to_epoch_milliseconds
from atajo.core.errors import InvalidInputError, UnavailableError
from dev.fakes.certificates import create_certificate, encode_private_key
from dev.settings import create_dev_settings
from tests.factories import SHORT_BASE_URL

PRODUCT_ID = "remove_ads"
BUNDLE_ID = "example.atajo"


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


API_KEY = generate_key()


@dataclass
class Chain:
    leaf_key: ec.EllipticCurvePrivateKey
    certificates: list[x509.Certificate]

    def sign_transaction(self, **fields):
        transaction = {
            "transactionId": "2002",
            "originalTransactionId": "1001",
            "bundleId": BUNDLE_ID,
            "productId": PRODUCT_ID,
            "type": "Non-Consumable",
            "environment": "Production",
            "signedDate": to_epoch_milliseconds(get_current_time()),
        }
        x5c = [
            base64.b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.certificates
        ]
        return jwt.encode(transaction | fields, self.leaf_key, "ES256", headers={"x5c": x5c})


def create_chain(intermediate_marker=INTERMEDIATE_MARKER, leaf_marker=LEAF_MARKER):
    key = generate_key()
    certificates = [create_certificate("Root", key)]
    for name, marker in (("Intermediate", intermediate_marker), ("Leaf", leaf_marker)):
        issuer, key = (certificates[0], key), generate_key()
        extension = x509.UnrecognizedExtension(marker, b"\x05\x00")
        certificates.insert(0, create_certificate(name, key, issuer, [extension]))
    return Chain(key, certificates)


@pytest.fixture
def chain():
    return create_chain()


@pytest.fixture
def requests():
    return []


@pytest.fixture
def create_client(tmp_path, requests):
    def create_client(chain, response=None, **current_fields):
        def handle_request(request):
            requests.append(request)
            body = {"signedTransactionInfo": chain.sign_transaction(**current_fields)}
            return response or httpx.Response(200, json=body)

        root_path = tmp_path / "root.cer"
        root_path.write_bytes(chain.certificates[-1].public_bytes(Encoding.DER))
        appstore = {
            "bundle_id": BUNDLE_ID,
            "issuer_id": "issuer-id",
            "key_id": "KEY123",
            "private_key": encode_private_key(API_KEY),
            "root_certificate_file": root_path,
        }
        settings = create_dev_settings("postgresql:///unused", SHORT_BASE_URL, appstore=appstore)
        http_client = httpx.Client(transport=httpx.MockTransport(handle_request))
        return create_store_clients(settings, http_client)["ios"]

    return create_client


def test_verify_identifies_purchase_by_original_transaction(create_client, chain):
    purchase = create_client(chain).verify(PRODUCT_ID, chain.sign_transaction())

    assert purchase == StorePurchase("1001", PurchaseState.PURCHASED)


def test_verify_reports_refund_that_old_token_omits(create_client, chain):
    client = create_client(chain, revocationDate=1_800_000_000_000)

    assert client.verify(PRODUCT_ID, chain.sign_transaction()).state == PurchaseState.REFUNDED


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("Production", "api.storekit.apple.com"), ("Sandbox", "api.storekit-sandbox.apple.com")],
)
def test_verify_asks_environment_of_transaction(
    create_client, chain, requests, environment, expected_host
):
    create_client(chain).verify(PRODUCT_ID, chain.sign_transaction(environment=environment))

    assert requests[0].url == f"https://{expected_host}/inApps/v1/transactions/2002"


def test_verify_authenticates_with_in_app_purchase_key(create_client, chain, requests):
    create_client(chain).verify(PRODUCT_ID, chain.sign_transaction())

    token = requests[0].headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, API_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer-id", BUNDLE_ID)
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "KEY123", "typ": "JWT"}


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "example.other"},
        {"productId": "other_product"},
        {"type": "Consumable"},
        {"environment": "Xcode"},
    ],
    ids=str,
)
def test_verify_rejects_other_transaction(create_client, chain, fields):
    with pytest.raises(InvalidInputError, match=next(iter(fields))):
        create_client(chain).verify(PRODUCT_ID, chain.sign_transaction(**fields))


def test_verify_rejects_date_outside_certificate_validity(create_client, chain):
    signed_date = to_epoch_milliseconds(get_current_time() + timedelta(days=60))

    with pytest.raises(InvalidInputError, match="signedDate"):
        create_client(chain).verify(PRODUCT_ID, chain.sign_transaction(signedDate=signed_date))


def test_verify_rejects_chain_of_another_root(create_client, chain):
    with pytest.raises(InvalidInputError, match="InvalidSignature"):
        create_client(chain).verify(PRODUCT_ID, create_chain().sign_transaction())


def test_verify_rejects_signature_of_another_key(create_client, chain):
    token = Chain(generate_key(), chain.certificates).sign_transaction()

    with pytest.raises(InvalidInputError, match="InvalidSignature"):
        create_client(chain).verify(PRODUCT_ID, token)


@pytest.mark.parametrize("parameter", ["intermediate_marker", "leaf_marker"])
def test_verify_rejects_certificate_without_app_store_marker(create_client, parameter):
    chain = create_chain(**{parameter: x509.ObjectIdentifier("1.2.3.4")})

    with pytest.raises(InvalidInputError, match="ExtensionNotFound"):
        create_client(chain).verify(PRODUCT_ID, chain.sign_transaction())


@pytest.mark.parametrize("x5c", [None, 7, [], ["AAAA"] * 3, [1, 2, 3]], ids=str)
def test_verify_rejects_malformed_chain(create_client, chain, x5c):
    token = jwt.encode({}, chain.leaf_key, "ES256", headers={"x5c": x5c})

    with pytest.raises(InvalidInputError):
        create_client(chain).verify(PRODUCT_ID, token)


def test_verify_rejects_token_that_is_not_a_jws(create_client, chain):
    with pytest.raises(InvalidInputError):
        create_client(chain).verify(PRODUCT_ID, "receipt")


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(401),
        httpx.Response(404, json={"errorCode": 4040010}),
        httpx.Response(429, headers={"Retry-After": "1800000000000"}),
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
    ],
    ids=str,
)
def test_verify_treats_api_failure_as_outage(create_client, chain, response):
    with pytest.raises(UnavailableError):
        create_client(chain, response).verify(PRODUCT_ID, chain.sign_transaction())
