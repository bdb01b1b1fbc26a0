"""Delivery of a paid order. Each step can be repeated after a failure at any point."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.companions.models import Companion
from landfall.context import AppContext
from landfall.delivery.profiles import issue_profile
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.service import lock_esim, publish_to_owner
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.users.models import User

PLAN_TOPICS = (Topic.ORDERS, Topic.ESIMS, Topic.COMPANIONS)


def deliver_order(context: AppContext, order_id: UUID) -> None:
    with context.database.begin() as session:
        esim, plan = lock_order_plan(session, order_id)
    if awaits_delivery(plan) and esim.iccid is None:
        issue_profile(context, esim, order_id)

    with context.database.begin() as session:
        esim, plan = lock_order_plan(session, order_id)
        if not awaits_delivery(plan):
            return
        plan.package_requested_at = now_utc()
    add_package(context, esim, plan)

    with context.database.begin() as session:
        esim, plan = lock_order_plan(session, order_id)
        # If the plan was refunded meanwhile, the refund revokes the package.
        if awaits_delivery(plan):
            plan.delivered_at = now_utc()
            announce_delivery(session, esim, plan)


def awaits_delivery(plan: PlanInstance) -> bool:
    return plan.delivered_at is None and plan.refunded_at is None


def lock_order_plan(session: Session, order_id: UUID) -> tuple[Esim, PlanInstance]:
    is_order_plan = PlanInstance.order_id == order_id
    esim_id = select(PlanInstance.esim_id).where(is_order_plan).scalar_subquery()
    esim = lock_esim(session, Esim.id == esim_id)
    return esim, session.scalars(select(PlanInstance).where(is_order_plan)).one()


def add_package(context: AppContext, esim: Esim, plan: PlanInstance) -> None:
    if esim.iccid is None:
        raise ValueError(f"eSIM {esim.id} has no profile")
    context.providers.supplier.add_package(
        esim.iccid,
        package_id=plan.plan_id,
        plan_instance_id=str(plan.id),
        idempotency_key=f"{plan.order_id}:add-package",
    )


def announce_delivery(session: Session, esim: Esim, plan: PlanInstance) -> None:
    publish_plan_change(session, esim, plan)
    if esim.owner_user_id is None:
        return
    create_notification(
        session,
        user_id=esim.owner_user_id,
        kind=NotificationKind.PLAN_ADDED if esim.installed_at else NotificationKind.ESIM_READY,
        esim_id=esim.id,
        plan_instance_id=plan.id,
        order_id=plan.order_id if esim.owner_user_id == plan.buyer_user_id else None,
        destination_id=plan.destination_id,
        companion_name=esim.companion_name,
    )


def publish_plan_change(session: Session, esim: Esim, plan: PlanInstance) -> None:
    """Tell the buyer, the owner, and a companion with an account who has yet to claim the eSIM."""
    publish_change(session, plan.buyer_user_id, PLAN_TOPICS)
    publish_to_owner(session, esim, PLAN_TOPICS)
    if esim.is_held_for_companion:
        recipient_id = session.scalar(
            select(User.id)
            .join(Companion, Companion.phone_hash == User.phone_hash)
            .where(Companion.id == esim.companion_id)
        )
        if recipient_id is not None:
            publish_change(session, recipient_id, [Topic.COMPANIONS])
