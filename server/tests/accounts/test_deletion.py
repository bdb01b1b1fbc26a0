from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from landfall.companions.schemas import CompanionRequest
from landfall.companions.service import create_companion
from landfall.errors import InvalidSessionError
from landfall.esims.models import Esim
from landfall.invariants.service import find_violations
from landfall.metadata import metadata
from landfall.models import now_utc
from landfall.orders.models import Order
from landfall.refunds.service import request_refund
from landfall.users.service import lock_user
from tests.helpers.auth import build_headers, sign_in
from tests.helpers.esims import (
    COMPANION_PHONE,
    get_claim_token,
    get_notification_page,
    get_only_esim,
    list_esims,
    post_claim,
    register_push_token,
)
from tests.helpers.orders import (
    add_credit,
    add_plan,
    approve_order_refund,
    list_notification_kinds,
    pay_for_plan,
    post_order,
    post_refund_request,
    refund_order,
    start_order,
)
from tests.helpers.referrals import apply_code, create_referee, get_history, get_summary
from tests.helpers.users import SignedInUser, create_signed_in_user


def delete_account(client, user):
    return client.delete("/v1/me", headers=user.headers)


def get_preview(client, user):
    return client.get("/v1/me/deletion-preview", headers=user.headers).json()


@pytest.fixture
def sign_up_again(client, fakes, user):
    def delete_and_sign_up():
        delete_account(client, user).raise_for_status()
        session = sign_in(client, fakes, user.phone)
        return SignedInUser(user.id, user.phone, session["user"]["referralCode"], session["token"])

    return delete_and_sign_up


def dump_database(context):
    with context.database.connect() as connection:
        rows = [connection.execute(text(f"TABLE {name}")).all() for name in metadata.tables]
    return str(rows)


def list_enabled_iccids(fakes):
    return [iccid for iccid, profile in fakes.records.profiles.items() if profile.enabled]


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


def test_deletion_waits_for_an_open_payment(client, context, user):
    start_order(client, user, add_plan(context))

    response = delete_account(client, user)

    assert (response.status_code, response.json()["code"]) == (409, "account_has_open_orders")


def test_deletion_waits_for_a_requested_refund(client, user, queued_plan):
    post_refund_request(client, user, queued_plan.order)

    assert delete_account(client, user).status_code == 409


def test_deletion_revokes_every_session(client, fakes, user):
    other_session = sign_in(client, fakes, user.phone)

    delete_account(client, user)

    assert client.get("/v1/me", headers=build_headers(other_session)).status_code == 401


def test_deletion_leaves_no_personal_data_in_any_table(
    client, context, run_jobs, user, active_plan, companion_plan
):
    register_push_token(client, user, token="my-push-token")

    delete_account(client, user)
    run_jobs()

    dump = dump_database(context)
    personal_values = [user.phone, COMPANION_PHONE, "'Mia'", "my-push-token"]
    assert [value for value in personal_values if value in dump] == []


def test_request_that_overlaps_the_deletion_stores_no_companion(client, context, user):
    request = CompanionRequest(name="Mia", phone=COMPANION_PHONE)
    delete_account(client, user)

    with pytest.raises(InvalidSessionError), context.database.begin() as session:
        create_companion(session, context.settings, user.id, request)


def test_deletion_erases_the_activation_details(client, context, run_jobs, user, queued_plan):
    delete_account(client, user)
    run_jobs()

    with context.database.connect() as connection:
        assert connection.scalars(select(Esim.encrypted_activation)).all() == [None]


def test_deletion_revokes_only_the_users_own_profile(
    client, fakes, run_jobs, user, queued_plan, companion_plan
):
    delete_account(client, user)
    run_jobs()

    assert list_enabled_iccids(fakes) == [companion_plan.iccid]


def test_deletion_keeps_the_financial_records(client, context, user, deliver_plan):
    deliver_plan(user, price_cents=2000)

    delete_account(client, user)

    with context.database.connect() as connection:
        assert connection.scalar(select(func.sum(Order.total_cents))) == 1800


def test_companion_can_claim_after_the_buyer_is_deleted(client, context, user, companion_plan):
    token = get_claim_token(client, user)
    delete_account(client, user)
    companion = create_signed_in_user(context, COMPANION_PHONE)

    post_claim(client, companion, token)

    assert get_only_esim(client, companion)["iccid"] == companion_plan.iccid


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
