"""The push gateway. The HTTP client speaks gorush's format, with `core.sync` enabled."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Literal, Protocol

import httpx
from pydantic import BaseModel

from landfall.providers.http import parse_body, send_request

MAX_NOTIFICATIONS_PER_REQUEST = 100
GORUSH_PLATFORMS = {"ios": 1, "android": 2}

# APNs answers "Unregistered"; FCM's wording differs between its API versions. "BadDeviceToken" is
# left out because a gateway in the wrong APNs environment reports it for every valid token.
UNREGISTERED_TOKEN_PATTERN = re.compile(
    r"unregistered|not.?registered|requested entity was not found", re.IGNORECASE
)


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    token: str = field(repr=False)
    platform: Literal["ios", "android"]
    title: str
    body: str
    data: Mapping[str, str]
    android_channel_id: str
    ios_badge_count: int
    collapse_id: str | None = None


class PushOutcome(StrEnum):
    SENT = "sent"
    UNREGISTERED = "unregistered"
    FAILED = "failed"


class PushGateway(Protocol):
    def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        """Return one outcome per message, in order. Only a `FAILED` message is worth a retry."""


class GorushLog(BaseModel):
    type: str
    notif_id: str = ""
    error: str = ""


class GorushResponse(BaseModel):
    logs: list[GorushLog] | None


@dataclass(frozen=True)
class GorushPushGateway:
    client: httpx.Client
    ios_bundle_id: str

    def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        outcomes: list[PushOutcome] = []
        for start in range(0, len(messages), MAX_NOTIFICATIONS_PER_REQUEST):
            outcomes += self._send_batch(messages[start : start + MAX_NOTIFICATIONS_PER_REQUEST])
        return outcomes

    def _send_batch(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        notifications = {
            str(index): self._build_notification(message, notif_id=str(index))
            for index, message in enumerate(messages)
        }
        response = send_request(
            self.client,
            "POST",
            "/api/push",
            operation="send_pushes",
            body={"notifications": list(notifications.values())},
        )
        # gorush reports failures with HTTP 200 and masks their tokens, hence the match by notif_id.
        logs = parse_body(response, GorushResponse).logs or []
        errors = {log.notif_id: log.error for log in logs if log.type == "failed-push"}
        return [classify_outcome(errors.get(notif_id)) for notif_id in notifications]

    def _build_notification(self, message: PushMessage, *, notif_id: str) -> dict[str, object]:
        notification: dict[str, object] = {
            "notif_id": notif_id,
            "tokens": [message.token],
            "platform": GORUSH_PLATFORMS[message.platform],
            "title": message.title,
            "message": message.body,
            "data": dict(message.data),
            "priority": "high",
        }
        if message.platform == "ios":
            return notification | {
                "topic": self.ios_bundle_id,
                "collapse_id": message.collapse_id,
                "sound": "default",
                "badge": message.ios_badge_count,
            }
        android_options = {"channel_id": message.android_channel_id, "tag": message.collapse_id}
        return notification | {"android": {"priority": "high", "notification": android_options}}


def classify_outcome(error: str | None) -> PushOutcome:
    if error is None:
        return PushOutcome.SENT
    if UNREGISTERED_TOKEN_PATTERN.search(error):
        return PushOutcome.UNREGISTERED
    return PushOutcome.FAILED
