"""Reads of plan instances, as their eSIM's owner sees them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Row, bindparam, select, true

from landfall.catalog.models import Destination
from landfall.catalog.summaries import DESTINATION_COLUMNS, build_destination_summary
from landfall.errors import NotFoundError
from landfall.esims.forecast import (
    RATE_WINDOW,
    Reading,
    calculate_daily_rate_mb,
    calculate_run_out_time,
)
from landfall.esims.models import Esim, PlanInstance, UsageReading
from landfall.esims.schemas import (
    Forecast,
    PlanInstancePage,
    PlanInstanceResponse,
)
from landfall.esims.status import (
    PlanState,
    apply_expiry,
    calculate_days_left,
    calculate_remaining_mb,
    calculate_reminder_time,
)
from landfall.models import now_utc
from landfall.paging import PageRequest, apply_page, split_page

PlanRow = Row[*tuple[Any, ...]]

IS_OWNER = Esim.owner_user_id == bindparam("user_id")
IS_DELIVERED = PlanInstance.delivered_at.is_not(None)

BASELINE_READING = (
    select(UsageReading.measured_at, UsageReading.used_mb)
    .where(
        UsageReading.plan_instance_id == PlanInstance.id,
        UsageReading.measured_at <= PlanInstance.usage_measured_at - RATE_WINDOW,
        UsageReading.measured_at > PlanInstance.started_at,
    )
    .order_by(UsageReading.measured_at.desc())
    .limit(1)
    .correlate(PlanInstance)
    .lateral("baseline")
)
SELECT_PLANS = (
    select(
        PlanInstance.id,
        PlanInstance.esim_id,
        PlanInstance.order_id,
        (PlanInstance.buyer_user_id == Esim.owner_user_id).label("bought_by_owner"),
        PlanInstance.plan_id,
        PlanInstance.country_codes,
        PlanInstance.is_top_up,
        PlanInstance.top_up_allowed,
        PlanInstance.state,
        PlanInstance.data_mb,
        PlanInstance.used_mb,
        PlanInstance.usage_measured_at,
        PlanInstance.validity_days,
        PlanInstance.created_at,
        PlanInstance.started_at,
        PlanInstance.expires_at,
        PlanInstance.ended_at,
        PlanInstance.destination_id,
        *DESTINATION_COLUMNS,
        Destination.install_before_travel,
        BASELINE_READING.c.measured_at.label("baseline_measured_at"),
        BASELINE_READING.c.used_mb.label("baseline_used_mb"),
    )
    .join_from(Esim, PlanInstance)
    .join(Destination, Destination.id == PlanInstance.destination_id)
    .outerjoin(BASELINE_READING, true())
    .where(IS_OWNER, IS_DELIVERED)
)
SELECT_PLAN = SELECT_PLANS.where(PlanInstance.id == bindparam("plan_instance_id"))
SELECT_PAST_PLANS = SELECT_PLANS.where(
    Esim.id == bindparam("esim_id"),
    PlanInstance.ended_at.is_not(None) | (PlanInstance.expires_at <= bindparam("now")),
)
SELECT_OWN_ESIM_ID = select(Esim.id).where(IS_OWNER, Esim.id == bindparam("esim_id"))


def get_daily_rate_mb(row: PlanRow) -> float | None:
    if row.started_at is None or row.usage_measured_at is None:
        return None
    baseline = Reading(row.baseline_measured_at or row.started_at, row.baseline_used_mb or 0)
    return calculate_daily_rate_mb(baseline, Reading(row.usage_measured_at, row.used_mb))


def build_forecast(row: PlanRow) -> Forecast | None:
    daily_rate_mb = get_daily_rate_mb(row)
    if daily_rate_mb is None:
        return None
    runs_out_at = calculate_run_out_time(
        Reading(row.usage_measured_at, row.used_mb),
        daily_rate_mb=daily_rate_mb,
        data_mb=row.data_mb,
        expires_at=row.expires_at,
    )
    return Forecast(daily_rate_mb=round(daily_rate_mb), runs_out_at=runs_out_at)


def build_plan_instance(row: PlanRow, now: datetime) -> PlanInstanceResponse:
    """Build the response from a row with the columns of `SELECT_PLANS`."""
    state = apply_expiry(row.state, row.expires_at, now)
    is_active = state == PlanState.ACTIVE
    return PlanInstanceResponse(
        id=row.id,
        esim_id=row.esim_id,
        order_id=row.order_id,
        bought_by_me=row.bought_by_owner,
        plan_id=row.plan_id,
        destination=build_destination_summary(row),
        country_codes=row.country_codes,
        is_top_up=row.is_top_up,
        top_up_allowed=row.top_up_allowed and state != PlanState.REFUNDED,
        install_before_travel=row.install_before_travel,
        state=state,
        data_mb=row.data_mb,
        used_mb=row.used_mb,
        remaining_mb=calculate_remaining_mb(row.data_mb, row.used_mb),
        usage_measured_at=row.usage_measured_at,
        validity_days=row.validity_days,
        days_left=calculate_days_left(row.expires_at, now) if row.expires_at else None,
        created_at=row.created_at,
        started_at=row.started_at,
        expires_at=row.expires_at,
        expiry_reminder_at=(
            calculate_reminder_time(row.started_at, row.expires_at) if is_active else None
        ),
        forecast=build_forecast(row) if is_active else None,
    )


def load_plan_row(connection: Connection, user_id: UUID, plan_instance_id: UUID) -> PlanRow:
    parameters = {"user_id": user_id, "plan_instance_id": plan_instance_id}
    row = connection.execute(SELECT_PLAN, parameters).first()
    if row is None:
        raise NotFoundError
    return row


def load_past_plan_page(
    connection: Connection, user_id: UUID, esim_id: UUID, page: PageRequest
) -> PlanInstancePage:
    now = now_utc()
    parameters = {"user_id": user_id, "esim_id": esim_id, "now": now}
    statement = apply_page(SELECT_PAST_PLANS, page, PlanInstance.created_at, PlanInstance.id)
    rows, next_cursor = split_page(connection.execute(statement, parameters).all(), page)
    if not rows and connection.scalar(SELECT_OWN_ESIM_ID, parameters) is None:
        raise NotFoundError
    return PlanInstancePage(
        items=[build_plan_instance(row, now) for row in rows], next_cursor=next_cursor
    )
