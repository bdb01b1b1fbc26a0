"""Faults that a test or a developer injects into the fake providers."""

import random
import secrets
from collections.abc import Sequence
from typing import Literal, Self

from pydantic import ConfigDict, Field, PrivateAttr, model_validator

from landfall.providers.schemas import ProviderModel

Provider = Literal["sms", "payment", "supplier", "push", "mail"]
FaultMode = Literal[
    "fail",
    "delay",
    "refuse",
    "rateLimit",
    "timeoutAfterSuccess",
    "pending",
    "invalidActivation",
    "partialCatalog",
    "emptyCatalog",
    "refundFailed",
    "unregistered",
    "pushFailed",
]

OPERATIONS: dict[Provider, list[str]] = {
    "sms": ["send_message"],
    "payment": ["create_payment", "get_payment", "close_payment", "refund_payment"],
    "supplier": [
        "list_packages",
        "issue_esim",
        "replace_profile",
        "revoke_profile",
        "add_package",
        "revoke_package",
        "get_usage",
    ],
    "push": ["send_pushes"],
    "mail": ["send_mail"],
}

# A mode that is not listed applies to every operation.
OPERATIONS_BY_MODE: dict[FaultMode, list[str]] = {
    "pending": ["issue_esim", "replace_profile", "refund_payment"],
    "invalidActivation": ["issue_esim", "replace_profile"],
    "partialCatalog": ["list_packages"],
    "emptyCatalog": ["list_packages"],
    "refundFailed": ["refund_payment"],
    "unregistered": ["send_pushes"],
    "pushFailed": ["send_pushes"],
}


class Fault(ProviderModel):
    model_config = ConfigDict(frozen=False, extra="forbid", hide_input_in_errors=False)

    id: str = Field(default_factory=lambda: secrets.token_hex(6))
    provider: Provider
    mode: FaultMode
    operation: str | None = None
    # Part of a phone number, order id, payment reference, ICCID, plan instance id, push token or
    # idempotency key of the call.
    subject: str | None = None
    # The number of calls still to affect. None means until the fault is cleared.
    call_count: int | None = Field(default=None, ge=0)
    probability: float = Field(default=1, gt=0, le=1)
    seed: int = 0
    delay_seconds: float = Field(default=0, ge=0, le=600)
    retry_after_seconds: int = Field(default=1, ge=0)

    _random: random.Random = PrivateAttr()

    @model_validator(mode="after")
    def validate_operation(self) -> Self:
        if not any(self.covers_operation(operation) for operation in OPERATIONS[self.provider]):
            raise ValueError(
                f"mode={self.mode!r} with operation={self.operation!r} matches none of "
                f"{OPERATIONS[self.provider]}"
            )
        if self.mode == "delay" and not self.delay_seconds:
            raise ValueError("mode='delay' needs delaySeconds above 0")
        self._random = random.Random(self.seed)
        return self

    def covers_operation(self, operation: str) -> bool:
        return (
            operation in OPERATIONS[self.provider]
            and operation in OPERATIONS_BY_MODE.get(self.mode, [operation])
            and self.operation in (None, operation)
        )

    def covers_subject(self, subjects: Sequence[str]) -> bool:
        return self.subject is None or any(self.subject in subject for subject in subjects)

    def try_trigger(self, operation: str, subjects: Sequence[str]) -> bool:
        """Return whether the fault affects this call, and count the call if it does."""
        if self.call_count == 0:
            return False
        if not (self.covers_operation(operation) and self.covers_subject(subjects)):
            return False
        if self._random.random() >= self.probability:
            return False
        if self.call_count is not None:
            self.call_count -= 1
        return True
