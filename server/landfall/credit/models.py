from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Record


class CreditEntryKind(StrEnum):
    EARNED = "earned"
    REVERSED = "reversed"
    SPENT = "spent"
    # Credit of an order that failed or was cancelled.
    RELEASED = "released"
    # Credit of an order that was refunded.
    REFUNDED = "refunded"
    # The balance of a deleted account.
    FORFEITED = "forfeited"


class CreditEntry(Record):
    """One row of the ledger. A trigger rejects updates and deletions."""

    __tablename__ = "credit_entries"
    __table_args__ = (
        UniqueConstraint("order_id", "kind"),
        UniqueConstraint("referral_id", "kind"),
        CheckConstraint(
            "CASE WHEN kind IN ('earned', 'released', 'refunded') "
            "THEN amount_cents > 0 ELSE amount_cents < 0 END",
            name="sign_matches_kind",
        ),
        CheckConstraint(
            "balance_cents >= 0 OR amount_cents > 0 OR kind = 'reversed'",
            name="only_reversal_overdraws",
        ),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[CreditEntryKind]
    amount_cents: Mapped[int]
    # The user's balance after this entry.
    balance_cents: Mapped[int]
    # An entry for a referral has no order or plan, since the referrer must not see the trip.
    # One for a deleted account's order has no plan, which hides it from the number's next account.
    referral_id: Mapped[UUID | None] = mapped_column(ForeignKey("referrals.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    destination_id: Mapped[str | None] = mapped_column(ForeignKey("destinations.id"))
    data_mb: Mapped[int | None]
