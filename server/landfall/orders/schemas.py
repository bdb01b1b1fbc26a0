from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from landfall.catalog.schemas import DestinationSummary
from landfall.orders.models import OrderKind, OrderStatus
from landfall.schemas import ErrorResponse, RequestSchema, Schema


class QuoteRequest(RequestSchema):
    plan_id: str = Field(min_length=1, max_length=64)
    use_credit: bool
    assignee_id: UUID | None = Field(default=None, description="The companion who gets the plan.")
    esim_id: UUID | None = Field(default=None, description="The eSIM that the purchase began on.")
    top_up_plan_instance_id: UUID | None = None


class OrderRequest(QuoteRequest):
    expected_total_cents: int = Field(ge=0, description="The total that the buyer confirmed.")


class Breakdown(Schema):
    subtotal_cents: int
    discount_cents: int
    credit_used_cents: int
    total_cents: int


class Quote(Breakdown):
    discount_percent: int = Field(description="Zero without a discount.")
    available_credit_cents: int = Field(
        description="Includes the credit of a pending order, which a new checkout releases."
    )
    credit_reduced_for_minimum: bool = Field(
        description="Less credit is applied, so that the total reaches `minimumChargeCents`."
    )
    minimum_charge_cents: int


class CheckoutConflictResponse(ErrorResponse):
    quote: Quote | None = Field(default=None, description="The new quote, with `price_changed`.")


class DeliveryStatus(StrEnum):
    PREPARING = "preparing"
    DELIVERED = "delivered"


class Order(Breakdown):
    id: UUID
    user_id: UUID
    kind: OrderKind
    status: OrderStatus

    plan_id: str
    destination: DestinationSummary
    data_mb: int
    validity_days: int
    assignee_id: UUID | None
    assignee_name: str | None
    top_up_plan_instance_id: UUID | None

    payment_ref: str | None
    payment_url: str | None = Field(
        description="Only while the order can be paid. A pending order lacks it for a moment "
        "if the payment provider did not answer."
    )
    payment_expires_at: datetime | None = Field(description="Only while the order is pending.")
    receipt_number: str | None
    receipt_url: str | None = Field(description="A PDF. The link expires after a day.")

    delivery_status: DeliveryStatus | None = Field(
        description="Null if the order was never paid, or was refunded before its delivery."
    )
    esim_id: UUID | None = Field(description="Set once delivered.")
    plan_instance_id: UUID | None = Field(description="Set once delivered.")
    esim_installed: bool = Field(description="False for an eSIM that a companion has claimed.")
    esim_claimed: bool = Field(
        description="A companion owns the eSIM, so the buyer cannot open it."
    )

    created_at: datetime
    paid_at: datetime | None
    delivered_at: datetime | None
    closed_at: datetime | None = Field(description="When the order failed or was cancelled.")
    late_payment_returned_at: datetime | None = Field(
        description="When money that arrived after `closedAt` was sent back."
    )
    refund_requested_at: datetime | None
    refund_approved_at: datetime | None
    refunded_at: datetime | None


class OrderList(Schema):
    items: list[Order]
    next_cursor: str | None
