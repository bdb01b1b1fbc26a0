"""The fake payment provider's hosted page."""

from http import HTTPStatus
from typing import Annotated, Literal

from babel.numbers import format_currency
from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.fakes.payment import get_payment_record
from dev.fakes.state import State
from dev.fakes.webhooks import send_payment_webhooks
from dev.pages import render_development_page
from landfall.providers.payment import PaymentStatus

router = APIRouter(prefix="/pay", include_in_schema=False)


@router.get("/{payment_ref}")
def show_payment_page(payment_ref: str, state: State) -> HTMLResponse:
    payment = get_payment_record(state, payment_ref)
    amount = format_currency(payment.amount_cents / 100, payment.currency, locale="en")
    return render_development_page("payment.html", payment=payment, amount=amount)


@router.post("/{payment_ref}")
def submit_payment_page(
    payment_ref: str,
    result: Annotated[Literal["paid", "failed", "cancelled"], Form()],
    state: State,
) -> RedirectResponse:
    payment = get_payment_record(state, payment_ref)
    with state.lock:
        was_open = payment.status is PaymentStatus.OPEN
        if was_open:
            payment.status = PaymentStatus(result)
    if was_open:
        send_payment_webhooks(state, payment, payment.status, webhook_count=1)
    return RedirectResponse(payment.return_url, HTTPStatus.SEE_OTHER)
