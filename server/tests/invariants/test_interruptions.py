"""Deterministic versions of the process and connection failures in `benchmarks.faults`."""

from datetime import timedelta

import pytest
from sqlalchemy import event, text

from landfall.invariants.service import find_violations
from landfall.jobs.registry import job_handlers
from landfall.jobs.runner import claim_due_job
from tests.helpers.orders import (
    add_plan,
    buy_plan,
    get_held_cents,
    get_order,
    list_revocations,
    run_jobs_after,
    start_order,
    start_refund,
)
from tests.helpers.referrals import create_referee, get_spendable_cents


@pytest.fixture
def referee(context, client, user):
    return create_referee(context, client, user)


@pytest.fixture
def cut_next_commit(context, test_engine):
    """Return a function after which the next transaction loses its connection before COMMIT."""

    def terminate_backend(connection):
        backend_pid = connection.connection.driver_connection.info.backend_pid
        with test_engine.connect() as other_connection:
            other_connection.execute(
                text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid}
            )

    return lambda: event.listen(context.database.engine, "commit", terminate_backend, once=True)


def run_job_without_recording(context):
    """Act as a worker that is killed after the handler has returned."""
    job = claim_due_job(context)
    payload_class, handler = job_handlers[job.name]
    handler(context, payload_class.model_validate(job.payload))


def test_payment_whose_commit_is_cut_is_recovered_without_a_receipt_gap(
    context, client, cut_next_commit, fakes, run_jobs, time_machine, user, referee
):
    order = start_order(client, referee, add_plan(context))
    cut_next_commit()

    [response] = fakes.resolve_payment(order["paymentRef"])
    run_jobs_after(run_jobs, time_machine, timedelta(seconds=10))

    assert response.status_code == 503
    assert get_order(client, referee, order)["receiptNumber"] == "LF-0000001"
    assert (get_spendable_cents(client, user), list_revocations(fakes)) == (300, [False])


def test_refund_repeated_after_a_killed_worker_changes_nothing(
    context, client, fakes, run_jobs, time_machine, user, referee
):
    order = buy_plan(client, fakes, run_jobs, referee, add_plan(context))
    start_refund(context, client, referee, order)
    run_job_without_recording(context)

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=2))

    assert get_held_cents(fakes, order) == 0
    assert find_violations(context) == []
