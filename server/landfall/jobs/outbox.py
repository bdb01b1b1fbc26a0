"""Effects outside the database are rows, written in the transaction that causes them."""

from collections.abc import Iterable
from datetime import timedelta
from typing import ClassVar

from pydantic import BaseModel
from sqlalchemy import insert
from sqlalchemy.orm import Session

from landfall.database import get_commit_effects
from landfall.jobs.models import Job, JobPriority, JobStatus
from landfall.models import now_utc

__all__ = ["JobPayload", "JobPriority", "enqueue_job", "enqueue_jobs", "restart_job"]

NO_DELAY = timedelta()


class JobPayload(BaseModel, frozen=True):
    """The arguments of one kind of job. Agents see them, so they hold ids and no secrets."""

    job_name: ClassVar[str]
    priority: ClassVar[JobPriority] = JobPriority.NORMAL


def enqueue_jobs(
    session: Session, payloads: Iterable[JobPayload], delay: timedelta = NO_DELAY
) -> None:
    run_at = now_utc() + delay
    rows = [
        {
            "name": payload.job_name,
            "payload": payload.model_dump(mode="json"),
            "priority": payload.priority,
            "scheduled_at": run_at,
            "run_at": run_at,
        }
        for payload in payloads
    ]
    if rows:
        session.execute(insert(Job), rows)
        get_commit_effects(session).job_delays.extend([delay] * len(rows))


def enqueue_job(session: Session, payload: JobPayload, delay: timedelta = NO_DELAY) -> None:
    enqueue_jobs(session, [payload], delay)


def restart_job(session: Session, job: Job) -> None:
    """Make `job` due now, with a new retry period."""
    job.status = JobStatus.PENDING
    job.scheduled_at = job.run_at = now_utc()
    job.finished_at = None
    get_commit_effects(session).job_delays.append(NO_DELAY)
