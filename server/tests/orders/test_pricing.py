import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landfall.orders.pricing import calculate_discount_cents, calculate_price


def calculate_repeat_order_price(subtotal_cents, credit_cents):
    return calculate_price(
        subtotal_cents=subtotal_cents,
        is_first_order=False,
        credit_cents=credit_cents,
        minimum_charge_cents=50,
    )


@pytest.mark.parametrize(
    ("subtotal_cents", "expected_discount_cents"),
    [(2000, 200), (1984, 198), (1985, 199), (1995, 200), (5, 1), (4, 0)],
)
def test_discount_rounds_half_up(subtotal_cents, expected_discount_cents):
    assert calculate_discount_cents(subtotal_cents) == expected_discount_cents


def test_credit_is_capped_at_the_amount_after_the_discount():
    price = calculate_price(
        subtotal_cents=2000, is_first_order=True, credit_cents=5000, minimum_charge_cents=50
    )

    assert (price.discount_cents, price.credit_used_cents, price.total_cents) == (200, 1800, 0)


@pytest.mark.parametrize(
    ("subtotal_cents", "credit_cents", "expected_credit_cents", "expected_total_cents"),
    [(330, 300, 280, 50), (301, 300, 251, 50), (349, 300, 299, 50), (40, 30, 0, 40)],
)
def test_credit_is_reduced_to_leave_the_minimum_charge(
    subtotal_cents, credit_cents, expected_credit_cents, expected_total_cents
):
    price = calculate_repeat_order_price(subtotal_cents, credit_cents)

    assert price.credit_used_cents == expected_credit_cents
    assert price.total_cents == expected_total_cents
    assert price.credit_reduced_for_minimum


@pytest.mark.parametrize(("subtotal_cents", "expected_total_cents"), [(350, 50), (300, 0)])
def test_credit_is_not_reduced_for_a_total_of_zero_or_the_minimum(
    subtotal_cents, expected_total_cents
):
    price = calculate_repeat_order_price(subtotal_cents, credit_cents=300)

    assert price.total_cents == expected_total_cents
    assert not price.credit_reduced_for_minimum


@settings(derandomize=True, deadline=None)
@given(st.integers(100, 20_000), st.booleans(), st.integers(0, 30_000))
def test_total_is_zero_or_chargeable(subtotal_cents, is_first_order, credit_cents):
    price = calculate_price(
        subtotal_cents=subtotal_cents,
        is_first_order=is_first_order,
        credit_cents=credit_cents,
        minimum_charge_cents=50,
    )

    assert price.total_cents == 0 or price.total_cents >= 50
    assert 0 <= price.credit_used_cents <= credit_cents
