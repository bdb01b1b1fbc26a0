"""The plans that can follow a plan instance, and the one that fits its usage."""

import math
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Connection

from landfall.catalog.schemas import Plan
from landfall.catalog.service import load_plans
from landfall.esims.plan_queries import (
    PlanRow,
    build_plan_instance,
    get_daily_rate_mb,
    load_plan_row,
)
from landfall.esims.schemas import TopUpOptions
from landfall.models import now_utc


def load_top_up_options(
    connection: Connection, user_id: UUID, plan_instance_id: UUID
) -> TopUpOptions:
    row = load_plan_row(connection, user_id, plan_instance_id)
    return build_top_up_options(row, load_plans(connection, row.destination_id).items)


def build_top_up_options(row: PlanRow, plans: list[Plan]) -> TopUpOptions:
    plan_instance = build_plan_instance(row, now_utc())
    daily_rate_mb = get_daily_rate_mb(row)
    if daily_rate_mb and plan_instance.days_left:
        uncovered_days = max(
            plan_instance.days_left - plan_instance.remaining_mb / daily_rate_mb, 0
        )
        needed_mb = round(uncovered_days * daily_rate_mb)
        suggested_plan = suggest_plan(plans, needed_mb, math.ceil(uncovered_days))
    else:
        needed_mb = None
        suggested_plan = suggest_plan(plans, plan_instance.data_mb, 1)
    return TopUpOptions(
        plan_instance=plan_instance,
        top_up_allowed=plan_instance.top_up_allowed,
        plans=plans,
        suggested_plan_id=suggested_plan.id if suggested_plan else None,
        needed_mb=needed_mb,
    )


def suggest_plan(plans: Sequence[Plan], needed_mb: int, needed_days: int) -> Plan | None:
    """Return the cheapest plan that meets both needs, else the one closest to meeting them."""
    return min(
        plans,
        key=lambda plan: (
            max(needed_mb - plan.data_mb, 0),
            max(needed_days - plan.validity_days, 0),
            plan.price_cents,
        ),
        default=None,
    )
