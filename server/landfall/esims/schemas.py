import datetime as dt
from uuid import UUID

from pydantic import AwareDatetime, Field

from landfall.catalog.schemas import DestinationSummary, Plan
from landfall.esims.status import EsimStatus, PlanState
from landfall.schemas import RequestSchema, Schema


class Forecast(Schema):
    daily_rate_mb: int = Field(description="The average over about the last three days.")
    runs_out_at: dt.datetime | None = Field(description="Null if the data lasts until expiresAt.")


class PlanInstanceResponse(Schema):
    id: UUID
    esim_id: UUID
    order_id: UUID
    bought_by_me: bool = Field(description="If false, the order and its refund are someone else's.")
    plan_id: str
    destination: DestinationSummary
    country_codes: list[str] = Field(description="The countries that this plan covers.")
    is_top_up: bool
    top_up_allowed: bool
    install_before_travel: bool
    state: PlanState
    data_mb: int
    used_mb: int
    remaining_mb: int
    usage_measured_at: dt.datetime | None
    validity_days: int
    days_left: int | None = Field(description="Rounded up. Null until the plan starts.")
    created_at: dt.datetime
    started_at: dt.datetime | None
    expires_at: dt.datetime | None
    expiry_reminder_at: dt.datetime | None = Field(
        description="When the one-day-left reminder is due. Null if the plan gets none."
    )
    forecast: Forecast | None = Field(description="Null unless active with enough history.")


class EsimCompanion(Schema):
    id: UUID
    name: str


class EsimResponse(Schema):
    id: UUID
    owner_user_id: UUID
    companion: EsimCompanion | None = Field(
        description="Set if this eSIM is not the user's own: it is held for this companion, who "
        "has not claimed it yet."
    )
    status: EsimStatus
    installed_at: dt.datetime | None
    last_attach_country: str | None
    last_attach_at: dt.datetime | None
    iccid: str
    smdp_address: str
    activation_code: str = Field(description="The matching id, which may be empty.")
    smdp_oid: str | None
    confirmation_code_required: bool
    confirmation_code: str | None
    apn: str | None
    replacement_pending: bool = Field(
        description="If true, the activation details are obsolete and new ones are being prepared."
    )
    replacements_left: int
    plan_instances: list[PlanInstanceResponse] = Field(
        description="Active plans, then queued ones, then the three that ended most recently."
    )
    has_more_past_plans: bool


class EsimList(Schema):
    items: list[EsimResponse] = Field(description="The user's own eSIMs come first.")


class PlanInstancePage(Schema):
    items: list[PlanInstanceResponse]
    next_cursor: str | None


class MarkInstalledRequest(RequestSchema):
    iccid: str = Field(description="The profile that was installed.")
    marked_at: AwareDatetime | None = Field(
        default=None, description="When the traveller marked it, if the phone was offline."
    )


class ReplaceProfileRequest(RequestSchema):
    iccid: str = Field(description="The profile to replace.")


class DayUsage(Schema):
    date: dt.date
    used_mb: int


class DailyUsage(Schema):
    items: list[DayUsage] = Field(description="Oldest first, without gaps.")


class TopUpOptions(Schema):
    plan_instance: PlanInstanceResponse
    top_up_allowed: bool = Field(
        description="If true, order a plan with topUpPlanInstanceId. If false, `plans` are new "
        "plans for the same destination, ordered with esimId."
    )
    plans: list[Plan]
    suggested_plan_id: str | None = Field(description="Null only if `plans` is empty.")
    needed_mb: int | None = Field(
        description="The extra data that the days left need at the recent rate. Null without a "
        "rate, in which case the suggestion matches the current allowance."
    )
