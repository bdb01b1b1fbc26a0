import pytest
from sqlalchemy import func, select

from dev.fakes.network import build_event
from landfall.esims.models import PlanInstance
from landfall.jobs.models import Job
from landfall.jobs.runner import claim_due_job
from landfall.usage.models import AppliedEvent
from landfall.usage.tasks import (
    expire_plans,
    find_stale_usage,
    prune_supplier_events,
    send_expiry_reminders,
)
from tests.helpers.esims import (
    get_only_esim,
    get_plan_instance,
    list_notification_titles,
    list_push_titles,
    register_push_token,
)

REMINDER_TITLE = "One day left on Japan"


def list_stored_states(context):
    with context.database.begin() as session:
        return session.scalars(select(PlanInstance.state).order_by(PlanInstance.created_at)).all()


@pytest.mark.parametrize(("hours", "expected"), [(167, "active"), (168, "expired")])
def test_expiry_job_expires_only_started_plans_that_are_due(
    context, deliver_plan, advance_clock, user, active_plan, hours, expected
):
    deliver_plan(user)
    advance_clock(hours=hours)

    expire_plans(context)

    assert list_stored_states(context) == [expected, "queued"]


@pytest.mark.parametrize(("hours", "expected_count"), [(143, 0), (144, 1), (169, 0)])
def test_reminder_is_sent_once_in_the_last_day(
    context, client, advance_clock, user, active_plan, hours, expected_count
):
    advance_clock(hours=hours)

    send_expiry_reminders(context)
    send_expiry_reminders(context)

    assert list_notification_titles(client, user).count(REMINDER_TITLE) == expected_count


def test_one_day_plan_gets_no_reminder(context, client, fakes, deliver_plan, advance_clock, user):
    plan = deliver_plan(user, validity_days=1)
    fakes.send_events(plan.build_attach())
    advance_clock(hours=1)

    send_expiry_reminders(context)

    assert REMINDER_TITLE not in list_notification_titles(client, user)
    assert get_plan_instance(client, user, plan)["expiryReminderAt"] is None


def test_reminder_skips_the_phone_that_scheduled_it_locally(
    context, client, fakes, run_jobs, advance_clock, user, active_plan
):
    register_push_token(client, user, "scheduled")
    register_push_token(client, user, "other")
    body = {"token": "scheduled", "planInstanceIds": [active_plan.id]}
    client.put("/v1/push-tokens/local-reminders", json=body, headers=user.headers)
    register_push_token(client, user, "scheduled")
    advance_clock(days=6)

    send_expiry_reminders(context)
    run_jobs()

    assert list_push_titles(fakes, "scheduled") == []
    assert list_push_titles(fakes, "other") == [REMINDER_TITLE]


@pytest.mark.parametrize(("minutes", "expected_mb"), [(59, 0), (60, 850)])
def test_stale_usage_is_read_from_the_supplier(
    context, client, fakes, run_jobs, advance_clock, user, active_plan, minutes, expected_mb
):
    fakes.set_usage(active_plan.id, 850)
    advance_clock(minutes=minutes)

    find_stale_usage(context)
    run_jobs()

    assert get_plan_instance(client, user, active_plan)["usedMB"] == expected_mb


def test_push_does_not_wait_for_earlier_usage_reads(
    context, client, fakes, run_jobs, advance_clock, user, active_plan
):
    register_push_token(client, user)
    advance_clock(minutes=90)
    run_jobs()
    find_stale_usage(context)
    fakes.send_events(active_plan.build_usage(850))

    assert claim_due_job(context).name == "notifications.send_pushes"


def test_reconciled_usage_alerts(
    context, client, fakes, run_jobs, advance_clock, user, active_plan
):
    fakes.set_usage(active_plan.id, 850)
    advance_clock(hours=2)

    find_stale_usage(context)
    run_jobs()

    assert list_notification_titles(client, user)[-1] == "80% of Japan used"


def test_reconciled_usage_does_not_reinstall_a_deleted_esim(
    context, client, fakes, run_jobs, advance_clock, user, active_plan
):
    fakes.set_usage(active_plan.id, 100)
    fakes.send_events(build_event("deleted", active_plan.iccid))
    advance_clock(hours=2)

    find_stale_usage(context)
    run_jobs()

    assert get_only_esim(client, user)["status"] == "ready"


def test_supplier_outage_leaves_no_reconciliation_job_for_an_agent(
    context, fakes, run_jobs, advance_clock, active_plan
):
    fakes.add_fault("supplier", "fail")
    advance_clock(hours=1)
    find_stale_usage(context)
    run_jobs()

    advance_clock(days=1)
    run_jobs()

    with context.database.begin() as session:
        assert set(session.scalars(select(Job.status))) == {"done"}


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
def test_event_ids_are_pruned_after_30_days(
    context, advance_clock, active_plan, days, expected_count
):
    advance_clock(days=days)

    prune_supplier_events(context)

    with context.database.begin() as session:
        assert session.scalar(select(func.count(AppliedEvent.event_id))) == expected_count
