"""The changes of a pending order's status, and the locks that every change of an order needs.

Locks are taken in one order throughout the server: referral, users by id, order, companion, eSIM,
and last the receipt number.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from landfall.credit.models import CreditEntryKind
from landfall.credit.service import add_credit_entry
from landfall.delivery.service import enqueue_delivery
from landfall.jobs.outbox import enqueue_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.orders.errors import OrderNotFoundError
from landfall.orders.jobs import RecheckClosedPayment
from landfall.orders.models import Order, OrderStatus
from landfall.referrals.service import credit_referral, lock_buyer
from landfall.users.models import User

# Longer than a hosted payment page stays open, so that the provider's status is final by then.
CLOSED_PAYMENT_RECHECK_DELAY = timedelta(hours=1)


def lock_order(session: Session, order_id: UUID) -> Order:
    """Lock the order and the users whom it affects. Call this before any other lock."""
    user_id = session.scalar(select(Order.user_id).where(Order.id == order_id))
    if user_id is None:
        raise OrderNotFoundError
    lock_buyer(session, user_id, order_id)
    return session.get_one(
        Order, order_id, with_for_update={"key_share": True}, populate_existing=True
    )


def is_visible_to_buyer(session: Session, order: Order) -> bool:
    """Return False for a deleted account's order, which its number's next account must not see."""
    return order.created_at >= session.get_one(User, order.user_id).signed_up_at


def move_order_credit(session: Session, order: Order, kind: CreditEntryKind) -> None:
    """Take the order's credit from the buyer for `SPENT`, and give it back for any other kind."""
    if order.credit_used_cents == 0:
        return
    sign = -1 if kind is CreditEntryKind.SPENT else 1
    is_visible = is_visible_to_buyer(session, order)
    add_credit_entry(
        session,
        session.get_one(User, order.user_id),
        kind,
        sign * order.credit_used_cents,
        order_id=order.id,
        destination_id=order.destination_id if is_visible else None,
        data_mb=order.data_mb if is_visible else None,
    )


def allocate_receipt_number(session: Session) -> int:
    """Return the next number and block other payments until the commit.

    A sequence would leave a gap after each rollback.
    """
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("receipt_number", 0))))
    last_number = session.scalar(select(func.max(Order.receipt_number)))
    return (last_number or 0) + 1


def mark_order_paid(session: Session, order: Order) -> None:
    session.get_one(User, order.user_id).first_order_used = True
    credit_referral(session, order.user_id, order.id)
    enqueue_delivery(
        session,
        order_id=order.id,
        user_id=order.user_id,
        plan_id=order.plan_id,
        data_mb=order.data_mb,
        validity_days=order.validity_days,
        assignee_id=order.assignee_id,
        esim_id=order.esim_id,
        top_up_plan_instance_id=order.top_up_plan_instance_id,
    )
    order.receipt_number = allocate_receipt_number(session)
    order.status = OrderStatus.PAID
    order.paid_at = now_utc()
    publish_change(session, order.user_id, [Topic.ORDERS, Topic.ME])


def mark_order_closed(session: Session, order: Order, status: OrderStatus) -> None:
    """End a pending order as failed or cancelled, which frees its discount and credit."""
    order.status = status
    order.closed_at = now_utc()
    move_order_credit(session, order, CreditEntryKind.RELEASED)
    enqueue_job(session, RecheckClosedPayment(order_id=order.id), CLOSED_PAYMENT_RECHECK_DELAY)
    publish_change(session, order.user_id, [Topic.ORDERS])
