import psycopg
import pytest

from atajo.core.notifications import REDIRECT_CHANNEL


@pytest.fixture
def post_link(member_client):
    """Create a link through the API. Keyword arguments are fields of the request."""

    def post(idempotency_key=None, **fields):
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        body = {"longUrl": "https://example.org/page", **fields}
        return member_client.post("/api/links", json=body, headers=headers)

    return post


@pytest.fixture
def patch_link(member_client):
    return lambda link, **fields: member_client.patch(f"/api/links/{link.id}", json=fields)


@pytest.fixture
def list_slugs(member_client):
    """Return the slugs of the first page. Keyword arguments are query parameters."""

    def get_slugs(**parameters):
        page = member_client.get("/api/links", params=parameters).json()
        return [link["slug"] for link in page["items"]]

    return get_slugs


@pytest.fixture
def receive_notification(database_url):
    """Return the payload of the next redirect cache notification."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {REDIRECT_CHANNEL}")
        yield lambda: list(connection.notifies(timeout=5, stop_after=1))[0].payload  # noqa: RUF015
