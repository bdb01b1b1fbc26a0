import pytest

from landfall.formatting import format_data_amount
from landfall.notifications.kinds import CHANNELS, NotificationKind
from landfall.notifications.service import create_notification, create_notifications
from landfall.notifications.texts import TEMPLATES
from tests.helpers.esims import get_notification_page, put_alert_settings
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def notification_ids(context, client, user):
    """The ids of three notifications, about €3.00, €2.00 and €1.00, newest first."""
    drafts = [
        {"user_id": user.id, "kind": NotificationKind.REFERRAL_CREDITED, "amount_cents": cents}
        for cents in (100, 200, 300)
    ]
    with context.database.begin() as session:
        create_notifications(session, drafts)
    return [item["id"] for item in get_notification_page(client, user)["items"]]


def mark_read(client, user, **body):
    client.post("/v1/notifications/read", json=body, headers=user.headers)


def test_every_kind_has_a_text_and_a_channel():
    assert set(TEMPLATES) == set(CHANNELS) == set(NotificationKind)


def test_list_is_paged_newest_first(client, user, notification_ids):
    first = get_notification_page(client, user, limit=2)
    second = get_notification_page(client, user, cursor=first["nextCursor"])

    titles = [item["title"] for item in first["items"] + second["items"]]
    assert titles == ["You earned €3.00", "You earned €2.00", "You earned €1.00"]


def test_list_is_in_the_language_of_the_request(client, user, notification_ids):
    response = client.get("/v1/notifications", headers=user.headers | {"Accept-Language": "fr"})

    assert "3,00\N{NO-BREAK SPACE}€" in response.json()["items"][0]["title"]


def test_marking_one_lowers_the_unread_count(client, user, notification_ids):
    mark_read(client, user, ids=notification_ids[:1])

    page = get_notification_page(client, user)
    assert [item["readAt"] is not None for item in page["items"]] == [True, False, False]
    assert page["unreadCount"] == 2


def test_marking_without_ids_reads_all(client, user, notification_ids):
    mark_read(client, user)

    assert get_notification_page(client, user)["unreadCount"] == 0


def test_another_user_cannot_mark_them(context, client, user, notification_ids):
    mark_read(client, create_signed_in_user(context), ids=notification_ids)

    assert get_notification_page(client, user)["unreadCount"] == 3


@pytest.mark.parametrize(
    ("amount_cents", "credit_cents", "expected"),
    [
        (1500, 0, "€15.00 goes back to your payment method."),
        (0, 300, "€3.00 is back in your credit."),
        (50, 280, "€0.50 goes back to your payment method. €2.80 is back in your credit."),
    ],
)
def test_refund_text_names_only_what_is_returned(
    context, client, user, amount_cents, credit_cents, expected
):
    with context.database.begin() as session:
        create_notification(
            session,
            user_id=user.id,
            kind=NotificationKind.ORDER_REFUNDED,
            amount_cents=amount_cents,
            credit_cents=credit_cents,
        )

    assert get_notification_page(client, user)["items"][0]["body"] == expected


@pytest.mark.parametrize(
    ("megabytes", "expected"), [(999, "999 MB"), (1000, "1 GB"), (1899, "1.8 GB")]
)
def test_data_amount_rounds_down(megabytes, expected):
    assert format_data_amount(megabytes, "en") == expected


def test_alert_settings_default_to_80_and_95(client, user):
    response = client.get("/v1/alert-settings", headers=user.headers)

    assert response.json() == {"thresholds": [80, 95], "pushEnabled": True}


def test_saved_thresholds_are_sorted_and_distinct(client, user):
    put_alert_settings(client, user, [90, 50, 90], push_enabled=False)

    response = client.get("/v1/alert-settings", headers=user.headers)

    assert response.json() == {"thresholds": [50, 90], "pushEnabled": False}


@pytest.mark.parametrize("thresholds", [[0], [100], [80.5], [True], [10, 20, 30, 40, 50, 60]])
def test_invalid_thresholds_are_refused(client, user, thresholds):
    response = put_alert_settings(client, user, thresholds)

    assert (response.status_code, response.json()["field"]) == (422, "thresholds")
