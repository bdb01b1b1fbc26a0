from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, DateTime, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from landfall.esims.status import PlanState
from landfall.models import Base, Record

# Free space in each page lets a usage event rewrite its row in place, without touching the indexes.
FREQUENT_UPDATE_OPTIONS = {"postgresql_with": {"fillfactor": 80}}


class Esim(Record):
    """An eSIM across all its profiles. Its row lock also guards its plan instances.

    The row exists from the payment on, and has no `iccid` until the supplier issues a profile.
    """

    __tablename__ = "esims"
    __table_args__ = (FREQUENT_UPDATE_OPTIONS,)

    # None once the owner has deleted their account.
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    companion_id: Mapped[UUID | None] = mapped_column(ForeignKey("companions.id"), unique=True)
    # A copy of the companion's name, kept only while the buyer holds the eSIM for them.
    companion_name: Mapped[str | None]
    claimed_at: Mapped[datetime | None]

    iccid: Mapped[str | None]
    encrypted_activation: Mapped[bytes | None]
    # Part of the supplier's idempotency key, so that an invalid profile is not returned again.
    invalid_profile_count: Mapped[int] = mapped_column(default=0)
    replacement_pending: Mapped[bool] = mapped_column(default=False)
    replacement_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )

    installed_at: Mapped[datetime | None]
    # The time of the latest evidence that the current profile is installed or deleted.
    installation_reported_at: Mapped[datetime | None]
    last_attach_country: Mapped[str | None]
    last_attach_at: Mapped[datetime | None]

    @property
    def is_held_for_companion(self) -> bool:
        return self.companion_id is not None and self.claimed_at is None


class EsimProfile(Base):
    """A current or replaced ICCID. Usage can arrive for a profile after its replacement."""

    __tablename__ = "esim_profiles"

    iccid: Mapped[str] = mapped_column(primary_key=True)
    esim_id: Mapped[UUID] = mapped_column(ForeignKey("esims.id"), index=True)


class PlanInstance(Record):
    """A paid order's plan, with the terms that it was bought on.

    The row exists from the payment on, and the traveller sees it once `delivered_at` is set.
    """

    __tablename__ = "plan_instances"
    __table_args__ = (
        CheckConstraint(
            "(started_at IS NULL AND expires_at IS NULL AND state IN ('queued', 'refunded'))"
            " OR (started_at IS NOT NULL AND expires_at IS NOT NULL AND state <> 'queued'"
            " AND expires_at - started_at = make_interval(days => validity_days))",
            name="validity_from_start",
        ),
        CheckConstraint("used_mb >= 0", name="usage_not_negative"),
        Index("ix_plan_instances_by_end", "esim_id", "ended_at", "id"),
        Index("ix_plan_instances_page", "esim_id", "created_at", "id"),
        Index(
            "ix_plan_instances_undelivered",
            "buyer_user_id",
            postgresql_where=text("delivered_at IS NULL"),
        ),
        Index("ix_plan_instances_expiry", "state", "expires_at"),
        FREQUENT_UPDATE_OPTIONS,
    )

    esim_id: Mapped[UUID] = mapped_column(ForeignKey("esims.id"))
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    buyer_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    plan_id: Mapped[str] = mapped_column(ForeignKey("plans.id"))
    destination_id: Mapped[str] = mapped_column(ForeignKey("destinations.id"))
    country_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    data_mb: Mapped[int]
    validity_days: Mapped[int]
    top_up_allowed: Mapped[bool]
    is_top_up: Mapped[bool]

    # Committed before the supplier is called, so a refund knows whether a package may exist.
    package_requested_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]

    state: Mapped[PlanState] = mapped_column(default=PlanState.QUEUED)
    used_mb: Mapped[int] = mapped_column(default=0)
    usage_measured_at: Mapped[datetime | None]
    usage_checked_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    expiry_reminded_at: Mapped[datetime | None]
    depleted_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None] = mapped_column(
        Computed(
            "CASE WHEN state NOT IN ('queued', 'active')"
            " THEN LEAST(depleted_at, expires_at, refunded_at) END",
            persisted=True,
        )
    )


class UsageReading(Base):
    """A plan's cumulative usage at one time, as the supplier reported it."""

    __tablename__ = "usage_readings"

    plan_instance_id: Mapped[UUID] = mapped_column(
        ForeignKey("plan_instances.id"), primary_key=True
    )
    measured_at: Mapped[datetime] = mapped_column(primary_key=True)
    used_mb: Mapped[int]
