"""Invariants that compare the database with the payment provider's and the supplier's records.

They hold once an order's jobs are done, so an order that is still in progress is left out.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import groupby
from operator import attrgetter
from typing import Any

from sqlalchemy import Row, Text, cast, or_, select

from landfall.context import AppContext
from landfall.esims.models import Esim, PlanInstance
from landfall.invariants.violations import Violation
from landfall.jobs.models import Job, JobStatus
from landfall.orders.jobs import ExpireOrder, PollPayment
from landfall.orders.models import Order, OrderStatus, Payout
from landfall.providers.errors import ProviderRejectedError
from landfall.providers.payment import PaymentStatus

PAYMENT_INVARIANT = "provider holds the total of a paid order, and nothing for any other"
PACKAGE_INVARIANT = "supplier has one package for a paid order, and no live one after its refund"
UNKNOWN_PACKAGE_INVARIANT = "supplier's package belongs to a plan instance on its eSIM"

UNREFUNDED_STATUSES = (OrderStatus.PAID, OrderStatus.REFUND_REQUESTED)

OrderRow = Row[*tuple[Any, ...]]

JOB_ORDER_ID = Job.payload["order_id"].as_string()
UNFINISHED_JOB_ORDER_IDS = select(JOB_ORDER_ID).where(
    Job.status == JobStatus.PENDING,
    JOB_ORDER_ID.is_not(None),
    # These stay queued after the order has left `pending`, and then do nothing.
    Job.name.not_in([PollPayment.job_name, ExpireOrder.job_name]),
)
IS_IN_PROGRESS = or_(
    Order.status == OrderStatus.PENDING, cast(Order.id, Text).in_(UNFINISHED_JOB_ORDER_IDS)
)
ORDERS_STATEMENT = (
    select(
        Order.id,
        Order.status,
        Order.total_cents,
        Order.payment_ref,
        IS_IN_PROGRESS.label("is_in_progress"),
        Payout.manual_reference,
        cast(PlanInstance.id, Text).label("plan_instance_id"),
        PlanInstance.esim_id,
        Esim.iccid,
        Esim.owner_user_id,
    )
    .outerjoin(Payout, Payout.order_id == Order.id)
    .outerjoin(PlanInstance, PlanInstance.order_id == Order.id)
    .outerjoin(Esim, Esim.id == PlanInstance.esim_id)
    .order_by(PlanInstance.esim_id)
)


def load_orders(context: AppContext) -> Sequence[OrderRow]:
    with context.database.connect() as connection:
        return connection.execute(ORDERS_STATEMENT).all()


def fetch_held_cents(context: AppContext, payment_ref: str | None) -> int:
    if payment_ref is None:
        return 0
    try:
        payment = context.providers.payment.get_payment(payment_ref)
    except ProviderRejectedError:
        # The provider does not know the payment.
        return 0
    collected_cents = payment.amount_cents if payment.status is PaymentStatus.PAID else 0
    return collected_cents - payment.refunded_cents


def fetch_revocations(context: AppContext, iccid: str | None) -> dict[str, list[bool]]:
    """Return, by plan instance id, whether each of the profile's packages is revoked."""
    if iccid is None:
        return {}
    try:
        packages = context.providers.supplier.get_usage(iccid)
    except ProviderRejectedError:
        # The supplier does not know the profile.
        return {}
    revocations = defaultdict(list)
    for package in packages:
        revocations[package.plan_instance_id].append(package.revoked)
    return revocations


def find_payment_violations(context: AppContext, orders: Sequence[OrderRow]) -> Iterator[Violation]:
    for order in orders:
        # After a manual payout the provider still holds the money.
        if order.is_in_progress or order.manual_reference:
            continue
        expected_cents = order.total_cents if order.status in UNREFUNDED_STATUSES else 0
        if fetch_held_cents(context, order.payment_ref) != expected_cents:
            yield Violation(PAYMENT_INVARIANT, str(order.id))


def has_correct_packages(order: OrderRow, revocations: list[bool]) -> bool:
    if order.status is OrderStatus.REFUNDED:
        return revocations in ([], [True])
    # Deleting an account revokes its profiles, with or without a refund.
    if order.owner_user_id is None:
        return len(revocations) <= 1
    return revocations == [False]


def find_package_violations(context: AppContext, orders: Sequence[OrderRow]) -> Iterator[Violation]:
    paid_orders = (order for order in orders if order.esim_id)
    for (_, iccid), esim_orders in groupby(paid_orders, attrgetter("esim_id", "iccid")):
        revocations = fetch_revocations(context, iccid)
        for order in esim_orders:
            order_revocations = revocations.pop(order.plan_instance_id, [])
            if not order.is_in_progress and not has_correct_packages(order, order_revocations):
                yield Violation(PACKAGE_INVARIANT, str(order.id))
        for plan_instance_id in revocations:
            yield Violation(UNKNOWN_PACKAGE_INVARIANT, plan_instance_id)


def find_provider_violations(context: AppContext) -> list[Violation]:
    orders = load_orders(context)
    violations = [
        *find_payment_violations(context, orders),
        *find_package_violations(context, orders),
    ]
    # An order that changed while the providers were read was compared with an outdated row.
    changed_ids = {
        record_id
        for order in set(load_orders(context)) - set(orders)
        for record_id in (str(order.id), order.plan_instance_id)
    }
    return [violation for violation in violations if violation.record_id not in changed_ids]
