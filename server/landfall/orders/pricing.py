from dataclasses import dataclass

CURRENCY = "EUR"
FIRST_ORDER_DISCOUNT_PERCENT = 10


@dataclass(frozen=True)
class Price:
    subtotal_cents: int
    discount_cents: int
    credit_used_cents: int
    total_cents: int
    credit_reduced_for_minimum: bool


def calculate_discount_cents(subtotal_cents: int) -> int:
    """Return the first-order discount, rounded half up (`round` rounds half to even)."""
    return (subtotal_cents * FIRST_ORDER_DISCOUNT_PERCENT + 50) // 100


def calculate_price(
    *, subtotal_cents: int, is_first_order: bool, credit_cents: int, minimum_charge_cents: int
) -> Price:
    """Apply the discount, then up to `credit_cents` of credit.

    The payment provider refuses a charge below `minimum_charge_cents`, so credit that would
    leave a smaller non-zero total is reduced until the total equals that minimum.
    """
    discount_cents = calculate_discount_cents(subtotal_cents) if is_first_order else 0
    due_cents = subtotal_cents - discount_cents
    applicable_credit_cents = min(credit_cents, due_cents)

    credit_used_cents = applicable_credit_cents
    if 0 < due_cents - applicable_credit_cents < minimum_charge_cents:
        credit_used_cents = max(due_cents - minimum_charge_cents, 0)

    return Price(
        subtotal_cents=subtotal_cents,
        discount_cents=discount_cents,
        credit_used_cents=credit_used_cents,
        total_cents=due_cents - credit_used_cents,
        credit_reduced_for_minimum=credit_used_cents < applicable_credit_cents,
    )
