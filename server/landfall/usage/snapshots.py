"""Batched reads and writes of the state that the lifecycle works on."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, cast, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from landfall.bulk import build_bulk_insert, build_bulk_update, build_key_condition, execute_bulk
from landfall.esims.models import Esim, EsimProfile, PlanInstance, UsageReading
from landfall.notifications.models import DEFAULT_THRESHOLDS, AlertSetting
from landfall.providers.supplier_events import UsageEvent
from landfall.usage.lifecycle import EsimSnapshot, PlanSnapshot

ESIM_FIELDS = ("installed_at", "installation_reported_at", "last_attach_country", "last_attach_at")
PLAN_FIELDS = ("used_mb", "usage_measured_at", "started_at", "expires_at", "depleted_at")

get_esim_fields = attrgetter(*ESIM_FIELDS)


@dataclass(slots=True)
class LockedEsim:
    id: str
    owner_user_id: UUID | None
    companion_name: str | None
    thresholds: Sequence[int]
    snapshot: EsimSnapshot


# A subquery, unlike a join, follows an owner that changes while the statement waits for the lock.
OWNER_THRESHOLDS = select(AlertSetting.thresholds).where(AlertSetting.user_id == Esim.owner_user_id)
LOCK_ESIMS = (
    select(
        EsimProfile.iccid,
        cast(Esim.id, Text),
        Esim.owner_user_id,
        Esim.companion_name,
        OWNER_THRESHOLDS.scalar_subquery(),
        Esim.iccid,
        *(Esim.__table__.c[name] for name in ESIM_FIELDS),
    )
    .join_from(EsimProfile, Esim)
    .where(build_key_condition(EsimProfile.iccid, "iccids"))
    .order_by(Esim.id)
    .with_for_update(key_share=True, of=Esim)
)

# The eSIM's id, then the fields of `PlanSnapshot` in their order.
SELECT_PLANS = select(
    cast(PlanInstance.esim_id, Text),
    cast(PlanInstance.id, Text),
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
).where(build_key_condition(PlanInstance.esim_id, "esim_ids"))
SELECT_RECENT_PLANS = SELECT_PLANS.where(
    PlanInstance.delivered_at.is_not(None),
    or_(PlanInstance.ended_at.is_(None), PlanInstance.ended_at >= bindparam("since")),
)
SELECT_NAMED_PLANS = SELECT_PLANS.where(
    cast(PlanInstance.id, Text) == any_(bindparam("plan_ids", type_=ARRAY(Text)))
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
    esims_by_id: dict[str, LockedEsim] = {}
    esims_by_iccid: dict[str, LockedEsim] = {}
    for row in connection.execute(LOCK_ESIMS, {"iccids": list(iccids)}).all():
        iccid, esim_id, owner_user_id, companion_name, thresholds, current_iccid, *fields = row
        esim = LockedEsim(
            esim_id,
            owner_user_id,
            companion_name,
            DEFAULT_THRESHOLDS if thresholds is None else thresholds,
            EsimSnapshot(current_iccid, {}, *fields),
        )
        esims_by_iccid[iccid] = esims_by_id.setdefault(esim_id, esim)

    parameters = {"esim_ids": list(esims_by_id), "since": since}
    rows = list(connection.execute(SELECT_RECENT_PLANS, parameters).all())
    if missing_ids := set(named_plan_ids).difference(row[1] for row in rows):
        rows += connection.execute(SELECT_NAMED_PLANS, parameters | {"plan_ids": list(missing_ids)})
    for esim_id, *fields in rows:
        plan = PlanSnapshot(*fields)
        esims_by_id[esim_id].snapshot.plans[plan.id] = plan
    return esims_by_iccid


def save_snapshots(
    session: Session, changes: Sequence[tuple[LockedEsim, EsimSnapshot]], now: datetime
) -> None:
    """Write the eSIMs and plans whose new snapshots differ from the loaded ones."""
    esim_rows = [
        {"id": esim.id, **{name: getattr(after, name) for name in ESIM_FIELDS}}
        for esim, after in changes
        if get_esim_fields(after) != get_esim_fields(esim.snapshot)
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
