"""What agents do. Each action and its audit entry commit together."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response, status
from sqlalchemy.orm import Session

from landfall.admin import queries
from landfall.admin.access import AgentContext, AgentContextDep, require_agent, require_csrf_token
from landfall.admin.models import AuditAction, AuditEntry
from landfall.admin.rendering import FormText, PageRoute, redirect_to, render_admin_page
from landfall.companions.models import Companion
from landfall.companions.service import change_companion_phone
from landfall.delivery.back_office import retry_delivery
from landfall.dependencies import ContextDep
from landfall.errors import ConflictError
from landfall.esims.models import Esim
from landfall.esims.service import enqueue_replacement, is_current_profile, lock_esim
from landfall.jobs.models import Job, JobStatus
from landfall.jobs.outbox import restart_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.orders.models import Order, OrderStatus
from landfall.phone_numbers import normalize_mobile_phone
from landfall.refunds.service import approve_refund, record_manual_payout, request_refund
from landfall.users.models import User
from landfall.users.service import lock_user

MAX_JOB_ID = 2**63 - 1

router = APIRouter(
    route_class=PageRoute, dependencies=[Depends(require_agent), Depends(require_csrf_token)]
)


class StalePageError(ConflictError):
    message = "This has changed since the page was loaded, so nothing was done."


def record_action(
    session: Session,
    agent_context: AgentContext,
    action: AuditAction,
    user_id: UUID | None,
    order_id: UUID | None = None,
    note: str | None = None,
) -> None:
    session.add(
        AuditEntry(
            agent_id=agent_context.agent.id,
            action=action,
            user_id=user_id,
            order_id=order_id,
            note=note,
        )
    )


@router.post("/search")
def search_records(
    query: FormText, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    """Take the query by POST, which keeps phone numbers out of URLs and proxy logs."""
    with context.database.begin() as session:
        if order := queries.find_order(session, query):
            record_action(session, agent_context, AuditAction.LOOK_UP, order.user_id, order.id)
            return redirect_to(f"/admin/orders/{order.id}")
        if user_id := queries.find_customer_id(session, context.settings, query):
            record_action(session, agent_context, AuditAction.LOOK_UP, user_id)
            return redirect_to(f"/admin/customers/{user_id}")
        record_action(session, agent_context, AuditAction.LOOK_UP, None, note="No match")
    return render_admin_page("no_match.html", agent_context, status.HTTP_404_NOT_FOUND, query=query)


@router.post("/orders/{order_id}/approve-refund")
def approve_order_refund(
    order_id: UUID, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    with context.database.begin() as session:
        user_id = queries.get_or_404(session, Order, order_id).user_id
        if approve_refund(session, order_id):
            record_action(session, agent_context, AuditAction.APPROVE_REFUND, user_id, order_id)
    return redirect_to("/admin", AuditAction.APPROVE_REFUND)


@router.post("/orders/{order_id}/start-refund")
def start_order_refund(
    order_id: UUID, note: FormText, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    """Refund for a buyer who asked support instead, as one with a deleted account must."""
    with context.database.begin() as session:
        user_id = queries.get_or_404(session, Order, order_id).user_id
        request_refund(session, order_id)
        if approve_refund(session, order_id):
            record_action(session, agent_context, AuditAction.START_REFUND, user_id, order_id, note)
    return redirect_to(f"/admin/orders/{order_id}", AuditAction.START_REFUND)


@router.post("/orders/{order_id}/record-payout")
def record_order_payout(
    order_id: UUID, reference: FormText, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    with context.database.begin() as session:
        user_id = queries.get_or_404(session, Order, order_id).user_id
        record_manual_payout(session, order_id, reference)
        record_action(
            session, agent_context, AuditAction.RECORD_PAYOUT, user_id, order_id, reference
        )
    return redirect_to(f"/admin/orders/{order_id}", AuditAction.RECORD_PAYOUT)


@router.post("/orders/{order_id}/retry-delivery")
def retry_order_delivery(
    order_id: UUID, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    with context.database.begin() as session:
        order = queries.get_or_404(session, Order, order_id)
        if order.status not in (OrderStatus.PAID, OrderStatus.REFUND_REQUESTED):
            raise StalePageError
        retry_delivery(session, order_id)
        record_action(session, agent_context, AuditAction.RETRY_DELIVERY, order.user_id, order_id)
    return redirect_to("/admin/problems", AuditAction.RETRY_DELIVERY)


@router.post("/jobs/{job_id}/retry")
def retry_failed_job(
    job_id: Annotated[int, Path(ge=1, le=MAX_JOB_ID)],
    agent_context: AgentContextDep,
    context: ContextDep,
) -> Response:
    with context.database.begin() as session:
        job = session.get(Job, job_id, with_for_update=True)
        if job is None or job.status is not JobStatus.FAILED:
            raise StalePageError
        restart_job(session, job)
        order_id = job.payload.get("order_id")
        user_id = session.get_one(Order, UUID(order_id)).user_id if order_id else None
        record_action(session, agent_context, AuditAction.RETRY_JOB, user_id, order_id, job.name)
    return redirect_to("/admin/problems", AuditAction.RETRY_JOB)


@router.post("/customers/{user_id}/suspend-purchases")
def suspend_purchases(
    user_id: UUID, note: FormText, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    with context.database.begin() as session:
        queries.get_or_404(session, User, user_id)
        lock_user(session, user_id).purchases_suspended_at = now_utc()
        record_action(session, agent_context, AuditAction.SUSPEND_PURCHASES, user_id, note=note)
        publish_change(session, user_id, [Topic.ME])
    return redirect_to(f"/admin/customers/{user_id}", AuditAction.SUSPEND_PURCHASES)


@router.post("/customers/{user_id}/allow-purchases")
def allow_purchases(user_id: UUID, agent_context: AgentContextDep, context: ContextDep) -> Response:
    with context.database.begin() as session:
        queries.get_or_404(session, User, user_id)
        lock_user(session, user_id).purchases_suspended_at = None
        record_action(session, agent_context, AuditAction.ALLOW_PURCHASES, user_id)
        publish_change(session, user_id, [Topic.ME])
    return redirect_to(f"/admin/customers/{user_id}", AuditAction.ALLOW_PURCHASES)


@router.post("/esims/{esim_id}/replace-profile")
def replace_esim_profile(
    esim_id: UUID, iccid: FormText, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    """Replace profile `iccid`, also when the traveller has reached the replacement limit."""
    with context.database.begin() as session:
        esim = lock_esim(session, Esim.id == esim_id)
        if esim.owner_user_id is None or not is_current_profile(esim, iccid):
            raise StalePageError
        enqueue_replacement(session, esim)
        record_action(session, agent_context, AuditAction.REPLACE_PROFILE, esim.owner_user_id)
    return redirect_to(f"/admin/customers/{esim.owner_user_id}", AuditAction.REPLACE_PROFILE)


@router.post("/companions/{companion_id}/change-phone")
def change_phone_of_companion(
    companion_id: UUID, phone: FormText, agent_context: AgentContextDep, context: ContextDep
) -> Response:
    with context.database.begin() as session:
        user_id = queries.get_or_404(session, Companion, companion_id).user_id
        new_phone = normalize_mobile_phone(phone)
        change_companion_phone(session, context.settings, companion_id, new_phone)
        record_action(session, agent_context, AuditAction.CHANGE_COMPANION_PHONE, user_id)
    return redirect_to(f"/admin/customers/{user_id}", AuditAction.CHANGE_COMPANION_PHONE)
