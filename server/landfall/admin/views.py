"""The back office's pages. `done` names the action that redirected to a page."""

from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlalchemy import func, select

from landfall.admin import queries
from landfall.admin.access import AgentContextDep, require_agent
from landfall.admin.models import AuditAction, AuditEntry
from landfall.admin.rendering import PageRoute, redirect_to, render_admin_page
from landfall.delivery.back_office import list_stalled_deliveries
from landfall.dependencies import ContextDep
from landfall.errors import NotFoundError
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.status import apply_expiry
from landfall.jobs.models import Job
from landfall.orders.models import Order, Payout
from landfall.paging import PageDep, PageRequest
from landfall.refunds.service import PAYOUT_JOB_NAMES
from landfall.users.models import User

RECENT_ACTIVITY_PAGE = PageRequest(limit=10)

router = APIRouter(route_class=PageRoute)


@router.get("")
def show_refund_queue(
    agent_context: AgentContextDep, context: ContextDep, done: AuditAction | None = None
) -> Response:
    with context.database.begin() as session:
        rows = queries.list_refund_queue(session)
        return render_admin_page(
            "refunds.html",
            agent_context,
            done=done,
            rows=rows,
            queue_length=queries.count_refund_queue(session),
            histories=queries.summarize_refunds(session, [row.User.id for row in rows]),
        )


@router.get("/problems")
def show_problems(
    agent_context: AgentContextDep, context: ContextDep, done: AuditAction | None = None
) -> Response:
    with context.database.begin() as session:
        return render_admin_page(
            "problems.html",
            agent_context,
            done=done,
            deliveries=list_stalled_deliveries(session),
            jobs=queries.list_failed_jobs(session),
            payout_job_names=PAYOUT_JOB_NAMES,
        )


@router.get("/customers/{user_id}")
def show_customer(
    user_id: UUID,
    agent_context: AgentContextDep,
    context: ContextDep,
    page: PageDep,
    done: AuditAction | None = None,
) -> Response:
    with context.database.begin() as session:
        rows, next_cursor = queries.list_customer_orders(session, user_id, page)
        entries, _ = queries.list_audit_entries(
            session, RECENT_ACTIVITY_PAGE, AuditEntry.user_id == user_id
        )
        return render_admin_page(
            "customer.html",
            agent_context,
            done=done,
            user=queries.get_or_404(session, User, user_id),
            history=queries.summarize_refunds(session, [user_id]).get(user_id),
            rows=rows,
            next_cursor=next_cursor,
            esims=queries.list_customer_esims(session, user_id),
            companions=queries.list_customer_companions(session, user_id),
            entries=entries,
        )


@router.get("/esims/{esim_id}", dependencies=[Depends(require_agent)])
def show_esim_customer(esim_id: UUID, context: ContextDep) -> Response:
    """Redirect to the eSIM's owner, or to its buyer once the owner has deleted their account."""
    with context.database.connect() as connection:
        user_id = connection.scalar(
            select(func.coalesce(Esim.owner_user_id, PlanInstance.buyer_user_id))
            .join_from(Esim, PlanInstance)
            .where(Esim.id == esim_id)
        )
    if user_id is None:
        raise NotFoundError
    return redirect_to(f"/admin/customers/{user_id}")


@router.get("/orders/{order_id}")
def show_order(
    order_id: UUID,
    agent_context: AgentContextDep,
    context: ContextDep,
    done: AuditAction | None = None,
) -> Response:
    with context.database.begin() as session:
        row = session.execute(queries.select_orders(Order.id == order_id)).first()
        if row is None:
            raise NotFoundError
        return render_admin_page(
            "order.html",
            agent_context,
            done=done,
            row=row,
            history=queries.summarize_refunds(session, [row.User.id]).get(row.User.id),
            payout=session.get(Payout, order_id),
            jobs=queries.list_failed_jobs(session, Job.payload["order_id"].astext == str(order_id)),
            payout_job_names=PAYOUT_JOB_NAMES,
            apply_expiry=apply_expiry,
        )


@router.get("/audit")
def show_audit_log(agent_context: AgentContextDep, context: ContextDep, page: PageDep) -> Response:
    with context.database.begin() as session:
        entries, next_cursor = queries.list_audit_entries(session, page)
    return render_admin_page("audit.html", agent_context, entries=entries, next_cursor=next_cursor)
