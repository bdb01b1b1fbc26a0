from datetime import timedelta
from uuid import UUID

import pytest

from landfall.delivery import provisioning
from landfall.delivery.erasure import erase_user_data
from landfall.delivery.revocation import revoke_order_plan
from landfall.users.service import lock_user
from tests.helpers.esims import (
    COMPANION_PHONE,
    get_claim_token,
    get_only_esim,
    get_plan_instance,
    list_companions,
    list_esims,
    list_notification_titles,
    post_claim,
)
from tests.helpers.orders import add_plan, list_revocations, pay_for_plan, run_jobs_after
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def paid_order_id(context, client, fakes, user):
    return UUID(pay_for_plan(client, fakes, user, add_plan(context))["id"])


def erase_user(context, user):
    with context.database.begin() as session:
        lock_user(session, user.id)
        erase_user_data(session, user.id)


def test_repeated_revocation_stops_the_plan(context, client, fakes, user, active_plan):
    for _ in range(2):
        revoke_order_plan(context, UUID(active_plan.order["id"]))

    assert get_plan_instance(client, user, active_plan)["state"] == "refunded"
    assert list_revocations(fakes) == [True]


def test_revocation_before_provisioning_prevents_it(context, fakes, run_jobs, paid_order_id):
    revoke_order_plan(context, paid_order_id)

    run_jobs()

    assert (fakes.records.profiles, fakes.records.packages_by_key) == ({}, {})


def test_package_added_by_a_timed_out_request_is_revoked(
    context, client, fakes, run_jobs, time_machine, user, paid_order_id
):
    fakes.add_fault("supplier", "timeoutAfterSuccess", operation="add_package", call_count=1)
    run_jobs()

    revoke_order_plan(context, paid_order_id)
    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    assert list_revocations(fakes) == [True]
    assert list_esims(client, user) == []


def test_package_request_that_arrives_after_the_revocation_adds_nothing(
    context, fakes, run_jobs, monkeypatch, paid_order_id
):
    add_package = provisioning.add_package

    def add_package_after_revocation(*arguments):
        revoke_order_plan(context, paid_order_id)
        add_package(*arguments)

    monkeypatch.setattr(provisioning, "add_package", add_package_after_revocation)

    run_jobs()

    assert list_revocations(fakes) == [True]


def test_revocation_succeeds_when_the_supplier_refused_the_package(
    context, fakes, run_jobs, paid_order_id
):
    fakes.add_fault("supplier", "refuse", operation="add_package")
    run_jobs()

    revoke_order_plan(context, paid_order_id)

    assert list_revocations(fakes) == []


def test_companion_who_loses_a_plan_is_told_once(context, client, user, companion_plan):
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, recipient, get_claim_token(client, user))

    for _ in range(2):
        revoke_order_plan(context, UUID(companion_plan.order["id"]))

    assert list_notification_titles(client, recipient) == ["Japan plan removed"]


def test_erasure_disables_the_users_own_profile(context, fakes, run_jobs, user, active_plan):
    erase_user(context, user)
    run_jobs()

    assert not fakes.records.profiles[active_plan.iccid].enabled


def test_erasure_leaves_nothing_for_a_later_sign_up(
    context, client, user, companion_plan, active_plan
):
    erase_user(context, user)

    assert list_esims(client, user) == []
    assert list_companions(client, user) == []
    assert list_notification_titles(client, user) == []


def test_erasure_during_provisioning_disables_the_profile_once_it_exists(
    context, fakes, run_jobs, time_machine, user, paid_order_id
):
    fakes.add_fault("supplier", "pending", call_count=1)
    erase_user(context, user)
    run_jobs()

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    assert [profile.enabled for profile in fakes.records.profiles.values()] == [False]


def test_companions_esim_stays_claimable_after_the_buyers_erasure(
    context, client, fakes, run_jobs, advance_clock, user, companion_plan
):
    token = get_claim_token(client, user)
    erase_user(context, user)
    run_jobs()
    advance_clock(days=60)
    recipient = create_signed_in_user(context, COMPANION_PHONE)

    post_claim(client, recipient, token)

    assert get_only_esim(client, recipient)["id"] == companion_plan.esim_id
    assert fakes.records.profiles[companion_plan.iccid].enabled


def test_next_plan_for_a_companion_who_erased_their_account_issues_a_new_esim(
    context, client, deliver_plan, user, companion_plan
):
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, recipient, get_claim_token(client, user))
    erase_user(context, recipient)

    plan = deliver_plan(user, order_fields={"assigneeId": companion_plan.order["assigneeId"]})

    assert plan.esim_id != companion_plan.esim_id
    assert list_companions(client, user)[0]["claimStatus"] == "waiting"
