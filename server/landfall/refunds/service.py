"""Refund requests, and the agent's decisions on them. Call each before taking any other lock."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.errors import ConflictError
from landfall.i18n import N_
from landfall.jobs.models import Job, JobStatus
from landfall.jobs.outbox import enqueue_job, restart_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.orders.jobs import ReturnLatePayment
from landfall.orders.models import OrderStatus, Payout
from landfall.orders.transitions import lock_order
from landfall.refunds.jobs import RefundOrder

PAYOUT_JOB_NAMES = (RefundOrder.job_name, ReturnLatePayment.job_name)


class OrderNotPaidError(ConflictError):
    code = "order_not_paid"
    message = N_("This order wasn't paid, so there is nothing to refund.")


class RefundNotRequestedError(ConflictError):
    code = "refund_not_requested"
    message = "The buyer has not requested a refund of this order."


class RefundNotStalledError(ConflictError):
    code = "refund_not_stalled"
    message = "This refund is finished, or is still being retried automatically."


def request_refund(session: Session, order_id: UUID) -> None:
    """Put a paid order in the agents' queue. A repeated request changes nothing."""
    order = lock_order(session, order_id)
    if order.paid_at is None:
        raise OrderNotPaidError
    if order.status is OrderStatus.PAID:
        order.status = OrderStatus.REFUND_REQUESTED
        order.refund_requested_at = now_utc()
        publish_change(session, order.user_id, [Topic.ORDERS])


def approve_refund(session: Session, order_id: UUID) -> bool:
    """Start the refund job. Return False if the refund was approved before."""
    order = lock_order(session, order_id)
    if order.refund_requested_at is None:
        raise RefundNotRequestedError
    if order.refund_approved_at:
        return False
    order.refund_approved_at = now_utc()
    session.add(Payout(order_id=order.id, amount_cents=order.total_cents))
    enqueue_job(session, RefundOrder(order_id=order.id))
    publish_change(session, order.user_id, [Topic.ORDERS])
    return True


def retry_refund(session: Session, order_id: UUID) -> None:
    """Restart the job of a refund, or of a late payment's return, that has gone to an agent."""
    job = session.scalar(
        select(Job)
        .where(
            Job.status == JobStatus.FAILED,
            Job.name.in_(PAYOUT_JOB_NAMES),
            Job.payload["order_id"].as_string() == str(order_id),
        )
        .with_for_update()
    )
    if job is None:
        raise RefundNotStalledError
    restart_job(session, job)


def record_manual_payout(session: Session, order_id: UUID, reference: str) -> None:
    """Finish a refund whose money an agent has paid outside the provider.

    Only a stopped job qualifies, since a running one could pay the buyer a second time.
    """
    retry_refund(session, order_id)
    session.get_one(Payout, order_id).manual_reference = reference
