from datetime import timedelta

from sqlalchemy import delete, select

from landfall.context import AppContext
from landfall.jobs.registry import handle_job, run_periodically
from landfall.models import now_utc
from landfall.support.models import SupportRequest
from landfall.support.service import MailSupportRequest, build_mail
from landfall.users.models import User

MIN_ORPHAN_AGE = timedelta(hours=1)


@handle_job(MailSupportRequest)
def mail_support_request(context: AppContext, job: MailSupportRequest) -> None:
    is_this_request = SupportRequest.id == job.support_request_id
    with context.database.begin() as session:
        row = session.execute(
            select(SupportRequest, User.phone).outerjoin(User).where(is_this_request)
        ).first()
    if row is None:
        return
    request, phone = row
    context.providers.mail.send_mail(build_mail(context.settings, request, phone))
    with context.database.begin() as session:
        session.execute(delete(SupportRequest).where(is_this_request))
    if request.screenshot_file_name:
        (context.settings.upload_directory / request.screenshot_file_name).unlink(missing_ok=True)


@run_periodically(timedelta(hours=1))
def prune_orphaned_screenshots(context: AppContext) -> None:
    """Delete the files left by a process that was killed between the file and its row."""
    cutoff = (now_utc() - MIN_ORPHAN_AGE).timestamp()
    with context.database.connect() as connection:
        names_in_use = set(connection.scalars(select(SupportRequest.screenshot_file_name)))
    for path in context.settings.upload_directory.glob("screenshot-*"):
        if path.name not in names_in_use and path.stat().st_mtime < cutoff:
            path.unlink(missing_ok=True)
