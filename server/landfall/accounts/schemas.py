from typing import Annotated
from uuid import UUID

from pydantic import Field

from landfall.catalog.schemas import DestinationSummary
from landfall.schemas import Schema


class PlanLostByDeletion(Schema):
    id: UUID
    destination: DestinationSummary
    data_mb: int
    remaining_mb: int
    order_id: Annotated[
        UUID | None, Field(description="The order to refund. Null if someone else bought the plan")
    ]
    is_refund_requested: bool


class DeletionPreview(Schema):
    plans: list[PlanLostByDeletion]
    credit_cents: int
    has_open_orders: Annotated[
        bool, Field(description="Deletion is refused until payments and refunds have finished")
    ]
