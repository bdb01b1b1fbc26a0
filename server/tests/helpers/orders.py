"""Purchases through the real routes. Orders are returned as the API's JSON."""

from uuid import UUID, uuid4

from landfall.credit.models import CreditEntryKind
from landfall.credit.service import add_credit_entry
from landfall.models import now_utc
from landfall.refunds.service import approve_refund
from landfall.users.service import lock_user
from tests.helpers.catalog import create_plan


def add_plan(context, destination_id="jp", **terms):
    """Put a plan on sale and return its id. `terms` are those of `create_plan`."""
    with context.database.begin() as session:
        return create_plan(session, destination_id, **terms).id


def add_credit(context, user, amount_cents):
    with context.database.begin() as session:
        add_credit_entry(session, lock_user(session, user.id), CreditEntryKind.EARNED, amount_cents)


def post_quote(client, user, plan_id, **fields):
    body = {"planId": plan_id, "useCredit": True, **fields}
    return client.post("/v1/quotes", json=body, headers=user.headers)


def post_order(client, user, plan_id, total_cents, idempotency_key=None, **fields):
    body = {"planId": plan_id, "useCredit": True, "expectedTotalCents": total_cents, **fields}
    headers = {**user.headers, "Idempotency-Key": idempotency_key or str(uuid4())}
    return client.post("/v1/orders", json=body, headers=headers)


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def get_order(client, user, order):
    return read_json(client.get(f"/v1/orders/{order['id']}", headers=user.headers))


def start_order(client, user, plan_id, **fields):
    """Check out at the quoted total. `fields` are JSON fields such as `assigneeId`."""
    quote = read_json(post_quote(client, user, plan_id, **fields))
    return read_json(post_order(client, user, plan_id, quote["totalCents"], **fields))


def pay_for_plan(client, fakes, user, plan_id, **fields):
    """Return a paid order whose delivery job has not run yet."""
    order = start_order(client, user, plan_id, **fields)
    if order["status"] == "pending":
        fakes.resolve_payment(order["paymentRef"], "paid")
    return get_order(client, user, order)


def buy_plan(client, fakes, run_jobs, user, plan_id, **fields):
    """Return a paid and delivered order, which has `esimId` and `planInstanceId`."""
    order = pay_for_plan(client, fakes, user, plan_id, **fields)
    run_jobs()
    return get_order(client, user, order)


def post_refund_request(client, user, order):
    return client.post(f"/v1/orders/{order['id']}/refund-request", headers=user.headers)


def approve_order_refund(context, order):
    with context.database.begin() as session:
        return approve_refund(session, UUID(order["id"]))


def start_refund(context, client, user, order):
    """Request and approve a refund, whose job has not run yet."""
    read_json(post_refund_request(client, user, order))
    approve_order_refund(context, order)


def refund_order(context, client, run_jobs, user, order):
    start_refund(context, client, user, order)
    run_jobs()
    return get_order(client, user, order)


def list_orders(client, user, **parameters):
    return read_json(client.get("/v1/orders", params=parameters, headers=user.headers))["items"]


def post_cancellation(client, user, order):
    return client.post(f"/v1/orders/{order['id']}/cancel", headers=user.headers)


def get_held_cents(fakes, order):
    """Return what the payment provider holds for the order."""
    payment = fakes.records.payments[order["paymentRef"]]
    collected_cents = payment.amount_cents if payment.status == "paid" else 0
    return collected_cents - payment.sum_refunds("succeeded")


def get_error(response):
    return response.status_code, response.json()["code"]


def list_notification_kinds(client, user):
    notifications = read_json(client.get("/v1/notifications", headers=user.headers))
    return [notification["kind"] for notification in notifications["items"]]


def run_jobs_after(run_jobs, time_machine, duration):
    time_machine.move_to(now_utc() + duration)
    run_jobs()


def list_revocations(fakes):
    """Return, for each package at the supplier, whether it is revoked."""
    return [package.revoked for package in fakes.records.packages_by_key.values()]
