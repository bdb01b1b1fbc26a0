"""Which alerts a change to an eSIM's plans causes. No I/O happens here."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime

from landfall.esims.status import PlanState
from landfall.notifications.kinds import NotificationKind
from landfall.usage.lifecycle import EsimSnapshot, PlanSnapshot


@dataclass(frozen=True, slots=True)
class Alert:
    kind: NotificationKind
    plan: PlanSnapshot
    threshold: int | None = None


def detect_alerts(
    before: EsimSnapshot, after: EsimSnapshot, thresholds: Iterable[int], now: datetime
) -> Iterator[Alert]:
    """Yield each plan's alerts in the order of their causes.

    A threshold alerts only when usage crosses it between `before` and `after`. Usage never falls,
    so that happens once, and a threshold added below the current usage never alerts.
    """
    for plan in after.plans.values():
        previous = before.plans[plan.id]
        if plan == previous or plan.get_state(now) not in (PlanState.ACTIVE, PlanState.DEPLETED):
            continue
        if previous.started_at is None:
            yield Alert(NotificationKind.PLAN_STARTED, plan)
        for threshold in sorted(thresholds):
            if has_reached(plan, threshold) and not has_reached(previous, threshold):
                yield Alert(NotificationKind.USAGE_THRESHOLD, plan, threshold)
        if previous.depleted_at is None and plan.depleted_at is not None:
            yield Alert(NotificationKind.PLAN_DEPLETED, plan)


def has_reached(plan: PlanSnapshot, threshold: int) -> bool:
    return plan.used_mb * 100 >= plan.data_mb * threshold


def has_next_plan(esim: EsimSnapshot, plan: PlanSnapshot, now: datetime) -> bool:
    """Return whether another plan takes over from `plan` where the traveller is."""
    usable_plans = [
        other
        for other in esim.plans.values()
        if other.id != plan.id and other.get_state(now) in (PlanState.QUEUED, PlanState.ACTIVE)
    ]
    if esim.last_attach_country is None:
        return any(other.destination_id == plan.destination_id for other in usable_plans)
    return any(esim.last_attach_country in other.countries for other in usable_plans)
