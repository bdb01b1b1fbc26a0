from landfall.context import AppContext
from landfall.jobs.errors import JobPendingError
from landfall.jobs.outbox import enqueue_job
from landfall.jobs.registry import handle_job
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.orders.checkout import PAYMENT_POLL_INTERVAL
from landfall.orders.jobs import ExpireOrder, PollPayment, RecheckClosedPayment, ReturnLatePayment
from landfall.orders.models import ORDER_TIMEOUT, OrderStatus
from landfall.orders.payments import cancel_pending_order, close_payment, get_order, refresh_payment
from landfall.orders.payouts import complete_payout, send_payout
from landfall.orders.transitions import lock_order


@handle_job(PollPayment)
def poll_payment(context: AppContext, job: PollPayment) -> None:
    order = get_order(context, job.order_id)
    if order.status is not OrderStatus.PENDING or now_utc() >= order.created_at + ORDER_TIMEOUT:
        return
    refresh_payment(context, order)
    with context.database.begin() as session:
        enqueue_job(session, job, PAYMENT_POLL_INTERVAL)


@handle_job(ExpireOrder)
def expire_order(context: AppContext, job: ExpireOrder) -> None:
    cancel_pending_order(context, job.order_id)
    if get_order(context, job.order_id).status is OrderStatus.PENDING:
        raise JobPendingError("the provider still reports the payment as open")


@handle_job(RecheckClosedPayment)
def recheck_closed_payment(context: AppContext, job: RecheckClosedPayment) -> None:
    """Find money that arrived for a failed or cancelled order and whose webhook was lost."""
    close_payment(context, get_order(context, job.order_id))


@handle_job(ReturnLatePayment)
def return_late_payment(context: AppContext, job: ReturnLatePayment) -> None:
    send_payout(context, job.order_id)
    with context.database.begin() as session:
        order = lock_order(session, job.order_id)
        if payout := complete_payout(session, order):
            create_notification(
                session,
                user_id=order.user_id,
                kind=NotificationKind.LATE_PAYMENT_RETURNED,
                order_id=order.id,
                amount_cents=payout.amount_cents,
            )
