"""The Celery application. Messages carry no data: each tells a worker to read the outbox."""

from datetime import timedelta

from celery import Celery

import landfall.auth.tasks
import landfall.catalog.tasks
import landfall.delivery.tasks
import landfall.jobs.tasks
import landfall.metadata
import landfall.notifications.tasks
import landfall.orders.tasks
import landfall.refunds.tasks
import landfall.support.tasks
import landfall.usage.tasks
from landfall.broker import RUN_DUE_JOBS_TASK, create_celery
from landfall.context import AppContext
from landfall.jobs.registry import PeriodicTask, job_handlers, periodic_tasks
from landfall.jobs.slots import SLOTS_PER_JOB_NAME, JobSlots
from landfall.models import now_utc

OUTBOX_POLL_INTERVAL = timedelta(seconds=5)
# Bounds how long a backlog can delay a graceful shutdown or a periodic task.
MAX_TASK_DURATION = timedelta(seconds=5)


def create_worker(context: AppContext) -> Celery:
    celery = create_celery(context.settings)
    celery.conf.update(
        worker_pool="threads",
        # Enough for every slot and periodic task at once. A thread starts only when none is idle.
        worker_concurrency=SLOTS_PER_JOB_NAME * len(job_handlers) + len(periodic_tasks),
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_enable_remote_control=False,
        beat_scheduler="celery.beat:Scheduler",
    )
    slots = JobSlots()

    def run_due_jobs(context: AppContext) -> None:
        deadline = now_utc() + MAX_TASK_DURATION
        while slots.run_next_job(context):
            if now_utc() >= deadline:
                celery.send_task(RUN_DUE_JOBS_TASK)
                return

    def schedule_task(name: str, task: PeriodicTask, interval: timedelta) -> None:
        def run_task() -> None:
            task(context)

        signature = celery.task(name=name, shared=False)(run_task).s()
        seconds = interval.total_seconds()
        celery.add_periodic_task(seconds, signature, name=name, expires=seconds)

    schedule_task(RUN_DUE_JOBS_TASK, run_due_jobs, OUTBOX_POLL_INTERVAL)
    for task, interval in periodic_tasks.items():
        schedule_task(f"{task.__module__}.{task.__name__}", task, interval)
    return celery
