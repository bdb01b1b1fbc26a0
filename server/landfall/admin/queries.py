"""What the back office reads. No query here decrypts activation details."""

import re
from collections.abc import Sequence
from contextlib import suppress
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, or_, select
from sqlalchemy.orm import Session

from landfall.admin.models import Agent, AuditEntry
from landfall.catalog.models import Destination
from landfall.companions.models import Companion
from landfall.errors import NotFoundError
from landfall.esims.models import Esim, PlanInstance
from landfall.esims.service import find_esim_by_iccid
from landfall.jobs.models import Job, JobStatus
from landfall.models import Base
from landfall.orders.models import Order, OrderStatus
from landfall.paging import PageRequest, apply_page, split_page
from landfall.phone_numbers import InvalidPhoneError, normalize_phone
from landfall.settings import Settings
from landfall.text_input import normalize_digits, remove_format_characters
from landfall.users.models import User
from landfall.users.service import hash_phone

MAX_LIST_LENGTH = 100
RECEIPT_NUMBER_PATTERN = re.compile(r"LF(\d{1,9})", re.IGNORECASE)
ORDER_ID_PREFIX_PATTERN = re.compile(r"(?:order)?#?([0-9a-f]{8})", re.IGNORECASE)
AWAITS_APPROVAL = (Order.status == OrderStatus.REFUND_REQUESTED) & Order.refund_approved_at.is_(
    None
)

ModelT = TypeVar("ModelT", bound=Base)
Rows = Sequence[Row[*tuple[Any, ...]]]


def get_or_404(session: Session, model: type[ModelT], primary_key: UUID | int) -> ModelT:
    record = session.get(model, primary_key)
    if record is None:
        raise NotFoundError
    return record


def select_orders(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Order.id,
            Order.created_at,
            Order,
            User,
            PlanInstance,
            Destination.name.label("destination_name"),
        )
        .join(User, User.id == Order.user_id)
        .join(Destination, Destination.id == Order.destination_id)
        .outerjoin(PlanInstance, PlanInstance.order_id == Order.id)
        .where(*conditions)
    )


def list_refund_queue(session: Session) -> Rows:
    statement = select_orders(AWAITS_APPROVAL).order_by(Order.refund_requested_at)
    return session.execute(statement.limit(MAX_LIST_LENGTH)).all()


def count_refund_queue(session: Session) -> int:
    return session.execute(select(func.count()).where(AWAITS_APPROVAL)).scalar_one()


def summarize_refunds(session: Session, user_ids: list[UUID]) -> dict[UUID, Row[*tuple[Any, ...]]]:
    """Return the refund history of each of the users who has paid for an order."""
    is_refunded = Order.refund_approved_at.is_not(None)
    rows = session.execute(
        select(
            Order.user_id,
            func.count().label("paid_count"),
            func.count().filter(is_refunded).label("refund_count"),
            func.count().filter(is_refunded, PlanInstance.used_mb > 0).label("used_refund_count"),
            func.sum(Order.total_cents).filter(is_refunded).label("refunded_cents"),
        )
        .outerjoin(PlanInstance, PlanInstance.order_id == Order.id)
        .where(Order.user_id.in_(user_ids), Order.paid_at.is_not(None))
        .group_by(Order.user_id)
    )
    return {row.user_id: row for row in rows}


def list_customer_orders(
    session: Session, user_id: UUID, page: PageRequest
) -> tuple[Rows, str | None]:
    statement = apply_page(
        select_orders(Order.user_id == user_id), page, Order.created_at, Order.id
    )
    return split_page(session.execute(statement).all(), page)


def list_customer_esims(session: Session, user_id: UUID) -> Sequence[Esim]:
    statement = select(Esim).filter_by(owner_user_id=user_id).order_by(Esim.created_at.desc())
    return session.scalars(statement.limit(MAX_LIST_LENGTH)).all()


def list_customer_companions(session: Session, user_id: UUID) -> Sequence[Companion]:
    statement = select(Companion).filter_by(user_id=user_id, deleted_at=None)
    return session.scalars(statement.order_by(Companion.created_at)).all()


def list_audit_entries(
    session: Session, page: PageRequest, *conditions: ColumnElement[bool]
) -> tuple[Rows, str | None]:
    statement = select(AuditEntry.__table__, Agent.email).join(Agent).where(*conditions)
    statement = apply_page(statement, page, AuditEntry.created_at, AuditEntry.id)
    return split_page(session.execute(statement).all(), page)


def list_failed_jobs(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Job]:
    statement = select(Job).where(Job.status == JobStatus.FAILED, *conditions)
    return session.scalars(statement.order_by(Job.finished_at).limit(MAX_LIST_LENGTH)).all()


def find_order(session: Session, text: str) -> Order | None:
    """Match an order's id or its first eight digits, a receipt number or a payment reference."""
    compact_text = normalize_digits(text)
    conditions = [Order.payment_ref == remove_format_characters(text).strip()]
    with suppress(ValueError):
        conditions.append(Order.id == UUID(compact_text))
    if match := ORDER_ID_PREFIX_PATTERN.fullmatch(compact_text):
        first_id, last_id = (UUID(match[1].ljust(32, digit)) for digit in "0f")
        conditions.append(Order.id.between(first_id, last_id))
    if match := RECEIPT_NUMBER_PATTERN.fullmatch(compact_text):
        conditions.append(Order.receipt_number == int(match[1]))
    orders = session.scalars(select(Order).where(or_(*conditions)).limit(2)).all()
    return orders[0] if len(orders) == 1 else None


def find_customer_id(session: Session, settings: Settings, text: str) -> UUID | None:
    """Match an ICCID or a phone number, including the number of a deleted account."""
    if esim := find_esim_by_iccid(session, normalize_digits(text)):
        buyer_id = select(PlanInstance.buyer_user_id).filter_by(esim_id=esim.id).limit(1)
        return esim.owner_user_id or session.scalar(buyer_id)
    try:
        phone_hash = hash_phone(settings, normalize_phone(text))
    except InvalidPhoneError:
        return None
    return session.scalar(select(User.id).filter_by(phone_hash=phone_hash))
