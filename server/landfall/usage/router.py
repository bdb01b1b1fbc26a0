from fastapi import APIRouter, Request, Response
from pydantic import ValidationError

from landfall.dependencies import ContextDep, RawBodyDep
from landfall.errors import ApiError, InvalidRequestError
from landfall.providers.supplier_events import MAX_EVENTS_PER_BATCH, SupplierEventBatch
from landfall.schemas import render_json
from landfall.usage.ingestion import ingest_events
from landfall.webhooks import require_webhook_signature

router = APIRouter(include_in_schema=False)


class BatchTooLargeError(ApiError):
    status_code = 413
    code = "batch_too_large"
    message = f"A batch may hold at most {MAX_EVENTS_PER_BATCH} events."


@router.post("/webhooks/supplier")
def receive_supplier_events(request: Request, body: RawBodyDep, context: ContextDep) -> Response:
    require_webhook_signature(request, body, context.settings.supplier_webhook_secret)
    batch = parse_batch(body)
    with context.database.begin() as session:
        result = ingest_events(session, batch.events)
    return render_json(result)


def parse_batch(body: bytes) -> SupplierEventBatch:
    try:
        return SupplierEventBatch.model_validate_json(body)
    except ValidationError as error:
        problem = error.errors()[0]
        if problem["type"] == "too_long":
            raise BatchTooLargeError from None
        raise InvalidRequestError(details={"field": "events", "reason": problem["msg"]}) from None
