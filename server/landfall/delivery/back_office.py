"""What support agents see of delivery, and are told about it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.delivery.jobs import DeliverOrder, ReportInvalidProfile
from landfall.esims.models import Esim, PlanInstance
from landfall.jobs.models import Job, JobStatus
from landfall.jobs.outbox import enqueue_job, restart_job
from landfall.models import now_utc
from landfall.settings import Settings

STALL_DURATION = timedelta(minutes=5)
MAX_STALLED_DELIVERIES = 200


@dataclass(frozen=True)
class StalledDelivery:
    order_id: UUID
    buyer_user_id: UUID
    plan_id: str
    paid_at: datetime
    has_invalid_profile: bool


def list_stalled_deliveries(session: Session) -> list[StalledDelivery]:
    """List paid orders that are overdue or were given invalid activation details, oldest first."""
    has_invalid_profile = Esim.iccid.is_(None) & (Esim.invalid_profile_count > 0)
    rows = session.execute(
        select(
            PlanInstance.order_id,
            PlanInstance.buyer_user_id,
            PlanInstance.plan_id,
            PlanInstance.created_at,
            has_invalid_profile,
        )
        .join(Esim)
        .where(
            PlanInstance.delivered_at.is_(None),
            PlanInstance.refunded_at.is_(None),
            has_invalid_profile | (PlanInstance.created_at <= now_utc() - STALL_DURATION),
        )
        .order_by(PlanInstance.created_at)
        .limit(MAX_STALLED_DELIVERIES)
    )
    return [StalledDelivery(*row) for row in rows]


def retry_delivery(session: Session, order_id: UUID) -> None:
    """Attempt a paid order's delivery now. After an invalid profile, this requests a new one."""
    job = session.scalar(
        select(Job).where(
            Job.name == DeliverOrder.job_name,
            Job.status.in_([JobStatus.PENDING, JobStatus.FAILED]),
            Job.payload["order_id"].astext == str(order_id),
        )
    )
    if job is None:
        enqueue_job(session, DeliverOrder(order_id=order_id))
    else:
        restart_job(session, job)


def build_invalid_profile_mail(settings: Settings, report: ReportInvalidProfile) -> EmailMessage:
    subject = f"order {report.order_id}" if report.order_id else f"eSIM {report.esim_id}"
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = settings.support_email
    message["Subject"] = f"Invalid activation details for {subject}"
    message["Date"] = format_datetime(now_utc())
    message.set_content(
        f"The supplier returned a profile that cannot be installed: {report.reason}.\n"
        "The traveller is waiting. Retry the job to request a new profile:\n"
        f"{settings.public_base_url}/admin/problems\n"
    )
    return message
