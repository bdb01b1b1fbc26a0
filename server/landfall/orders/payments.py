"""Keeps an order in step with its hosted payment. No provider call runs inside a transaction."""

from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from landfall.catalog.models import Destination
from landfall.catalog.names import translate_destination_name
from landfall.context import AppContext
from landfall.formatting import format_data_amount
from landfall.jobs.outbox import enqueue_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.orders.jobs import ReturnLatePayment
from landfall.orders.models import CLOSED_STATUSES, Order, OrderStatus, Payout
from landfall.orders.pricing import CURRENCY
from landfall.orders.transitions import lock_order, mark_order_closed, mark_order_paid
from landfall.providers.errors import ProviderRejectedError
from landfall.providers.payment import PaymentRequest, PaymentState, PaymentStatus

PAYMENT_NOT_FOUND_CODE = "payment_not_found"

logger = structlog.get_logger()


def get_order(context: AppContext, order_id: UUID) -> Order:
    with context.database.begin() as session:
        return session.get_one(Order, order_id)


def settle_pending_order(session: Session, order: Order, payment: PaymentState) -> None:
    match payment.status:
        case PaymentStatus.PAID:
            if (payment.amount_cents, payment.currency) == (order.total_cents, CURRENCY):
                mark_order_paid(session, order)
            else:
                logger.error("payment_amount_mismatch", order_id=str(order.id))
                mark_order_closed(session, order, OrderStatus.FAILED)
        case PaymentStatus.FAILED:
            mark_order_closed(session, order, OrderStatus.FAILED)
        case PaymentStatus.CANCELLED:
            mark_order_closed(session, order, OrderStatus.CANCELLED)


def apply_payment_state(session: Session, order: Order, payment: PaymentState) -> None:
    """Apply what the provider says about a locked order. States may repeat or arrive reordered."""
    if order.payment_ref not in (None, payment.payment_ref):
        logger.error("payment_ref_mismatch", order_id=str(order.id), ref=payment.payment_ref)
        return
    order.payment_ref = payment.payment_ref

    if order.status is OrderStatus.PENDING:
        settle_pending_order(session, order, payment)

    is_late_payment = payment.status is PaymentStatus.PAID and order.status in CLOSED_STATUSES
    if is_late_payment and session.get(Payout, order.id) is None:
        session.add(Payout(order_id=order.id, amount_cents=payment.amount_cents))
        enqueue_job(session, ReturnLatePayment(order_id=order.id))


def record_payment_state(context: AppContext, order_id: UUID, payment: PaymentState) -> None:
    with context.database.begin() as session:
        apply_payment_state(session, lock_order(session, order_id), payment)


def build_payment_request(context: AppContext, order: Order) -> PaymentRequest:
    with context.database.begin() as session:
        destination = session.get_one(Destination, order.destination_id)
    name = translate_destination_name(destination.id, destination.name, order.payment_locale)
    return PaymentRequest(
        order_id=str(order.id),
        amount_cents=order.total_cents,
        currency=CURRENCY,
        description=f"{name} · {format_data_amount(order.data_mb, order.payment_locale)}",
        return_url=f"{context.settings.app_scheme}://payment-return",
        locale=order.payment_locale,
    )


def open_payment(context: AppContext, order: Order) -> None:
    """Create the order's hosted page and record it. A repeated call gets the same page."""
    request = build_payment_request(context, order)
    try:
        payment = context.providers.payment.create_payment(request, idempotency_key=str(order.id))
    except ProviderRejectedError as error:
        logger.error("payment_rejected", order_id=str(order.id), code=error.code)
        close_order_without_payment(context, order.id, OrderStatus.FAILED)
        return
    with context.database.begin() as session:
        locked_order = lock_order(session, order.id)
        locked_order.payment_url = payment.payment_url
        apply_payment_state(session, locked_order, payment)
        publish_change(session, order.user_id, [Topic.ORDERS])


def close_order_without_payment(context: AppContext, order_id: UUID, status: OrderStatus) -> Order:
    """Close the order if it is pending and has no recorded payment, whose page nobody has seen."""
    with context.database.begin() as session:
        order = lock_order(session, order_id)
        if order.status is OrderStatus.PENDING and order.payment_ref is None:
            mark_order_closed(session, order, status)
        return order


def close_payment(context: AppContext, order: Order) -> None:
    """Close the order's payment at the provider and apply its final status, which can be paid."""
    if order.payment_ref is None:
        return
    try:
        payment = context.providers.payment.close_payment(
            order.payment_ref, idempotency_key=f"{order.id}:close"
        )
    except ProviderRejectedError as error:
        if error.code != PAYMENT_NOT_FOUND_CODE:
            raise
        # Nobody can pay it, and a pending order would block all of the buyer's checkouts.
        logger.error("payment_unknown_to_provider", order_id=str(order.id))
        with context.database.begin() as session:
            locked_order = lock_order(session, order.id)
            if locked_order.status is OrderStatus.PENDING:
                mark_order_closed(session, locked_order, OrderStatus.CANCELLED)
        return
    record_payment_state(context, order.id, payment)


def cancel_pending_order(context: AppContext, order_id: UUID) -> None:
    """Cancel the order unless it has ended or the provider reports that it was paid."""
    order = close_order_without_payment(context, order_id, OrderStatus.CANCELLED)
    if order.status is OrderStatus.PENDING:
        close_payment(context, order)


def refresh_payment(context: AppContext, order: Order) -> None:
    """Finish an interrupted checkout, or read a status whose webhook may have been lost."""
    if order.payment_ref is None:
        open_payment(context, order)
        return
    payment = context.providers.payment.get_payment(order.payment_ref)
    if payment.status is not PaymentStatus.OPEN:
        record_payment_state(context, order.id, payment)
