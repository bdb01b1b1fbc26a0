"""How a pending order ends: by webhook, by cancellation, by polling or at the timeout."""

import json
from datetime import timedelta
from uuid import uuid4

import pytest

from landfall.models import now_utc
from landfall.providers.signatures import sign_webhook
from tests.helpers.orders import (
    add_credit,
    add_plan,
    get_error,
    get_held_cents,
    get_order,
    list_notification_kinds,
    list_revocations,
    pay_for_plan,
    post_cancellation,
    post_order,
    run_jobs_after,
    start_order,
)
from tests.helpers.referrals import get_spendable_cents
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def order(context, client, user):
    """A pending order of 2000 cents, less the discount of 200 and credit of 300."""
    add_credit(context, user, 300)
    return start_order(client, user, add_plan(context, price_cents=2000))


@pytest.fixture
def get_status(client, user, order):
    return lambda: get_order(client, user, order)["status"]


def build_event_body(order, **fields):
    event = {
        "eventId": "evt_1",
        "occurredAt": now_utc().isoformat(),
        "paymentRef": order["paymentRef"],
        "orderId": order["id"],
        "status": "paid",
        "amountCents": 1500,
        "currency": "EUR",
    }
    return json.dumps(event | fields).encode()


def sign_body(settings, body):
    return sign_webhook(body, settings.payment_webhook_secret.get_secret_value())


def post_signed_body(client, settings, body):
    return client.post("/webhooks/payment", content=body, headers=sign_body(settings, body))


@pytest.mark.parametrize("result", ["paid", "failed", "cancelled"])
def test_webhook_ends_the_order(fakes, order, get_status, result):
    fakes.resolve_payment(order["paymentRef"], result)

    assert get_status() == result


@pytest.mark.parametrize("result", ["failed", "cancelled"])
def test_repeated_webhook_releases_the_credit_once(client, fakes, user, order, result):
    fakes.resolve_payment(order["paymentRef"], result, webhook_count=2)

    assert get_spendable_cents(client, user) == 300


def test_repeated_paid_webhook_delivers_once(fakes, run_jobs, order):
    responses = fakes.resolve_payment(order["paymentRef"], webhook_count=3)
    run_jobs()

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert len(fakes.records.packages_by_key) == 1


@pytest.mark.parametrize("result", ["failed", "cancelled"])
def test_reordered_webhook_leaves_a_paid_order_paid(fakes, order, get_status, result):
    fakes.resolve_payment(order["paymentRef"], "paid")

    fakes.resolve_payment(order["paymentRef"], result)

    assert get_status() == "paid"


def test_abandoned_payments_expiry_leaves_a_later_order_untouched(
    context, client, fakes, run_jobs, time_machine, user, order
):
    paid_order = pay_for_plan(client, fakes, user, add_plan(context, "tr"))

    fakes.resolve_payment(order["paymentRef"], "cancelled")
    run_jobs_after(run_jobs, time_machine, timedelta(hours=2))

    assert get_order(client, user, paid_order)["status"] == "paid"
    assert list_revocations(fakes) == [False]
    assert get_spendable_cents(client, user) == 0


def test_webhook_with_an_incorrect_signature_is_refused(client, order, get_status):
    body = build_event_body(order)

    response = client.post("/webhooks/payment", content=body, headers=sign_webhook(body, "other"))

    assert response.json()["code"] == "invalid_signature"
    assert get_status() == "pending"


def test_webhook_older_than_five_minutes_is_refused(client, settings, time_machine, order):
    body = build_event_body(order)
    headers = sign_body(settings, body)
    time_machine.move_to(now_utc() + timedelta(minutes=5, seconds=2))

    response = client.post("/webhooks/payment", content=body, headers=headers)

    assert response.json()["code"] == "invalid_signature"


@pytest.mark.parametrize("body", [b"", b"[]", b"{}", b"\xff"])
def test_malformed_webhook_is_refused(client, settings, body):
    assert post_signed_body(client, settings, body).status_code == 422


@pytest.mark.parametrize(
    "fields", [{"orderId": str(uuid4())}, {"orderId": "other-shop-1"}, {"paymentRef": "pay_other"}]
)
def test_webhook_for_another_payment_is_acknowledged_and_ignored(
    client, settings, order, get_status, fields
):
    response = post_signed_body(client, settings, build_event_body(order, **fields))

    assert (response.status_code, get_status()) == (204, "pending")


@pytest.mark.parametrize(("field", "value"), [("amount_cents", 1499), ("currency", "USD")])
def test_incorrect_amount_fails_the_order_and_is_returned(
    fakes, run_jobs, order, get_status, field, value
):
    setattr(fakes.records.payments[order["paymentRef"]], field, value)

    fakes.resolve_payment(order["paymentRef"])
    run_jobs()

    assert (get_status(), get_held_cents(fakes, order)) == ("failed", 0)


def test_webhook_pays_an_order_whose_payment_was_not_recorded(context, client, fakes, user):
    plan_id = add_plan(context)
    fakes.add_fault("payment", "timeoutAfterSuccess")
    post_order(client, user, plan_id, 1800, "key")
    [payment_ref] = fakes.records.payments

    fakes.resolve_payment(payment_ref)

    assert post_order(client, user, plan_id, 1800, "key").json()["status"] == "paid"


def test_cancelling_closes_the_payment_and_releases_the_credit(client, fakes, user, order):
    cancelled_order = post_cancellation(client, user, order).json()

    assert (cancelled_order["status"], cancelled_order["paymentUrl"]) == ("cancelled", None)
    assert fakes.records.payments[order["paymentRef"]].status == "cancelled"
    assert get_spendable_cents(client, user) == 300


def test_cancelling_finds_a_payment_whose_webhook_was_lost(client, fakes, user, order):
    fakes.resolve_payment(order["paymentRef"], webhook_count=0)

    assert post_cancellation(client, user, order).json()["status"] == "paid"


def test_cancelling_during_a_provider_outage_changes_nothing(
    client, fakes, user, order, get_status
):
    fakes.add_fault("payment", "fail")

    assert get_error(post_cancellation(client, user, order)) == (503, "payment_unavailable")
    assert get_status() == "pending"


def test_order_whose_payment_the_provider_has_lost_can_be_cancelled(client, fakes, user, order):
    fakes.records.payments.clear()

    assert post_cancellation(client, user, order).json()["status"] == "cancelled"


def test_another_user_cannot_cancel(context, client, order, get_status):
    response = post_cancellation(client, create_signed_in_user(context), order)

    assert (response.status_code, get_status()) == (404, "pending")


def test_lost_webhook_is_recovered_within_ten_seconds(
    fakes, run_jobs, time_machine, order, get_status
):
    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))
    fakes.resolve_payment(order["paymentRef"], webhook_count=0)

    run_jobs_after(run_jobs, time_machine, timedelta(seconds=10))

    assert get_status() == "paid"


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"),
    [(timedelta(minutes=9), "pending"), (timedelta(minutes=10), "cancelled")],
)
def test_order_is_cancelled_at_ten_minutes(
    run_jobs, time_machine, get_status, elapsed_time, expected_status
):
    run_jobs_after(run_jobs, time_machine, elapsed_time)

    assert get_status() == expected_status


def test_payment_just_before_the_timeout_is_delivered_once_without_its_webhook(
    fakes, run_jobs, time_machine, order, get_status
):
    time_machine.move_to(now_utc() + timedelta(minutes=9, seconds=50))
    fakes.resolve_payment(order["paymentRef"], webhook_count=0)

    run_jobs_after(run_jobs, time_machine, timedelta(seconds=10))

    assert (get_status(), len(fakes.records.packages_by_key)) == ("paid", 1)


def test_timeout_waits_until_the_provider_has_closed_the_payment(
    fakes, run_jobs, time_machine, get_status
):
    fakes.add_fault("payment", "fail", operation="close_payment", call_count=1)
    run_jobs_after(run_jobs, time_machine, timedelta(minutes=10))
    status_during_outage = get_status()

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    assert (status_during_outage, get_status()) == ("pending", "cancelled")


@pytest.mark.parametrize("result", ["failed", "cancelled"])
def test_late_money_is_returned(fakes, run_jobs, order, get_status, result):
    fakes.resolve_payment(order["paymentRef"], result)

    fakes.resolve_payment(order["paymentRef"], "paid")
    run_jobs()

    assert (get_status(), get_held_cents(fakes, order)) == (result, 0)
    assert fakes.records.packages_by_key == {}


def test_buyer_is_told_once_about_returned_money(client, fakes, run_jobs, user, order):
    post_cancellation(client, user, order)

    fakes.resolve_payment(order["paymentRef"], "paid", webhook_count=2)
    run_jobs()

    assert list_notification_kinds(client, user) == ["latePaymentReturned"]
    assert get_order(client, user, order)["latePaymentReturnedAt"] is not None


def test_late_money_is_returned_without_its_webhook(
    client, fakes, run_jobs, time_machine, user, order
):
    post_cancellation(client, user, order)
    fakes.resolve_payment(order["paymentRef"], "paid", webhook_count=0)

    run_jobs_after(run_jobs, time_machine, timedelta(hours=1))

    assert get_held_cents(fakes, order) == 0
