import pytest


def test_api_response_is_not_cacheable(client):
    assert client.get("/api/explore").headers["cache-control"] == "no-store"


@pytest.mark.parametrize(("scheme", "is_expected"), [("https", True), ("http", False)])
def test_only_https_response_requires_https(client, scheme, is_expected):
    response = client.get(f"{scheme}://atajo.example/app/privacy")

    assert ("strict-transport-security" in response.headers) is is_expected
