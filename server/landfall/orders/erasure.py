"""What account deletion needs from orders. The orders themselves stay as financial records."""

from uuid import UUID

from sqlalchemy import Connection, exists, or_, select, update
from sqlalchemy.orm import Session

from landfall.orders.models import Order, OrderStatus, Payout


def has_open_orders(connection: Connection | Session, user_id: UUID) -> bool:
    """Return whether a payment, a refund or the return of a late payment is unfinished."""
    is_open = or_(
        Order.status.in_([OrderStatus.PENDING, OrderStatus.REFUND_REQUESTED]),
        exists().where(Payout.order_id == Order.id, Payout.completed_at.is_(None)),
    )
    return bool(connection.scalar(select(exists().where(Order.user_id == user_id, is_open))))


def erase_order_data(session: Session, user_id: UUID) -> None:
    session.execute(
        update(Order).where(Order.user_id == user_id).values(assignee_name=None, payment_url=None)
    )
