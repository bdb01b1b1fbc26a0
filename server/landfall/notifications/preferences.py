"""Where and when a user is notified: push tokens and alert settings."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landfall.errors import InvalidSessionError, NotFoundError
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from landfall.models import now_utc
from landfall.notifications.models import DEFAULT_THRESHOLDS, AlertSetting, Platform, PushToken
from landfall.notifications.schemas import AlertSettings
from landfall.users.models import UserSession
from landfall.users.sessions import SELECT_SESSION, CurrentUser, UserRow

MAX_TOKENS_PER_USER = 10

SELECT_SESSION_ALERT_SETTINGS = SELECT_SESSION.outerjoin(
    AlertSetting, AlertSetting.user_id == UserSession.user_id
).add_columns(AlertSetting.thresholds, AlertSetting.push_enabled)


def save_push_token(session: Session, user: CurrentUser, token: str, platform: Platform) -> None:
    if not session.get(UserSession, user.session_id, with_for_update={"read": True}):
        raise InvalidSessionError
    # Deleting the previous user's row also deletes the pushes that are pending for them.
    session.execute(delete(PushToken).where(PushToken.token == token, PushToken.user_id != user.id))
    values = {
        "user_id": user.id,
        "session_id": user.session_id,
        "platform": platform,
        "registered_at": now_utc(),
    }
    session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
    surplus_ids = (
        select(PushToken.id)
        .where(PushToken.user_id == user.id)
        .order_by(PushToken.registered_at.desc())
        .offset(MAX_TOKENS_PER_USER)
    )
    session.execute(delete(PushToken).where(PushToken.id.in_(surplus_ids)))


def save_local_reminders(
    session: Session, user_id: UUID, token: str, plan_instance_ids: list[UUID]
) -> None:
    push_token = session.scalar(
        select(PushToken)
        .where(PushToken.token == token, PushToken.user_id == user_id)
        .with_for_update(key_share=True)
    )
    if push_token is None:
        raise NotFoundError
    push_token.local_reminder_plan_ids = plan_instance_ids


def build_alert_settings(row: UserRow) -> AlertSettings:
    if row.thresholds is None:
        return AlertSettings(thresholds=list(DEFAULT_THRESHOLDS), push_enabled=True)
    return AlertSettings(thresholds=row.thresholds, push_enabled=row.push_enabled)


def save_alert_settings(session: Session, user_id: UUID, alert_settings: AlertSettings) -> None:
    values = alert_settings.model_dump(by_alias=False)
    session.execute(
        insert(AlertSetting)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[AlertSetting.user_id], set_=values)
    )
    publish_change(session, user_id, [Topic.ALERT_SETTINGS])
