"""A local SMTP server that keeps the mail that it receives."""

import asyncio
import email
import email.policy
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.fakes.records import MailRecord
from dev.fakes.state import FakeProviderError, FakeState


@dataclass
class InboxHandler:
    state: FakeState

    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        try:
            await asyncio.to_thread(self.store_mail, envelope)
        except FakeProviderError as error:
            return f"451 {error.code}"
        return "250 OK"

    def store_mail(self, envelope: Envelope) -> None:
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_body(preferencelist=("plain",))
        with self.state.simulate_call("send_mail", *envelope.rcpt_tos):
            self.state.records.mail.append(
                MailRecord(
                    sender=message.get("From", ""),
                    recipients=envelope.rcpt_tos,
                    reply_to=message.get("Reply-To"),
                    subject=message.get("Subject", ""),
                    text=body.get_content().replace("\r\n", "\n") if body else "",
                    attachment_names=[
                        attachment.get_filename("") for attachment in message.iter_attachments()
                    ],
                )
            )


@asynccontextmanager
async def serve_inbox(state: FakeState, listener: socket.socket) -> AsyncIterator[None]:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(InboxHandler(state), hostname="localhost", enable_SMTPUTF8=True), sock=listener
    )
    async with server:
        yield
