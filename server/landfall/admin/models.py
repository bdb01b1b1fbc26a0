from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, Record


class Agent(Record):
    __tablename__ = "agents"

    email: Mapped[str] = mapped_column(unique=True)
    # Null once the agent is disabled. The row stays for the audit log.
    password_hash: Mapped[str | None]


class AgentSession(Base):
    __tablename__ = "agent_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"), index=True)
    expires_at: Mapped[datetime]


class AuditAction(StrEnum):
    SIGN_IN = "signIn"
    SIGN_OUT = "signOut"
    LOOK_UP = "lookUp"
    APPROVE_REFUND = "approveRefund"
    START_REFUND = "startRefund"
    RECORD_PAYOUT = "recordPayout"
    RETRY_DELIVERY = "retryDelivery"
    RETRY_JOB = "retryJob"
    SUSPEND_PURCHASES = "suspendPurchases"
    ALLOW_PURCHASES = "allowPurchases"
    REPLACE_PROFILE = "replaceProfile"
    CHANGE_COMPANION_PHONE = "changeCompanionPhone"


class AuditEntry(Record):
    """One action of an agent, written in the action's own transaction."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "user_id", "created_at"))

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"))
    action: Mapped[AuditAction]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    note: Mapped[str | None]
