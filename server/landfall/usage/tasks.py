from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.jobs.registry import handle_job, run_periodically
from landfall.models import now_utc
from landfall.usage.expiry import expire_due_plans, remind_due_plans
from landfall.usage.models import AppliedEvent, RejectedEvent
from landfall.usage.reconciliation import (
    RUN_INTERVAL,
    ReconcileUsage,
    enqueue_stale_esims,
    reconcile_esim,
)

# A repeat that arrives after its id is pruned is applied again, which changes nothing.
EVENT_RETENTION = timedelta(days=30)


def run_batches(context: AppContext, process_batch: Callable[[Session], int]) -> None:
    while True:
        with context.database.begin() as session:
            if process_batch(session) == 0:
                return


@run_periodically(timedelta(minutes=1))
def expire_plans(context: AppContext) -> None:
    run_batches(context, expire_due_plans)


@run_periodically(timedelta(minutes=1))
def send_expiry_reminders(context: AppContext) -> None:
    run_batches(context, remind_due_plans)


@run_periodically(RUN_INTERVAL)
def find_stale_usage(context: AppContext) -> None:
    with context.database.begin() as session:
        enqueue_stale_esims(session)


@handle_job(ReconcileUsage)
def reconcile_usage(context: AppContext, job: ReconcileUsage) -> None:
    if now_utc() < job.expires_at:
        reconcile_esim(context, job.esim_id)


@run_periodically(timedelta(hours=1))
def prune_supplier_events(context: AppContext) -> None:
    cutoff = now_utc() - EVENT_RETENTION
    with context.database.begin() as session:
        session.execute(delete(AppliedEvent).where(AppliedEvent.received_at < cutoff))
        session.execute(delete(RejectedEvent).where(RejectedEvent.created_at < cutoff))
