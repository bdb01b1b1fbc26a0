"""Reads of a buyer's orders. Each is one statement."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Row, Select, and_, bindparam, select

from landfall.catalog.models import Destination
from landfall.catalog.summaries import DESTINATION_COLUMNS, build_destination_summary
from landfall.context import AppContext
from landfall.esims.models import Esim, PlanInstance
from landfall.models import now_utc
from landfall.orders import schemas
from landfall.orders.errors import OrderNotFoundError
from landfall.orders.models import CLOSED_STATUSES, ORDER_TIMEOUT, Order, OrderStatus, Payout
from landfall.orders.receipt_links import create_receipt_url, format_receipt_number
from landfall.orders.schemas import DeliveryStatus
from landfall.paging import PageRequest, apply_page, split_page
from landfall.settings import Settings
from landfall.users.dependencies import CurrentUser

OrderRow = Row[*tuple[Any, ...]]

ORDERS_STATEMENT = (
    select(
        Order.__table__,
        *DESTINATION_COLUMNS,
        PlanInstance.id.label("plan_instance_id"),
        PlanInstance.esim_id.label("delivered_esim_id"),
        PlanInstance.delivered_at,
        Esim.owner_user_id,
        Esim.installed_at,
        Payout.completed_at.label("payout_completed_at"),
    )
    .join(Destination, Destination.id == Order.destination_id)
    .outerjoin(PlanInstance, PlanInstance.order_id == Order.id)
    .outerjoin(Esim, Esim.id == PlanInstance.esim_id)
    .outerjoin(Payout, Payout.order_id == Order.id)
)
IS_VISIBLE_TO_USER = and_(
    Order.user_id == bindparam("user_id"), Order.created_at >= bindparam("signed_up_at")
)
ORDER_STATEMENT = ORDERS_STATEMENT.where(IS_VISIBLE_TO_USER, Order.id == bindparam("order_id"))
UNDELIVERED_ORDER_IDS = select(PlanInstance.order_id).where(
    PlanInstance.buyer_user_id == bindparam("user_id"),
    PlanInstance.delivered_at.is_(None),
    PlanInstance.refunded_at.is_(None),
)


def describe_payment(settings: Settings, row: OrderRow) -> dict[str, object]:
    expires_at = row.created_at + ORDER_TIMEOUT if row.status is OrderStatus.PENDING else None
    is_closed = row.status in CLOSED_STATUSES
    return {
        "payment_url": row.payment_url if expires_at and now_utc() < expires_at else None,
        "payment_expires_at": expires_at,
        "receipt_number": format_receipt_number(row.receipt_number) if row.paid_at else None,
        "receipt_url": create_receipt_url(settings, row.id) if row.paid_at else None,
        "late_payment_returned_at": row.payout_completed_at if is_closed else None,
    }


def describe_delivery(row: OrderRow) -> dict[str, object]:
    if row.delivered_at is None:
        is_preparing = row.status in (OrderStatus.PAID, OrderStatus.REFUND_REQUESTED)
        return {
            "delivery_status": DeliveryStatus.PREPARING if is_preparing else None,
            "esim_id": None,
            "plan_instance_id": None,
            "esim_installed": False,
            "esim_claimed": False,
        }
    is_claimed = row.owner_user_id != row.user_id
    return {
        "delivery_status": DeliveryStatus.DELIVERED,
        "esim_id": row.delivered_esim_id,
        "esim_installed": row.installed_at is not None and not is_claimed,
        "esim_claimed": is_claimed,
    }


def describe_order(settings: Settings, row: OrderRow) -> schemas.Order:
    return schemas.Order.model_validate(
        {
            **row._asdict(),
            **describe_payment(settings, row),
            **describe_delivery(row),
            "destination": build_destination_summary(row),
        }
    )


def bind_user(user: CurrentUser) -> dict[str, object]:
    return {"user_id": user.id, "signed_up_at": user.signed_up_at}


def load_order(
    connection: Connection, settings: Settings, user: CurrentUser, order_id: UUID
) -> schemas.Order:
    row = connection.execute(ORDER_STATEMENT, {**bind_user(user), "order_id": order_id}).first()
    if row is None:
        raise OrderNotFoundError
    return describe_order(settings, row)


@lru_cache
def build_list_statement(
    page: PageRequest, status: OrderStatus | None, awaiting_delivery: bool
) -> Select[*tuple[Any, ...]]:
    """Page the ids first. Otherwise PostgreSQL's cached plan joins all of a user's orders."""
    order_ids = select(Order.id).where(IS_VISIBLE_TO_USER)
    if status:
        order_ids = order_ids.where(Order.status == status)
    if awaiting_delivery:
        order_ids = order_ids.where(Order.id.in_(UNDELIVERED_ORDER_IDS))
    page_ids = apply_page(order_ids, page, Order.created_at, Order.id).subquery()
    return ORDERS_STATEMENT.join(page_ids, page_ids.c.id == Order.id).order_by(
        Order.created_at.desc(), Order.id.desc()
    )


def load_orders(
    connection: Connection,
    settings: Settings,
    user: CurrentUser,
    page: PageRequest,
    *,
    status: OrderStatus | None,
    awaiting_delivery: bool,
) -> schemas.OrderList:
    statement = build_list_statement(page, status, awaiting_delivery)
    rows, next_cursor = split_page(connection.execute(statement, bind_user(user)).all(), page)
    return schemas.OrderList(
        items=[describe_order(settings, row) for row in rows], next_cursor=next_cursor
    )


def read_order(context: AppContext, user: CurrentUser, order_id: UUID) -> schemas.Order:
    """Load the order for a write route. Raise `OrderNotFoundError` unless `user` bought it."""
    with context.database.connect() as connection:
        return load_order(connection, context.settings, user, order_id)
