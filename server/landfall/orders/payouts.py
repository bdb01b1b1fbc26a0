"""Sends an order's money back through the payment provider."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.jobs.errors import JobPendingError
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.orders.models import Order, Payout
from landfall.providers.errors import ProviderRejectedError
from landfall.providers.payment import RefundStatus


def refund_at_provider(context: AppContext, payment_ref: str, payout: Payout) -> None:
    provider = context.providers.payment
    # An agent may have refunded at the provider, or the provider may have forgotten the key.
    payment = provider.get_payment(payment_ref)
    remaining_cents = payment.amount_cents - payment.refunded_cents
    if remaining_cents <= 0:
        return

    refund = provider.refund_payment(
        payment_ref,
        amount_cents=remaining_cents,
        idempotency_key=f"{payout.order_id}:refund:{payout.failure_count}",
    )
    if refund.status is RefundStatus.PENDING:
        raise JobPendingError(f"refund {refund.refund_ref} is pending at the provider")
    if refund.status is RefundStatus.FAILED:
        with context.database.begin() as session:
            # Two workers that saw the same failure must move to the same next key.
            session.execute(
                update(Payout)
                .where(Payout.order_id == payout.order_id)
                .where(Payout.failure_count == payout.failure_count)
                .values(failure_count=payout.failure_count + 1)
            )
        raise ProviderRejectedError(f"refund {refund.refund_ref} failed", code="refund_failed")


def send_payout(context: AppContext, order_id: UUID) -> None:
    """Return once the buyer has the money, or raise so that the job is retried."""
    with context.database.begin() as session:
        payout = session.get_one(Payout, order_id)
        payment_ref = session.get_one(Order, order_id).payment_ref
    if payment_ref and not payout.completed_at and not payout.manual_reference:
        refund_at_provider(context, payment_ref, payout)


def complete_payout(session: Session, order: Order) -> Payout | None:
    """Mark a locked order's payout as completed. Return None if it was completed before."""
    payout = session.get_one(Payout, order.id)
    if payout.completed_at:
        return None
    payout.completed_at = now_utc()
    publish_change(session, order.user_id, [Topic.ORDERS])
    return payout
