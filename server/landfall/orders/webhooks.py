from uuid import UUID

import structlog
from fastapi import APIRouter, Request
from pydantic import ValidationError

from landfall.dependencies import ContextDep, RawBodyDep
from landfall.errors import InvalidRequestError
from landfall.orders.errors import OrderNotFoundError
from landfall.orders.payments import record_payment_state
from landfall.providers.payment import PaymentEvent
from landfall.webhooks import require_webhook_signature

router = APIRouter(include_in_schema=False)
logger = structlog.get_logger()


def parse_order_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError:
        raise OrderNotFoundError from None


@router.post("/webhooks/payment", status_code=204)
def receive_payment_event(request: Request, body: RawBodyDep, context: ContextDep) -> None:
    require_webhook_signature(request, body, context.settings.payment_webhook_secret)
    try:
        event = PaymentEvent.model_validate_json(body)
    except ValidationError:
        raise InvalidRequestError(details={"reason": "body is not a payment event"}) from None
    try:
        record_payment_state(context, parse_order_id(event.order_id), event)
    except OrderNotFoundError:
        # An error status would only make the provider repeat the event.
        logger.error("payment_event_for_unknown_order", event_id=event.event_id)
