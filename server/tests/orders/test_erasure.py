from landfall.orders.erasure import erase_order_data, has_open_orders
from tests.helpers.esims import add_companion
from tests.helpers.orders import (
    add_plan,
    get_order,
    pay_for_plan,
    post_cancellation,
    post_refund_request,
    refund_order,
    start_order,
)


def is_deletion_blocked(context, user):
    with context.database.connect() as connection:
        return has_open_orders(connection, user.id)


def test_pending_order_is_open(context, client, user):
    start_order(client, user, add_plan(context))

    assert is_deletion_blocked(context, user)


def test_requested_refund_is_open(context, client, fakes, user):
    post_refund_request(client, user, pay_for_plan(client, fakes, user, add_plan(context)))

    assert is_deletion_blocked(context, user)


def test_unreturned_late_payment_is_open(context, client, fakes, user):
    order = start_order(client, user, add_plan(context))
    post_cancellation(client, user, order)
    fakes.resolve_payment(order["paymentRef"])

    assert is_deletion_blocked(context, user)


def test_paid_and_refunded_orders_are_not_open(context, client, fakes, run_jobs, user):
    plan_id = add_plan(context)
    pay_for_plan(client, fakes, user, plan_id)
    refund_order(context, client, run_jobs, user, pay_for_plan(client, fakes, user, plan_id))

    assert not is_deletion_blocked(context, user)


def test_erasure_removes_the_companions_name_and_keeps_the_amounts(context, client, fakes, user):

    companion = add_companion(client, user, name="Mia")
    order = pay_for_plan(client, fakes, user, add_plan(context), assigneeId=companion["id"])

    with context.database.begin() as session:
        erase_order_data(session, user.id)

    order = get_order(client, user, order)
    assert (order["assigneeName"], order["totalCents"]) == (None, 1800)
