from datetime import datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import event, insert, select, update

from dev.fakes.network import build_event
from landfall.models import now_utc
from landfall.orders.models import Order
from landfall.orders.receipt_links import read_receipt_token
from landfall.users.models import User
from tests.helpers.esims import COMPANION_PHONE, add_companion, get_claim_token, post_claim
from tests.helpers.orders import (
    add_credit,
    add_plan,
    buy_plan,
    get_order,
    list_orders,
    pay_for_plan,
    post_cancellation,
    start_order,
)
from tests.helpers.users import create_signed_in_user


def copy_order(context, order, copy_count):
    with context.database.begin() as session:
        statement = select(Order.__table__).where(Order.id == UUID(order["id"]))
        row = session.execute(statement).one()._asdict()
        del row["id"], row["payment_ref"]
        copies = [row | {"idempotency_key": str(index)} for index in range(copy_count)]
        session.execute(insert(Order), copies)


def count_queries(context, client, user, path):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(context.database.read_engine, "before_cursor_execute", record_statement)
    assert client.get(path, headers=user.headers).status_code == 200
    event.remove(context.database.read_engine, "before_cursor_execute", record_statement)
    return len(statements)


def get_receipt_token(order):
    return order["receiptUrl"].removeprefix("https://landfall.example/receipts/")


def test_order_has_its_terms_and_breakdown(context, client, user):
    add_credit(context, user, 300)
    plan_id = add_plan(context, "jp", price_cents=2000, data_mb=10_000, validity_days=30)

    order = get_order(client, user, start_order(client, user, plan_id))

    expected_fields = {
        "kind": "new",
        "destination": {"id": "jp", "type": "country", "name": "Japan", "isoCodes": ["JP"]},
        "dataMB": 10_000,
        "validityDays": 30,
        "subtotalCents": 2000,
        "discountCents": 200,
        "creditUsedCents": 300,
        "totalCents": 1500,
    }
    assert {name: order[name] for name in expected_fields} == expected_fields


def test_pending_order_expires_ten_minutes_after_its_creation(context, client, user):
    order = start_order(client, user, add_plan(context))

    expires_at = datetime.fromisoformat(order["paymentExpiresAt"])
    assert expires_at - datetime.fromisoformat(order["createdAt"]) == timedelta(minutes=10)


def test_payment_url_is_withheld_after_the_expiry(context, client, time_machine, user):
    order = start_order(client, user, add_plan(context))

    time_machine.move_to(now_utc() + timedelta(minutes=10))

    assert get_order(client, user, order)["paymentUrl"] is None


def test_paid_order_is_preparing_until_its_delivery(context, client, fakes, user):
    order = pay_for_plan(client, fakes, user, add_plan(context))

    assert (order["deliveryStatus"], order["esimId"]) == ("preparing", None)


def test_delivered_order_names_its_esim_and_plan(context, client, fakes, run_jobs, user):
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context))

    [esim] = client.get("/v1/esims", headers=user.headers).json()["items"]
    assert (order["deliveryStatus"], order["esimInstalled"]) == ("delivered", False)
    assert (order["esimId"], order["planInstanceId"]) == (
        esim["id"],
        esim["planInstances"][0]["id"],
    )


def test_order_says_when_its_esim_is_installed(context, client, fakes, run_jobs, user):
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context))
    [iccid] = fakes.records.profiles

    fakes.send_events(build_event("installed", iccid))

    assert get_order(client, user, order)["esimInstalled"]


def test_order_hides_the_installation_of_a_claimed_esim(context, client, fakes, run_jobs, user):
    companion = add_companion(client, user)
    order = buy_plan(client, fakes, run_jobs, user, add_plan(context), assigneeId=companion["id"])
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, recipient, get_claim_token(client, user))
    [iccid] = fakes.records.profiles

    fakes.send_events(build_event("installed", iccid))

    order = get_order(client, user, order)
    assert (order["esimClaimed"], order["esimInstalled"]) == (True, False)


def test_only_paid_orders_get_receipt_numbers_in_sequence(context, client, fakes, user):
    plan_id = add_plan(context)
    pay_for_plan(client, fakes, user, plan_id)
    start_order(client, user, plan_id)
    pay_for_plan(client, fakes, user, plan_id)

    receipt_numbers = [order["receiptNumber"] for order in list_orders(client, user)]

    assert receipt_numbers == ["LF-0000002", None, "LF-0000001"]


def test_receipt_link_names_its_order(context, client, fakes, settings, user):
    order = pay_for_plan(client, fakes, user, add_plan(context))

    assert read_receipt_token(settings, get_receipt_token(order)) == UUID(order["id"])


def test_receipt_link_expires_after_a_day(context, client, fakes, settings, time_machine, user):
    order = pay_for_plan(client, fakes, user, add_plan(context))

    time_machine.move_to(now_utc() + timedelta(days=1, seconds=1))

    assert read_receipt_token(settings, get_receipt_token(order)) is None


def test_session_token_is_not_a_receipt_token(settings, user):
    assert read_receipt_token(settings, user.token) is None


def test_list_filters_by_status(context, client, fakes, user):
    plan_id = add_plan(context)
    pay_for_plan(client, fakes, user, plan_id)
    pending_order = start_order(client, user, plan_id)

    assert list_orders(client, user, status="pending") == [pending_order]


def test_list_filters_orders_that_await_delivery(context, client, fakes, run_jobs, user):
    plan_id = add_plan(context)
    buy_plan(client, fakes, run_jobs, user, plan_id)
    undelivered_order = pay_for_plan(client, fakes, user, plan_id)
    start_order(client, user, plan_id)

    orders = list_orders(client, user, awaitingDelivery=True)

    assert [order["id"] for order in orders] == [undelivered_order["id"]]


def test_pages_hold_every_order_once_newest_first(context, client, user):
    plan_id = add_plan(context)
    order_ids = [start_order(client, user, plan_id)["id"] for _ in range(3)]

    first_page = client.get("/v1/orders?limit=2", headers=user.headers).json()
    second_page = list_orders(client, user, limit=2, cursor=first_page["nextCursor"])

    assert [order["id"] for order in first_page["items"] + second_page] == order_ids[::-1]


def test_another_users_order_is_not_found(context, client, user):
    order = start_order(client, create_signed_in_user(context), add_plan(context))

    assert client.get(f"/v1/orders/{order['id']}", headers=user.headers).status_code == 404


def test_orders_from_before_a_new_sign_up_are_hidden(context, client, user):
    start_order(client, user, add_plan(context))
    with context.database.begin() as session:
        session.execute(update(User).values(signed_up_at=now_utc()))

    assert list_orders(client, user) == []


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [
        ("/v1/orders?limit=100", 2),
        ("/v1/orders?awaitingDelivery=true", 2),
        ("/v1/orders/{id}", 2),
        ("/v1/credit/history", 2),
        ("/v1/referrals/summary", 1),
    ],
)
def test_query_count_is_fixed_for_a_user_with_1000_orders(
    context, client, user, path, expected_query_count
):
    order = start_order(client, user, add_plan(context))
    post_cancellation(client, user, order)
    copy_order(context, order, 999)

    query_count = count_queries(context, client, user, path.format(id=order["id"]))

    assert query_count == expected_query_count
