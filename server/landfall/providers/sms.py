"""The SMS gateway."""

from dataclasses import dataclass
from typing import Protocol

import httpx

from landfall.providers.errors import ProviderRejectedError, UndeliverablePhoneError
from landfall.providers.http import send_request

UNDELIVERABLE_PHONE_CODE = "undeliverable_phone"


class SmsGateway(Protocol):
    def send_message(self, *, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise `UndeliverablePhoneError`."""


@dataclass(frozen=True)
class HttpSmsGateway:
    client: httpx.Client

    def send_message(self, *, phone: str, text: str) -> None:
        try:
            send_request(
                self.client,
                "POST",
                "/messages",
                operation="send_message",
                body={"phone": phone, "text": text},
            )
        except ProviderRejectedError as error:
            if error.code == UNDELIVERABLE_PHONE_CODE:
                raise UndeliverablePhoneError(str(error), code=error.code) from error
            raise
