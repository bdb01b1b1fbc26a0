from tests.helpers.esims import (
    COMPANION_PHONE,
    get_claim_token,
    post_claim,
)
from tests.helpers.orders import (
    add_credit,
    add_plan,
    pay_for_plan,
)
from tests.helpers.users import create_signed_in_user


def get_preview(client, user):
    return client.get("/v1/me/deletion-preview", headers=user.headers).json()


def test_preview_lists_remaining_data_and_credit(client, context, fakes, user, active_plan):
    fakes.send_events(active_plan.build_usage(400))
    add_credit(context, user, 300)

    preview = get_preview(client, user)

    [plan] = preview["plans"]
    assert (plan["remainingMB"], plan["orderId"]) == (600, active_plan.order["id"])
    assert (preview["creditCents"], preview["hasOpenOrders"]) == (300, False)


def test_preview_lists_a_paid_plan_that_is_not_delivered_yet(client, context, fakes, user):
    order = pay_for_plan(client, fakes, user, add_plan(context, data_mb=1000))

    [plan] = get_preview(client, user)["plans"]

    assert (plan["remainingMB"], plan["orderId"]) == (1000, order["id"])


def test_preview_omits_an_expired_plan(client, advance_clock, user, active_plan):
    advance_clock(days=7)

    assert get_preview(client, user)["plans"] == []


def test_preview_omits_plans_held_for_companions(client, user, companion_plan):
    assert get_preview(client, user)["plans"] == []


def test_preview_offers_no_refund_of_a_claimed_plan(client, context, user, companion_plan):
    companion = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, companion, get_claim_token(client, user))

    assert [plan["orderId"] for plan in get_preview(client, companion)["plans"]] == [None]
