"""Batched reads and writes of the state that the lifecycle works on."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, cast, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from landfall.bulk import build_bulk_insert, build_bulk_update, execute_bulk
from landfall.esims.models import Esim, EsimProfile, PlanInstance, UsageReading
from landfall.notifications.models import DEFAULT_THRESHOLDS, AlertSetting
from landfall.providers.supplier_events import UsageEvent
from landfall.usage.lifecycle import EsimSnapshot, PlanSnapshot

ESIM_FIELDS = ("installed_at", "installation_reported_at", "last_attach_country", "last_attach_at")
PLAN_FIELDS = ("used_mb", "usage_measured_at", "started_at", "expires_at", "depleted_at")


@dataclass(slots=True)
class LockedEsim:
    id: UUID
    owner_user_id: UUID | None
    companion_name: str | None
    thresholds: Sequence[int]
    snapshot: EsimSnapshot


LOCK_ESIMS = (
    select(
        EsimProfile.iccid.label("event_iccid"),
        Esim.id,
        Esim.owner_user_id,
        Esim.companion_name,
        Esim.iccid,
        *(Esim.__table__.c[name] for name in ESIM_FIELDS),
    )
    .join_from(EsimProfile, Esim)
    .where(EsimProfile.iccid == any_(bindparam("iccids", type_=ARRAY(Text))))
    .order_by(Esim.id)
    .with_for_update(key_share=True, of=Esim)
)

IS_NAMED = cast(PlanInstance.id, Text) == any_(bindparam("named_plan_ids", type_=ARRAY(Text)))
# A separate statement, because the one that waited for a lock would read outdated joined rows.
SELECT_PLANS = (
    select(
        PlanInstance.esim_id,
        AlertSetting.thresholds,
        cast(PlanInstance.id, Text).label("id"),
        PlanInstance.destination_id,
        PlanInstance.country_codes,
        PlanInstance.data_mb,
        PlanInstance.validity_days,
        PlanInstance.created_at,
        PlanInstance.used_mb,
        PlanInstance.usage_measured_at,
        PlanInstance.started_at,
        PlanInstance.depleted_at,
        PlanInstance.refunded_at,
    )
    .join_from(PlanInstance, Esim)
    .outerjoin(AlertSetting, AlertSetting.user_id == Esim.owner_user_id)
    .where(
        PlanInstance.esim_id == any_(bindparam("esim_ids")),
        or_(
            PlanInstance.delivered_at.is_not(None)
            & or_(PlanInstance.ended_at.is_(None), PlanInstance.ended_at >= bindparam("since")),
            IS_NAMED,
        ),
    )
)

UPDATE_ESIMS = build_bulk_update(Esim, ESIM_FIELDS)
UPDATE_PLANS = build_bulk_update(PlanInstance, [*PLAN_FIELDS, "state"])
INSERT_READINGS = build_bulk_insert(UsageReading)
UPSERT_READINGS = INSERT_READINGS.on_conflict_do_update(
    index_elements=[UsageReading.plan_instance_id, UsageReading.measured_at],
    set_={"used_mb": func.greatest(UsageReading.used_mb, INSERT_READINGS.excluded.used_mb)},
)


def lock_snapshots(
    session: Session, iccids: Collection[str], *, named_plan_ids: Collection[str], since: datetime
) -> dict[str, LockedEsim]:
    """Lock the eSIMs that have or had `iccids`, and return them by these ICCIDs.

    A plan that ended before `since` is loaded only if it is in `named_plan_ids`.
    """
    connection = session.connection()
    esims_by_id: dict[UUID, LockedEsim] = {}
    esims_by_iccid: dict[str, LockedEsim] = {}
    for row in connection.execute(LOCK_ESIMS, {"iccids": list(iccids)}).all():
        snapshot = EsimSnapshot(
            iccid=row.iccid, plans={}, **{name: getattr(row, name) for name in ESIM_FIELDS}
        )
        esim = LockedEsim(
            row.id, row.owner_user_id, row.companion_name, DEFAULT_THRESHOLDS, snapshot
        )
        esims_by_iccid[row.event_iccid] = esims_by_id.setdefault(row.id, esim)

    parameters = {
        "esim_ids": list(esims_by_id),
        "named_plan_ids": list(named_plan_ids),
        "since": since,
    }
    for row in connection.execute(SELECT_PLANS, parameters).all():
        esim = esims_by_id[row.esim_id]
        if row.thresholds is not None:
            esim.thresholds = row.thresholds
        esim.snapshot.plans[row.id] = PlanSnapshot(
            id=row.id,
            destination_id=row.destination_id,
            countries=row.country_codes,
            data_mb=row.data_mb,
            validity_days=row.validity_days,
            purchased_at=row.created_at,
            used_mb=row.used_mb,
            usage_measured_at=row.usage_measured_at,
            started_at=row.started_at,
            depleted_at=row.depleted_at,
            refunded_at=row.refunded_at,
        )
    return esims_by_iccid


def save_snapshots(
    session: Session, changes: Sequence[tuple[LockedEsim, EsimSnapshot]], now: datetime
) -> None:
    """Write each eSIM's new snapshot, and those of its plans that differ from the loaded ones."""
    esim_rows = [
        {"id": esim.id, **{name: getattr(after, name) for name in ESIM_FIELDS}}
        for esim, after in changes
    ]
    plan_rows = [
        {
            "id": plan.id,
            "state": plan.get_state(now),
            **{name: getattr(plan, name) for name in PLAN_FIELDS},
        }
        for esim, after in changes
        for plan in after.plans.values()
        if plan != esim.snapshot.plans[plan.id]
    ]
    execute_bulk(session, UPDATE_ESIMS, esim_rows)
    execute_bulk(session, UPDATE_PLANS, plan_rows)


def save_readings(session: Session, events: Iterable[UsageEvent]) -> None:
    # One statement cannot update a row twice, so only the highest reading per key is sent.
    rows_by_key = {
        (event.plan_instance_id, event.occurred_at): {
            "plan_instance_id": event.plan_instance_id,
            "measured_at": event.occurred_at,
            "used_mb": event.used_mb,
        }
        for event in sorted(events, key=lambda event: event.used_mb)
    }
    execute_bulk(session, UPSERT_READINGS, list(rows_by_key.values()))
