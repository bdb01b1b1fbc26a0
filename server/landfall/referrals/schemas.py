from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from landfall.catalog.schemas import DestinationSummary
from landfall.referrals.codes import MAX_REFERRAL_INPUT_LENGTH
from landfall.schemas import RequestSchema, Schema


class ReferralResult(StrEnum):
    APPLIED = "applied"
    UNKNOWN = "unknown"
    OWN = "own"
    ALREADY_REFERRED = "alreadyReferred"
    ALREADY_ORDERED = "alreadyOrdered"
    MUTUAL = "mutual"


class ReferralCodeRequest(RequestSchema):
    code: str = Field(
        max_length=MAX_REFERRAL_INPUT_LENGTH, description="A typed code or a pasted link."
    )


class ReferralCodeResponse(Schema):
    result: ReferralResult


class ReferralSummary(Schema):
    code: str
    link: str
    reward_cents: int = Field(description="What one friend's first order earns.")
    spendable_cents: int
    owed_cents: int = Field(description="Spent credit that was reversed. Later credit repays it.")
    joined_count: int
    ordered_count: int = Field(description="Friends whose first order is paid and not refunded.")


class CreditHistoryKind(StrEnum):
    """`waiting` is a friend who has not ordered yet, and `reversed` one who was refunded.

    Credit comes back as `released` from a failed or cancelled order, and as `refunded`.
    """

    WAITING = "waiting"
    EARNED = "earned"
    REVERSED = "reversed"
    SPENT = "spent"
    RELEASED = "released"
    REFUNDED = "refunded"


class CreditHistoryItem(Schema):
    id: UUID
    created_at: datetime
    kind: CreditHistoryKind
    amount_cents: int = Field(description="Signed. For `waiting`, the reward still to be earned.")
    friend_phone_suffix: str | None = Field(
        description="The last four digits. Null for an order, or for a deleted account."
    )
    order_id: UUID | None
    destination: DestinationSummary | None
    data_mb: int | None


class CreditHistory(Schema):
    items: list[CreditHistoryItem]
    next_cursor: str | None
