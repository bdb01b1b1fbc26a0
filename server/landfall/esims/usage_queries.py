"""A plan's usage by day, from at most one row per day however often the supplier reports."""

from datetime import date, datetime, time, tzinfo
from uuid import UUID

from sqlalchemy import Connection, DateTime, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from landfall.errors import NotFoundError
from landfall.esims.forecast import DAY, Reading, calculate_daily_usage
from landfall.esims.models import Esim, PlanInstance, UsageReading
from landfall.esims.plan_queries import IS_DELIVERED, IS_OWNER, PlanRow
from landfall.esims.schemas import DailyUsage, DayUsage
from landfall.models import now_utc

SELECT_PLAN_TIMES = (
    select(PlanInstance.started_at, PlanInstance.ended_at, PlanInstance.usage_measured_at)
    .join_from(Esim, PlanInstance)
    .where(IS_OWNER, IS_DELIVERED, PlanInstance.id == bindparam("plan_instance_id"))
)
# The days come as instants, because PostgreSQL may not know a time zone that Python knows.
DAY_STARTS = bindparam("day_starts", type_=ARRAY(DateTime(timezone=True)))
SELECT_DAILY_MAXIMUMS = (
    select(func.min(UsageReading.measured_at), func.max(UsageReading.used_mb))
    .where(UsageReading.plan_instance_id == bindparam("plan_instance_id"))
    .group_by(func.width_bucket(UsageReading.measured_at, DAY_STARTS))
)


def list_usage_days(plan: PlanRow, day_count: int, time_zone: tzinfo) -> list[date]:
    """Return the `day_count` days up to today, or up to the last reading of an ended plan."""
    last_time: datetime = max(plan.ended_at or now_utc(), plan.usage_measured_at or plan.started_at)
    last_day = last_time.astimezone(time_zone).date()
    return [last_day - offset * DAY for offset in reversed(range(day_count))]


def build_daily_usage(readings: list[Reading], days: list[date], time_zone: tzinfo) -> DailyUsage:
    usage_by_day = calculate_daily_usage(
        readings, first_day=days[0], last_day=days[-1], time_zone=time_zone
    )
    return DailyUsage(
        items=[DayUsage(date=day, used_mb=used_mb) for day, used_mb in usage_by_day.items()]
    )


def load_daily_usage(
    connection: Connection,
    user_id: UUID,
    plan_instance_id: UUID,
    *,
    day_count: int,
    time_zone: tzinfo,
) -> DailyUsage:
    parameters = {"user_id": user_id, "plan_instance_id": plan_instance_id}
    plan = connection.execute(SELECT_PLAN_TIMES, parameters).first()
    if plan is None:
        raise NotFoundError
    if plan.started_at is None:
        return DailyUsage(items=[])
    days = list_usage_days(plan, day_count, time_zone)
    day_starts = [datetime.combine(day, time.min, time_zone) for day in (*days, days[-1] + DAY)]
    rows = connection.execute(SELECT_DAILY_MAXIMUMS, {**parameters, "day_starts": day_starts})
    return build_daily_usage([Reading(*row) for row in rows], days, time_zone)
