"""The API through which tests and the console drive and inspect the fake providers."""

from http import HTTPStatus
from typing import Generic, Literal, TypeVar

from fastapi import APIRouter, Response
from pydantic import Field, JsonValue

from dev.fakes import network
from dev.fakes.faults import Fault
from dev.fakes.payment import get_payment_record, resolve_payment
from dev.fakes.records import MailRecord, ProfilePreset, PushRecord, SmsRecord
from dev.fakes.state import FakeProviderError, State, WebhookResult
from dev.fakes.supplier import get_enabled_profile, get_packages
from landfall.providers.payment import PaymentStatus
from landfall.providers.schemas import ProviderModel
from landfall.providers.supplier import CountryCode

router = APIRouter(prefix="/control")

ItemT = TypeVar("ItemT")


class Items(ProviderModel, Generic[ItemT]):
    items: list[ItemT]


class PaymentResult(ProviderModel):
    result: Literal["paid", "failed", "cancelled"]
    webhook_count: int = Field(default=1, ge=0, le=10)
    # These simulate a provider that collected something other than the order's total.
    amount_cents: int | None = None
    currency: str | None = None


class Events(ProviderModel):
    events: list[JsonValue]


class Attach(ProviderModel):
    country: CountryCode


class Consumption(ProviderModel):
    percent: float = Field(gt=0, le=100)


class Usage(ProviderModel):
    used_mb: int = Field(alias="usedMB", ge=0)


class Price(ProviderModel):
    price_cents: int = Field(gt=0)


@router.get("/sms")
def list_sms(state: State, phone: str | None = None) -> Items[SmsRecord]:
    # An unescaped "+" in a query string arrives as a space.
    phone = phone and phone.replace(" ", "+")
    return Items(items=[sms for sms in state.records.sms if phone in (None, sms.phone)])


@router.get("/pushes")
def list_pushes(state: State, token: str | None = None) -> Items[PushRecord]:
    return Items(items=[push for push in state.records.pushes if token in (None, push.token)])


@router.get("/mail")
def list_mail(state: State) -> Items[MailRecord]:
    return Items(items=state.records.mail)


@router.get("/records")
def get_records(state: State) -> Response:
    with state.lock:
        return Response(state.records.model_dump_json(), media_type="application/json")


@router.post("/payments/{payment_ref}")
def set_payment_result(payment_ref: str, body: PaymentResult, state: State) -> Items[WebhookResult]:
    payment = get_payment_record(state, payment_ref)
    payment.amount_cents = body.amount_cents or payment.amount_cents
    payment.currency = body.currency or payment.currency
    result = PaymentStatus(body.result)
    return Items(items=resolve_payment(state, payment, result, body.webhook_count))


@router.post("/events")
def emit_events(body: Events, state: State) -> WebhookResult:
    return network.emit_events(state, body.events)


@router.post("/profile-presets", status_code=204)
def preset_next_profile(preset: ProfilePreset, state: State) -> None:
    state.profile_presets.append(preset)


@router.post("/profiles/{iccid}/attach")
def attach_profile(iccid: str, body: Attach, state: State) -> WebhookResult:
    return network.attach_profile(state, get_enabled_profile(state, iccid), body.country)


@router.post("/profiles/{iccid}/consume")
def consume_data(iccid: str, body: Consumption, state: State) -> WebhookResult:
    return network.consume_data(state, get_enabled_profile(state, iccid), body.percent)


@router.post("/profiles/{iccid}/{event_type}")
def change_installation(
    iccid: str, event_type: Literal["installed", "deleted"], state: State
) -> WebhookResult:
    return network.emit_events(state, [network.build_event(event_type, iccid)])


@router.put("/usage/{plan_instance_id}", status_code=204)
def set_usage_without_webhook(plan_instance_id: str, body: Usage, state: State) -> None:
    with state.lock:
        for package in get_packages(state, plan_instance_id):
            package.used_mb = body.used_mb


@router.put("/prices/{package_id}", status_code=204)
def set_price(package_id: str, body: Price, state: State) -> None:
    if package_id not in state.catalog:
        raise FakeProviderError(HTTPStatus.NOT_FOUND, "package_not_found")
    with state.lock:
        state.records.price_overrides_cents[package_id] = body.price_cents
    state.refresh_catalog()


@router.get("/faults")
def list_faults(state: State) -> Items[Fault]:
    return Items(items=state.faults)


@router.put("/faults")
def replace_faults(body: Items[Fault], state: State) -> Items[Fault]:
    state.faults = body.items
    return body


@router.post("/faults")
def add_fault(fault: Fault, state: State) -> Fault:
    with state.lock:
        state.faults.append(fault)
    return fault


@router.delete("/faults/{fault_id}", status_code=204)
def delete_fault(fault_id: str, state: State) -> None:
    with state.lock:
        state.faults = [fault for fault in state.faults if fault.id != fault_id]
