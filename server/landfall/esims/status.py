"""The states of plans and eSIMs, and how they derive from recorded facts."""

import math
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from enum import StrEnum

MAX_REPLACEMENTS = 3
REPLACEMENT_WINDOW = timedelta(days=30)
EXPIRY_REMINDER_LEAD = timedelta(days=1)


class PlanState(StrEnum):
    QUEUED = "queued"
    ACTIVE = "active"
    DEPLETED = "depleted"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class EsimStatus(StrEnum):
    READY = "ready"
    INSTALLED = "installed"
    ACTIVE = "active"
    DEPLETED = "depleted"
    EXPIRED = "expired"


EXPIRING_STATES = (PlanState.ACTIVE, PlanState.DEPLETED)


def apply_expiry(state: PlanState, expires_at: datetime | None, now: datetime) -> PlanState:
    """Return the state at `now`, which the stored `state` trails until the expiry job runs."""
    if state in EXPIRING_STATES and expires_at is not None and now >= expires_at:
        return PlanState.EXPIRED
    return state


def calculate_days_left(expires_at: datetime, now: datetime) -> int:
    return max(math.ceil((expires_at - now) / timedelta(days=1)), 0)


def calculate_remaining_mb(data_mb: int, used_mb: int) -> int:
    return max(data_mb - used_mb, 0)


def derive_esim_status(*, is_installed: bool, plan_states: Collection[PlanState]) -> EsimStatus:
    if all(state == PlanState.REFUNDED for state in plan_states):
        return EsimStatus.EXPIRED
    if not is_installed:
        return EsimStatus.READY
    if PlanState.ACTIVE in plan_states:
        return EsimStatus.ACTIVE
    if PlanState.QUEUED in plan_states:
        return EsimStatus.INSTALLED
    if PlanState.DEPLETED in plan_states:
        return EsimStatus.DEPLETED
    return EsimStatus.EXPIRED


def count_replacements_left(replacement_times: Iterable[datetime], now: datetime) -> int:
    recent_count = sum(now - time < REPLACEMENT_WINDOW for time in replacement_times)
    return max(MAX_REPLACEMENTS - recent_count, 0)


def calculate_reminder_time(started_at: datetime, expires_at: datetime) -> datetime | None:
    """Return when the expiry reminder is due, or `None` if it would be due from the start."""
    reminder_time = expires_at - EXPIRY_REMINDER_LEAD
    return reminder_time if reminder_time > started_at else None
