"""Stops a refunded order's data, at any stage of its delivery."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy.orm import Session

from landfall.context import AppContext
from landfall.delivery.provisioning import add_package, lock_order_plan, publish_plan_change
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.status import PlanState
from landfall.models import now_utc
from landfall.notifications.kinds import NotificationKind
from landfall.notifications.service import create_notification
from landfall.providers.errors import ProviderRejectedError
from landfall.providers.supplier import PACKAGE_NOT_FOUND_CODE


def revoke_order_plan(context: AppContext, order_id: UUID) -> None:
    """Mark the plan refunded and revoke its package. Call it outside a transaction, repeatedly."""
    with context.database.begin() as session:
        esim, plan = lock_order_plan(session, order_id)
        if plan.refunded_at is None:
            mark_refunded(session, esim, plan)
    if plan.package_requested_at is None:
        return
    if plan.delivered_at is None:
        # The delivery's request may still be in flight. Repeating it with the same key settles it,
        # so that it cannot add the package after the revocation.
        with suppress(ProviderRejectedError):
            add_package(context, esim, plan)
    try:
        context.providers.supplier.revoke_package(
            str(plan.id), idempotency_key=f"{order_id}:revoke-package"
        )
    except ProviderRejectedError as error:
        if error.code != PACKAGE_NOT_FOUND_CODE:
            raise


def mark_refunded(session: Session, esim: Esim, plan: PlanInstance) -> None:
    plan.state = PlanState.REFUNDED
    plan.refunded_at = now_utc()
    publish_plan_change(session, esim, plan)
    if esim.owner_user_id is not None and esim.owner_user_id != plan.buyer_user_id:
        create_notification(
            session,
            user_id=esim.owner_user_id,
            kind=NotificationKind.COMPANION_PLAN_REFUNDED,
            esim_id=esim.id,
            plan_instance_id=plan.id,
            destination_id=plan.destination_id,
        )
