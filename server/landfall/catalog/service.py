"""Reads of the plans that are for sale."""

from sqlalchemy import Connection, bindparam, func, select

from landfall.catalog import schemas
from landfall.catalog.models import Destination, Plan
from landfall.errors import NotFoundError
from landfall.i18n import N_

FEATURED_DESTINATION_IDS = (
    "tr",
    "us",
    "jp",
    "gb",
    "ch",
    "kr",
    "de",
    "fr",
    "au",
    "europe",
    "balkans",
)
FEATURED_RANKS = {slug: rank for rank, slug in enumerate(FEATURED_DESTINATION_IDS, start=1)}

SELECT_PLANS = (
    select(Plan.__table__)
    .where(Plan.destination_id == bindparam("destination_id"))
    .order_by(Plan.data_mb, Plan.validity_days, Plan.id)
)


class DestinationNotFoundError(NotFoundError):
    code = "destination_not_found"
    message = N_("We don't have plans for this destination.")


def load_destinations(connection: Connection) -> schemas.DestinationList:
    rows = connection.execute(
        select(
            Destination,
            func.min(Plan.price_cents).label("lowest_price_cents"),
            func.count().label("plan_count"),
        )
        .join(Plan)
        .where(Plan.active)
        .group_by(Destination.id)
        .order_by(Destination.name, Destination.id)
    ).mappings()
    return schemas.DestinationList(
        items=[
            schemas.Destination(**row, featured_rank=FEATURED_RANKS.get(row["id"])) for row in rows
        ]
    )


def load_plans(connection: Connection, destination_id: str) -> schemas.PlanList:
    """Return the active plans, smallest first. A destination that is no longer sold has none."""
    rows = connection.execute(SELECT_PLANS, {"destination_id": destination_id}).all()
    if not rows:
        raise DestinationNotFoundError
    # Trying each camel-case alias first would make the row raise an exception per field.
    plans = [schemas.Plan.model_validate(row, by_alias=False, by_name=True) for row in rows]
    return schemas.PlanList(items=[plan for plan in plans if plan.active])
