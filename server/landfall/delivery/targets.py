"""Validation of whom and which eSIM a purchase is for."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.catalog.models import Plan
from landfall.companions.models import Companion
from landfall.errors import ConflictError, NotFoundError
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.status import PlanState
from landfall.i18n import N_


class TopUpNotAllowedError(ConflictError):
    code = "top_up_not_allowed"
    message = N_("This plan can't be topped up. You can add a new plan instead.")


class TopUpMismatchError(TopUpNotAllowedError):
    message = N_("A top-up must be for the same destination and traveller as the plan it extends.")


@dataclass(frozen=True)
class PurchaseTarget:
    assignee_id: UUID | None = None
    assignee_name: str | None = None
    esim_id: UUID | None = None
    top_up_plan_instance_id: UUID | None = None


def resolve_purchase_target(
    session: Session,
    *,
    user_id: UUID,
    plan: Plan,
    assignee_id: UUID | None,
    esim_id: UUID | None,
    top_up_plan_instance_id: UUID | None,
) -> PurchaseTarget:
    """Return the target to store on the order. `esim_id` is the eSIM the purchase started from."""
    companion = get_own_companion(session, user_id, assignee_id) if assignee_id else None
    esim = get_own_esim(session, user_id, esim_id) if esim_id else None
    if top_up_plan_instance_id:
        return resolve_top_up(session, user_id, plan, assignee_id, top_up_plan_instance_id)
    if companion:
        return PurchaseTarget(assignee_id=companion.id, assignee_name=companion.name)
    if esim and not esim.is_held_for_companion:
        return PurchaseTarget(esim_id=esim.id)
    return PurchaseTarget()


def resolve_top_up(
    session: Session, user_id: UUID, plan: Plan, assignee_id: UUID | None, plan_instance_id: UUID
) -> PurchaseTarget:
    plan_instance = session.get(PlanInstance, plan_instance_id)
    if plan_instance is None:
        raise NotFoundError
    esim = get_own_esim(session, user_id, plan_instance.esim_id)
    if not plan_instance.top_up_allowed or plan_instance.state == PlanState.REFUNDED:
        raise TopUpNotAllowedError
    holder_id = esim.companion_id if esim.is_held_for_companion else None
    if plan.destination_id != plan_instance.destination_id or assignee_id not in (None, holder_id):
        raise TopUpMismatchError
    return PurchaseTarget(holder_id, esim.companion_name, esim.id, plan_instance.id)


def get_own_companion(session: Session, user_id: UUID, companion_id: UUID) -> Companion:
    companion = session.scalar(
        select(Companion).filter_by(id=companion_id, user_id=user_id, deleted_at=None)
    )
    if companion is None:
        raise NotFoundError
    return companion


def get_own_esim(session: Session, user_id: UUID, esim_id: UUID) -> Esim:
    esim = session.scalar(select(Esim).filter_by(id=esim_id, owner_user_id=user_id))
    if esim is None:
        raise NotFoundError
    return esim
