import pytest

from landfall.providers.errors import ProviderRejectedError, ProviderUnavailableError
from landfall.providers.payment import PaymentRequest

REQUEST = PaymentRequest(
    order_id="order-1",
    amount_cents=1800,
    currency="EUR",
    description="Japan, 10 GB",
    return_url="landfall://payment-return",
    locale="en",
)


@pytest.fixture
def payment_ref(providers):
    return providers.payment.create_payment(REQUEST, idempotency_key="create").payment_ref


@pytest.fixture
def paid_ref(fakes, payment_ref):
    fakes.resolve_payment(payment_ref, webhook_count=0)
    return payment_ref


def refund_in_full(providers, payment_ref, key="refund"):
    return providers.payment.refund_payment(payment_ref, amount_cents=1800, idempotency_key=key)


def test_retry_after_a_lost_response_returns_the_same_payment(providers, fakes):
    fakes.add_fault("payment", "timeoutAfterSuccess", call_count=1)
    with pytest.raises(ProviderUnavailableError):
        providers.payment.create_payment(REQUEST, idempotency_key="create")
    [first_ref] = fakes.records.payments

    payment = providers.payment.create_payment(REQUEST, idempotency_key="create")

    assert [payment.payment_ref] == [first_ref] == list(fakes.records.payments)


def test_closing_an_open_payment_cancels_it(providers, payment_ref):
    assert providers.payment.close_payment(payment_ref, idempotency_key="k").status == "cancelled"


def test_closing_a_paid_payment_reports_it_paid(providers, paid_ref):
    assert providers.payment.close_payment(paid_ref, idempotency_key="k").status == "paid"


def test_repeated_refund_returns_the_money_once(providers, paid_ref):
    refund_in_full(providers, paid_ref)
    refund_in_full(providers, paid_ref)

    assert providers.payment.get_payment(paid_ref).refunded_cents == 1800


def test_refund_above_the_payment_is_rejected(providers, paid_ref):
    refund_in_full(providers, paid_ref)

    with pytest.raises(ProviderRejectedError, match="refund_exceeds_payment"):
        refund_in_full(providers, paid_ref, key="another")


def test_pending_refund_settles_under_the_same_key(providers, fakes, paid_ref):
    fakes.add_fault("payment", "pending", call_count=1)

    statuses = [refund_in_full(providers, paid_ref).status for _ in range(2)]

    assert statuses == ["pending", "succeeded"]


def test_failed_refund_needs_a_new_key(providers, fakes, paid_ref):
    fakes.add_fault("payment", "refundFailed", call_count=1)

    statuses = [refund_in_full(providers, paid_ref, key).status for key in ("a", "a", "b")]

    assert statuses == ["failed", "failed", "succeeded"]
