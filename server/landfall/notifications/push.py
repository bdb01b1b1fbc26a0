"""The server's half of PushService: sends each token's pending pushes, oldest first."""

from collections import defaultdict, deque
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select, tuple_, update
from sqlalchemy.orm import Session, aliased

from landfall.context import AppContext
from landfall.jobs.errors import JobPendingError
from landfall.jobs.runner import LEASE_DURATION
from landfall.models import now_utc
from landfall.notifications.kinds import CHANNELS, NotificationKind
from landfall.notifications.models import Notification, PendingPush, PushToken
from landfall.notifications.texts import SELECT_NOTIFICATIONS, NotificationRow, render_notification
from landfall.providers.errors import ProviderUnavailableError
from landfall.providers.push import PushMessage, PushOutcome
from landfall.users.models import User

# An older push would state figures that are no longer true. It stays in the in-app list.
MAX_PUSH_AGE = timedelta(hours=12)

UnreadNotification = aliased(Notification)
UNREAD_COUNT = (
    select(func.count())
    .where(UnreadNotification.user_id == User.id, UnreadNotification.read_at.is_(None))
    .correlate(User)
    .label("unread_count")
)
SELECT_PENDING_PUSHES = (
    SELECT_NOTIFICATIONS.add_columns(
        PendingPush.push_token_id, PushToken.token, PushToken.platform, User.locale, UNREAD_COUNT
    )
    .join(PendingPush, PendingPush.notification_id == Notification.id)
    .join(PushToken, PushToken.id == PendingPush.push_token_id)
    .join(User, User.id == Notification.user_id)
    .order_by(Notification.created_at)
)


def send_pending_pushes(context: AppContext, push_token_ids: Sequence[UUID]) -> None:
    """Send the tokens' pending pushes, and raise if any must be retried."""
    with context.database.begin() as session:
        leased_ids = lease_tokens(session, push_token_ids)
        rows = load_pending_pushes(session, leased_ids)
    try:
        failed_count = send_in_order(context, rows)
    finally:
        with context.database.begin() as session:
            session.execute(
                update(PushToken).where(PushToken.id.in_(leased_ids)).values(leased_until=None)
            )
    if failed_count:
        raise ProviderUnavailableError(f"send_pushes failed for {failed_count} tokens")
    with context.database.begin() as session:
        if load_pending_pushes(session, list(set(push_token_ids) - set(leased_ids))):
            raise JobPendingError("another worker holds the lease of a token")


def lease_tokens(session: Session, push_token_ids: Sequence[UUID]) -> Sequence[UUID]:
    now = now_utc()
    available_ids = (
        select(PushToken.id)
        .where(
            PushToken.id.in_(push_token_ids),
            or_(PushToken.leased_until.is_(None), PushToken.leased_until <= now),
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    return session.scalars(
        update(PushToken)
        .where(PushToken.id.in_(available_ids))
        .values(leased_until=now + LEASE_DURATION)
        .returning(PushToken.id)
    ).all()


def load_pending_pushes(
    session: Session, push_token_ids: Sequence[UUID]
) -> Sequence[NotificationRow]:
    return session.execute(
        SELECT_PENDING_PUSHES.where(
            PushToken.id.in_(push_token_ids), Notification.created_at > now_utc() - MAX_PUSH_AGE
        )
    ).all()


def send_in_order(context: AppContext, rows: Sequence[NotificationRow]) -> int:
    """Send `rows` and return the number of tokens that stopped at a failure.

    The gateway sends one request's pushes concurrently, so a request holds one push per token.
    """
    queues: dict[UUID, deque[NotificationRow]] = defaultdict(deque)
    for row in rows:
        queues[row.push_token_id].append(row)
    failed_count = 0
    while batch := [queue.popleft() for queue in queues.values() if queue]:
        outcomes = context.providers.push.send_pushes([build_message(row) for row in batch])
        results = list(zip(batch, outcomes, strict=True))
        with context.database.begin() as session:
            record_outcomes(session, results)
        failed_count += outcomes.count(PushOutcome.FAILED)
        for row, outcome in results:
            if outcome != PushOutcome.SENT:
                del queues[row.push_token_id]
    return failed_count


def record_outcomes(session: Session, results: list[tuple[NotificationRow, PushOutcome]]) -> None:
    sent_keys = [
        (row.push_token_id, row.id) for row, outcome in results if outcome == PushOutcome.SENT
    ]
    unregistered_ids = [
        row.push_token_id for row, outcome in results if outcome == PushOutcome.UNREGISTERED
    ]
    key = tuple_(PendingPush.push_token_id, PendingPush.notification_id)
    session.execute(delete(PendingPush).where(key.in_(sent_keys)))
    session.execute(delete(PushToken).where(PushToken.id.in_(unregistered_ids)))


def build_message(row: NotificationRow) -> PushMessage:
    text = render_notification(row, row.locale)
    data = {
        "notificationId": row.id,
        "kind": row.kind,
        "esimId": row.esim_id,
        "planInstanceId": row.plan_instance_id,
        "orderId": row.order_id,
    }
    return PushMessage(
        token=row.token,
        platform=row.platform,
        title=text.title,
        body=text.body,
        data={key: str(value) for key, value in data.items() if value is not None},
        android_channel_id=CHANNELS[row.kind],
        ios_badge_count=row.unread_count,
        collapse_id=get_collapse_id(row),
    )


def get_collapse_id(row: NotificationRow) -> str:
    """Return the id under which a phone keeps only the latest push, a retry's repeat included."""
    if row.kind in (NotificationKind.USAGE_THRESHOLD, NotificationKind.PLAN_DEPLETED):
        return f"usage-{row.plan_instance_id}"
    if row.kind == NotificationKind.PLAN_EXPIRING:
        return f"expiry-{row.plan_instance_id}"
    return str(row.id)


def delete_stale_pushes(session: Session) -> None:
    session.execute(
        delete(PendingPush).where(
            PendingPush.notification_id == Notification.id,
            Notification.created_at <= now_utc() - MAX_PUSH_AGE,
        )
    )
