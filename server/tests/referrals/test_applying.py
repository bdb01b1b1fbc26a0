from sqlalchemy import update

from landfall.models import now_utc
from landfall.users.models import User
from tests.helpers.orders import add_plan, pay_for_plan, start_order
from tests.helpers.referrals import apply_code, create_referee, get_spendable_cents, get_summary
from tests.helpers.users import create_signed_in_user


def test_pasted_link_is_applied(context, client, user):
    link = get_summary(client, user)["link"]

    assert apply_code(client, create_signed_in_user(context), f" {link.lower()} ") == "applied"


def test_code_of_nobody_is_unknown(client, user):
    assert apply_code(client, user, "22222222") == "unknown"


def test_malformed_code_is_unknown(client, user):
    assert apply_code(client, user, "¿qué?") == "unknown"


def test_code_of_a_deleted_account_is_unknown(context, client, user):
    referrer = create_signed_in_user(context)
    with context.database.begin() as session:
        session.execute(
            update(User).filter_by(id=referrer.id).values(phone=None, deleted_at=now_utc())
        )

    assert apply_code(client, user, referrer.referral_code) == "unknown"


def test_self_referral_is_refused(client, user):
    assert apply_code(client, user, user.referral_code) == "own"


def test_mutual_referral_is_refused(context, client, user):
    referee = create_referee(context, client, user)

    assert apply_code(client, user, referee.referral_code) == "mutual"


def test_second_referrer_is_refused(context, client, user):
    referee = create_referee(context, client, user)
    other_referrer = create_signed_in_user(context)

    assert apply_code(client, referee, other_referrer.referral_code) == "alreadyReferred"


def test_repeating_the_same_code_applies_it_once(context, client, user):
    referee = create_referee(context, client, user)

    assert apply_code(client, referee, user.referral_code) == "applied"
    assert get_summary(client, user)["joinedCount"] == 1


def test_code_is_refused_after_the_first_paid_order(context, client, fakes, user):
    buyer = create_signed_in_user(context)
    pay_for_plan(client, fakes, buyer, add_plan(context))

    assert apply_code(client, buyer, user.referral_code) == "alreadyOrdered"


def test_code_applied_while_the_payment_is_open_earns_the_reward(context, client, fakes, user):
    buyer = create_signed_in_user(context)
    order = start_order(client, buyer, add_plan(context))

    apply_code(client, buyer, user.referral_code)
    fakes.resolve_payment(order["paymentRef"])

    assert get_spendable_cents(client, user) == 300
