import pytest

from landfall.providers.signatures import InvalidSignatureError, sign_webhook, verify_webhook

BODY = b'{"events": []}'


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(1_800_000_000, tick=False)


def test_signature_is_the_hmac_of_timestamp_and_body():
    assert sign_webhook(BODY, "secret") == {
        "X-Webhook-Timestamp": "1800000000",
        "X-Webhook-Signature": "37012a7c26d269e8a3cadf9891e941ccf97456a702d239e401277ebe3f66b575",
    }


def test_webhook_is_valid_for_five_minutes(time_machine):
    headers = sign_webhook(BODY, "secret")
    time_machine.shift(300)
    verify_webhook(BODY, headers, "secret")
    time_machine.shift(1)

    with pytest.raises(InvalidSignatureError, match="300 seconds"):
        verify_webhook(BODY, headers, "secret")


def test_webhook_from_the_future_is_refused(time_machine):
    headers = sign_webhook(BODY, "secret")
    time_machine.shift(-301)

    with pytest.raises(InvalidSignatureError, match="300 seconds"):
        verify_webhook(BODY, headers, "secret")


@pytest.mark.parametrize(("body", "secret"), [(b"{}", "secret"), (BODY, "another secret")])
def test_different_body_or_secret_is_refused(body, secret):
    with pytest.raises(InvalidSignatureError, match="does not match"):
        verify_webhook(body, sign_webhook(BODY, "secret"), secret)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("X-Webhook-Timestamp", ""),
        ("X-Webhook-Timestamp", "yesterday"),
        ("X-Webhook-Timestamp", "9" * 5000),
        ("X-Webhook-Timestamp", "1800000001"),
        ("X-Webhook-Signature", ""),
        ("X-Webhook-Signature", "é"),
    ],
    ids=lambda value: value[:20],
)
def test_altered_header_is_refused(name, value):
    with pytest.raises(InvalidSignatureError):
        verify_webhook(BODY, sign_webhook(BODY, "secret") | {name: value}, "secret")
