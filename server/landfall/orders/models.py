from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.i18n import Locale
from landfall.models import Base, Record, now_utc

ORDER_TIMEOUT = timedelta(minutes=10)


class OrderKind(StrEnum):
    NEW = "new"
    TOP_UP = "topup"


class OrderStatus(StrEnum):
    """A trigger allows only pending → paid, failed or cancelled, and paid → the refund states."""

    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    CANCELLED = "cancelled"
    REFUND_REQUESTED = "refundRequested"
    REFUNDED = "refunded"


CLOSED_STATUSES = (OrderStatus.FAILED, OrderStatus.CANCELLED)


class Order(Record):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint(
            "total_cents = subtotal_cents - discount_cents - credit_used_cents "
            "AND LEAST(subtotal_cents, discount_cents, credit_used_cents, total_cents) >= 0",
            name="amounts_add_up",
        ),
        CheckConstraint(
            "(paid_at IS NOT NULL) = (status IN ('paid', 'refundRequested', 'refunded')) "
            "AND (paid_at IS NULL) = (receipt_number IS NULL)",
            name="receipt_once_paid",
        ),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "status", "created_at", "id"),
        Index(
            "uq_orders_pending_per_user",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "uq_orders_paid_discount_per_user",
            "user_id",
            unique=True,
            postgresql_where=text("discount_cents > 0 AND paid_at IS NOT NULL"),
        ),
        Index(
            "ix_orders_refund_queue",
            "refund_requested_at",
            postgresql_where=text("status = 'refundRequested'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str]
    # Tells a retry from a different purchase that reuses the key.
    request_hash: Mapped[str]
    kind: Mapped[OrderKind]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PENDING)

    plan_id: Mapped[str] = mapped_column(ForeignKey("plans.id"))
    destination_id: Mapped[str] = mapped_column(ForeignKey("destinations.id"))
    data_mb: Mapped[int]
    validity_days: Mapped[int]

    # What the buyer asked for. The plan instance says which eSIM received the plan.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("companions.id"))
    assignee_name: Mapped[str | None]
    esim_id: Mapped[UUID | None] = mapped_column(ForeignKey("esims.id"))
    top_up_plan_instance_id: Mapped[UUID | None]

    subtotal_cents: Mapped[int]
    discount_cents: Mapped[int]
    credit_used_cents: Mapped[int]
    total_cents: Mapped[int]

    # Stored because a repeated request to the payment provider must equal the first.
    payment_locale: Mapped[Locale]
    payment_ref: Mapped[str | None] = mapped_column(unique=True)
    payment_url: Mapped[str | None]
    receipt_number: Mapped[int | None] = mapped_column(unique=True)

    paid_at: Mapped[datetime | None]
    # When the order failed or was cancelled.
    closed_at: Mapped[datetime | None]
    refund_requested_at: Mapped[datetime | None]
    refund_approved_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]


class Payout(Base):
    """Money that goes back to the buyer: an approved refund, or a payment for a closed order."""

    __tablename__ = "payouts"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=now_utc)
    amount_cents: Mapped[int]
    # Part of the idempotency key, since the provider retries a failed refund only under a new key.
    failure_count: Mapped[int] = mapped_column(default=0)
    # Set when an agent has paid outside the provider, by bank transfer for example.
    manual_reference: Mapped[str | None]
    completed_at: Mapped[datetime | None]
