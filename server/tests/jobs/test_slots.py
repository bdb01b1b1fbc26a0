from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event
from unittest.mock import Mock

import pytest

from landfall.jobs.outbox import JobPayload, enqueue_jobs
from landfall.jobs.registry import job_handlers
from landfall.jobs.slots import SLOTS_PER_JOB_NAME, JobSlots
from landfall.worker import create_worker


class HangingJob(JobPayload):
    job_name = "hanging"


class OtherJob(JobPayload):
    job_name = "other"


@pytest.fixture
def slots():
    return JobSlots()


@pytest.fixture
def finish_hanging_jobs(context, slots, monkeypatch):
    """Fill the slots of `HangingJob`, leave one more due, and return a function that ends them."""
    started, released = Barrier(SLOTS_PER_JOB_NAME + 1), Event()

    def hang(_context, _job):
        if not released.is_set():
            started.wait()
            released.wait()

    def finish_jobs():
        released.set()
        executor.shutdown()

    monkeypatch.setitem(job_handlers, "hanging", (HangingJob, hang))
    with context.database.begin() as session:
        enqueue_jobs(session, [HangingJob()] * (SLOTS_PER_JOB_NAME + 1))
    executor = ThreadPoolExecutor(SLOTS_PER_JOB_NAME)
    for _ in range(SLOTS_PER_JOB_NAME):
        executor.submit(slots.run_next_job, context)
    started.wait()
    yield finish_jobs
    finish_jobs()


def test_job_without_a_free_slot_is_not_claimed(context, slots, finish_hanging_jobs):
    assert not slots.run_next_job(context)


def test_job_runs_once_a_slot_is_free(context, slots, finish_hanging_jobs):
    finish_hanging_jobs()

    assert slots.run_next_job(context)


def test_other_job_runs_while_one_name_hangs(context, slots, finish_hanging_jobs, monkeypatch):
    handler = Mock()
    monkeypatch.setitem(job_handlers, "other", (OtherJob, handler))
    with context.database.begin() as session:
        enqueue_jobs(session, [OtherJob()])

    slots.run_next_job(context)

    assert handler.call_count == 1


def test_worker_has_threads_left_when_every_slot_is_in_use(context):
    slot_count = SLOTS_PER_JOB_NAME * len(job_handlers)

    assert create_worker(context).conf.worker_concurrency > slot_count
