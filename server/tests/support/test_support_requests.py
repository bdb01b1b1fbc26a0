from datetime import timedelta

import pytest
from sqlalchemy import select

from landfall.support.models import SupportRequest
from landfall.support.service import build_mail
from landfall.support.tasks import prune_orphaned_screenshots

PNG = b"\x89PNG\r\n\x1a\n" + bytes(range(256))


def submit_form(client, screenshot=None, headers=None, **fields):
    return client.post(
        "/v1/support-requests",
        data={"replyAddress": "traveller@example.com", "message": "No connection.", **fields},
        files={"screenshot": ("screen.png", screenshot, "image/png")} if screenshot else None,
        headers=headers,
    )


def list_uploads(settings):
    return list(settings.upload_directory.glob("*"))


def test_request_with_screenshot_reaches_the_local_smtp_server(client, fakes, run_jobs):
    reference = submit_form(client, PNG, message="Kein Netz in 東京.").json()["reference"]
    run_jobs()

    [mail] = fakes.records.mail
    assert mail.recipients == ["support@landfall.example"]
    assert mail.reply_to == "traveller@example.com"
    assert mail.subject == f"Landfall support request {reference}"
    assert "Kein Netz in 東京." in mail.text
    assert mail.attachment_names == ["screenshot.png"]


def test_attachment_has_the_uploaded_content(client, context):
    submit_form(client, PNG)

    with context.database.begin() as session:
        mail = build_mail(context.settings, session.scalar(select(SupportRequest)), None)

    [attachment] = mail.iter_attachments()
    assert (attachment.get_content_type(), attachment.get_content()) == ("image/png", PNG)


def test_mail_names_the_signed_in_sender_and_the_iccid(client, fakes, user, run_jobs):
    submit_form(client, headers=user.headers, iccid="8930000000000341430")
    run_jobs()

    assert fakes.records.mail[0].text.splitlines()[:3] == [
        f"Signed in as: {user.phone}",
        "Language: en",
        "ICCID: 8930000000000341430",
    ]


def test_invalid_session_does_not_block_the_form(client):
    assert submit_form(client, headers={"Authorization": "Bearer revoked"}).status_code == 202


def test_mailed_request_leaves_no_row_or_file(client, context, run_jobs):
    submit_form(client, PNG)

    run_jobs()

    with context.database.connect() as connection:
        assert connection.scalar(select(SupportRequest.id)) is None
    assert list_uploads(context.settings) == []


def test_mail_outage_loses_nothing(client, context, fakes, run_jobs, clock):
    fakes.add_fault("mail", "fail", call_count=1)
    submit_form(client, PNG)
    run_jobs()
    clock.shift(timedelta(hours=2))
    prune_orphaned_screenshots(context)

    run_jobs()

    [mail] = fakes.records.mail
    assert mail.attachment_names == ["screenshot.png"]


@pytest.mark.parametrize(
    "address",
    [
        "\u200fana@example.com\u200e",
        "mailto:ana@example.com",
        "Mailto:ana@example.com",
        "Ana <ana@example.com>",
        "ａｎａ＠example.com",
        "ana@example.com.",
    ],
)
def test_pasted_reply_address_is_accepted(client, fakes, run_jobs, address):
    submit_form(client, replyAddress=address)
    run_jobs()

    assert [mail.reply_to for mail in fakes.records.mail] == ["ana@example.com"]


@pytest.mark.parametrize("address", ["traveller", "a@example.com\r\nBcc: b@example.com", "a@b"])
def test_invalid_reply_address_is_refused(client, address):
    assert submit_form(client, replyAddress=address).json()["code"] == "invalid_email"


@pytest.mark.parametrize("message", [" ", "x" * 5001, "a\0b"], ids=["blank", "long", "nul"])
def test_invalid_message_is_refused(client, message):
    response = submit_form(client, message=message)

    assert (response.status_code, response.json()["field"]) == (422, "message")


def test_file_that_only_claims_to_be_an_image_is_refused(client):
    response = submit_form(client, b"%PDF-1.7")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_screenshot")


def test_oversized_screenshot_is_refused_with_the_limit(client):
    response = submit_form(client, PNG.ljust(10_000_001))

    assert response.status_code == 413
    assert response.json()["message"] == "The screenshot must be 10 MB or smaller."


@pytest.mark.settings(support_requests_per_address_per_hour=1)
def test_request_over_the_rate_limit_is_refused_and_keeps_no_file(client, settings):
    submit_form(client)

    response = submit_form(client, PNG)

    assert (response.status_code, list_uploads(settings)) == (429, [])


def test_orphaned_screenshot_is_pruned(context, settings, clock):
    settings.upload_directory.mkdir()
    (settings.upload_directory / "screenshot-orphan.png").write_bytes(PNG)
    clock.shift(timedelta(hours=2))

    prune_orphaned_screenshots(context)

    assert list_uploads(settings) == []
