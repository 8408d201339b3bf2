import pytest

from atajo.core.middleware.body_limit import DEFAULT_MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("extra_bytes", "expected_code"), [(0, "invalid_request"), (1, "payload_too_large")]
)
def test_limit_is_inclusive(client, extra_bytes, expected_code):
    body = b"{}".ljust(DEFAULT_MAX_BODY_BYTES + extra_bytes)

    response = client.post("/api/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == expected_code


def test_limit_applies_to_a_chunked_body(client):
    chunks = iter([bytes(DEFAULT_MAX_BODY_BYTES)] * 2)

    assert client.post("/api/auth/login", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_import_takes_a_larger_body(member_client):
    lines = [f"https://example.org/{number}/{'a' * 1000}\n" for number in range(200)]
    files = {"file": ("links.csv", "".join(lines))}

    assert member_client.post("/api/links/import?dryRun=true", files=files).status_code == 200
