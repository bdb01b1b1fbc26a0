from pydantic import Field

from landfall.providers.supplier import DestinationType, Technology
from landfall.schemas import Schema


class DestinationSummary(Schema):
    id: str
    type: DestinationType
    name: str = Field(description="In English.")
    iso_codes: list[str]


class Destination(DestinationSummary):
    lowest_price_cents: int
    plan_count: int
    best_technology: Technology
    featured_rank: int | None = Field(description="Position among featured destinations, from 1.")
    install_before_travel: bool = Field(
        description="A covered country is reported to block eSIM downloads or their stores."
    )


class DestinationList(Schema):
    items: list[Destination]


class PlanNetwork(Schema):
    country: str
    operator: str
    tech: Technology


class Plan(Schema):
    id: str
    destination_id: str
    data_mb: int
    validity_days: int
    networks: list[PlanNetwork]
    country_codes: list[str]
    price_cents: int
    top_up_allowed: bool
    active: bool


class PlanList(Schema):
    items: list[Plan]
