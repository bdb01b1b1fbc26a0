import pytest

from landfall.credit.service import forfeit_credit
from landfall.users.service import lock_user
from tests.helpers.esims import list_push_titles, register_push_token
from tests.helpers.orders import (
    add_plan,
    buy_plan,
    list_notification_kinds,
    pay_for_plan,
    post_cancellation,
    post_quote,
    refund_order,
    start_order,
)
from tests.helpers.referrals import (
    create_referee,
    get_history,
    get_spendable_cents,
    get_summary,
    list_history_amounts,
)


@pytest.fixture
def plan_id(context):
    return add_plan(context, "jp", price_cents=2000, data_mb=10_000)


@pytest.fixture
def referee(context, client, user):
    return create_referee(context, client, user, phone="+447400124471")


@pytest.fixture
def referee_order(client, fakes, referee, plan_id):
    return pay_for_plan(client, fakes, referee, plan_id)


@pytest.fixture
def spend_and_reverse(context, client, fakes, run_jobs, user, referee, referee_order, plan_id):
    pay_for_plan(client, fakes, user, plan_id)
    refund_order(context, client, run_jobs, referee, referee_order)


def get_balances(client, user):
    summary = get_summary(client, user)
    return summary["spendableCents"], summary["owedCents"]


def forfeit_balance(context, user):
    with context.database.begin() as session:
        forfeit_credit(session, lock_user(session, user.id))


def test_acceptance_11_referees_first_order_earns_three_euros(
    client, fakes, user, referee, plan_id
):
    credit_before_cents = get_spendable_cents(client, user)

    pay_for_plan(client, fakes, referee, plan_id)

    assert (credit_before_cents, get_spendable_cents(client, user)) == (0, 300)


def test_referrer_is_notified_of_the_reward(client, user, referee_order):
    assert list_notification_kinds(client, user) == ["referralCredited"]


def test_reward_is_pushed_to_the_referrer(client, fakes, run_jobs, user, referee, plan_id):
    register_push_token(client, user)

    buy_plan(client, fakes, run_jobs, referee, plan_id)

    assert list_push_titles(fakes) == ["You earned €3.00"]


def test_reward_updates_the_referrers_open_app(client, fakes, user, referee, plan_id):
    with client.websocket_connect("/v1/live") as socket:
        socket.send_json({"token": user.token})
        socket.receive_json()

        pay_for_plan(client, fakes, referee, plan_id)

        assert "credit" in socket.receive_json()["topics"]


def test_referees_second_order_earns_nothing(client, fakes, user, referee, referee_order, plan_id):
    pay_for_plan(client, fakes, referee, plan_id)

    assert get_spendable_cents(client, user) == 300


def test_failed_payments_and_a_repeated_webhook_earn_one_reward(
    client, fakes, user, referee, plan_id
):
    for _ in range(2):
        fakes.resolve_payment(start_order(client, referee, plan_id)["paymentRef"], "failed")

    fakes.resolve_payment(start_order(client, referee, plan_id)["paymentRef"], webhook_count=2)

    assert list_history_amounts(client, user) == [("earned", 300)]


def test_reversal_before_spending_takes_the_reward_back(
    context, client, run_jobs, user, referee, referee_order
):
    refund_order(context, client, run_jobs, referee, referee_order)

    assert get_balances(client, user) == (0, 0)
    assert list_notification_kinds(client, user) == ["referralReversed", "referralCredited"]


@pytest.mark.usefixtures("spend_and_reverse")
def test_reversal_after_spending_leaves_an_amount_owed(client, user):
    assert get_balances(client, user) == (0, 300)


@pytest.mark.usefixtures("spend_and_reverse")
def test_amount_owed_is_not_added_to_a_total(client, user, plan_id):
    assert post_quote(client, user, plan_id).json()["totalCents"] == 2000


@pytest.mark.usefixtures("spend_and_reverse")
def test_later_reward_repays_the_amount_owed(context, client, fakes, user, plan_id):
    pay_for_plan(client, fakes, create_referee(context, client, user), plan_id)

    assert get_balances(client, user) == (0, 0)


def test_credit_reversed_while_reserved_cannot_be_spent_again(
    context, client, run_jobs, user, referee, referee_order, plan_id
):
    start_order(client, user, plan_id)
    refund_order(context, client, run_jobs, referee, referee_order)

    assert start_order(client, user, plan_id)["creditUsedCents"] == 0


def test_refund_of_a_later_order_keeps_the_reward(
    context, client, fakes, run_jobs, user, referee, referee_order, plan_id
):
    refund_order(context, client, run_jobs, referee, pay_for_plan(client, fakes, referee, plan_id))

    assert get_spendable_cents(client, user) == 300


def test_order_after_a_reversal_earns_nothing(
    context, client, fakes, run_jobs, user, referee, referee_order, plan_id
):
    refund_order(context, client, run_jobs, referee, referee_order)

    pay_for_plan(client, fakes, referee, plan_id)

    assert get_spendable_cents(client, user) == 0


def test_forfeiting_removes_spendable_credit(context, client, user, referee_order):
    forfeit_balance(context, user)

    assert get_balances(client, user) == (0, 0)


@pytest.mark.usefixtures("spend_and_reverse")
def test_forfeiting_keeps_the_amount_owed(context, client, user):
    forfeit_balance(context, user)

    assert get_balances(client, user) == (0, 300)


def test_summary_has_the_link_and_counts(context, client, user, referee_order):
    create_referee(context, client, user)

    assert get_summary(client, user) == {
        "code": user.referral_code,
        "link": f"https://landfall.example/r/{user.referral_code}",
        "rewardCents": 300,
        "spendableCents": 300,
        "owedCents": 0,
        "joinedCount": 2,
        "orderedCount": 1,
    }


def test_history_explains_every_movement_newest_first(
    context, client, fakes, run_jobs, user, referee, referee_order, plan_id
):
    post_cancellation(client, user, start_order(client, user, plan_id))
    create_referee(context, client, user)
    refund_order(context, client, run_jobs, user, pay_for_plan(client, fakes, user, plan_id))
    refund_order(context, client, run_jobs, referee, referee_order)

    assert list_history_amounts(client, user) == [
        ("reversed", -300),
        ("refunded", 300),
        ("spent", -300),
        ("waiting", 300),
        ("released", 300),
        ("spent", -300),
        ("earned", 300),
    ]


def test_history_shows_four_digits_of_a_friend_and_nothing_of_the_trip(client, user, referee_order):
    [item] = get_history(client, user)["items"]

    assert item["friendPhoneSuffix"] == "4471"
    assert (item["orderId"], item["destination"], item["dataMB"]) == (None, None, None)


def test_history_names_the_plan_that_credit_was_spent_on(client, user, referee_order, plan_id):
    order = start_order(client, user, plan_id)

    item = get_history(client, user)["items"][0]

    assert item["orderId"] == order["id"]
    assert (item["destination"]["name"], item["dataMB"]) == ("Japan", 10_000)


def test_history_pages_across_friends_and_entries(context, client, user, referee_order, plan_id):
    create_referee(context, client, user)
    start_order(client, user, plan_id)

    first_page = get_history(client, user, limit=2)
    second_page = get_history(client, user, limit=2, cursor=first_page["nextCursor"])

    assert [item["kind"] for item in first_page["items"]] == ["spent", "waiting"]
    assert [item["kind"] for item in second_page["items"]] == ["earned"]
    assert second_page["nextCursor"] is None
