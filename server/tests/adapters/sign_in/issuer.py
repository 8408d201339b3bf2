"""Apple's and Google's sign-in endpoints, behind an `httpx.MockTransport`."""

from datetime import timedelta
from functools import cache
from urllib.parse import parse_qsl

import httpx
import jwt
from jwt.algorithms import RSAAlgorithm

from atajo.core.clock import get_current_time
from dev.fakes.certificates import generate_rsa_key

KEY_SET_URLS = ["https://appleid.apple.com/auth/keys", "https://www.googleapis.com/oauth2/v3/certs"]


@cache
def get_key(name):
    return generate_rsa_key()


def sign_id_token(claims, key_id="key-1", key_name=None):
    """A claim that is None is left out. `key_name` signs with another key than `key_id`."""
    claims = {"sub": "subject-1", "exp": get_current_time() + timedelta(minutes=10), **claims}
    payload = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(payload, get_key(key_name or key_id), "RS256", headers={"kid": key_id})


class FakeIssuer:
    def __init__(self):
        self.key_ids = ["key-1"]
        self.failure_response = None
        self.requests = []
        self.http_client = httpx.Client(transport=httpx.MockTransport(self.handle_request))

    def handle_request(self, request):
        self.requests.append(request)
        if self.failure_response:
            return self.failure_response
        if str(request.url) in KEY_SET_URLS:
            return httpx.Response(200, json={"keys": list(map(build_jwk, self.key_ids))})
        if request.url == "https://appleid.apple.com/auth/token":
            return httpx.Response(200, json={"refresh_token": "refresh-1", "token_type": "Bearer"})
        return httpx.Response(
            200 if request.url == "https://appleid.apple.com/auth/revoke" else 404
        )

    def get_last_form(self):
        return dict(parse_qsl(self.requests[-1].content.decode()))


def build_jwk(key_id):
    jwk = RSAAlgorithm.to_jwk(get_key(key_id).public_key(), as_dict=True)
    return {**jwk, "kid": key_id, "alg": "RS256", "use": "sig"}
