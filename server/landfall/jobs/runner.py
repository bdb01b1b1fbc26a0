"""Claims due jobs from the outbox, runs them and schedules their retries."""

from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import literal, select, update

from landfall.context import AppContext
from landfall.database import get_commit_effects
from landfall.jobs.errors import JobNeedsAgentError, JobPendingError
from landfall.jobs.models import Job, JobPriority, JobStatus
from landfall.jobs.registry import job_handlers
from landfall.logs import describe_exception
from landfall.models import now_utc
from landfall.providers.errors import ProviderUnavailableError, ProvisioningPendingError

LEASE_DURATION = timedelta(seconds=60)
RETRY_PERIOD = timedelta(days=1)
MIN_RETRY_DELAY = timedelta(seconds=1)
MAX_RETRY_DELAY = timedelta(minutes=15)
POLL_DELAY_FRACTION = 0.1
MAX_POLL_DELAY = timedelta(minutes=1)
PENDING_ERRORS = (JobPendingError, ProvisioningPendingError)

logger = structlog.get_logger()


def claim_due_job(context: AppContext, excluded_names: Sequence[str] = ()) -> Job | None:
    now = now_utc()
    due_job_id = (
        select(Job.id)
        # A bound status would keep a prepared statement from using the partial index.
        .where(Job.status == literal("pending", literal_execute=True), Job.run_at <= now)
        .where(Job.name.not_in(excluded_names))
        .order_by(Job.priority, Job.run_at, Job.id)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    with context.database.begin() as session:
        return session.scalar(
            update(Job)
            .where(Job.id == due_job_id)
            .values(run_at=now + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
            .returning(Job)
        )


def calculate_retry_delay(error: Exception, job_age: timedelta) -> timedelta:
    """Back off exponentially: a failed job waits as long again as it has already waited."""
    if isinstance(error, PENDING_ERRORS):
        delay = min(job_age * POLL_DELAY_FRACTION, MAX_POLL_DELAY)
    else:
        delay = min(job_age, MAX_RETRY_DELAY)
    if isinstance(error, ProviderUnavailableError) and error.retry_after_seconds:
        delay = max(delay, timedelta(seconds=error.retry_after_seconds))
    return max(delay, MIN_RETRY_DELAY)


def calculate_retry_priority(error: Exception, priority: int) -> int:
    return priority if isinstance(error, PENDING_ERRORS) else max(priority, JobPriority.RETRY)


def record_result(context: AppContext, job: Job, error: Exception | None) -> None:
    now = now_utc()
    job_age = now - job.scheduled_at
    # A worker whose lease has expired must not overwrite the result of a later attempt.
    statement = update(Job).where(Job.id == job.id, Job.attempt_count == job.attempt_count)
    with context.database.begin() as session:
        if error is None:
            session.execute(statement.values(status=JobStatus.DONE, finished_at=now))
            return
        statement = statement.values(last_error=describe_exception(error))
        if isinstance(error, JobNeedsAgentError) or job_age >= RETRY_PERIOD:
            logger.error("job_needs_agent")
            session.execute(statement.values(status=JobStatus.FAILED, finished_at=now))
        else:
            delay = calculate_retry_delay(error, job_age)
            priority = calculate_retry_priority(error, job.priority)
            session.execute(statement.values(run_at=now + delay, priority=priority))
            get_commit_effects(session).job_delays.append(delay)


def run_job(context: AppContext, job: Job) -> Exception | None:
    """Run a claimed job, record the result and return the exception that its handler raised."""
    with structlog.contextvars.bound_contextvars(job_id=job.id, job_name=job.name):
        try:
            payload_class, handler = job_handlers[job.name]
            handler(context, payload_class.model_validate(job.payload))
        except Exception as error:
            if not isinstance(error, PENDING_ERRORS):
                logger.exception("job_attempt_failed", attempt_count=job.attempt_count)
            record_result(context, job, error)
            return error
        record_result(context, job, None)
        return None
