from uuid import UUID

import pytest
from sqlalchemy.exc import IntegrityError
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from landfall.logs import format_exception, redact_text
from tests.helpers.users import create_signed_in_user


@pytest.mark.parametrize(
    "secret",
    [
        "+4915123456789",
        "012345",
        "8930000000000341430",
        "LPA:1$smdp.example.com$ABC-123",
        "traveller@example.com",
        "x9Qk_3vTzLm-8RbYw2NcAeHs",
    ],
)
def test_sensitive_text_is_redacted(secret):
    assert redact_text(f"failed for {secret} today") == "failed for [redacted] today"


def test_ids_are_kept():
    text = f"order {UUID(int=1)} got HTTP 503"

    assert redact_text(text) == text


def test_logged_database_error_quotes_no_values(context, user):
    with pytest.raises(IntegrityError) as raised:
        create_signed_in_user(context, referral_code=user.referral_code)

    text = format_exception((raised.type, raised.value, raised.tb))

    assert "uq_users_referral_code" in text
    assert user.referral_code not in text


def test_request_log_names_the_route_instead_of_the_path(client):
    with capture_logs() as events:
        client.get("/v1/destinations/secret-token/plans?signature=secret")

    [event] = events
    assert event["status"] == 404
    assert "secret" not in str(event)


def test_response_carries_the_logged_request_id(client):
    with capture_logs([merge_contextvars]) as events:
        response = client.get("/v1/config")

    assert [event["request_id"] for event in events] == [response.headers["X-Request-ID"]]
