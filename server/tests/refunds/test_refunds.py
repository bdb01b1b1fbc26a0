from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from dev.fakes.network import build_event
from landfall.models import now_utc
from landfall.refunds.jobs import RefundOrder
from landfall.refunds.service import (
    RefundNotRequestedError,
    RefundNotStalledError,
    record_manual_payout,
    retry_refund,
)
from landfall.refunds.tasks import refund_order as run_refund_job
from landfall.users.models import User
from tests.helpers.esims import COMPANION_PHONE, add_companion, get_claim_token, post_claim
from tests.helpers.orders import (
    add_credit,
    add_plan,
    approve_order_refund,
    buy_plan,
    get_error,
    get_held_cents,
    get_order,
    list_notification_kinds,
    list_revocations,
    pay_for_plan,
    post_refund_request,
    refund_order,
    run_jobs_after,
    start_order,
    start_refund,
)
from tests.helpers.referrals import get_spendable_cents
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def order(context, client, fakes, run_jobs, user):
    """A delivered order, paid with 1500 cents and 300 cents of credit."""
    add_credit(context, user, 300)
    return buy_plan(client, fakes, run_jobs, user, add_plan(context, data_mb=1000))


@pytest.fixture
def get_status(client, user, order):
    return lambda: get_order(client, user, order)["status"]


@pytest.fixture
def stalled_order(context, client, fakes, run_jobs, time_machine, user, order):
    """An order whose refund has failed at the provider for a day."""
    fakes.add_fault("payment", "refundFailed")
    refund_order(context, client, run_jobs, user, order)
    run_jobs_after(run_jobs, time_machine, timedelta(days=1))
    fakes.clear_faults()
    return order


def test_acceptance_8_depleted_plan_is_refunded_in_full(
    context, client, fakes, run_jobs, user, order, get_status
):
    [iccid] = fakes.records.profiles
    fakes.send_events(
        build_event("usage", iccid, planInstanceId=order["planInstanceId"], usedMB=1000)
    )
    assert "planDepleted" in list_notification_kinds(client, user)

    requested_status = post_refund_request(client, user, order).json()["status"]
    approve_order_refund(context, order)
    run_jobs()

    assert (requested_status, get_status()) == ("refundRequested", "refunded")
    assert fakes.records.payments[order["paymentRef"]].sum_refunds("succeeded") == 1500
    assert get_spendable_cents(client, user) == 300


def test_data_continues_until_the_approval(client, fakes, run_jobs, user, order):
    post_refund_request(client, user, order)
    run_jobs()

    assert (list_revocations(fakes), get_held_cents(fakes, order)) == ([False], 1500)


def test_refund_revokes_the_package(context, client, fakes, run_jobs, user, order):
    refund_order(context, client, run_jobs, user, order)

    assert list_revocations(fakes) == [True]


def test_repeated_request_changes_nothing(client, user, order):
    first_order = post_refund_request(client, user, order).json()

    second_order = post_refund_request(client, user, order).json()

    assert second_order["refundRequestedAt"] == first_order["refundRequestedAt"]


def test_unpaid_order_cannot_be_refunded(context, client, user):
    order = start_order(client, user, add_plan(context))

    assert get_error(post_refund_request(client, user, order)) == (409, "order_not_paid")


def test_only_the_buyer_can_request_a_refund(context, client, order, get_status):
    response = post_refund_request(client, create_signed_in_user(context), order)

    assert (response.status_code, get_status()) == (404, "paid")


def test_suspension_does_not_block_a_refund(context, client, run_jobs, user, order):
    with context.database.begin() as session:
        session.execute(update(User).values(purchases_suspended_at=now_utc()))

    assert refund_order(context, client, run_jobs, user, order)["status"] == "refunded"


def test_approval_needs_a_request(context, order):
    with pytest.raises(RefundNotRequestedError):
        approve_order_refund(context, order)


def test_approving_twice_refunds_once(context, client, fakes, run_jobs, user, order):
    post_refund_request(client, user, order)

    approvals = [approve_order_refund(context, order), approve_order_refund(context, order)]
    run_jobs()

    assert approvals == [True, False]
    assert len(fakes.records.payments[order["paymentRef"]].refunds_by_key) == 1


def test_repeated_job_restores_credit_and_notifies_once(context, client, run_jobs, user, order):
    refund_order(context, client, run_jobs, user, order)

    run_refund_job(context, RefundOrder(order_id=order["id"]))

    assert get_spendable_cents(client, user) == 300
    assert list_notification_kinds(client, user).count("orderRefunded") == 1


def test_order_paid_with_credit_is_refunded_as_credit(context, client, fakes, run_jobs, user):
    add_credit(context, user, 1800)
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context, price_cents=2000))

    refund_order(context, client, run_jobs, user, order)

    assert (get_spendable_cents(client, user), fakes.records.payments) == (1800, {})


def test_companion_is_told_about_the_refund_of_their_plan(context, client, fakes, run_jobs, user):
    companion = add_companion(client, user)
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context), assigneeId=companion["id"])
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, recipient, get_claim_token(client, user))

    refund_order(context, client, run_jobs, user, order)

    assert list_notification_kinds(client, recipient) == ["companionPlanRefunded"]


PROVIDER_FAULTS = [
    ("supplier", "fail", "revoke_package"),
    ("supplier", "timeoutAfterSuccess", "revoke_package"),
    ("payment", "fail", "refund_payment"),
    ("payment", "refuse", "refund_payment"),
    ("payment", "timeoutAfterSuccess", "refund_payment"),
    ("payment", "pending", "refund_payment"),
    ("payment", "refundFailed", "refund_payment"),
]


@pytest.mark.parametrize(("provider", "mode", "operation"), PROVIDER_FAULTS)
def test_provider_failure_halfway_is_retried_until_refunded_once(
    context, client, fakes, run_jobs, time_machine, user, order, provider, mode, operation
):
    fakes.add_fault(provider, mode, operation=operation, call_count=1)
    interrupted_order = refund_order(context, client, run_jobs, user, order)

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    assert interrupted_order["status"] == "refundRequested"
    assert get_order(client, user, order)["status"] == "refunded"
    assert (get_held_cents(fakes, order), get_spendable_cents(client, user)) == (0, 300)


def test_refund_returns_only_what_the_provider_still_holds(
    context, client, fakes, run_jobs, user, order
):
    context.providers.payment.refund_payment(
        order["paymentRef"], amount_cents=500, idempotency_key="dashboard"
    )

    refund_order(context, client, run_jobs, user, order)

    assert get_held_cents(fakes, order) == 0


def test_refund_stops_retrying_after_a_day(run_jobs, time_machine, stalled_order, get_status):
    run_jobs_after(run_jobs, time_machine, timedelta(hours=1))

    assert get_status() == "refundRequested"


def test_agent_retries_a_stalled_refund(context, fakes, run_jobs, stalled_order, get_status):
    with context.database.begin() as session:
        retry_refund(session, UUID(stalled_order["id"]))
    run_jobs()

    assert (get_status(), get_held_cents(fakes, stalled_order)) == ("refunded", 0)


def test_manual_payout_completes_the_refund_without_the_provider(
    context, fakes, run_jobs, stalled_order, get_status
):
    with context.database.begin() as session:
        record_manual_payout(session, UUID(stalled_order["id"]), "SEPA 2041")
    run_jobs()

    assert (get_status(), get_held_cents(fakes, stalled_order)) == ("refunded", 1500)


def test_manual_payout_is_refused_while_the_job_can_still_pay(context, client, user, order):
    start_refund(context, client, user, order)

    with pytest.raises(RefundNotStalledError), context.database.begin() as session:
        record_manual_payout(session, UUID(order["id"]), "SEPA 2041")


@pytest.mark.parametrize(
    ("mode", "operation", "expected_revocations"),
    [
        ("pending", "issue_esim", []),
        ("fail", "add_package", [True]),
        ("timeoutAfterSuccess", "add_package", [True]),
    ],
)
def test_refund_during_provisioning_leaves_no_live_package(
    context, client, fakes, run_jobs, time_machine, user, mode, operation, expected_revocations
):
    fakes.add_fault("supplier", mode, operation=operation, call_count=1)
    order = pay_for_plan(client, fakes, user, add_plan(context))
    run_jobs()

    refund_order(context, client, run_jobs, user, order)
    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    order = get_order(client, user, order)
    assert (order["status"], order["deliveryStatus"]) == ("refunded", None)
    assert list_revocations(fakes) == expected_revocations
