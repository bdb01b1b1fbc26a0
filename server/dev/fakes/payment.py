"""The fake payment provider's API."""

from http import HTTPStatus

from fastapi import APIRouter, Request
from pydantic import Field

from dev.fakes.faults import Fault
from dev.fakes.records import PaymentRecord, RefundRecord
from dev.fakes.state import FakeProviderError, FakeState, IdempotencyKey, State, WebhookResult
from dev.fakes.webhooks import generate_id, send_payment_webhooks
from landfall.providers.payment import Payment, PaymentRequest, PaymentStatus, Refund, RefundStatus
from landfall.providers.schemas import ProviderModel

router = APIRouter(prefix="/payment/payments")


class RefundRequest(ProviderModel):
    amount_cents: int = Field(gt=0)


@router.post("")
def create_payment(
    body: PaymentRequest, key: IdempotencyKey, request: Request, state: State
) -> Payment:
    records = state.records
    with state.simulate_call("create_payment", body.order_id, key):
        if body.amount_cents < state.settings.payment_minimum_cents:
            raise FakeProviderError(HTTPStatus.UNPROCESSABLE_ENTITY, "amount_too_small")
        payment_ref = records.payment_refs_by_key.setdefault(key, generate_id("pay"))
        if payment_ref not in records.payments:
            records.payments[payment_ref] = PaymentRecord(payment_ref=payment_ref, **dict(body))
        return describe_payment(records.payments[payment_ref], request)


@router.get("/{payment_ref}")
def get_payment(payment_ref: str, request: Request, state: State) -> Payment:
    payment = get_payment_record(state, payment_ref)
    with state.simulate_call("get_payment", payment_ref, payment.order_id):
        return describe_payment(payment, request)


@router.post("/{payment_ref}/close")
def close_payment(payment_ref: str, key: IdempotencyKey, request: Request, state: State) -> Payment:
    payment = get_payment_record(state, payment_ref)
    with state.simulate_call("close_payment", payment_ref, payment.order_id, key):
        if payment.status is PaymentStatus.OPEN:
            payment.status = PaymentStatus.CANCELLED
        return describe_payment(payment, request)


@router.post("/{payment_ref}/refunds")
def refund_payment(
    payment_ref: str, body: RefundRequest, key: IdempotencyKey, state: State
) -> Refund:
    payment = get_payment_record(state, payment_ref)
    with state.simulate_call("refund_payment", payment_ref, payment.order_id, key) as fault:
        if key not in payment.refunds_by_key:
            payment.refunds_by_key[key] = open_refund(payment, body.amount_cents)
        refund = payment.refunds_by_key[key]
        if refund.status is RefundStatus.PENDING:
            refund.status = choose_refund_status(fault)
        return Refund(
            refund_ref=refund.refund_ref,
            payment_ref=payment_ref,
            status=refund.status,
            amount_cents=refund.amount_cents,
        )


def open_refund(payment: PaymentRecord, amount_cents: int) -> RefundRecord:
    if payment.status is not PaymentStatus.PAID:
        raise FakeProviderError(HTTPStatus.CONFLICT, "payment_not_paid")
    reserved_cents = payment.sum_refunds(RefundStatus.PENDING, RefundStatus.SUCCEEDED)
    if reserved_cents + amount_cents > payment.amount_cents:
        raise FakeProviderError(HTTPStatus.CONFLICT, "refund_exceeds_payment")
    return RefundRecord(refund_ref=generate_id("ref"), amount_cents=amount_cents)


def choose_refund_status(fault: Fault | None) -> RefundStatus:
    if fault and fault.mode == "pending":
        return RefundStatus.PENDING
    if fault and fault.mode == "refundFailed":
        return RefundStatus.FAILED
    return RefundStatus.SUCCEEDED


def get_payment_record(state: FakeState, payment_ref: str) -> PaymentRecord:
    if payment_ref not in state.records.payments:
        raise FakeProviderError(HTTPStatus.NOT_FOUND, "payment_not_found")
    return state.records.payments[payment_ref]


def describe_payment(payment: PaymentRecord, request: Request) -> Payment:
    return Payment(
        payment_ref=payment.payment_ref,
        order_id=payment.order_id,
        status=payment.status,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        payment_url=f"{request.base_url}pay/{payment.payment_ref}",
        refunded_cents=payment.sum_refunds(RefundStatus.SUCCEEDED),
    )


def resolve_payment(
    state: FakeState, payment: PaymentRecord, result: PaymentStatus, webhook_count: int = 1
) -> list[WebhookResult]:
    """Apply `result` and report it.

    A closed payment can still be paid, as when money arrives late. A paid one stays paid, and its
    webhook then stands for an earlier event that arrives out of order.
    """
    with state.lock:
        if payment.status is not PaymentStatus.PAID:
            payment.status = result
    return send_payment_webhooks(state, payment, result, webhook_count)
