"""Outgoing mail over SMTP."""

import asyncio
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from landfall.providers.errors import ProviderUnavailableError

TIMEOUT_SECONDS = 30


class MailGateway(Protocol):
    def send_mail(self, message: EmailMessage) -> None:
        """Send `message` to the recipients in its headers. The caller sets `From`."""


@dataclass(frozen=True, kw_only=True)
class SmtpMailGateway:
    host: str
    port: int
    start_tls: bool
    username: str | None = None
    password: str | None = field(default=None, repr=False)

    def send_mail(self, message: EmailMessage) -> None:
        delivery = aiosmtplib.send(
            message,
            hostname=self.host,
            port=self.port,
            username=self.username,
            password=self.password,
            start_tls=self.start_tls,
            timeout=TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            # Mail goes to our own support address, so even a 5xx reply is a configuration fault
            # that an operator can fix before a retry.
            raise ProviderUnavailableError(f"send_mail failed: {type(error).__name__}") from error
