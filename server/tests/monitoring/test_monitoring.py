import socket
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from landfall.application import create_app
from landfall.context import create_context

METRICS_HEADERS = {"Authorization": "Bearer test-metrics-token-0123456789abcdef"}
SUPPORT_FORM = {"replyAddress": "traveller@example.com", "message": "Hello"}


@pytest.fixture
def create_client_without(context):
    """Return a function that points one URL setting at a local port that refuses connections."""
    contexts = []

    def create_client(setting_name, scheme):
        url = f"{scheme}://127.0.0.1:{closed_socket.getsockname()[1]}/0"
        settings = context.settings.model_copy(update={setting_name: url})
        contexts.append(create_context(settings, context.providers))
        return TestClient(create_app(contexts[-1]))

    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield create_client
        for created_context in contexts:
            created_context.close()


def test_ready_with_postgresql_and_redis(client):
    assert client.get("/health/ready").json() == {"status": "ok"}


def test_alive_but_not_ready_without_postgresql(create_client_without):
    client = create_client_without("database_url", "postgresql")

    assert [client.get(f"/health/{name}").status_code for name in ("live", "ready")] == [200, 503]


def test_degraded_without_redis(create_client_without):
    response = create_client_without("redis_url", "redis").get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


def test_work_accepted_without_redis_is_not_lost(create_client_without, fakes, run_jobs):
    client = create_client_without("redis_url", "redis")

    response = client.post("/v1/support-requests", data=SUPPORT_FORM)
    run_jobs()

    assert (response.status_code, len(fakes.records.mail)) == (202, 1)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
def test_metrics_are_not_public(client, headers):
    assert client.get("/metrics", headers=headers).status_code == 404


def test_metrics_report_the_outbox(client, clock):
    client.post("/v1/support-requests", data=SUPPORT_FORM)
    clock.shift(timedelta(seconds=90))

    lines = client.get("/metrics", headers=METRICS_HEADERS).text.splitlines()

    assert {'landfall_jobs{status="pending"} 1.0', "landfall_job_lag_seconds 90.0"} <= set(lines)
