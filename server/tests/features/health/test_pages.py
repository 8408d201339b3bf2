import pytest
from pydantic import SecretStr

METRICS_TOKEN = "metrics-token-for-tests"


@pytest.fixture
def metrics_client(client, settings):
    settings.metrics_token = SecretStr(METRICS_TOKEN)
    return client


def test_server_is_ready_with_a_database(client):
    assert client.get("/app/health/ready").status_code == 200


@pytest.mark.parametrize(("probe", "expected_status"), [("live", 200), ("ready", 503)])
def test_outage_fails_only_readiness(client, context, probe, expected_status):
    context.database_outage.set()

    assert client.get(f"/app/health/{probe}").status_code == expected_status


def test_metrics_are_unavailable_without_a_configured_token(client):
    assert client.get("/app/metrics", headers={"Authorization": "Bearer "}).status_code == 503


@pytest.mark.parametrize("authorization", [b"", b"Bearer wrong", b"Bearer \xe9"])
def test_metrics_reject_another_token(metrics_client, authorization):
    response = metrics_client.get("/app/metrics", headers={"Authorization": authorization})

    assert response.status_code == 401


def test_metrics_count_requests_by_route_name(metrics_client):
    metrics_client.get("/api/unknown")

    response = metrics_client.get(
        "/app/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"}
    )

    assert 'atajo_request_duration_seconds_count{route="unmatched",status="404"}' in response.text
