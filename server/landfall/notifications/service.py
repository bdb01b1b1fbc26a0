"""Creation of notifications, together with the pushes that announce them."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NotRequired, TypedDict, Unpack
from uuid import UUID, uuid4

from sqlalchemy import all_, func, insert, or_, select
from sqlalchemy.orm import Session

from landfall.bulk import build_bulk_insert, execute_bulk
from landfall.jobs.outbox import JobPayload, enqueue_jobs
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.kinds import CHANNELS, Channel, NotificationKind
from landfall.notifications.models import AlertSetting, Notification, PendingPush, PushToken
from landfall.providers.push import MAX_NOTIFICATIONS_PER_REQUEST

ALERT_KINDS = [kind for kind, channel in CHANNELS.items() if channel == Channel.USAGE]


class NotificationDraft(TypedDict):
    user_id: UUID
    kind: NotificationKind
    esim_id: NotRequired[UUID | str | None]
    plan_instance_id: NotRequired[UUID | str | None]
    order_id: NotRequired[UUID | None]
    destination_id: NotRequired[str | None]
    companion_name: NotRequired[str | None]
    threshold: NotRequired[int | None]
    remaining_mb: NotRequired[int | None]
    validity_days: NotRequired[int | None]
    has_next_plan: NotRequired[bool | None]
    amount_cents: NotRequired[int | None]
    credit_cents: NotRequired[int | None]


class SendPushes(JobPayload, frozen=True):
    job_name = "notifications.send_pushes"

    push_token_ids: list[UUID]


INSERTED_NOTIFICATIONS = (
    build_bulk_insert(Notification)
    .on_conflict_do_nothing()
    .returning(
        Notification.id, Notification.user_id, Notification.kind, Notification.plan_instance_id
    )
    .cte("inserted")
)
SELECT_RECIPIENT_TOKENS = (
    select(PushToken.id, INSERTED_NOTIFICATIONS.c.id)
    .join_from(
        INSERTED_NOTIFICATIONS, PushToken, PushToken.user_id == INSERTED_NOTIFICATIONS.c.user_id
    )
    .outerjoin(AlertSetting, AlertSetting.user_id == PushToken.user_id)
    .where(
        or_(
            INSERTED_NOTIFICATIONS.c.kind.not_in(ALERT_KINDS),
            func.coalesce(AlertSetting.push_enabled, True),
        ),
        or_(
            INSERTED_NOTIFICATIONS.c.kind != NotificationKind.PLAN_EXPIRING,
            INSERTED_NOTIFICATIONS.c.plan_instance_id != all_(PushToken.local_reminder_plan_ids),
        ),
    )
    # Skips a token that a concurrent sign-out deletes, where the foreign key would raise.
    .with_for_update(read=True, key_share=True, of=PushToken)
)
INSERT_NOTIFICATIONS_AND_PUSHES = (
    insert(PendingPush)
    .from_select(["push_token_id", "notification_id"], SELECT_RECIPIENT_TOKENS)
    .returning(PendingPush.push_token_id)
)


def create_notifications(session: Session, drafts: Sequence[NotificationDraft]) -> None:
    """Store `drafts` and enqueue their pushes, in order. One that a plan already has is skipped."""
    if not drafts:
        return
    now = now_utc()
    # Lists and pushes are ordered by `created_at`, so no two drafts may share one.
    rows = [
        {**draft, "id": uuid4(), "created_at": now + timedelta(microseconds=index)}
        for index, draft in enumerate(drafts)
    ]
    token_ids = list(set(execute_bulk(session, INSERT_NOTIFICATIONS_AND_PUSHES, rows).scalars()))
    enqueue_jobs(
        session,
        (
            SendPushes(push_token_ids=token_ids[start : start + MAX_NOTIFICATIONS_PER_REQUEST])
            for start in range(0, len(token_ids), MAX_NOTIFICATIONS_PER_REQUEST)
        ),
    )
    for draft in drafts:
        publish_change(session, draft["user_id"], [Topic.NOTIFICATIONS])


def create_notification(session: Session, **draft: Unpack[NotificationDraft]) -> None:
    create_notifications(session, [draft])
