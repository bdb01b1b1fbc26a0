"""Random mixes of referrals, orders, provider failures and refunds keep every invariant."""

from datetime import timedelta

from hypothesis import HealthCheck, Phase, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from landfall.invariants.service import find_violations
from tests.helpers.database import delete_all_rows
from tests.helpers.orders import (
    add_plan,
    approve_order_refund,
    list_orders,
    pay_for_plan,
    post_cancellation,
    post_refund_request,
    run_jobs_after,
    start_order,
    start_refund,
)
from tests.helpers.referrals import apply_code, get_summary
from tests.helpers.users import create_signed_in_user

USER_COUNT = 3
# With 300 cents of credit, these give a zero total, the minimum charge and partial credit.
PRICES_CENTS = (300, 330, 2000)
FAULTS = (
    ("payment", "timeoutAfterSuccess", "refund_payment"),
    ("payment", "refundFailed", "refund_payment"),
    ("payment", "fail", "get_payment"),
    ("supplier", "timeoutAfterSuccess", "add_package"),
    ("supplier", "pending", "issue_esim"),
    ("supplier", "fail", "revoke_package"),
)

user_indexes = st.integers(0, USER_COUNT - 1)
payment_results = st.sampled_from(["failed", "paid", "cancelled"])
prices = st.sampled_from(PRICES_CENTS)


def get_balance_cents(client, user):
    summary = get_summary(client, user)
    return summary["spendableCents"] - summary["owedCents"]


class Shop(RuleBasedStateMachine):
    started_purchases = Bundle("started_purchases")
    paid_purchases = Bundle("paid_purchases")

    def __init__(self, context, client, fakes, run_jobs, time_machine):
        super().__init__()
        self.context = context
        self.client = client
        self.fakes = fakes
        self.run_jobs = run_jobs
        self.time_machine = time_machine
        self.users = [create_signed_in_user(self.context) for _ in range(USER_COUNT)]
        self.plan_ids = {price: add_plan(self.context, price_cents=price) for price in PRICES_CENTS}

    @initialize(target=paid_purchases, is_spent=st.booleans(), price=prices)
    def earn_first_reward(self, is_spent, price):
        """Start with a reward, which few random sequences would reach on their own."""
        self.apply_referral_code(referee_index=1, referrer_index=0)
        buyer_indexes = [1, 0] if is_spent else [1]
        return multiple(*(self.complete_purchase(index, price) for index in buyer_indexes))

    @rule(referee_index=user_indexes, referrer_index=user_indexes)
    def apply_referral_code(self, referee_index, referrer_index):
        apply_code(self.client, self.users[referee_index], self.users[referrer_index].referral_code)

    @rule(
        target=started_purchases,
        index=user_indexes,
        price=prices,
        use_credit=st.booleans(),
        results=st.lists(payment_results, max_size=3),
    )
    def start_purchase(self, index, price, use_credit, results):
        user = self.users[index]
        order = start_order(self.client, user, self.plan_ids[price], useCredit=use_credit)
        if order["paymentRef"] is None:
            return multiple()
        for result in results:
            self.fakes.resolve_payment(order["paymentRef"], result)
        return user, order

    @rule(target=paid_purchases, index=user_indexes, price=prices)
    def complete_purchase(self, index, price):
        user = self.users[index]
        return user, pay_for_plan(self.client, self.fakes, user, self.plan_ids[price])

    @rule(
        purchase=started_purchases,
        result=payment_results,
        webhook_count=st.integers(1, 2),
    )
    def send_payment_result(self, purchase, result, webhook_count):
        _, order = purchase
        self.fakes.resolve_payment(order["paymentRef"], result, webhook_count=webhook_count)

    @rule(purchase=started_purchases)
    def cancel_purchase(self, purchase):
        post_cancellation(self.client, *purchase)

    @rule(purchase=started_purchases | paid_purchases, is_approved=st.booleans())
    def refund_purchase(self, purchase, is_approved):
        user, order = purchase
        if post_refund_request(self.client, user, order).is_success and is_approved:
            approve_order_refund(self.context, order)
            self.run_jobs()

    @rule(fault=st.sampled_from(FAULTS))
    def fail_next_provider_call(self, fault):
        provider, mode, operation = fault
        self.fakes.add_fault(provider, mode, operation=operation, call_count=1)

    @rule(seconds=st.sampled_from([0, 10, 600]))
    def advance_time(self, seconds):
        run_jobs_after(self.run_jobs, self.time_machine, timedelta(seconds=seconds))

    @invariant()
    def check_database(self):
        assert find_violations(self.context, include_providers=False) == []

    def finish_jobs(self):
        # The timeout of a pending order schedules one more job, an hour later.
        for _ in range(2):
            run_jobs_after(self.run_jobs, self.time_machine, timedelta(hours=1))

    def teardown(self):
        """Check the settled state, then refund everything, which must leave no credit or debt."""
        self.fakes.clear_faults()
        self.finish_jobs()
        assert find_violations(self.context) == []

        for user in self.users:
            for order in list_orders(self.client, user, limit=100):
                if order["paidAt"]:
                    start_refund(self.context, self.client, user, order)
        self.finish_jobs()
        assert find_violations(self.context) == []
        assert [get_balance_cents(self.client, user) for user in self.users] == [0] * USER_COUNT


def test_invariants_hold_after_any_sequence_of_operations(
    context, client, fakes, run_jobs, test_engine, time_machine
):
    @seed(2027)
    def create_shop():
        delete_all_rows(test_engine)
        return Shop(context, client, fakes, run_jobs, time_machine)

    run_state_machine_as_test(
        create_shop,
        settings=hypothesis_settings(
            max_examples=8,
            stateful_step_count=25,
            deadline=None,
            database=None,
            phases=[Phase.generate, Phase.shrink],
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
