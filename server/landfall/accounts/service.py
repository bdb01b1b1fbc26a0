from uuid import UUID

from sqlalchemy import Connection, delete, select
from sqlalchemy.orm import Session

from landfall.accounts.schemas import DeletionPreview, PlanLostByDeletion
from landfall.credit.service import calculate_spendable_cents
from landfall.delivery.erasure import erase_user_data
from landfall.errors import ConflictError
from landfall.esims.queries import load_esims
from landfall.esims.status import PlanState
from landfall.i18n import N_, Locale
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.orders.erasure import erase_order_data, has_open_orders
from landfall.orders.models import Order, OrderStatus
from landfall.settings import Settings
from landfall.users.models import User, UserSession
from landfall.users.service import lock_user


class OpenOrdersError(ConflictError):
    code = "account_has_open_orders"
    message = N_(
        "A payment or refund is still in progress. "
        "You can delete your account as soon as it has finished."
    )


def list_plans_lost_by_deletion(
    connection: Connection, settings: Settings, user_id: UUID
) -> list[PlanLostByDeletion]:
    """List the usable plans on the user's own eSIMs. Those held for companions keep working."""
    plans = [
        plan
        for esim in load_esims(connection, settings, user_id)
        if esim.companion is None
        for plan in esim.plan_instances
        if plan.state in (PlanState.ACTIVE, PlanState.QUEUED)
    ]
    requested_order_ids = set(
        connection.scalars(
            select(Order.id).filter_by(user_id=user_id, status=OrderStatus.REFUND_REQUESTED)
        )
    )
    return [
        PlanLostByDeletion(
            id=plan.id,
            destination=plan.destination,
            data_mb=plan.data_mb,
            remaining_mb=plan.remaining_mb,
            order_id=plan.order_id if plan.bought_by_me else None,
            is_refund_requested=plan.order_id in requested_order_ids,
        )
        for plan in plans
    ]


def load_deletion_preview(
    connection: Connection, settings: Settings, user_id: UUID
) -> DeletionPreview:
    balance_cents = connection.execute(select(User.credit_cents).filter_by(id=user_id)).scalar_one()
    return DeletionPreview(
        plans=list_plans_lost_by_deletion(connection, settings, user_id),
        credit_cents=calculate_spendable_cents(balance_cents),
        has_open_orders=has_open_orders(connection, user_id),
    )


def delete_account(session: Session, user_id: UUID) -> None:
    """Erase personal data and revoke sessions and profiles. Financial records stay."""
    user = lock_user(session, user_id)
    if has_open_orders(session, user_id):
        raise OpenOrdersError
    erase_order_data(session, user_id)
    erase_user_data(session, user_id)
    session.execute(delete(UserSession).filter_by(user_id=user_id))
    user.phone = None
    user.locale = Locale.EN
    user.deleted_at = now_utc()
    publish_change(session, user_id, [Topic.ME])
