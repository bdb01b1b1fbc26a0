from uuid import UUID

import pytest

from landfall.invariants.service import find_violations
from landfall.models import now_utc
from landfall.refunds.service import request_refund
from landfall.users.service import lock_user
from tests.helpers.auth import sign_in
from tests.helpers.esims import (
    get_notification_page,
    list_esims,
)
from tests.helpers.orders import (
    add_credit,
    add_plan,
    approve_order_refund,
    list_notification_kinds,
    post_order,
    refund_order,
)
from tests.helpers.referrals import apply_code, create_referee, get_history, get_summary
from tests.helpers.users import SignedInUser, create_signed_in_user, delete_account


@pytest.fixture
def sign_up_again(client, fakes, user):
    def delete_and_sign_up():
        delete_account(client, user).raise_for_status()
        session = sign_in(client, fakes, user.phone)
        return SignedInUser(user.id, user.phone, session["user"]["referralCode"], session["token"])

    return delete_and_sign_up


def test_new_sign_up_sees_nothing_of_the_old_account(client, queued_plan, sign_up_again):
    user = sign_up_again()

    assert list_esims(client, user) == []
    for path in ("orders", "notifications", "credit/history", "companions"):
        assert client.get(f"/v1/{path}", headers=user.headers).json()["items"] == []


def test_new_sign_up_gets_no_second_discount(client, queued_plan, sign_up_again):
    profile = client.get("/v1/me", headers=sign_up_again().headers).json()

    assert profile["qualifiesForFirstOrderDiscount"] is False


def test_new_sign_up_cannot_be_referred_again(client, context, user, sign_up_again):
    apply_code(client, user, create_signed_in_user(context).referral_code)

    result = apply_code(client, sign_up_again(), create_signed_in_user(context).referral_code)

    assert result == "alreadyReferred"


def test_new_sign_up_has_lost_the_credit(client, context, user, sign_up_again):
    add_credit(context, user, 300)

    assert get_summary(client, sign_up_again())["spendableCents"] == 0


def test_new_sign_up_still_owes_reversed_credit(
    client, context, run_jobs, user, deliver_plan, sign_up_again
):
    referee = create_referee(context, client, user)
    referee_order = deliver_plan(referee).order
    deliver_plan(user, "tr")
    refund_order(context, client, run_jobs, referee, referee_order)

    assert get_summary(client, sign_up_again())["owedCents"] == 300


def test_new_sign_up_owes_nothing_for_a_reversed_reward_that_was_forfeited(
    client, context, run_jobs, user, deliver_plan, sign_up_again
):
    referee = create_referee(context, client, user)
    referee_order = deliver_plan(referee).order
    new_user = sign_up_again()

    refund_order(context, client, run_jobs, referee, referee_order)

    assert get_summary(client, new_user)["owedCents"] == 0


def test_reversal_of_a_forfeited_reward_is_not_announced(
    client, context, run_jobs, user, deliver_plan, sign_up_again
):
    referee = create_referee(context, client, user)
    referee_order = deliver_plan(referee).order
    new_user = sign_up_again()

    refund_order(context, client, run_jobs, referee, referee_order)

    assert list_notification_kinds(client, new_user) == []


def test_forfeited_credit_covers_only_one_of_two_reversals(
    client, context, run_jobs, user, deliver_plan, sign_up_again
):
    spent_referee = create_referee(context, client, user)
    spent_order = deliver_plan(spent_referee).order
    deliver_plan(user, "tr")
    forfeited_referee = create_referee(context, client, user)
    forfeited_order = deliver_plan(forfeited_referee, "us").order
    new_user = sign_up_again()

    refund_order(context, client, run_jobs, spent_referee, spent_order)
    refund_order(context, client, run_jobs, forfeited_referee, forfeited_order)

    assert get_summary(client, new_user)["owedCents"] == 300
    assert find_violations(context, include_providers=False) == []


def test_forfeited_credit_does_not_cover_a_reward_of_the_new_account(
    client, context, run_jobs, user, deliver_plan, sign_up_again
):
    add_credit(context, user, 300)
    new_user = sign_up_again()
    referee = create_referee(context, client, new_user)

    refund_order(context, client, run_jobs, referee, deliver_plan(referee).order)

    assert get_summary(client, new_user)["spendableCents"] == 0


def test_new_sign_up_does_not_see_the_number_of_an_old_friend(
    client, context, user, deliver_plan, sign_up_again
):
    referee = create_referee(context, client, user)
    new_user = sign_up_again()

    deliver_plan(referee)

    [item] = get_history(client, new_user)["items"]
    assert (item["kind"], item["friendPhoneSuffix"]) == ("earned", None)


@pytest.fixture
def user_with_old_refund(context, run_jobs, user, deliver_plan, sign_up_again):
    """A new sign-up, after which an agent refunded the old account's order that used credit."""
    add_credit(context, user, 300)
    order = deliver_plan(user).order
    new_user = sign_up_again()
    with context.database.begin() as session:
        request_refund(session, UUID(order["id"]))
    approve_order_refund(context, order)
    run_jobs()
    return new_user


def test_new_sign_up_does_not_see_the_trip_of_an_old_refund(client, user_with_old_refund):
    [item] = get_history(client, user_with_old_refund)["items"]

    assert item["kind"] == "refunded"
    assert (item["orderId"], item["destination"], item["dataMB"]) == (None, None, None)


def test_notification_of_an_old_refund_links_to_no_order(client, user_with_old_refund):
    [notification] = get_notification_page(client, user_with_old_refund)["items"]

    assert (notification["kind"], notification["orderId"]) == ("orderRefunded", None)


def test_new_sign_up_is_still_suspended(client, context, user, sign_up_again):
    with context.database.begin() as session:
        lock_user(session, user.id).purchases_suspended_at = now_utc()

    response = post_order(client, sign_up_again(), add_plan(context, price_cents=2000), 1800)

    assert response.json()["code"] == "purchases_suspended"
