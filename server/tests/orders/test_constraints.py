import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.helpers.orders import add_credit, add_plan, pay_for_plan


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("UPDATE credit_entries SET amount_cents = amount_cents * 2", "append-only"),
        ("DELETE FROM credit_entries", "append-only"),
        (
            "UPDATE orders SET subtotal_cents = subtotal_cents + 1, total_cents = total_cents + 1",
            "immutable",
        ),
        ("UPDATE orders SET status = 'refunded'", "from paid to refunded"),
        ("UPDATE orders SET status = 'cancelled'", "from paid to cancelled"),
    ],
)
def test_database_refuses_to_rewrite_history(
    context, client, fakes, user, statement, expected_message
):
    add_credit(context, user, 300)
    pay_for_plan(client, fakes, user, add_plan(context))

    with (
        pytest.raises(IntegrityError, match=expected_message),
        context.database.begin() as session,
    ):
        session.execute(text(statement))
