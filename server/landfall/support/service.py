from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime
from uuid import UUID

from landfall.context import AppContext
from landfall.jobs.outbox import JobPayload, enqueue_job
from landfall.rate_limits import consume_rate_limit
from landfall.settings import Settings
from landfall.support.models import SupportRequest


class MailSupportRequest(JobPayload):
    job_name = "support.mail_request"

    support_request_id: UUID


def format_reference(request: SupportRequest) -> str:
    return request.id.hex[:8].upper()


def submit_request(context: AppContext, request: SupportRequest, client_address: str) -> None:
    limit = context.settings.support_requests_per_address_per_hour
    with context.database.begin() as session:
        consume_rate_limit(session, f"support:address:{client_address}", limit, timedelta(hours=1))
        session.add(request)
        session.flush()
        enqueue_job(session, MailSupportRequest(support_request_id=request.id))


def build_mail(settings: Settings, request: SupportRequest, phone: str | None) -> EmailMessage:
    """Put what the server knows first and on single lines, so a sender cannot imitate it."""
    facts = {
        "Signed in as": phone or "not signed in",
        "Language": request.locale,
        "Order": request.order_reference,
        "ICCID": request.iccid,
        "Device": request.device,
    }
    lines = [f"{label}: {' '.join(value.split())}" for label, value in facts.items() if value]
    mail = EmailMessage()
    mail["From"] = settings.mail_sender
    mail["To"] = settings.support_email
    mail["Reply-To"] = request.reply_address
    mail["Subject"] = f"Landfall support request {format_reference(request)}"
    mail["Date"] = format_datetime(request.created_at)
    # Stable, so that a mailbox discards the duplicate of a repeated job.
    mail["Message-ID"] = f"<{request.id}@{settings.mail_sender.rpartition('@')[2]}>"
    mail.set_content("\n".join([*lines, "", "Message:", request.message]), cte="quoted-printable")
    if request.screenshot_file_name:
        path = settings.upload_directory / request.screenshot_file_name
        mail.add_attachment(
            path.read_bytes(),
            maintype="image",
            subtype=path.suffix.removeprefix("."),
            filename=f"screenshot{path.suffix}",
        )
    return mail
