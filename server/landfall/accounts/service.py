from uuid import UUID

from sqlalchemy import Connection, delete, select
from sqlalchemy.orm import Session

from landfall.accounts.schemas import DeletionPreview, PlanLostByDeletion
from landfall.catalog.models import Destination
from landfall.catalog.summaries import DESTINATION_COLUMNS, build_destination_summary
from landfall.credit.service import calculate_spendable_cents
from landfall.delivery.erasure import erase_user_data
from landfall.delivery.service import build_own_esim_condition
from landfall.errors import ConflictError
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.status import calculate_remaining_mb
from landfall.i18n import N_, Locale
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.orders.erasure import erase_order_data, has_open_orders
from landfall.orders.models import Order, OrderStatus
from landfall.users.models import User, UserSession
from landfall.users.service import lock_user


class OpenOrdersError(ConflictError):
    code = "account_has_open_orders"
    message = N_(
        "A payment or refund is still in progress. "
        "You can delete your account as soon as it has finished."
    )


def list_plans_lost_by_deletion(connection: Connection, user_id: UUID) -> list[PlanLostByDeletion]:
    """List the usable plans on the user's own eSIMs, including those that await delivery."""
    rows = connection.execute(
        select(PlanInstance.__table__, Order.status, *DESTINATION_COLUMNS)
        .join(Esim, Esim.id == PlanInstance.esim_id)
        .join(Order, Order.id == PlanInstance.order_id)
        .join(Destination, Destination.id == PlanInstance.destination_id)
        .where(
            build_own_esim_condition(user_id),
            PlanInstance.ended_at.is_(None),
            PlanInstance.expires_at.is_(None) | (PlanInstance.expires_at > now_utc()),
        )
        .order_by(PlanInstance.created_at)
    )
    return [
        PlanLostByDeletion(
            id=row.id,
            destination=build_destination_summary(row),
            data_mb=row.data_mb,
            remaining_mb=calculate_remaining_mb(row.data_mb, row.used_mb),
            order_id=row.order_id if row.buyer_user_id == user_id else None,
            is_refund_requested=(
                row.buyer_user_id == user_id and row.status is OrderStatus.REFUND_REQUESTED
            ),
        )
        for row in rows
    ]


def load_deletion_preview(connection: Connection, user_id: UUID) -> DeletionPreview:
    balance_cents = connection.execute(select(User.credit_cents).filter_by(id=user_id)).scalar_one()
    return DeletionPreview(
        plans=list_plans_lost_by_deletion(connection, user_id),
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
