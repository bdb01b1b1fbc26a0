"""Requests and jobs that run at the same moment, on separate threads and connections."""

from functools import partial
from uuid import UUID

from landfall.invariants.service import find_violations
from landfall.refunds.jobs import RefundOrder
from landfall.refunds.tasks import refund_order
from tests.helpers.esims import (
    COMPANION_PHONE,
    add_companion,
    get_claim_token,
    list_esims,
    post_claim,
    run_in_parallel,
)
from tests.helpers.orders import (
    add_credit,
    add_plan,
    approve_order_refund,
    buy_plan,
    get_held_cents,
    get_order,
    list_orders,
    list_revocations,
    pay_for_plan,
    post_cancellation,
    post_order,
    post_refund_request,
    start_order,
    start_refund,
)
from tests.helpers.referrals import apply_code, get_spendable_cents
from tests.helpers.users import create_signed_in_user


def pay_in_parallel(fakes, orders):
    """Return the status code of each order's webhook."""
    results = run_in_parallel(
        *(partial(fakes.resolve_payment, order["paymentRef"]) for order in orders)
    )
    return [response.status_code for [response] in results]


def run_refund_job(context, order):
    refund_order(context, RefundOrder(order_id=UUID(order["id"])))


def test_two_checkouts_share_one_discount_and_the_credit(context, client, fakes, run_jobs, user):
    add_credit(context, user, 300)
    check_out = partial(post_order, client, user, add_plan(context, price_cents=2000), 1500)

    orders = [response.json() for response in run_in_parallel(check_out, check_out)]
    pay_in_parallel(fakes, orders)
    run_jobs()

    [paid_order] = list_orders(client, user, status="paid")
    assert (paid_order["discountCents"], paid_order["creditUsedCents"]) == (200, 300)
    assert sum(get_held_cents(fakes, order) for order in orders) == 1500


def test_concurrent_zero_totals_spend_the_credit_once(context, client):
    user = create_signed_in_user(context, first_order_used=True)
    add_credit(context, user, 500)
    check_out = partial(post_order, client, user, add_plan(context, price_cents=500), 0)

    responses = run_in_parallel(*[check_out] * 6)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409, 409]
    assert get_spendable_cents(client, user) == 0


def test_concurrent_requests_with_one_key_make_one_order(context, client, fakes, user):
    check_out = partial(post_order, client, user, add_plan(context), 1800, "key")

    responses = run_in_parallel(*[check_out] * 6)

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(fakes.records.payments) == 1


def test_concurrent_copies_of_a_webhook_reward_once(context, client, fakes, user):
    referee = create_signed_in_user(context)
    apply_code(client, referee, user.referral_code)
    order = start_order(client, referee, add_plan(context))

    status_codes = pay_in_parallel(fakes, [order] * 6)

    assert status_codes == [204] * 6
    assert get_spendable_cents(client, user) == 300


def test_payment_racing_a_cancellation_is_delivered_or_returned(
    context, client, fakes, run_jobs, user
):
    order = start_order(client, user, add_plan(context))

    run_in_parallel(
        partial(fakes.resolve_payment, order["paymentRef"]),
        partial(post_cancellation, client, user, order),
    )
    run_jobs()

    status = get_order(client, user, order)["status"]
    assert (status, get_held_cents(fakes, order), list_revocations(fakes)) in [
        ("paid", 1800, [False]),
        ("cancelled", 0, []),
    ]


def test_concurrent_payments_get_consecutive_receipt_numbers(context, client, fakes):
    plan_id = add_plan(context)
    users = [create_signed_in_user(context) for _ in range(4)]

    pay_in_parallel(fakes, [start_order(client, user, plan_id) for user in users])

    receipt_numbers = sorted(list_orders(client, user)[0]["receiptNumber"] for user in users)
    assert receipt_numbers == ["LF-0000001", "LF-0000002", "LF-0000003", "LF-0000004"]


def test_cycle_of_referrers_pays_without_a_deadlock(context, client, fakes):
    plan_id = add_plan(context)
    users = [create_signed_in_user(context) for _ in range(3)]
    for index, user in enumerate(users):
        apply_code(client, user, users[index - 1].referral_code)

    status_codes = pay_in_parallel(fakes, [start_order(client, user, plan_id) for user in users])

    assert status_codes == [204, 204, 204]
    assert [get_spendable_cents(client, user) for user in users] == [300, 300, 300]


def test_only_one_of_two_simultaneous_mutual_referrals_applies(context, client, user):
    friend = create_signed_in_user(context)

    results = run_in_parallel(
        partial(apply_code, client, user, friend.referral_code),
        partial(apply_code, client, friend, user.referral_code),
    )

    assert sorted(results) == ["applied", "mutual"]


def test_code_racing_the_first_payment_is_rewarded_or_refused(context, client, fakes, user):
    buyer = create_signed_in_user(context)
    order = start_order(client, buyer, add_plan(context))

    result, _ = run_in_parallel(
        partial(apply_code, client, buyer, user.referral_code),
        partial(fakes.resolve_payment, order["paymentRef"]),
    )

    assert (result, get_spendable_cents(client, user)) in [("applied", 300), ("alreadyOrdered", 0)]


def test_two_agents_approving_at_once_start_one_refund(context, client, fakes, user):
    order = pay_for_plan(client, fakes, user, add_plan(context))
    post_refund_request(client, user, order)

    approvals = run_in_parallel(*[partial(approve_order_refund, context, order)] * 2)

    assert sorted(approvals) == [False, True]


def test_two_workers_running_one_refund_return_the_money_once(
    context, client, fakes, run_jobs, user
):
    add_credit(context, user, 300)
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context))
    start_refund(context, client, user, order)

    run_in_parallel(*[partial(run_refund_job, context, order)] * 2)

    assert (get_held_cents(fakes, order), get_spendable_cents(client, user)) == (0, 300)


def test_refund_racing_its_delivery_leaves_no_live_package(context, client, fakes, run_jobs, user):
    order = pay_for_plan(client, fakes, user, add_plan(context))
    start_refund(context, client, user, order)

    run_in_parallel(run_jobs, run_jobs)

    assert get_order(client, user, order)["status"] == "refunded"
    assert list_revocations(fakes) in ([], [True])


def test_claim_racing_a_refund_leaves_the_companion_no_usable_plan(
    context, client, fakes, run_jobs, user
):
    companion = add_companion(client, user)
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context), assigneeId=companion["id"])
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    token = get_claim_token(client, user)
    start_refund(context, client, user, order)

    response, _ = run_in_parallel(partial(post_claim, client, recipient, token), run_jobs)

    states = [
        plan["state"] for esim in list_esims(client, recipient) for plan in esim["planInstances"]
    ]
    assert (response.json().get("code"), states) in [(None, ["refunded"]), ("claim_refunded", [])]
    assert (get_held_cents(fakes, order), list_revocations(fakes)) == (0, [True])


def test_usage_batch_top_up_and_refund_on_one_esim_do_not_deadlock(
    context, client, deliver_plan, fakes, run_jobs, user
):
    plan = deliver_plan(user)
    top_up = start_order(client, user, plan.order["planId"], topUpPlanInstanceId=plan.id)
    start_refund(context, client, user, plan.order)

    usage_response, [payment_response], _ = run_in_parallel(
        partial(fakes.send_events, plan.build_usage(900)),
        partial(fakes.resolve_payment, top_up["paymentRef"]),
        partial(run_refund_job, context, plan.order),
    )
    run_jobs()

    assert (usage_response.status_code, payment_response.status_code) == (200, 204)
    assert find_violations(context) == []
