from uuid import UUID

from fastapi import APIRouter

from landfall.dependencies import ContextDep
from landfall.live.topics import Topic
from landfall.orders.queries import read_order
from landfall.orders.schemas import Order
from landfall.refunds import service
from landfall.users.dependencies import CurrentUserDep

router = APIRouter()


@router.post("/v1/orders/{order_id}/refund-request", tags=[Topic.ORDERS])
def request_refund(order_id: UUID, user: CurrentUserDep, context: ContextDep) -> Order:
    """Ask for a full refund. The plan's data continues until an agent approves."""
    order = read_order(context, user, order_id)
    with context.database.begin() as session:
        service.request_refund(session, order.id)
    return read_order(context, user, order.id)
