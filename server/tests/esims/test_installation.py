from datetime import timedelta

import pytest

from dev.fakes.network import build_event
from landfall.jobs.models import Job, JobStatus
from landfall.jobs.outbox import restart_job
from landfall.models import now_utc
from tests.helpers.esims import (
    get_only_esim,
    get_plan_instance,
    list_notification_titles,
    post_installation,
    post_replacement,
)
from tests.helpers.orders import get_error, run_jobs_after


@pytest.fixture
def replace_profile(client, run_jobs, user):
    def replace():
        response = post_replacement(client, user, get_only_esim(client, user))
        run_jobs()
        return response

    return replace


def test_acceptance_4_validity_does_not_start_on_install(client, user, queued_plan):
    esim = post_installation(client, user, queued_plan).json()

    [plan] = esim["planInstances"]
    assert esim["status"] == "installed"
    assert (plan["state"], plan["startedAt"], plan["expiresAt"]) == ("queued", None, None)


def test_repeated_mark_keeps_the_first_time(client, user, queued_plan):
    first = post_installation(client, user, queued_plan).json()

    second = post_installation(client, user, queued_plan).json()

    assert second["installedAt"] == first["installedAt"]


def test_mark_synced_after_a_replacement_changes_nothing(
    client, replace_profile, user, queued_plan
):
    replace_profile()

    assert post_installation(client, user, queued_plan).json()["status"] == "ready"


def test_mark_synced_after_a_later_deletion_changes_nothing(client, fakes, user, queued_plan):
    marked_at = now_utc()
    fakes.send_events(build_event("deleted", queued_plan.iccid))

    response = post_installation(client, user, queued_plan, markedAt=marked_at.isoformat())

    assert response.json()["status"] == "ready"


def test_mark_from_a_phone_whose_clock_is_ahead_does_not_block_a_deletion(
    client, fakes, user, queued_plan
):
    post_installation(client, user, queued_plan, markedAt="2099-01-01T00:00:00Z")

    fakes.send_events(build_event("deleted", queued_plan.iccid))

    assert get_only_esim(client, user)["status"] == "ready"


def test_replacement_gives_new_details_and_keeps_plans_and_usage(
    client, fakes, replace_profile, user, active_plan
):
    fakes.send_events(active_plan.build_usage(300))
    before = get_only_esim(client, user)
    fakes.preset_next_profile(
        iccid="8930000000000000002", activation_string="LPA:1$smdp.example.com$NEW"
    )

    replace_profile()

    assert get_only_esim(client, user) == before | {
        "iccid": "8930000000000000002",
        "activationCode": "NEW",
        "status": "ready",
        "installedAt": None,
        "replacementsLeft": 2,
    }


def test_replacement_is_pending_until_the_supplier_answers(
    client, fakes, replace_profile, user, queued_plan
):
    fakes.add_fault("supplier", "pending", operation="replace_profile")

    replace_profile()

    assert get_only_esim(client, user)["replacementPending"] is True


def test_repeated_replacement_request_replaces_once(client, fakes, run_jobs, user, queued_plan):
    esim = get_only_esim(client, user)

    post_replacement(client, user, esim)
    post_replacement(client, user, esim)
    run_jobs()
    post_replacement(client, user, esim)
    run_jobs()

    assert len(fakes.records.profiles) == 2
    assert get_only_esim(client, user)["replacementsLeft"] == 2


def test_replacement_that_times_out_after_success_replaces_once(
    client, fakes, run_jobs, time_machine, replace_profile, user, queued_plan
):
    fakes.add_fault("supplier", "timeoutAfterSuccess", operation="replace_profile", call_count=1)
    replace_profile()

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    assert len(fakes.records.profiles) == 2
    assert list_notification_titles(client, user)[-1] == "Your new eSIM is ready"


@pytest.mark.parametrize(
    "invalid_profiles",
    [
        [{"activation_string": "invalid"}],
        [{"iccid": "8944-X1"}],
        [{"iccid": "8944-X1"}, {"iccid": "8944-X2"}],
    ],
)
def test_retry_after_an_invalid_replacement_replaces_the_unusable_profile(
    context, client, fakes, run_jobs, replace_profile, user, queued_plan, invalid_profiles
):
    for details in invalid_profiles:
        fakes.preset_next_profile(**details)
    fakes.preset_next_profile(activation_string="LPA:1$smdp.example.com$NEW")
    replace_profile()

    for _ in invalid_profiles:
        with context.database.begin() as session:
            restart_job(session, session.query(Job).filter_by(status=JobStatus.FAILED).one())
        run_jobs()

    esim = get_only_esim(client, user)
    assert (esim["activationCode"], esim["replacementPending"]) == ("NEW", False)


@pytest.mark.parametrize(("days", "expected_status_code"), [(29, 409), (30, 200)])
def test_fourth_replacement_is_allowed_only_after_30_days(
    replace_profile, advance_clock, queued_plan, days, expected_status_code
):
    for _ in range(3):
        replace_profile()
    advance_clock(days=days)

    assert replace_profile().status_code == expected_status_code


def test_replacement_limit_has_its_own_error(replace_profile, queued_plan):
    responses = [replace_profile() for _ in range(4)]

    assert get_error(responses[-1]) == (409, "replacement_limit_reached")


def test_late_usage_of_a_replaced_profile_counts_but_does_not_install(
    client, fakes, replace_profile, user, active_plan
):
    replace_profile()

    fakes.send_events(active_plan.build_usage(400))

    assert get_plan_instance(client, user, active_plan)["usedMB"] == 400
    assert get_only_esim(client, user)["status"] == "ready"
