"""The part of delivery that happens in the paying transaction: choosing the eSIM."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from landfall.catalog.models import Plan
from landfall.companions.models import Companion
from landfall.companions.tokens import extend_claim
from landfall.delivery.jobs import DeliverOrder
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.service import lock_esims
from landfall.jobs.outbox import enqueue_job
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.users.service import lock_user


def enqueue_delivery(
    session: Session,
    *,
    order_id: UUID,
    user_id: UUID,
    plan_id: str,
    data_mb: int,
    validity_days: int,
    assignee_id: UUID | None,
    esim_id: UUID | None,
    top_up_plan_instance_id: UUID | None,
) -> PlanInstance:
    """Create a paid order's plan instance and the job that delivers it, once per order."""
    # With the buyer locked, a second order finds the eSIM that the first one created.
    lock_user(session, user_id)
    if existing_instance := session.scalar(select(PlanInstance).filter_by(order_id=order_id)):
        return existing_instance
    if assignee_id:
        esim = prepare_companion_esim(session, assignee_id)
    else:
        esim = prepare_own_esim(session, user_id, esim_id)
    session.add(esim)
    session.flush()
    plan = session.get_one(Plan, plan_id)
    plan_instance = PlanInstance(
        esim_id=esim.id,
        order_id=order_id,
        buyer_user_id=user_id,
        plan_id=plan.id,
        destination_id=plan.destination_id,
        country_codes=plan.country_codes,
        data_mb=data_mb,
        validity_days=validity_days,
        top_up_allowed=plan.top_up_allowed,
        is_top_up=top_up_plan_instance_id is not None,
    )
    session.add(plan_instance)
    session.flush()
    enqueue_job(session, DeliverOrder(order_id=order_id))
    return plan_instance


def build_own_esim_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the user's eSIMs, except those that they hold for a companion."""
    is_not_held = or_(Esim.companion_id.is_(None), Esim.claimed_at.is_not(None))
    return (Esim.owner_user_id == user_id) & is_not_held


def prepare_own_esim(session: Session, user_id: UUID, origin_esim_id: UUID | None) -> Esim:
    """Return the eSIM that the purchase started from, else the last installed, else a new one."""
    statement = (
        select(Esim)
        .where(build_own_esim_condition(user_id))
        .order_by(
            (Esim.id == origin_esim_id).desc(),
            Esim.installed_at.desc().nulls_last(),
            Esim.created_at.desc(),
        )
        .limit(1)
    )
    return session.scalar(statement) or Esim(owner_user_id=user_id)


def prepare_companion_esim(session: Session, companion_id: UUID) -> Esim:
    companion = session.get_one(
        Companion, companion_id, with_for_update={"key_share": True}, populate_existing=True
    )
    # The buyer can delete a companion while the payment for them is open.
    companion.deleted_at = None
    esims = lock_esims(session, Esim.companion_id == companion_id)
    esim = esims[0] if esims else Esim(companion_id=companion_id)
    if esim.is_held_for_companion:
        esim.owner_user_id = companion.user_id
        esim.companion_name = companion.name
        extend_claim(companion)
    publish_change(session, companion.user_id, [Topic.COMPANIONS])
    return esim
