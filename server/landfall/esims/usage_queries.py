"""A plan's usage by day, from at most one row per day however often the supplier reports."""

from collections.abc import Sequence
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

# The days come as instants, because PostgreSQL may not know a time zone that Python knows.
DAY_STARTS = bindparam("day_starts", type_=ARRAY(DateTime(timezone=True)))
SELECT_DAILY_MAXIMUMS = (
    select(
        PlanInstance.started_at,
        PlanInstance.ended_at,
        PlanInstance.usage_measured_at,
        func.min(UsageReading.measured_at).label("measured_at"),
        func.max(UsageReading.used_mb).label("used_mb"),
    )
    .join_from(Esim, PlanInstance)
    .outerjoin(UsageReading)
    .where(IS_OWNER, IS_DELIVERED, PlanInstance.id == bindparam("plan_instance_id"))
    .group_by(PlanInstance.id, func.width_bucket(UsageReading.measured_at, DAY_STARTS))
)


def get_last_usage_time(plan: PlanRow) -> datetime:
    """Return the present for a running plan, and the end or last reading of an ended one."""
    last_time: datetime = max(plan.ended_at or now_utc(), plan.usage_measured_at or plan.started_at)
    return last_time


def list_days(last_time: datetime, day_count: int, time_zone: tzinfo) -> list[date]:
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
    def load_rows(days: list[date]) -> Sequence[PlanRow]:
        day_starts = [datetime.combine(day, time.min, time_zone) for day in (*days, days[-1] + DAY)]
        parameters = {
            "user_id": user_id,
            "plan_instance_id": plan_instance_id,
            "day_starts": day_starts,
        }
        return connection.execute(SELECT_DAILY_MAXIMUMS, parameters).all()

    current_days = list_days(now_utc(), day_count, time_zone)
    rows = load_rows(current_days)
    if not rows:
        raise NotFoundError
    if rows[0].started_at is None:
        return DailyUsage(items=[])
    days = list_days(get_last_usage_time(rows[0]), day_count, time_zone)
    # Only a plan that ended on an earlier day needs the second query.
    if days != current_days:
        rows = load_rows(days)
    readings = [Reading(row.measured_at, row.used_mb) for row in rows if row.measured_at]
    return build_daily_usage(readings, days, time_zone)
