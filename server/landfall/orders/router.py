from collections.abc import Callable
from enum import Enum
from typing import Annotated, TypeVar
from uuid import UUID

import structlog
from fastapi import APIRouter, Header, Query, Response
from fastapi.concurrency import run_in_threadpool

from landfall.context import AppContext
from landfall.dependencies import ContextDep, LocaleDep
from landfall.live.topics import Topic
from landfall.orders import webhooks
from landfall.orders.checkout import check_out
from landfall.orders.errors import PaymentUnavailableError
from landfall.orders.models import OrderStatus
from landfall.orders.payments import cancel_pending_order
from landfall.orders.queries import load_order, load_orders, read_order
from landfall.orders.quotes import prepare_purchase
from landfall.orders.schemas import (
    CheckoutConflictResponse,
    Order,
    OrderList,
    OrderRequest,
    Quote,
    QuoteRequest,
)
from landfall.paging import PageDep
from landfall.providers.errors import ProviderError
from landfall.read_threads import run_on_read_thread
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")]
PURCHASE_TOPICS: list[str | Enum] = [Topic.ORDERS, Topic.ME, Topic.CREDIT]

ResultT = TypeVar("ResultT")

router = APIRouter()
router.include_router(webhooks.router)
logger = structlog.get_logger()


async def run_in_payment_pool(context: AppContext, function: Callable[[], ResultT]) -> ResultT:
    try:
        return await context.payment_pool.run(function)
    except ProviderError as error:
        logger.warning("payment_provider_failed", error=str(error))
        raise PaymentUnavailableError from error


@router.post("/v1/quotes", tags=PURCHASE_TOPICS)
def get_quote(body: QuoteRequest, user: CurrentUserDep, context: ContextDep) -> Quote:
    """Price a purchase. This changes nothing."""
    with context.database.begin() as session:
        return prepare_purchase(session, context.settings, user.id, body).quote


@router.post(
    "/v1/orders",
    tags=[*PURCHASE_TOPICS, Topic.COMPANIONS],
    responses={409: {"model": CheckoutConflictResponse}},
)
async def create_order(
    body: OrderRequest,
    idempotency_key: IdempotencyKey,
    user: CurrentUserDep,
    locale: LocaleDep,
    context: ContextDep,
) -> Order:
    """Check out, after closing an earlier pending order. A total of zero is paid at once.

    Repeat the key after a timeout or a 503, and use a new one after a failed or cancelled order.
    """
    order_id = await run_in_payment_pool(
        context, lambda: check_out(context, user.id, idempotency_key, body, locale)
    )
    return await run_in_threadpool(read_order, context, user, order_id)


@router.get("/v1/orders", response_model=OrderList, tags=[Topic.ORDERS])
@run_on_read_thread
def list_orders(
    reader: ReaderDep,
    page: PageDep,
    status: OrderStatus | None = None,
    awaiting_delivery: Annotated[
        bool, Query(alias="awaitingDelivery", description="Only paid, undelivered orders.")
    ] = False,
) -> Response:
    with reader.connect() as (connection, user):
        orders = load_orders(
            connection,
            reader.context.settings,
            user,
            page,
            status=status,
            awaiting_delivery=awaiting_delivery,
        )
    return render_json(orders)


@router.get("/v1/orders/{order_id}", response_model=Order, tags=[Topic.ORDERS])
@run_on_read_thread
def get_order(order_id: UUID, reader: ReaderDep) -> Response:
    with reader.connect() as (connection, user):
        return render_json(load_order(connection, reader.context.settings, user, order_id))


@router.post("/v1/orders/{order_id}/cancel", tags=PURCHASE_TOPICS)
async def cancel_order(order_id: UUID, user: CurrentUserDep, context: ContextDep) -> Order:
    """Close a pending order's payment. The returned order is paid if the money came first."""
    order = await run_in_threadpool(read_order, context, user, order_id)
    await run_in_payment_pool(context, lambda: cancel_pending_order(context, order.id))
    return await run_in_threadpool(read_order, context, user, order.id)
