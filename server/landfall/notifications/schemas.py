from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from landfall.notifications.kinds import NotificationKind
from landfall.notifications.models import Platform
from landfall.schemas import RequestSchema, Schema

MAX_THRESHOLD_COUNT = 5
MAX_ID_COUNT = 100

Token = Annotated[str, Field(min_length=1, max_length=512)]


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    esim_id: UUID | None
    plan_instance_id: UUID | None
    order_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Schema):
    items: list[NotificationResponse]
    next_cursor: str | None
    unread_count: int = Field(description="Over all pages, and at most 100.")


class MarkReadRequest(RequestSchema):
    ids: list[UUID] | None = Field(
        default=None, max_length=MAX_ID_COUNT, description="Omit it to mark all as read."
    )


class PushTokenRequest(RequestSchema):
    token: Token
    platform: Platform


class LocalRemindersRequest(RequestSchema):
    token: Token
    plan_instance_ids: list[UUID] = Field(max_length=MAX_ID_COUNT)


class AlertSettings(Schema):
    thresholds: list[int] = Field(description="Percentages of the allowance, ascending.")
    push_enabled: bool


class AlertSettingsRequest(RequestSchema):
    thresholds: list[Annotated[int, Field(ge=1, le=99, strict=True)]] = Field(
        max_length=MAX_THRESHOLD_COUNT
    )
    push_enabled: bool

    @field_validator("thresholds")
    @classmethod
    def sort_thresholds(cls, thresholds: list[int]) -> list[int]:
        return sorted(set(thresholds))
