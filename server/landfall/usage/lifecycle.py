"""The plan lifecycle: how supplier events change an eSIM and its plans. No I/O happens here.

Every rule compares event times rather than arrival order, so late and repeated events converge.
"""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from typing import NamedTuple

from landfall.esims.status import PlanState, apply_expiry
from landfall.providers.supplier_events import (
    AttachEvent,
    DeletedEvent,
    SupplierEvent,
    UsageEvent,
)


class PlanSnapshot(NamedTuple):
    id: str
    destination_id: str
    countries: list[str]
    data_mb: int
    validity_days: int
    purchased_at: datetime
    used_mb: int = 0
    usage_measured_at: datetime | None = None
    started_at: datetime | None = None
    depleted_at: datetime | None = None
    refunded_at: datetime | None = None

    @property
    def expires_at(self) -> datetime | None:
        if self.started_at is None:
            return None
        return self.started_at + timedelta(days=self.validity_days)

    def get_state(self, now: datetime) -> PlanState:
        if self.refunded_at is not None:
            return PlanState.REFUNDED
        if self.started_at is None:
            return PlanState.QUEUED
        state = PlanState.ACTIVE if self.depleted_at is None else PlanState.DEPLETED
        return apply_expiry(state, self.expires_at, now)


@dataclass(slots=True)
class EsimSnapshot:
    iccid: str
    plans: dict[str, PlanSnapshot]
    installed_at: datetime | None = None
    installation_reported_at: datetime | None = None
    last_attach_country: str | None = None
    last_attach_at: datetime | None = None


def apply_events(esim: EsimSnapshot, events: Iterable[SupplierEvent]) -> EsimSnapshot:
    """Return a copy of `esim` after `events`, whose ICCIDs are normalized and plan ids known."""
    result = replace(esim, plans=dict(esim.plans))
    for event in sorted(events, key=lambda event: (event.occurred_at, event.event_id)):
        if event.iccid == result.iccid:
            apply_installation(result, event)
        if isinstance(event, AttachEvent):
            apply_attach(result, event)
        elif isinstance(event, UsageEvent):
            apply_usage(result, event)
    return result


def apply_installation(esim: EsimSnapshot, event: SupplierEvent) -> None:
    # Usage on an installed eSIM is the common event. Its plan records it, which saves a row write.
    if isinstance(event, UsageEvent) and (event.used_mb == 0 or esim.installed_at is not None):
        return
    if esim.installation_reported_at and event.occurred_at < esim.installation_reported_at:
        return
    if isinstance(event, DeletedEvent) and has_usage_after(esim, event.occurred_at):
        return
    esim.installation_reported_at = event.occurred_at
    if isinstance(event, DeletedEvent):
        esim.installed_at = None
    elif esim.installed_at is None:
        esim.installed_at = event.occurred_at


def has_usage_after(esim: EsimSnapshot, time: datetime) -> bool:
    return esim.installed_at is not None and any(
        plan.used_mb > 0 and plan.usage_measured_at is not None and plan.usage_measured_at > time
        for plan in esim.plans.values()
    )


def apply_attach(esim: EsimSnapshot, event: AttachEvent) -> None:
    if esim.last_attach_at is None or event.occurred_at >= esim.last_attach_at:
        esim.last_attach_country = event.country
        esim.last_attach_at = event.occurred_at
    plan_id = event.plan_instance_id
    candidates = esim.plans.values() if plan_id is None else [esim.plans[plan_id]]
    start_covering_plan(esim, candidates, event.country, event.occurred_at)


def apply_usage(esim: EsimSnapshot, event: UsageEvent) -> None:
    plan = esim.plans[event.plan_instance_id]
    time = event.occurred_at
    starts_plan = event.used_mb > 0 and plan.refunded_at is None
    depletes_plan = event.used_mb >= plan.data_mb
    esim.plans[plan.id] = plan._replace(
        used_mb=max(plan.used_mb, event.used_mb),
        usage_measured_at=max(plan.usage_measured_at or time, time),
        started_at=min(plan.started_at or time, time) if starts_plan else plan.started_at,
        depleted_at=min(plan.depleted_at or time, time) if depletes_plan else plan.depleted_at,
    )
    # Usage arrives hours late, so a later attach may have found this plan still active.
    country, attached_at = esim.last_attach_country, esim.last_attach_at
    if depletes_plan and country and attached_at and attached_at > time:
        start_covering_plan(esim, esim.plans.values(), country, attached_at)


def start_covering_plan(
    esim: EsimSnapshot, candidates: Iterable[PlanSnapshot], country: str, time: datetime
) -> None:
    """Start the candidate that an attach in `country` at `time` starts, if there is one."""
    covering_plans = [plan for plan in candidates if country in plan.countries]
    queued_plans = [plan for plan in covering_plans if was_queued(plan, time)]
    if queued_plans and not any(was_active(plan, time) for plan in covering_plans):
        plan = min(queued_plans, key=lambda plan: (len(plan.countries), plan.purchased_at, plan.id))
        esim.plans[plan.id] = plan._replace(started_at=time)


def was_active(plan: PlanSnapshot, time: datetime) -> bool:
    if plan.started_at is None or time < plan.started_at:
        return False
    end_times = (plan.expires_at, plan.depleted_at, plan.refunded_at)
    # The attach that started a plan must not start another, however soon that plan ended.
    return time == plan.started_at or all(end is None or time < end for end in end_times)


def was_queued(plan: PlanSnapshot, time: datetime) -> bool:
    return (
        plan.refunded_at is None
        and plan.purchased_at <= time
        and (plan.started_at is None or time < plan.started_at)
    )
