from datetime import timedelta

import pytest
from sqlalchemy import select

from landfall.notifications.kinds import NotificationKind
from landfall.notifications.models import PushToken
from landfall.notifications.push import lease_tokens
from landfall.notifications.service import create_notification
from tests.helpers.esims import list_push_titles, put_alert_settings, register_push_token
from tests.helpers.orders import run_jobs_after
from tests.helpers.users import create_signed_in_user


def notify_credit(context, user, amount_cents=300):
    with context.database.begin() as session:
        create_notification(
            session,
            user_id=user.id,
            kind=NotificationKind.REFERRAL_CREDITED,
            amount_cents=amount_cents,
        )


def list_tokens(context):
    with context.database.begin() as session:
        return session.scalars(select(PushToken.token).order_by(PushToken.registered_at)).all()


def test_push_goes_to_each_of_the_users_phones(context, client, fakes, run_jobs, user):
    register_push_token(client, user, "iphone", "ios")
    register_push_token(client, user, "pixel", "android")

    notify_credit(context, user)
    run_jobs()

    assert sorted(push.token for push in fakes.list_pushes()) == ["iphone", "pixel"]


def test_ios_badge_is_the_users_unread_count(context, client, fakes, run_jobs, user):
    notify_credit(context, create_signed_in_user(context))
    notify_credit(context, user)
    client.post("/v1/notifications/read", json={}, headers=user.headers).raise_for_status()
    notify_credit(context, user)
    register_push_token(client, user, platform="ios")

    notify_credit(context, user)
    run_jobs()

    assert [push.badge for push in fakes.list_pushes()] == [2]


def test_push_is_in_the_users_locale(context, client, fakes, run_jobs):
    user = create_signed_in_user(context, locale="de")
    register_push_token(client, user)

    notify_credit(context, user)
    run_jobs()

    assert "3,00\N{NO-BREAK SPACE}€" in list_push_titles(fakes)[0]


def test_push_switch_does_not_silence_account_messages(context, client, fakes, run_jobs, user):
    register_push_token(client, user)
    put_alert_settings(client, user, push_enabled=False)

    notify_credit(context, user)
    run_jobs()

    assert [push.android_channel_id for push in fakes.list_pushes()] == ["account"]


@pytest.mark.parametrize("mode", ["fail", "pushFailed"])
def test_gateway_failure_is_retried(context, client, fakes, run_jobs, time_machine, user, mode):
    register_push_token(client, user)
    fakes.add_fault("push", mode, call_count=1)
    notify_credit(context, user)
    run_jobs()

    run_jobs_after(run_jobs, time_machine, timedelta(seconds=10))

    assert list_push_titles(fakes) == ["You earned €3.00"]


def test_retry_does_not_repeat_the_push_to_a_phone_that_has_it(
    context, client, fakes, run_jobs, time_machine, user
):
    register_push_token(client, user, "reachable")
    register_push_token(client, user, "failing")
    fakes.add_fault("push", "pushFailed", subject="failing", call_count=1)
    notify_credit(context, user)
    run_jobs()

    run_jobs_after(run_jobs, time_machine, timedelta(seconds=10))

    assert [push.token for push in fakes.list_pushes()] == ["reachable", "failing"]


def test_failed_push_is_sent_before_a_later_one(context, client, fakes, run_jobs, user):
    register_push_token(client, user)
    fakes.add_fault("push", "fail", call_count=1)
    notify_credit(context, user, 100)
    run_jobs()

    notify_credit(context, user, 200)
    run_jobs()

    assert list_push_titles(fakes) == ["You earned €1.00", "You earned €2.00"]


def test_token_leased_by_a_killed_worker_is_served_after_the_lease(
    context, client, fakes, run_jobs, time_machine, user
):
    register_push_token(client, user)
    notify_credit(context, user)
    with context.database.begin() as session:
        lease_tokens(session, session.scalars(select(PushToken.id)).all())
    run_jobs()
    assert fakes.list_pushes() == []

    run_jobs_after(run_jobs, time_machine, timedelta(seconds=61))

    assert len(fakes.list_pushes()) == 1


def test_push_older_than_twelve_hours_is_dropped(
    context, client, fakes, run_jobs, time_machine, user
):
    register_push_token(client, user)
    notify_credit(context, user)

    run_jobs_after(run_jobs, time_machine, timedelta(hours=12))

    assert fakes.list_pushes() == []


def test_unregistered_token_is_removed(context, client, fakes, run_jobs, user):
    register_push_token(client, user, "current")
    register_push_token(client, user, "uninstalled")
    fakes.add_fault("push", "unregistered", subject="uninstalled")

    notify_credit(context, user)
    run_jobs()

    assert list_tokens(context) == ["current"]


def test_token_belongs_to_the_user_who_registered_it_last(context, client, fakes, run_jobs, user):
    next_user = create_signed_in_user(context)
    register_push_token(client, user)
    notify_credit(context, user, 100)

    register_push_token(client, next_user)
    notify_credit(context, user, 200)
    notify_credit(context, next_user, 300)
    run_jobs()

    assert list_push_titles(fakes) == ["You earned €3.00"]


def test_sign_out_removes_the_token(context, client, user):
    register_push_token(client, user)

    client.delete("/v1/auth/sessions/current", headers=user.headers)

    assert list_tokens(context) == []


def test_eleventh_token_replaces_the_oldest(context, client, user):
    for index in range(11):
        register_push_token(client, user, str(index))

    assert list_tokens(context) == ["1", "2", "3", "4", "5", "6", "7", "8", "9", "10"]


def test_local_reminders_of_another_users_token_are_not_found(context, client, user):
    register_push_token(client, user, "token")

    response = client.put(
        "/v1/push-tokens/local-reminders",
        json={"token": "token", "planInstanceIds": []},
        headers=create_signed_in_user(context).headers,
    )

    assert response.status_code == 404
