from http import HTTPStatus

from fastapi import APIRouter, Response

from landfall.dependencies import ContextDep, LocaleDep
from landfall.live.topics import Topic
from landfall.notifications import inbox, preferences
from landfall.notifications.schemas import (
    AlertSettings,
    AlertSettingsRequest,
    LocalRemindersRequest,
    MarkReadRequest,
    NotificationPage,
    PushTokenRequest,
)
from landfall.paging import PageDep
from landfall.read_threads import run_on_read_thread
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep

router = APIRouter(prefix="/v1")


@router.get("/notifications", response_model=NotificationPage, tags=[Topic.NOTIFICATIONS])
@run_on_read_thread
def list_notifications(reader: ReaderDep, page: PageDep, locale: LocaleDep) -> Response:
    """List notifications, newest first, in the language of Accept-Language."""
    with reader.connect() as (connection, user):
        return render_json(inbox.load_notification_page(connection, user.id, page, locale))


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT, tags=[Topic.NOTIFICATIONS])
def mark_notifications_read(
    body: MarkReadRequest, user: CurrentUserDep, context: ContextDep
) -> None:
    with context.database.begin() as session:
        inbox.mark_read(session, user.id, body.ids)


@router.put("/push-tokens", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(body: PushTokenRequest, user: CurrentUserDep, context: ContextDep) -> None:
    """Register the phone's APNs or FCM token until this session ends.

    A push's `data` has `notificationId`, `kind`, and whichever of `esimId`, `planInstanceId` and
    `orderId` apply. Its Android channel is `usage`, `delivery` or `account`.
    """
    with context.database.begin() as session:
        preferences.save_push_token(session, user, body.token, body.platform)


@router.put("/push-tokens/local-reminders", status_code=HTTPStatus.NO_CONTENT)
def set_local_reminders(
    body: LocalRemindersRequest, user: CurrentUserDep, context: ContextDep
) -> None:
    """Replace the list of plans whose one-day-left reminder this phone shows by itself.

    The server sends this token no `planExpiring` push for these plans. The user's other phones and
    the in-app list still get it. To never show a reminder twice, the app:

    - lists only active plans whose `expiryReminderAt` is in the future, and keeps a plan listed
      after its reminder has fired, until the plan ends;
    - schedules a reminder only after this call succeeds, under the id `expiry-{planInstanceId}`,
      which is also the push's collapse id;
    - cancels a reminder before it removes the plan from the list.

    The token must be registered first; an unknown one is a 404.
    """
    with context.database.begin() as session:
        preferences.save_local_reminders(session, user.id, body.token, body.plan_instance_ids)


@router.get("/alert-settings", response_model=AlertSettings, tags=[Topic.ALERT_SETTINGS])
@run_on_read_thread
def get_alert_settings(reader: ReaderDep) -> Response:
    row = reader.load_user_row(preferences.SELECT_SESSION_ALERT_SETTINGS)
    return render_json(preferences.build_alert_settings(row))


@router.put("/alert-settings", tags=[Topic.ALERT_SETTINGS])
def update_alert_settings(
    body: AlertSettingsRequest, user: CurrentUserDep, context: ContextDep
) -> AlertSettings:
    """Save the settings. `pushEnabled` covers alerts about data and validity, not other pushes."""
    alert_settings = AlertSettings(thresholds=body.thresholds, push_enabled=body.push_enabled)
    with context.database.begin() as session:
        preferences.save_alert_settings(session, user.id, alert_settings)
    return alert_settings
