"""Reads usage from the supplier for active plans whose events have stopped arriving."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.service import lock_esims
from landfall.esims.status import PlanState
from landfall.jobs.outbox import JobPayload, JobPriority, enqueue_jobs
from landfall.models import now_utc
from landfall.providers.supplier_events import UsageEvent
from landfall.usage.service import apply_and_save_events
from landfall.usage.snapshots import lock_snapshots

STALE_USAGE_AGE = timedelta(hours=1)
# Suppliers allow as few as 8 requests a second, and deliveries need their share.
READS_PER_SECOND = 5
RUN_INTERVAL = timedelta(minutes=1)
MAX_PLANS_PER_RUN = READS_PER_SECOND * RUN_INTERVAL.seconds
# A reading says nothing about which profile is installed, so its event matches no ICCID.
NO_PROFILE = "none"


class ReconcileUsage(JobPayload, frozen=True):
    job_name = "usage.reconcile_usage"
    # A slow supplier answers fewer reads than each run adds, and no other job may wait for them.
    priority = JobPriority.LOW

    esim_id: UUID
    # By then a later run has replaced this job, so an outage leaves no backlog for agents.
    expires_at: datetime


def enqueue_stale_esims(session: Session) -> None:
    now = now_utc()
    last_known_at = func.greatest(
        PlanInstance.started_at, PlanInstance.usage_measured_at, PlanInstance.usage_checked_at
    )
    is_active = PlanInstance.state == PlanState.ACTIVE
    stale_esim_ids = (
        select(PlanInstance.esim_id)
        .join(Esim)
        .where(is_active, last_known_at <= now - STALE_USAGE_AGE, Esim.owner_user_id.is_not(None))
        .order_by(last_known_at)
        .limit(MAX_PLANS_PER_RUN)
        .correlate(None)
    )
    esim_ids = [esim.id for esim in lock_esims(session, Esim.id.in_(stale_esim_ids))]
    session.execute(
        update(PlanInstance)
        .where(is_active, PlanInstance.esim_id.in_(esim_ids))
        .values(usage_checked_at=now)
    )
    jobs = [
        ReconcileUsage(esim_id=esim_id, expires_at=now + STALE_USAGE_AGE) for esim_id in esim_ids
    ]
    for second, start in enumerate(range(0, len(jobs), READS_PER_SECOND)):
        enqueue_jobs(session, jobs[start : start + READS_PER_SECOND], timedelta(seconds=second))


def reconcile_esim(context: AppContext, esim_id: UUID) -> None:
    with context.database.begin() as session:
        iccid = session.get_one(Esim, esim_id).iccid
    if iccid is None:
        return
    usages = context.providers.supplier.get_usage(iccid)
    now = now_utc()
    events = [
        UsageEvent(
            event_id=usage.plan_instance_id,
            iccid=NO_PROFILE,
            occurred_at=min(usage.measured_at, now).astimezone(UTC),
            plan_instance_id=usage.plan_instance_id,
            used_mb=usage.used_mb,
        )
        for usage in usages
    ]
    with context.database.begin() as session:
        for esim in lock_snapshots(session, [iccid], named_plan_ids=(), since=now).values():
            known_events = [
                event for event in events if event.plan_instance_id in esim.snapshot.plans
            ]
            apply_and_save_events(session, [(esim, known_events)])
