"""Sorts a webhook's events into new, repeated and rejected ones, and applies the new ones."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import structlog
from pydantic import JsonValue, ValidationError
from pydantic_core import to_json
from sqlalchemy.orm import Session

from landfall.bulk import build_bulk_insert, execute_bulk
from landfall.esims.activation import normalize_iccid
from landfall.models import now_utc
from landfall.providers.supplier_events import (
    AttachEvent,
    SupplierEvent,
    UsageEvent,
    parse_supplier_event,
)
from landfall.schemas import Schema
from landfall.usage.models import AppliedEvent, RejectedEvent, RejectionReason
from landfall.usage.service import apply_and_save_events
from landfall.usage.snapshots import LockedEsim, lock_snapshots

MAX_EVENT_AGE = timedelta(days=365)
MAX_CLOCK_SKEW = timedelta(days=1)
MAX_REJECTED_PAYLOAD_LENGTH = 2000

INSERT_EVENT_IDS = (
    build_bulk_insert(AppliedEvent).on_conflict_do_nothing().returning(AppliedEvent.event_id)
)
INSERT_REJECTED_EVENTS = build_bulk_insert(RejectedEvent)

Rejection = tuple[RejectionReason, object]

logger = structlog.get_logger()


class IngestionResult(Schema):
    applied_count: int
    repeated_count: int
    rejected_count: int


def ingest_events(session: Session, raw_events: Sequence[JsonValue]) -> IngestionResult:
    now = now_utc()
    events, rejections = parse_events(raw_events, now)
    esims_by_iccid = lock_snapshots(
        session,
        {event.iccid for event in events},
        named_plan_ids={plan_id for event in events if (plan_id := get_named_plan_id(event))},
        since=min((event.occurred_at for event in events), default=now),
    )
    known_events: dict[str, SupplierEvent] = {}
    for event in events:
        if reason := check_references(event, esims_by_iccid.get(event.iccid)):
            rejections.append((reason, event))
        else:
            known_events.setdefault(event.event_id, event)

    # Sorted, so that concurrent batches wait for each other's ids in the same order.
    id_rows = [{"event_id": event_id, "received_at": now} for event_id in sorted(known_events)]
    new_event_ids = execute_bulk(session, INSERT_EVENT_IDS, id_rows).scalars().all()
    events_by_esim_id: dict[str, list[SupplierEvent]] = defaultdict(list)
    for event_id in new_event_ids:
        event = known_events[event_id]
        events_by_esim_id[esims_by_iccid[event.iccid].id].append(event)
    apply_and_save_events(
        session, [(esims_by_iccid[group[0].iccid], group) for group in events_by_esim_id.values()]
    )
    record_rejections(session, rejections, now)
    return IngestionResult(
        applied_count=len(new_event_ids),
        repeated_count=len(raw_events) - len(new_event_ids) - len(rejections),
        rejected_count=len(rejections),
    )


def parse_events(
    raw_events: Sequence[JsonValue], now: datetime
) -> tuple[list[SupplierEvent], list[Rejection]]:
    events: list[SupplierEvent] = []
    rejections: list[Rejection] = []
    for raw_event in raw_events:
        try:
            event = parse_supplier_event(raw_event)
        except ValidationError:
            rejections.append((RejectionReason.MALFORMED, raw_event))
            continue
        if now - MAX_EVENT_AGE <= event.occurred_at <= now + MAX_CLOCK_SKEW:
            events.append(normalize_event(event))
        else:
            rejections.append((RejectionReason.IMPLAUSIBLE_TIME, raw_event))
    return events, rejections


def normalize_event(event: SupplierEvent) -> SupplierEvent:
    iccid = normalize_iccid(event.iccid) or event.iccid
    if iccid == event.iccid and not event.occurred_at.utcoffset():
        return event
    return event.model_copy(
        update={"iccid": iccid, "occurred_at": event.occurred_at.astimezone(UTC)}
    )


def get_named_plan_id(event: SupplierEvent) -> str | None:
    return event.plan_instance_id if isinstance(event, (UsageEvent, AttachEvent)) else None


def check_references(event: SupplierEvent, esim: LockedEsim | None) -> RejectionReason | None:
    if esim is None:
        return RejectionReason.UNKNOWN_ICCID
    plan_id = get_named_plan_id(event)
    if plan_id is not None and plan_id not in esim.snapshot.plans:
        return RejectionReason.UNKNOWN_PLAN
    return None


def record_rejections(session: Session, rejections: Sequence[Rejection], now: datetime) -> None:
    if not rejections:
        return
    logger.warning("supplier_events_rejected", count=len(rejections))
    rows = [
        {
            "id": uuid4(),
            "created_at": now,
            "reason": reason,
            "payload": to_json(payload).decode()[:MAX_REJECTED_PAYLOAD_LENGTH],
        }
        for reason, payload in rejections
    ]
    execute_bulk(session, INSERT_REJECTED_EVENTS, rows)
