"""What the fake providers remember."""

from datetime import UTC, datetime

from pydantic import ConfigDict, Field

from landfall.providers.payment import PaymentRequest, PaymentStatus, RefundStatus
from landfall.providers.schemas import ProviderModel


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Record(ProviderModel):
    model_config = ConfigDict(frozen=False)

    created_at: datetime = Field(default_factory=get_current_time)


class SmsRecord(Record):
    phone: str
    text: str


class PushRecord(Record):
    token: str
    title: str
    body: str
    data: dict[str, str]
    collapse_id: str | None
    android_channel_id: str | None
    badge: int | None = None


class MailRecord(Record):
    sender: str
    recipients: list[str]
    reply_to: str | None
    subject: str
    text: str
    attachment_names: list[str]


class RefundRecord(Record):
    refund_ref: str
    amount_cents: int
    status: RefundStatus = RefundStatus.PENDING


class PaymentRecord(Record, PaymentRequest):
    model_config = ConfigDict(frozen=False)

    payment_ref: str
    status: PaymentStatus = PaymentStatus.OPEN
    refunds_by_key: dict[str, RefundRecord] = Field(default_factory=dict)

    def sum_refunds(self, *statuses: RefundStatus) -> int:
        refunds = self.refunds_by_key.values()
        return sum(refund.amount_cents for refund in refunds if refund.status in statuses)


class ProfilePreset(ProviderModel):
    """Details for the next profile that the supplier creates, in place of generated ones."""

    iccid: str | None = None
    activation_string: str | None = None
    confirmation_code: str | None = None
    apn: str | None = None


class ProfileRecord(Record):
    iccid: str
    activation_string: str
    confirmation_code: str | None = None
    apn: str | None = None
    # The ICCID of the eSIM's first profile. Replacement profiles inherit it.
    original_iccid: str
    enabled: bool = True
    installed: bool = False
    country: str | None = None


class PackageRecord(Record):
    plan_instance_id: str
    package_id: str
    original_iccid: str
    used_mb: int = Field(default=0, alias="usedMB")
    started: bool = False
    revoked: bool = False


class Records(ProviderModel):
    sms: list[SmsRecord] = Field(default_factory=list)
    pushes: list[PushRecord] = Field(default_factory=list)
    mail: list[MailRecord] = Field(default_factory=list)
    payments: dict[str, PaymentRecord] = Field(default_factory=dict)
    payment_refs_by_key: dict[str, str] = Field(default_factory=dict)
    profiles: dict[str, ProfileRecord] = Field(default_factory=dict)
    iccids_by_key: dict[str, str] = Field(default_factory=dict)
    # Keyed by idempotency key, so that a package added twice under two keys shows up twice.
    packages_by_key: dict[str, PackageRecord] = Field(default_factory=dict)
    price_overrides_cents: dict[str, int] = Field(default_factory=dict)

    def list_packages(self, profile: ProfileRecord) -> list[PackageRecord]:
        packages = self.packages_by_key.values()
        return [package for package in packages if package.original_iccid == profile.original_iccid]

    def find_packages(self, plan_instance_id: str) -> list[PackageRecord]:
        packages = self.packages_by_key.values()
        return [package for package in packages if package.plan_instance_id == plan_instance_id]
