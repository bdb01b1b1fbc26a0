"""Signed webhooks from the fake providers to the API."""

import secrets
from collections.abc import Sequence

from pydantic import JsonValue, SecretStr
from pydantic_core import to_json

from dev.fakes.records import PaymentRecord, get_current_time
from dev.fakes.state import FakeState, WebhookResult
from landfall.providers.payment import PaymentEvent, PaymentStatus
from landfall.providers.signatures import sign_webhook

PAYMENT_WEBHOOK_PATH = "/webhooks/payment"
SUPPLIER_WEBHOOK_PATH = "/webhooks/supplier"


def generate_id(prefix: str) -> str:
    return f"{prefix}_{secrets.token_hex(10)}"


def send_webhook(state: FakeState, path: str, payload: object, secret: SecretStr) -> WebhookResult:
    body = to_json(payload, by_alias=True)
    headers = sign_webhook(body, secret.get_secret_value()) | {"Content-Type": "application/json"}
    return state.post_webhook(path, body, headers)


def send_payment_webhooks(
    state: FakeState, payment: PaymentRecord, status: PaymentStatus, webhook_count: int
) -> list[WebhookResult]:
    """Send one event `webhook_count` times."""
    event = PaymentEvent(
        event_id=generate_id("evt"),
        payment_ref=payment.payment_ref,
        order_id=payment.order_id,
        status=status,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        occurred_at=get_current_time(),
    )
    secret = state.settings.payment_webhook_secret
    return [send_webhook(state, PAYMENT_WEBHOOK_PATH, event, secret) for _ in range(webhook_count)]


def send_supplier_webhook(state: FakeState, events: Sequence[JsonValue]) -> WebhookResult:
    secret = state.settings.supplier_webhook_secret
    return send_webhook(state, SUPPLIER_WEBHOOK_PATH, {"events": events}, secret)
