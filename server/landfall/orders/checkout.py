"""Checkout in three steps: reserve and commit, create the payment, record it.

If the process stops between them, a retry with the same key or the polling job continues.
"""

import hashlib
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.credit.models import CreditEntryKind
from landfall.i18n import Locale
from landfall.jobs.outbox import enqueue_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.orders.errors import (
    CheckoutInProgressError,
    IdempotencyKeyReusedError,
    PriceChangedError,
)
from landfall.orders.jobs import ExpireOrder, PollPayment
from landfall.orders.models import ORDER_TIMEOUT, Order, OrderKind, OrderStatus
from landfall.orders.payments import cancel_pending_order, open_payment
from landfall.orders.quotes import Purchase, prepare_purchase
from landfall.orders.schemas import OrderRequest
from landfall.orders.transitions import mark_order_paid, move_order_credit
from landfall.rate_limits import consume_rate_limit
from landfall.referrals.service import lock_buyer
from landfall.settings import Settings
from landfall.users.service import reject_deleted_user

PAYMENT_POLL_INTERVAL = timedelta(seconds=10)
MAX_RESERVATION_ATTEMPTS = 3


def hash_request(request: OrderRequest) -> str:
    """Identify the purchase. A retry may carry a newer total, so the total is left out."""
    return hashlib.sha256(
        request.model_dump_json(exclude={"expected_total_cents"}).encode()
    ).hexdigest()


def find_repeated_order(
    session: Session, user_id: UUID, idempotency_key: str, request: OrderRequest
) -> Order | None:
    order = session.scalar(
        select(Order).where(Order.user_id == user_id, Order.idempotency_key == idempotency_key)
    )
    if order and order.request_hash != hash_request(request):
        raise IdempotencyKeyReusedError
    return order


def build_order(purchase: Purchase, **columns: object) -> Order:
    plan, target, quote = purchase.plan, purchase.target, purchase.quote
    return Order(
        kind=OrderKind.TOP_UP if target.top_up_plan_instance_id else OrderKind.NEW,
        plan_id=plan.id,
        destination_id=plan.destination_id,
        data_mb=plan.data_mb,
        validity_days=plan.validity_days,
        assignee_id=target.assignee_id,
        assignee_name=target.assignee_name,
        esim_id=target.esim_id,
        top_up_plan_instance_id=target.top_up_plan_instance_id,
        subtotal_cents=quote.subtotal_cents,
        discount_cents=quote.discount_cents,
        credit_used_cents=quote.credit_used_cents,
        total_cents=quote.total_cents,
        **columns,
    )


def add_order(session: Session, order: Order) -> None:
    session.add(order)
    session.flush()
    move_order_credit(session, order, CreditEntryKind.SPENT)
    publish_change(session, order.user_id, [Topic.ORDERS])
    if order.total_cents == 0:
        mark_order_paid(session, order)
    else:
        enqueue_job(session, PollPayment(order_id=order.id), PAYMENT_POLL_INTERVAL)
        enqueue_job(session, ExpireOrder(order_id=order.id), ORDER_TIMEOUT)


def consume_checkout_limit(session: Session, settings: Settings, user_id: UUID) -> None:
    limit = settings.checkouts_per_user_per_hour
    consume_rate_limit(session, f"checkout:user:{user_id}", limit, timedelta(hours=1))


def find_paid_duplicate(context: AppContext, purchase: Purchase) -> Order | None:
    """Return the order that was pending if it is paid and for the same plan and recipient.

    Its webhook was late, so the buyer saw no result and pressed Pay again.
    """
    with context.database.begin() as session:
        return session.scalar(
            select(Order).filter_by(
                id=purchase.pending_order_id,
                status=OrderStatus.PAID,
                plan_id=purchase.plan.id,
                assignee_id=purchase.target.assignee_id,
                top_up_plan_instance_id=purchase.target.top_up_plan_instance_id,
            )
        )


def reserve_order(
    context: AppContext, user_id: UUID, idempotency_key: str, request: OrderRequest, locale: Locale
) -> Order:
    """Return the order of `idempotency_key`, which is created once no other order is pending."""
    for attempt_index in range(MAX_RESERVATION_ATTEMPTS):
        with context.database.begin() as session:
            reject_deleted_user(lock_buyer(session, user_id))
            if order := find_repeated_order(session, user_id, idempotency_key, request):
                return order
            purchase = prepare_purchase(session, context.settings, user_id, request)
            if purchase.quote.total_cents != request.expected_total_cents:
                raise PriceChangedError(details={"quote": purchase.quote})
            if attempt_index == 0:
                consume_checkout_limit(session, context.settings, user_id)
            if purchase.pending_order_id is None:
                order = build_order(
                    purchase,
                    user_id=user_id,
                    idempotency_key=idempotency_key,
                    request_hash=hash_request(request),
                    payment_locale=locale,
                )
                add_order(session, order)
                return order
        # The earlier order may turn out to be paid, so the next attempt calculates the price anew.
        cancel_pending_order(context, purchase.pending_order_id)
        if order := find_paid_duplicate(context, purchase):
            return order
    raise CheckoutInProgressError


def check_out(
    context: AppContext, user_id: UUID, idempotency_key: str, request: OrderRequest, locale: Locale
) -> UUID:
    order = reserve_order(context, user_id, idempotency_key, request, locale)
    if order.status is OrderStatus.PENDING and order.payment_url is None:
        open_payment(context, order)
    return order.id
