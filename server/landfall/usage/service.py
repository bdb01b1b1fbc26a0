"""Applies events to locked eSIMs with a fixed number of statements, alerts included."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from landfall.esims.status import calculate_remaining_mb
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import NotificationDraft, create_notifications
from landfall.providers.supplier_events import SupplierEvent, UsageEvent
from landfall.usage.alerts import Alert, detect_alerts, has_next_plan
from landfall.usage.lifecycle import EsimSnapshot, apply_events
from landfall.usage.snapshots import LockedEsim, save_readings, save_snapshots

INSTALLATION_TOPICS = (Topic.ORDERS, Topic.COMPANIONS)


def apply_and_save_events(
    session: Session, events_by_esim: Sequence[tuple[LockedEsim, Sequence[SupplierEvent]]]
) -> None:
    now = now_utc()
    results = [(esim, apply_events(esim.snapshot, events)) for esim, events in events_by_esim]
    changes = [(esim, after) for esim, after in results if after != esim.snapshot]
    save_snapshots(session, changes, now)
    save_readings(
        session,
        (
            event
            for _, events in events_by_esim
            for event in events
            if isinstance(event, UsageEvent)
        ),
    )
    drafts: list[NotificationDraft] = []
    for esim, after in changes:
        publish_esim_change(session, esim, after)
        drafts += draft_alerts(
            esim, after, list(detect_alerts(esim.snapshot, after, esim.thresholds, now))
        )
    create_notifications(session, drafts)


def publish_esim_change(session: Session, esim: LockedEsim, after: EsimSnapshot) -> None:
    if esim.owner_user_id is None:
        return
    publish_change(session, esim.owner_user_id, [Topic.ESIMS])
    if after.installed_at != esim.snapshot.installed_at:
        publish_change(session, esim.owner_user_id, INSTALLATION_TOPICS)


def draft_alerts(
    esim: LockedEsim, snapshot: EsimSnapshot, alerts: Sequence[Alert]
) -> list[NotificationDraft]:
    if esim.owner_user_id is None:
        return []
    drafts = []
    for alert in alerts:
        plan = alert.plan
        draft = NotificationDraft(
            user_id=esim.owner_user_id,
            kind=alert.kind,
            esim_id=esim.id,
            plan_instance_id=plan.id,
            destination_id=plan.destination_id,
            companion_name=esim.companion_name,
            threshold=alert.threshold,
        )
        if alert.kind == NotificationKind.PLAN_STARTED:
            draft["remaining_mb"] = plan.data_mb
            draft["validity_days"] = plan.validity_days
        else:
            draft["remaining_mb"] = calculate_remaining_mb(plan.data_mb, plan.used_mb)
            draft["has_next_plan"] = has_next_plan(snapshot, plan, now_utc())
        drafts.append(draft)
    return drafts
