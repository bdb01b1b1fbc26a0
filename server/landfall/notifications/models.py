from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, Record
from landfall.notifications.kinds import NotificationKind

DEFAULT_THRESHOLDS = (80, 95)

Platform = Literal["ios", "android"]


class Notification(Record):
    """The facts of a message. Its text is rendered in the language of whoever reads it."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_page", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "uq_notifications_once_per_plan",
            "plan_instance_id",
            "kind",
            text("coalesce(threshold, 0)"),
            unique=True,
            postgresql_where=text("plan_instance_id IS NOT NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(Uuid, ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    read_at: Mapped[datetime | None]

    esim_id: Mapped[UUID | None]
    plan_instance_id: Mapped[UUID | None]
    order_id: Mapped[UUID | None]

    destination_id: Mapped[str | None] = mapped_column(Text, ForeignKey("destinations.id"))
    companion_name: Mapped[str | None]
    threshold: Mapped[int | None]
    remaining_mb: Mapped[int | None]
    validity_days: Mapped[int | None]
    has_next_plan: Mapped[bool | None]
    amount_cents: Mapped[int | None]
    credit_cents: Mapped[int | None]


class PushToken(Record):
    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform] = mapped_column(Text)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    registered_at: Mapped[datetime]
    # The plans whose expiry reminder this phone has scheduled itself.
    local_reminder_plan_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # One worker at a time sends to a token, which keeps its pushes in order.
    leased_until: Mapped[datetime | None]


class PendingPush(Base):
    """A notification that the gateway has not yet accepted for one token."""

    __tablename__ = "pending_pushes"

    push_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_tokens.id", ondelete="CASCADE"), primary_key=True
    )
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class AlertSetting(Base):
    """A user without a row has `DEFAULT_THRESHOLDS` and pushes enabled."""

    __tablename__ = "alert_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    thresholds: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    push_enabled: Mapped[bool]
