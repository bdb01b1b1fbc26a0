from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from landfall.auth.codes import normalize_code
from landfall.i18n import Locale
from landfall.phone_numbers import MobilePhone
from landfall.referrals.codes import MAX_REFERRAL_INPUT_LENGTH
from landfall.referrals.schemas import ReferralResult
from landfall.schemas import RequestSchema, Schema


class SignInCodeRequest(RequestSchema):
    phone: MobilePhone


class SentSignInCode(Schema):
    phone: Annotated[str, Field(description="The number in E.164")]
    resend_after_seconds: int
    expires_after_seconds: int


class SessionRequest(RequestSchema):
    phone: MobilePhone
    code: Annotated[str, AfterValidator(normalize_code)]
    referral_code: str | None = None

    @field_validator("referral_code", mode="before")
    @classmethod
    def sanitize_referral_code(cls, value: object) -> object:
        """Remove what validation would refuse, because a referral code must not block sign-in."""
        if not isinstance(value, str):
            return value
        return value[:MAX_REFERRAL_INPUT_LENGTH].replace("\0", "").encode(errors="ignore").decode()


class UserProfile(Schema):
    id: UUID
    phone: str
    locale: Locale
    credit_cents: Annotated[int, Field(description="Spendable credit, never negative")]
    referral_code: str
    first_order_used: bool
    created_at: datetime
    home_country: Annotated[str, Field(description="ISO 3166-1 alpha-2, from the phone number")]
    qualifies_for_first_order_discount: bool
    can_apply_referral_code: bool


class UserUpdate(RequestSchema):
    locale: Locale


class CreatedSession(Schema):
    token: str
    user: UserProfile
    referral_result: ReferralResult | None
