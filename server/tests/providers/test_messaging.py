import json
from email.message import EmailMessage

import httpx
import pytest

from landfall.providers.errors import ProviderUnavailableError, UndeliverablePhoneError
from landfall.providers.push import GorushPushGateway, PushMessage, classify_outcome

PHONE = "+4915123456789"


def build_push(token="token", platform="ios"):
    return PushMessage(
        token=token,
        platform=platform,
        title="80% used",
        body="2 GB left",
        data={"kind": "usage"},
        android_channel_id="usage",
        ios_badge_count=3,
        collapse_id="plan-1",
    )


def capture_notification(message):
    notifications = []

    def handle_request(request):
        notifications.extend(json.loads(request.content)["notifications"])
        return httpx.Response(200, json={"counts": 1, "logs": [], "success": "ok"})

    client = httpx.Client(
        base_url="http://push.test", transport=httpx.MockTransport(handle_request)
    )
    GorushPushGateway(client, "example.landfall.app").send_pushes([message])
    return notifications[0]


def build_mail():
    message = EmailMessage()
    message["From"] = "app@landfall.example"
    message["To"] = "support@landfall.example"
    message["Subject"] = "Frage zur Türkei"
    message.set_content("Hello")
    return message


def test_sms_reaches_the_gateway(providers, fakes):
    providers.sms.send_message(phone=PHONE, text="Hello")

    assert fakes.list_sms(PHONE) == ["Hello"]


def test_number_that_the_gateway_refuses_is_undeliverable(providers, fakes):
    fakes.add_fault("sms", "refuse")

    with pytest.raises(UndeliverablePhoneError):
        providers.sms.send_message(phone=PHONE, text="Hello")


def test_ios_push_has_topic_and_collapse_id():
    assert capture_notification(build_push(platform="ios")) == {
        "notif_id": "0",
        "tokens": ["token"],
        "platform": 1,
        "title": "80% used",
        "message": "2 GB left",
        "data": {"kind": "usage"},
        "priority": "high",
        "topic": "example.landfall.app",
        "collapse_id": "plan-1",
        "sound": "default",
        "badge": 3,
    }


def test_android_push_has_channel_and_tag():
    notification = capture_notification(build_push(platform="android"))

    assert notification["android"]["notification"] == {"channel_id": "usage", "tag": "plan-1"}


def test_android_push_has_the_priority_that_wakes_a_dozing_phone():
    notification = capture_notification(build_push(platform="android"))

    assert notification["android"]["priority"] == "high"


def test_push_failure_is_matched_to_its_message_across_batches(providers, fakes):
    fakes.add_fault("push", "unregistered", subject="token-101")

    outcomes = providers.push.send_pushes([build_push(f"token-{index}") for index in range(103)])

    assert outcomes == ["sent"] * 101 + ["unregistered", "sent"]


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", "unregistered"),
        ("NotRegistered", "unregistered"),
        ("registration-token-not-registered", "unregistered"),
        ("Requested entity was not found.", "unregistered"),
        ("BadDeviceToken", "failed"),
        ("TooManyRequests", "failed"),
    ],
)
def test_push_error_is_classified(error, expected_outcome):
    assert classify_outcome(error) == expected_outcome


def test_mail_reaches_the_smtp_server(providers, fakes):
    providers.mail.send_mail(build_mail())

    assert [mail.subject for mail in fakes.records.mail] == ["Frage zur Türkei"]


def test_smtp_failure_is_temporary(providers, fakes):
    fakes.add_fault("mail", "fail")

    with pytest.raises(ProviderUnavailableError):
        providers.mail.send_mail(build_mail())
