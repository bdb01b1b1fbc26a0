"""The state that the fake providers' routes share, and the wrapper of each provider call."""

import threading
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header, Request

from dev.fakes.faults import Fault
from dev.fakes.records import ProfilePreset, Records, SmsRecord
from landfall.providers.schemas import ProviderModel
from landfall.providers.supplier import CatalogPackage
from landfall.settings import Settings


class WebhookResult(ProviderModel):
    """The API's response to a webhook. `status_code` is None when the API was unreachable."""

    status_code: int | None
    body: str


# Receives the path, the body and the headers.
WebhookTransport = Callable[[str, bytes, Mapping[str, str]], WebhookResult]


class FakeProviderError(Exception):
    def __init__(
        self, status: HTTPStatus, code: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(f"HTTP {status}: {code}")
        self.status = status
        self.code = code
        self.retry_after_seconds = retry_after_seconds


@dataclass(kw_only=True)
class FakeState:
    settings: Settings
    post_webhook: WebhookTransport
    catalog: dict[str, CatalogPackage]
    report_sms: Callable[[SmsRecord], None] = lambda _message: None
    refresh_catalog: Callable[[], object] = lambda: None
    records: Records = field(default_factory=Records)
    faults: list[Fault] = field(default_factory=list)
    profile_presets: list[ProfilePreset] = field(default_factory=list)
    # Guards records and faults. It is never held during a webhook, whose handler can call back.
    lock: threading.RLock = field(default_factory=threading.RLock)

    def trigger_fault(self, operation: str, *subjects: str) -> Fault | None:
        with self.lock:
            return next((f for f in self.faults if f.try_trigger(operation, subjects)), None)

    @contextmanager
    def simulate_call(
        self, operation: str, *subjects: str, refusal_code: str = "refused"
    ) -> Iterator[Fault | None]:
        """Run the block under the lock, with the generic fault modes applied around it."""
        fault = self.trigger_fault(operation, *subjects)
        is_response_lost = fault is not None and fault.mode == "timeoutAfterSuccess"
        if fault and not is_response_lost:
            time.sleep(fault.delay_seconds)
            raise_for_fault(fault, refusal_code)
        with self.lock:
            yield fault
        if fault and is_response_lost:
            time.sleep(fault.delay_seconds)
            raise FakeProviderError(HTTPStatus.GATEWAY_TIMEOUT, "timeout")


def raise_for_fault(fault: Fault, refusal_code: str) -> None:
    match fault.mode:
        case "fail":
            raise FakeProviderError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable")
        case "refuse":
            raise FakeProviderError(HTTPStatus.UNPROCESSABLE_ENTITY, refusal_code)
        case "rateLimit":
            raise FakeProviderError(
                HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", fault.retry_after_seconds
            )


async def get_fake_state(request: Request) -> FakeState:
    state: FakeState = request.app.state.fakes
    return state


State = Annotated[FakeState, Depends(get_fake_state)]
IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key")]
