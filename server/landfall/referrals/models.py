from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Record


class ReferralState(StrEnum):
    PENDING = "pending"
    CREDITED = "credited"
    REVERSED = "reversed"


class Referral(Record):
    __tablename__ = "referrals"
    __table_args__ = (
        CheckConstraint("referrer_id <> referee_id", name="not_self"),
        CheckConstraint("(state = 'pending') = (order_id IS NULL)", name="order_unless_pending"),
        Index(None, "referrer_id", "state", "created_at", "id"),
    )

    referrer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    referee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    # The referee's first paid order.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), unique=True)
    credit_cents: Mapped[int]
    # The part of a reversal that was not charged, since account deletion had already taken it.
    waived_cents: Mapped[int] = mapped_column(server_default="0")
    state: Mapped[ReferralState] = mapped_column(default=ReferralState.PENDING)
