from datetime import datetime
from enum import IntEnum, StrEnum
from typing import Any

from sqlalchemy import BigInteger, Identity, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base


class JobStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class JobPriority(IntEnum):
    """Due jobs run in ascending order of priority."""

    HIGH = 0
    NORMAL = 1
    # A job whose attempt has failed, so that one provider's timeouts do not hold up other jobs.
    RETRY = 2
    LOW = 3


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        Index(
            "ix_jobs_due", "priority", "run_at", "id", postgresql_where=text("status = 'pending'")
        ),
        Index("ix_jobs_finished", "status", "finished_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    priority: Mapped[int] = mapped_column(SmallInteger)
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.PENDING)
    # The start of the retry period: the first `run_at`, or the time of an agent's retry.
    scheduled_at: Mapped[datetime]
    # A claim moves `run_at` to the end of the lease, so a killed worker's job becomes due again.
    run_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    finished_at: Mapped[datetime | None]
