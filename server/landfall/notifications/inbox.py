"""The in-app list of notifications."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, func, select, update
from sqlalchemy.orm import Session

from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.models import Notification
from landfall.notifications.schemas import NotificationPage, NotificationResponse
from landfall.notifications.texts import SELECT_NOTIFICATIONS, NotificationRow, render_notification
from landfall.paging import PageRequest, apply_page, split_page

MAX_UNREAD_COUNT = 100

IS_RECIPIENT = Notification.user_id == bindparam("user_id")
COUNT_UNREAD = select(func.count()).select_from(
    select(Notification.id)
    .where(IS_RECIPIENT, Notification.read_at.is_(None))
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)
SELECT_USER_NOTIFICATIONS = SELECT_NOTIFICATIONS.where(IS_RECIPIENT).add_columns(
    COUNT_UNREAD.scalar_subquery().label("unread_count")
)


def load_notification_page(
    connection: Connection, user_id: UUID, page: PageRequest, locale: str
) -> NotificationPage:
    statement = apply_page(
        SELECT_USER_NOTIFICATIONS, page, Notification.created_at, Notification.id
    )
    rows, next_cursor = split_page(connection.execute(statement, {"user_id": user_id}).all(), page)
    return NotificationPage(
        items=[build_notification(row, locale) for row in rows],
        next_cursor=next_cursor,
        unread_count=rows[0].unread_count if rows else 0,
    )


def build_notification(row: NotificationRow, locale: str) -> NotificationResponse:
    text = render_notification(row, locale)
    return NotificationResponse(
        id=row.id,
        kind=row.kind,
        title=text.title,
        body=text.body,
        esim_id=row.esim_id,
        plan_instance_id=row.plan_instance_id,
        order_id=row.order_id,
        created_at=row.created_at,
        read_at=row.read_at,
    )


def mark_read(session: Session, user_id: UUID, notification_ids: list[UUID] | None) -> None:
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    session.execute(statement.values(read_at=now_utc()))
    publish_change(session, user_id, [Topic.NOTIFICATIONS])
