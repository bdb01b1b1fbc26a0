from datetime import timedelta

import pytest
from sqlalchemy import update

from landfall.catalog.models import Plan
from landfall.models import now_utc
from tests.helpers.esims import add_companion
from tests.helpers.orders import (
    add_credit,
    add_plan,
    buy_plan,
    get_error,
    get_order,
    list_orders,
    post_order,
    start_order,
)
from tests.helpers.referrals import get_spendable_cents
from tests.helpers.users import create_signed_in_user


def change_plans(context, **columns):
    with context.database.begin() as session:
        session.execute(update(Plan).values(**columns))


def test_checkout_opens_a_hosted_payment_for_the_total(context, client, fakes, user):
    order = post_order(client, user, add_plan(context, price_cents=2000), 1800).json()

    payment = fakes.records.payments[order["paymentRef"]]
    assert order["status"] == "pending"
    assert order["paymentUrl"] == f"http://providers.test/pay/{order['paymentRef']}"
    assert (payment.amount_cents, payment.currency) == (1800, "EUR")


def test_hosted_payment_names_the_plan_and_returns_to_the_app(context, client, fakes, user):
    order = start_order(client, user, add_plan(context))

    payment = fakes.records.payments[order["paymentRef"]]
    assert payment.description == "Japan · 10 GB"
    assert payment.return_url == "landfall://payment-return"


def test_pending_order_reserves_its_credit(context, client, user):
    add_credit(context, user, 500)

    start_order(client, user, add_plan(context))

    assert get_spendable_cents(client, user) == 0


def test_changed_price_creates_nothing_and_returns_the_new_quote(context, client, user):
    plan_id = add_plan(context, price_cents=2000)
    change_plans(context, price_cents=2500)

    response = post_order(client, user, plan_id, 1800)

    assert get_error(response) == (409, "price_changed")
    assert response.json()["quote"]["totalCents"] == 2250
    assert list_orders(client, user) == []


def test_changed_price_leaves_the_earlier_order_pending(context, client, user):
    plan_id = add_plan(context)
    earlier_order = start_order(client, user, plan_id)

    post_order(client, user, plan_id, 1)

    assert get_order(client, user, earlier_order)["status"] == "pending"


def test_order_keeps_its_terms_when_the_plan_changes(context, client, fakes, user):
    order = start_order(client, user, add_plan(context, price_cents=2000, data_mb=10_000))
    change_plans(context, price_cents=2500, data_mb=5000, active=False)

    fakes.resolve_payment(order["paymentRef"])

    order = get_order(client, user, order)
    assert (order["status"], order["totalCents"], order["dataMB"]) == ("paid", 1800, 10_000)


def test_repeated_key_returns_the_same_order(context, client, fakes, user):
    plan_id = add_plan(context)

    first_order = post_order(client, user, plan_id, 1800, "key").json()
    second_order = post_order(client, user, plan_id, 1800, "key").json()

    assert second_order == first_order
    assert len(fakes.records.payments) == 1


def test_repeated_key_after_payment_returns_the_paid_order(context, client, fakes, user):
    plan_id = add_plan(context)
    order = post_order(client, user, plan_id, 1800, "key").json()
    fakes.resolve_payment(order["paymentRef"])

    repeated_order = post_order(client, user, plan_id, 1800, "key").json()

    assert (repeated_order["id"], repeated_order["status"]) == (order["id"], "paid")


def test_key_reused_for_another_plan_is_refused(context, client, user):
    post_order(client, user, add_plan(context, "jp"), 1800, "key")

    response = post_order(client, user, add_plan(context, "tr"), 1800, "key")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_keys_of_different_users_do_not_collide(context, client, user):
    plan_id = add_plan(context)
    other_user = create_signed_in_user(context)
    post_order(client, user, plan_id, 1800, "key")

    order = post_order(client, other_user, plan_id, 1800, "key").json()

    assert order["userId"] == str(other_user.id)


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": ""}, {"Idempotency-Key": "k" * 129}])
def test_missing_or_malformed_key_is_named(context, client, user, headers):
    body = {"planId": add_plan(context), "useCredit": False, "expectedTotalCents": 1800}

    response = client.post("/v1/orders", json=body, headers={**user.headers, **headers})

    assert (response.status_code, response.json()["field"]) == (422, "Idempotency-Key")


def test_new_checkout_closes_the_earlier_payment(context, client, fakes, user):
    earlier_order = start_order(client, user, add_plan(context, "jp"))

    start_order(client, user, add_plan(context, "tr"))

    assert get_order(client, user, earlier_order)["status"] == "cancelled"
    assert fakes.records.payments[earlier_order["paymentRef"]].status == "cancelled"


def test_new_checkout_takes_over_the_discount_and_credit(context, client, user):
    add_credit(context, user, 300)
    start_order(client, user, add_plan(context, "jp"))

    order = start_order(client, user, add_plan(context, "tr", price_cents=1000))

    assert (order["discountCents"], order["creditUsedCents"]) == (100, 300)


def test_new_checkout_asks_again_when_the_earlier_order_was_paid(context, client, fakes, user):
    earlier_order = start_order(client, user, add_plan(context, "jp"))
    fakes.resolve_payment(earlier_order["paymentRef"], webhook_count=0)

    response = post_order(client, user, add_plan(context, "tr", price_cents=2000), 1800)

    assert response.json()["quote"]["totalCents"] == 2000
    assert [order["status"] for order in list_orders(client, user)] == ["paid"]


def test_new_checkout_returns_the_same_purchase_whose_webhook_is_late(
    context, client, fakes, run_jobs, user
):
    plan_id = add_plan(context)
    buy_plan(client, fakes, run_jobs, user, plan_id)
    earlier_order = start_order(client, user, plan_id)
    fakes.resolve_payment(earlier_order["paymentRef"], webhook_count=0)

    order = start_order(client, user, plan_id)

    assert (order["id"], order["status"]) == (earlier_order["id"], "paid")


def test_same_plan_for_a_companion_is_a_new_purchase(context, client, fakes, run_jobs, user):
    plan_id = add_plan(context)
    buy_plan(client, fakes, run_jobs, user, plan_id)
    earlier_order = start_order(client, user, plan_id)
    fakes.resolve_payment(earlier_order["paymentRef"], webhook_count=0)

    order = start_order(client, user, plan_id, assigneeId=add_companion(client, user)["id"])

    assert order["status"] == "pending"


def test_new_checkout_fails_while_the_earlier_payment_cannot_be_closed(
    context, client, fakes, user
):
    plan_id = add_plan(context)
    start_order(client, user, plan_id)
    fakes.add_fault("payment", "fail", operation="close_payment")

    response = post_order(client, user, plan_id, 1800)

    assert get_error(response) == (503, "payment_unavailable")
    assert [order["status"] for order in list_orders(client, user)] == ["pending"]


def test_zero_total_is_paid_without_the_provider(context, client, fakes, user):
    add_credit(context, user, 2000)

    order = post_order(client, user, add_plan(context, price_cents=2000), 0).json()

    assert (order["status"], order["paymentUrl"]) == ("paid", None)
    assert fakes.records.payments == {}


@pytest.mark.parametrize("mode", ["fail", "timeoutAfterSuccess"])
def test_retry_completes_an_interrupted_checkout(context, client, fakes, user, mode):
    plan_id = add_plan(context)
    fakes.add_fault("payment", mode, call_count=1)
    failed_response = post_order(client, user, plan_id, 1800, "key")

    order = post_order(client, user, plan_id, 1800, "key").json()

    assert get_error(failed_response) == (503, "payment_unavailable")
    assert list(fakes.records.payments) == [order["paymentRef"]]


def test_polling_job_completes_an_interrupted_checkout(
    context, client, fakes, run_jobs, time_machine, user
):
    fakes.add_fault("payment", "fail", call_count=1)
    post_order(client, user, add_plan(context), 1800)

    time_machine.move_to(now_utc() + timedelta(seconds=10))
    run_jobs()

    [order] = list_orders(client, user, status="pending")
    assert order["paymentUrl"] is not None


def test_payment_refused_by_the_provider_fails_the_order(context, client, fakes, user):
    fakes.add_fault("payment", "refuse")

    order = start_order(client, user, add_plan(context))

    assert order["status"] == "failed"


def test_suspended_user_cannot_order(context, client):
    user = create_signed_in_user(context, purchases_suspended_at=now_utc())

    response = post_order(client, user, add_plan(context), 1800)

    assert get_error(response) == (403, "purchases_suspended")


def test_top_up_is_its_own_plan_on_the_same_esim(context, client, fakes, run_jobs, user):
    plan_id = add_plan(context)
    first_order = buy_plan(client, fakes, run_jobs, user, plan_id)

    top_up = buy_plan(
        client, fakes, run_jobs, user, plan_id, topUpPlanInstanceId=first_order["planInstanceId"]
    )

    assert (top_up["kind"], top_up["esimId"]) == ("topup", first_order["esimId"])
    assert top_up["planInstanceId"] != first_order["planInstanceId"]


def test_top_up_is_refused_where_the_plan_allows_none(context, client, fakes, run_jobs, user):
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context, top_up_allowed=False))

    response = post_order(
        client, user, add_plan(context), 2000, topUpPlanInstanceId=order["planInstanceId"]
    )

    assert response.json()["code"] == "top_up_not_allowed"


def test_order_for_another_users_esim_is_not_found(context, client, fakes, run_jobs, user):
    plan_id = add_plan(context)
    order = buy_plan(client, fakes, run_jobs, create_signed_in_user(context), plan_id)

    assert post_order(client, user, plan_id, 1800, esimId=order["esimId"]).status_code == 404


def test_companion_order_uses_the_buyers_discount(context, client, user):

    companion = add_companion(client, user, name="Mia")

    order = start_order(client, user, add_plan(context), assigneeId=companion["id"])

    assert (order["assigneeName"], order["discountCents"]) == ("Mia", 200)


@pytest.mark.settings(checkouts_per_user_per_hour=2)
def test_checkout_past_the_limit_is_refused(context, client, user):
    plan_id = add_plan(context, price_cents=2000)

    status_codes = [post_order(client, user, plan_id, 1800).status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]


@pytest.mark.settings(checkouts_per_user_per_hour=1)
def test_checkout_past_the_limit_leaves_the_pending_order_open(context, client, user):
    plan_id = add_plan(context, price_cents=2000)
    order = start_order(client, user, plan_id)

    post_order(client, user, plan_id, 1800)

    assert get_order(client, user, order)["status"] == "pending"


@pytest.mark.settings(checkouts_per_user_per_hour=1)
def test_repeated_key_does_not_count_toward_the_limit(context, client, user):
    plan_id = add_plan(context, price_cents=2000)
    post_order(client, user, plan_id, 1800, idempotency_key="key")

    assert post_order(client, user, plan_id, 1800, idempotency_key="key").status_code == 200
