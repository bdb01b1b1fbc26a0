from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, Record


class AppliedEvent(Base):
    """A supplier event that has taken effect, so that a repeat of it is skipped."""

    __tablename__ = "applied_supplier_events"
    __table_args__ = (Index(None, "received_at", postgresql_using="brin"),)

    event_id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]


class RejectionReason(StrEnum):
    MALFORMED = "malformed"
    IMPLAUSIBLE_TIME = "implausibleTime"
    UNKNOWN_ICCID = "unknownIccid"
    UNKNOWN_PLAN = "unknownPlan"


class RejectedEvent(Record):
    """A supplier event that had no effect. The supplier may send its id again once corrected."""

    __tablename__ = "rejected_supplier_events"

    reason: Mapped[RejectionReason]
    payload: Mapped[str]
