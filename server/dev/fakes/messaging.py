"""The fake SMS gateway and the fake gorush push gateway."""

from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel, Field

from dev.fakes.records import PushRecord, SmsRecord
from dev.fakes.state import FakeState, State
from landfall.providers.push import MAX_NOTIFICATIONS_PER_REQUEST
from landfall.providers.sms import UNDELIVERABLE_PHONE_CODE

PUSH_ERRORS_BY_MODE = {"unregistered": "Unregistered", "pushFailed": "InternalServerError"}

sms_router = APIRouter(prefix="/sms")
push_router = APIRouter(prefix="/push")


class AndroidNotification(BaseModel):
    channel_id: str
    tag: str | None = None


class AndroidOptions(BaseModel):
    notification: AndroidNotification


class GorushNotification(BaseModel):
    notif_id: str
    tokens: tuple[str]
    platform: Literal[1, 2]
    title: str
    message: str
    data: dict[str, str]
    collapse_id: str | None = None
    badge: int | None = None
    android: AndroidOptions | None = None


class GorushRequest(BaseModel):
    notifications: list[GorushNotification] = Field(
        min_length=1, max_length=MAX_NOTIFICATIONS_PER_REQUEST
    )


@sms_router.post("/messages", status_code=202)
def send_message(message: SmsRecord, state: State) -> None:
    with state.simulate_call("send_message", message.phone, refusal_code=UNDELIVERABLE_PHONE_CODE):
        state.records.sms.append(message)
    state.report_sms(message)


@push_router.post("/api/push")
def send_pushes(request: GorushRequest, state: State) -> dict[str, object]:
    tokens = [notification.tokens[0] for notification in request.notifications]
    logs = []
    with state.simulate_call("send_pushes", *tokens) as fault:
        for token, notification in zip(tokens, request.notifications, strict=True):
            if fault and fault.mode in PUSH_ERRORS_BY_MODE and fault.covers_subject([token]):
                logs.append(
                    {
                        "type": "failed-push",
                        "notif_id": notification.notif_id,
                        "token": "*" * len(token),
                        "error": PUSH_ERRORS_BY_MODE[fault.mode],
                    }
                )
            else:
                record_push(state, notification)
    return {"counts": len(tokens), "logs": logs, "success": "ok"}


def record_push(state: FakeState, notification: GorushNotification) -> None:
    android = notification.android.notification if notification.android else None
    state.records.pushes.append(
        PushRecord(
            token=notification.tokens[0],
            title=notification.title,
            body=notification.message,
            data=notification.data,
            collapse_id=android.tag if android else notification.collapse_id,
            android_channel_id=android.channel_id if android else None,
            badge=notification.badge,
        )
    )
