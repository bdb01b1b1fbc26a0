from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from landfall.broker import get_redis_prefix
from landfall.jobs.errors import JobNeedsAgentError, JobPendingError
from landfall.jobs.models import Job
from landfall.jobs.outbox import JobPayload, JobPriority, enqueue_job, enqueue_jobs, restart_job
from landfall.jobs.registry import job_handlers
from landfall.jobs.runner import claim_due_job, record_result, run_job
from landfall.jobs.tasks import prune_done_jobs
from landfall.models import now_utc
from landfall.providers.errors import ProviderUnavailableError
from landfall.worker import create_worker

pytestmark = pytest.mark.usefixtures("clock")


class SampleJob(JobPayload):
    job_name = "sample"

    number: int = 0


class UrgentJob(SampleJob):
    priority = JobPriority.HIGH


@pytest.fixture
def handler(monkeypatch):
    handler = Mock()
    monkeypatch.setitem(job_handlers, "sample", (SampleJob, handler))
    return handler


def enqueue_samples(context, *payloads, delay=timedelta()):
    with context.database.begin() as session:
        enqueue_jobs(session, payloads or [SampleJob()], delay)


def load_job(context):
    with context.database.begin() as session:
        return session.scalar(select(Job))


def list_handled_numbers(handler):
    return [call.args[1].number for call in handler.call_args_list]


def collect_retry_delays(context, run_jobs, clock, count):
    delays = []
    for _ in range(count):
        run_jobs()
        delay = load_job(context).run_at - now_utc()
        delays.append(delay.total_seconds())
        clock.shift(delay)
    return delays


def test_job_runs_once(context, handler, run_jobs, clock):
    enqueue_samples(context, SampleJob(number=7))

    run_jobs()
    clock.shift(timedelta(hours=1))
    run_jobs()

    assert list_handled_numbers(handler) == [7]


def test_rolled_back_job_does_not_exist(context):
    with suppress(RuntimeError), context.database.begin() as session:
        enqueue_job(session, SampleJob())
        raise RuntimeError

    assert load_job(context) is None


@pytest.mark.parametrize(("elapsed_minutes", "expected_call_count"), [(4, 0), (5, 1)])
def test_delayed_job_waits(context, handler, run_jobs, clock, elapsed_minutes, expected_call_count):
    enqueue_samples(context, delay=timedelta(minutes=5))
    clock.shift(timedelta(minutes=elapsed_minutes))

    run_jobs()

    assert handler.call_count == expected_call_count


def test_jobs_run_by_priority_and_then_in_order(context, handler, run_jobs):
    enqueue_samples(context, SampleJob(number=1), SampleJob(number=2), UrgentJob(number=3))

    run_jobs()

    assert list_handled_numbers(handler) == [3, 1, 2]


def test_retry_after_a_failure_yields_to_a_first_attempt(context, handler, run_jobs, clock):
    handler.side_effect = [ProviderUnavailableError("timeout"), None, None]
    enqueue_samples(context, UrgentJob(number=1))
    run_jobs()
    clock.shift(timedelta(seconds=10))
    enqueue_samples(context, SampleJob(number=2))

    run_jobs()

    assert list_handled_numbers(handler) == [1, 2, 1]


def test_pending_job_keeps_its_priority(context, handler, run_jobs, clock):
    handler.side_effect = [JobPendingError, None, None]
    enqueue_samples(context, UrgentJob(number=1))
    run_jobs()
    clock.shift(timedelta(seconds=10))
    enqueue_samples(context, SampleJob(number=2))

    run_jobs()

    assert list_handled_numbers(handler) == [1, 1, 2]


def test_concurrent_workers_run_each_job_once(context, handler, run_jobs):
    enqueue_samples(context, *(SampleJob(number=number) for number in range(40)))

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: run_jobs(), range(4)))

    assert sorted(list_handled_numbers(handler)) == list(range(40))


def test_leased_job_is_not_claimed_again(context, clock):
    enqueue_samples(context)
    claim_due_job(context)
    clock.shift(timedelta(seconds=59))

    assert claim_due_job(context) is None


def test_job_of_a_killed_worker_runs_after_its_lease(context, handler, run_jobs, clock):
    enqueue_samples(context)
    claim_due_job(context)
    clock.shift(timedelta(seconds=60))

    run_jobs()

    assert load_job(context).status == "done"


def test_worker_with_an_expired_lease_cannot_overwrite_the_result(context, handler, clock):
    enqueue_samples(context)
    stale_job = claim_due_job(context)
    clock.shift(timedelta(seconds=60))
    run_job(context, claim_due_job(context))

    record_result(context, stale_job, JobNeedsAgentError("late"))

    assert load_job(context).status == "done"


def test_failures_back_off_exponentially_up_to_15_minutes(context, handler, run_jobs, clock):
    handler.side_effect = ProviderUnavailableError("timeout")
    enqueue_samples(context)

    delays = collect_retry_delays(context, run_jobs, clock, 12)

    assert delays == [1, 1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 900]


def test_retry_waits_for_the_providers_retry_after(context, handler, run_jobs, clock):
    handler.side_effect = ProviderUnavailableError("429", retry_after_seconds=45)
    enqueue_samples(context)

    assert collect_retry_delays(context, run_jobs, clock, 1) == [45]


def test_pending_job_polls_every_second_at_first(context, handler, run_jobs, clock):
    handler.side_effect = JobPendingError
    enqueue_samples(context)

    assert collect_retry_delays(context, run_jobs, clock, 5) == [1, 1, 1, 1, 1]


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, "pending"), (24, "failed")])
def test_job_goes_to_an_agent_after_a_day(
    context, handler, run_jobs, clock, age_hours, expected_status
):
    handler.side_effect = ProviderUnavailableError("timeout")
    enqueue_samples(context)
    clock.shift(timedelta(hours=age_hours))

    run_jobs()

    assert load_job(context).status == expected_status


def test_job_that_needs_an_agent_stops_at_once(context, handler, run_jobs):
    handler.side_effect = JobNeedsAgentError("unknown package")
    enqueue_samples(context)

    run_jobs()

    job = load_job(context)
    assert (job.status, job.last_error) == ("failed", "JobNeedsAgentError: unknown package")


def test_restarted_job_gets_a_new_retry_period(context, handler, run_jobs, clock):
    handler.side_effect = ProviderUnavailableError("timeout")
    enqueue_samples(context)
    clock.shift(timedelta(days=2))
    run_jobs()

    with context.database.begin() as session:
        restart_job(session, session.scalar(select(Job)))
    run_jobs()

    assert (handler.call_count, load_job(context).status) == (2, "pending")


def test_job_without_a_handler_is_kept_for_a_newer_worker(context):
    enqueue_samples(context)

    run_job(context, claim_due_job(context))

    assert load_job(context).status == "pending"


def test_commit_sends_a_task_to_the_broker(context):
    enqueue_samples(context)

    context.publisher.close()

    assert context.redis.llen(f"{get_redis_prefix(context.settings)}celery") == 1


def test_beat_task_runs_a_job_whose_message_was_lost(context, handler):
    enqueue_samples(context)
    worker = create_worker(context)

    worker.tasks[worker.conf.beat_schedule["jobs.run_due_jobs"]["task"]].apply()

    assert load_job(context).status == "done"


def test_pruning_keeps_failed_and_recent_jobs(context, handler, run_jobs, clock):
    handler.side_effect = [None, JobNeedsAgentError("stuck"), None]
    enqueue_samples(context, SampleJob(number=1), SampleJob(number=2))
    run_jobs()
    clock.shift(timedelta(days=8))
    enqueue_samples(context, SampleJob(number=3))
    run_jobs()

    prune_done_jobs(context)

    with context.database.connect() as connection:
        payloads = connection.scalars(select(Job.payload).order_by(Job.id)).all()
    assert payloads == [{"number": 2}, {"number": 3}]
