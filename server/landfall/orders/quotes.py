"""What a purchase would cost now. The quote route and checkout share this calculation."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from landfall.catalog.models import Plan
from landfall.credit.service import calculate_spendable_cents
from landfall.delivery.targets import PurchaseTarget, resolve_purchase_target
from landfall.orders.errors import PlanNotFoundError, PlanUnavailableError, PurchasesSuspendedError
from landfall.orders.models import Order, OrderStatus
from landfall.orders.pricing import FIRST_ORDER_DISCOUNT_PERCENT, calculate_price
from landfall.orders.schemas import Quote, QuoteRequest
from landfall.settings import Settings
from landfall.users.models import User


@dataclass(frozen=True)
class Purchase:
    plan: Plan
    target: PurchaseTarget
    quote: Quote
    # The order that checkout has to close first. `quote` counts its credit as released.
    pending_order_id: UUID | None


def get_plan_for_sale(session: Session, plan_id: str) -> Plan:
    plan = session.get(Plan, plan_id)
    if plan is None:
        raise PlanNotFoundError
    if not plan.active:
        raise PlanUnavailableError
    return plan


def prepare_purchase(
    session: Session, settings: Settings, user_id: UUID, request: QuoteRequest
) -> Purchase:
    """Validate and price `request` without changing anything."""
    # One statement, so that the balance and the pending order come from the same snapshot.
    buyer = session.execute(
        select(
            User.first_order_used,
            User.purchases_suspended_at,
            (User.credit_cents + func.coalesce(Order.credit_used_cents, 0)).label("balance_cents"),
            Order.id.label("pending_order_id"),
        )
        .outerjoin(Order, (Order.user_id == User.id) & (Order.status == OrderStatus.PENDING))
        .where(User.id == user_id)
    ).one()
    if buyer.purchases_suspended_at:
        raise PurchasesSuspendedError

    plan = get_plan_for_sale(session, request.plan_id)
    target = resolve_purchase_target(
        session,
        user_id=user_id,
        plan=plan,
        assignee_id=request.assignee_id,
        esim_id=request.esim_id,
        top_up_plan_instance_id=request.top_up_plan_instance_id,
    )
    available_credit_cents = calculate_spendable_cents(buyer.balance_cents)
    price = calculate_price(
        subtotal_cents=plan.price_cents,
        is_first_order=not buyer.first_order_used,
        credit_cents=available_credit_cents if request.use_credit else 0,
        minimum_charge_cents=settings.payment_minimum_cents,
    )
    quote = Quote(
        **asdict(price),
        discount_percent=0 if buyer.first_order_used else FIRST_ORDER_DISCOUNT_PERCENT,
        available_credit_cents=available_credit_cents,
        minimum_charge_cents=settings.payment_minimum_cents,
    )
    return Purchase(plan, target, quote, buyer.pending_order_id)
