import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from landfall.application import create_app
from landfall.errors import RateLimitedError


def test_unknown_path_is_a_404(client):
    response = client.get("/v1/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "We couldn't find that."}


def test_wrong_method_is_a_405(client):
    response = client.put("/v1/config")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_missing_field_is_named(client):
    response = client.post("/v1/auth/codes", json={})

    assert response.status_code == 422
    assert response.json()["message"] == "Please check “phone”: it is missing or not valid."


@pytest.mark.parametrize("body", [b"{", b"[]", b"\xff", b'{"phone": "\\ud800"}', b"[" * 5000])
def test_unreadable_body_is_a_422(client, body):
    headers = {"Content-Type": "application/json"}

    response = client.post("/v1/auth/codes", content=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_unexpected_exception_reveals_nothing(context):
    app = create_app(context)
    app.add_api_route("/failure", lambda: {}["secret"])

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Please try again.",
    }


def test_cut_database_connection_is_a_503_and_then_recovers(client, context, user):
    with context.database.connect() as connection:
        backend_pid = connection.scalar(text("SELECT pg_backend_pid()"))
    with context.database.begin() as session:
        session.execute(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid})

    status_codes = [client.get("/v1/me", headers=user.headers).status_code for _ in range(2)]

    assert status_codes == [503, 200]


@pytest.mark.parametrize(
    ("seconds", "expected_wait"),
    [(0.2, "1 second"), (59, "59 seconds"), (61, "2 minutes"), (3599, "1 hour"), (7201, "3 hours")],
)
def test_wait_is_rounded_up_to_a_readable_unit(seconds, expected_wait):
    message = RateLimitedError(seconds).translate_message("en")

    assert message == f"Too many tries. Try again in {expected_wait}."
