import pytest
from sqlalchemy import update

from landfall.catalog.models import Plan
from landfall.models import now_utc
from tests.helpers.orders import (
    add_credit,
    add_plan,
    get_error,
    pay_for_plan,
    post_quote,
    refund_order,
    start_order,
)
from tests.helpers.users import create_signed_in_user


def test_acceptance_1_first_order_gets_ten_percent_off(context, client, user):
    plan_id = add_plan(context, price_cents=2000)

    quote = post_quote(client, user, plan_id).json()

    assert quote == {
        "subtotalCents": 2000,
        "discountCents": 200,
        "discountPercent": 10,
        "creditUsedCents": 0,
        "totalCents": 1800,
        "availableCreditCents": 0,
        "creditReducedForMinimum": False,
        "minimumChargeCents": 50,
    }


def test_acceptance_2_second_order_has_no_discount(context, client, fakes, user):
    plan_id = add_plan(context, price_cents=2000)
    pay_for_plan(client, fakes, user, plan_id)

    quote = post_quote(client, user, plan_id).json()

    assert (quote["discountCents"], quote["discountPercent"], quote["totalCents"]) == (0, 0, 2000)


def test_failed_order_does_not_use_up_the_discount(context, client, fakes, user):
    plan_id = add_plan(context, price_cents=2000)
    fakes.resolve_payment(start_order(client, user, plan_id)["paymentRef"], "failed")

    assert post_quote(client, user, plan_id).json()["discountCents"] == 200


def test_refund_does_not_restore_the_discount(context, client, fakes, run_jobs, user):
    plan_id = add_plan(context)
    refund_order(context, client, run_jobs, user, pay_for_plan(client, fakes, user, plan_id))

    assert post_quote(client, user, plan_id).json()["discountCents"] == 0


@pytest.mark.parametrize(
    ("use_credit", "expected_credit_cents", "expected_total_cents"),
    [(True, 300, 1500), (False, 0, 1800)],
)
def test_credit_follows_the_toggle(
    context, client, user, use_credit, expected_credit_cents, expected_total_cents
):
    add_credit(context, user, 300)

    quote = post_quote(client, user, add_plan(context), useCredit=use_credit).json()

    assert quote["availableCreditCents"] == 300
    assert quote["creditUsedCents"] == expected_credit_cents
    assert quote["totalCents"] == expected_total_cents


def test_quote_says_when_credit_is_reduced_for_the_minimum_charge(context, client):
    user = create_signed_in_user(context, first_order_used=True)
    add_credit(context, user, 300)

    quote = post_quote(client, user, add_plan(context, price_cents=330)).json()

    assert (quote["creditUsedCents"], quote["totalCents"]) == (280, 50)
    assert quote["creditReducedForMinimum"]


def test_quote_counts_the_discount_and_credit_of_a_pending_order(context, client, user):
    plan_id = add_plan(context, price_cents=2000)
    add_credit(context, user, 300)
    start_order(client, user, plan_id)

    quote = post_quote(client, user, plan_id).json()

    assert (quote["discountCents"], quote["creditUsedCents"]) == (200, 300)


def test_unknown_plan_is_not_found(client, user):
    assert get_error(post_quote(client, user, "atlantis-1gb")) == (404, "plan_not_found")


def test_deactivated_plan_is_unavailable(context, client, user):
    plan_id = add_plan(context)
    with context.database.begin() as session:
        session.execute(update(Plan).values(active=False))

    assert get_error(post_quote(client, user, plan_id)) == (409, "plan_unavailable")


def test_suspended_user_gets_no_quote(context, client):
    user = create_signed_in_user(context, purchases_suspended_at=now_utc())

    assert get_error(post_quote(client, user, add_plan(context))) == (403, "purchases_suspended")
