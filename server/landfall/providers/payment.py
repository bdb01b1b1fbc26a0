"""The payment provider: hosted payment pages, refunds and status webhooks."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, Field

from landfall.providers.http import parse_body, send_request
from landfall.providers.schemas import ProviderModel


class PaymentStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    FAILED = "failed"
    CANCELLED = "cancelled"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentRequest(ProviderModel):
    order_id: str
    amount_cents: int = Field(gt=0)
    currency: str
    description: str
    return_url: str
    locale: str


class PaymentState(ProviderModel):
    payment_ref: str = Field(min_length=1, max_length=200)
    order_id: str = Field(max_length=200)
    status: PaymentStatus
    amount_cents: int
    currency: str


class Payment(PaymentState):
    payment_url: str
    refunded_cents: int


class PaymentEvent(PaymentState):
    """The body of a payment webhook. Events repeat and arrive out of order."""

    event_id: str = Field(min_length=1, max_length=200)
    occurred_at: AwareDatetime


class Refund(ProviderModel):
    refund_ref: str
    payment_ref: str
    status: RefundStatus
    amount_cents: int


class PaymentProvider(Protocol):
    """A write that repeats an `idempotency_key` returns the current state of the first result."""

    def create_payment(self, request: PaymentRequest, *, idempotency_key: str) -> Payment:
        """Open a hosted payment page."""

    def get_payment(self, payment_ref: str) -> Payment:
        """Return the payment's current state. A refund does not change its status."""

    def close_payment(self, payment_ref: str, *, idempotency_key: str) -> Payment:
        """Cancel the payment if it is open, and return its state, which can be `paid`."""

    def refund_payment(
        self, payment_ref: str, *, amount_cents: int, idempotency_key: str
    ) -> Refund:
        """Poll a `pending` refund with its key, and retry a `failed` one with a new key."""


@dataclass(frozen=True)
class HttpPaymentProvider:
    client: httpx.Client

    def create_payment(self, request: PaymentRequest, *, idempotency_key: str) -> Payment:
        response = send_request(
            self.client,
            "POST",
            "/payments",
            operation="create_payment",
            body=request.model_dump(),
            idempotency_key=idempotency_key,
        )
        return parse_body(response, Payment)

    def get_payment(self, payment_ref: str) -> Payment:
        path = build_payment_path(payment_ref)
        return parse_body(send_request(self.client, "GET", path, operation="get_payment"), Payment)

    def close_payment(self, payment_ref: str, *, idempotency_key: str) -> Payment:
        response = send_request(
            self.client,
            "POST",
            f"{build_payment_path(payment_ref)}/close",
            operation="close_payment",
            idempotency_key=idempotency_key,
        )
        return parse_body(response, Payment)

    def refund_payment(
        self, payment_ref: str, *, amount_cents: int, idempotency_key: str
    ) -> Refund:
        response = send_request(
            self.client,
            "POST",
            f"{build_payment_path(payment_ref)}/refunds",
            operation="refund_payment",
            body={"amountCents": amount_cents},
            idempotency_key=idempotency_key,
        )
        return parse_body(response, Refund)


def build_payment_path(payment_ref: str) -> str:
    return f"/payments/{quote(payment_ref, safe='')}"
