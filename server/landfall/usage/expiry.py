"""What the passing of time does to plans: the one-day-left reminder, and expiry."""

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from landfall.esims.models import Esim, PlanInstance
from landfall.esims.service import lock_esims, publish_to_owner
from landfall.esims.status import EXPIRING_STATES, EXPIRY_REMINDER_LEAD, PlanState
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import NotificationDraft, create_notifications
from landfall.usage.alerts import Alert
from landfall.usage.service import draft_alerts
from landfall.usage.snapshots import lock_snapshots

BATCH_SIZE = 500


def lock_due_esims(session: Session, is_due: ColumnElement[bool]) -> list[Esim]:
    due_esim_ids = (
        select(PlanInstance.esim_id)
        .where(is_due)
        # The order of the index. Without it PostgreSQL expects many matches and scans the table.
        .order_by(PlanInstance.state, PlanInstance.expires_at)
        .limit(BATCH_SIZE)
    )
    return lock_esims(session, Esim.id.in_(due_esim_ids))


def expire_due_plans(session: Session) -> int:
    """Expire a batch of plans and return the number of eSIMs in it."""
    is_due = PlanInstance.state.in_(EXPIRING_STATES) & (PlanInstance.expires_at <= now_utc())
    esims = lock_due_esims(session, is_due)
    session.execute(
        update(PlanInstance)
        .where(is_due, PlanInstance.esim_id.in_([esim.id for esim in esims]))
        .values(state=PlanState.EXPIRED)
    )
    for esim in esims:
        publish_to_owner(session, esim, [Topic.ESIMS])
    return len(esims)


def remind_due_plans(session: Session) -> int:
    """Remind the owners of a batch of plans and return the number of eSIMs in it."""
    now = now_utc()
    is_due = (
        (PlanInstance.state == PlanState.ACTIVE)
        & PlanInstance.expires_at.between(now, now + EXPIRY_REMINDER_LEAD)
        & (PlanInstance.expires_at - EXPIRY_REMINDER_LEAD > PlanInstance.started_at)
        & PlanInstance.expiry_reminded_at.is_(None)
    )
    esims = lock_due_esims(session, is_due)
    due_plan_ids = {
        str(plan_id)
        for plan_id in session.scalars(
            update(PlanInstance)
            .where(is_due, PlanInstance.esim_id.in_([esim.id for esim in esims]))
            .values(expiry_reminded_at=now)
            .returning(PlanInstance.id)
        )
    }
    iccids = [esim.iccid for esim in esims if esim.iccid]
    drafts: list[NotificationDraft] = []
    for locked in lock_snapshots(session, iccids, named_plan_ids=(), since=now).values():
        alerts = [
            Alert(NotificationKind.PLAN_EXPIRING, plan)
            for plan in locked.snapshot.plans.values()
            if plan.id in due_plan_ids
        ]
        drafts += draft_alerts(locked, locked.snapshot, alerts)
    create_notifications(session, drafts)
    return len(esims)
