from datetime import timedelta

from sqlalchemy import delete

from landfall.context import AppContext
from landfall.jobs.models import Job, JobStatus
from landfall.jobs.registry import run_periodically
from landfall.models import now_utc

DONE_JOB_RETENTION = timedelta(days=7)


@run_periodically(timedelta(hours=1))
def prune_done_jobs(context: AppContext) -> None:
    cutoff = now_utc() - DONE_JOB_RETENTION
    with context.database.begin() as session:
        session.execute(delete(Job).where(Job.status == JobStatus.DONE, Job.finished_at < cutoff))
