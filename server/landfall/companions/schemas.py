import unicodedata
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, field_validator

from landfall.catalog.schemas import DestinationSummary
from landfall.companions.errors import InvalidCompanionNameError
from landfall.phone_numbers import MobilePhone
from landfall.schemas import RequestSchema, Schema
from landfall.text_input import JOINERS, remove_format_characters

MAX_NAME_LENGTH = 60


class ClaimStatus(StrEnum):
    NO_PLAN = "noPlan"
    WAITING = "waiting"
    EXPIRED = "expired"
    CLAIMED = "claimed"
    REFUNDED = "refunded"


class AssignedPlan(Schema):
    order_id: UUID
    plan_id: str
    destination: DestinationSummary
    data_mb: int
    validity_days: int
    created_at: datetime
    is_delivered: bool
    is_refunded: bool


class CompanionResponse(Schema):
    id: UUID
    name: str
    phone: str
    can_edit_phone: bool
    can_delete: bool
    claim_status: ClaimStatus = Field(
        description="One claim covers all plans. `refunded` means all were refunded before it."
    )
    claim_url: str | None = Field(description="Set while the status is `waiting`.")
    claim_expires_at: datetime | None = Field(description="Set if `waiting` or `expired`.")
    claimed_at: datetime | None
    esim_id: UUID | None = Field(description="Set while the buyer can see the eSIM in listEsims.")
    plans: list[AssignedPlan] = Field(description="The latest ten, unrefunded ones first.")


class CompanionList(Schema):
    items: list[CompanionResponse]


class CompanionRequest(RequestSchema):
    name: str = Field(description=f"1 to {MAX_NAME_LENGTH} characters in any script.")
    phone: MobilePhone

    @field_validator("name")
    @classmethod
    def normalize_name(cls, text: str) -> str:
        # A direction override in a name would reverse the rest of a push or a receipt line.
        text = remove_format_characters(text, keep=JOINERS)
        name = " ".join(unicodedata.normalize("NFC", text).split())
        categories = {unicodedata.category(character) for character in name}
        is_visible = bool(categories - {"Cf", "Mn", "Zs"})
        if not is_visible or "Cc" in categories or len(name) > MAX_NAME_LENGTH:
            raise InvalidCompanionNameError(count=MAX_NAME_LENGTH)
        return name


class OfferedPlan(Schema):
    destination: DestinationSummary
    data_mb: int
    validity_days: int


class PendingClaim(Schema):
    id: UUID
    buyer_phone_last_digits: str | None = Field(description="Null if the buyer's account is gone.")
    expires_at: datetime | None
    plans: list[OfferedPlan]


class PendingClaimList(Schema):
    items: list[PendingClaim]


class ClaimRequest(RequestSchema):
    token: str = Field(max_length=200)


class ClaimResult(Schema):
    esim_id: UUID
    is_esim_ready: bool = Field(
        description="If false, the eSIM is still being prepared and is not in listEsims yet."
    )
