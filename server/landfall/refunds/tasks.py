from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.credit.models import CreditEntryKind
from landfall.delivery.revocation import revoke_order_plan
from landfall.jobs.registry import handle_job
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.orders.models import Order, OrderStatus
from landfall.orders.payouts import complete_payout, send_payout
from landfall.orders.transitions import is_visible_to_buyer, lock_order, move_order_credit
from landfall.referrals.service import reverse_referral
from landfall.refunds.jobs import RefundOrder


def mark_order_refunded(session: Session, order: Order) -> None:
    move_order_credit(session, order, CreditEntryKind.REFUNDED)
    reverse_referral(session, order.id)
    order.status = OrderStatus.REFUNDED
    order.refunded_at = now_utc()
    create_notification(
        session,
        user_id=order.user_id,
        kind=NotificationKind.ORDER_REFUNDED,
        order_id=order.id if is_visible_to_buyer(session, order) else None,
        amount_cents=order.total_cents,
        credit_cents=order.credit_used_cents,
    )


@handle_job(RefundOrder)
def refund_order(context: AppContext, job: RefundOrder) -> None:
    """Run every step from the start. A step that has already succeeded does nothing."""
    revoke_order_plan(context, job.order_id)
    send_payout(context, job.order_id)
    with context.database.begin() as session:
        order = lock_order(session, job.order_id)
        if complete_payout(session, order):
            mark_order_refunded(session, order)
