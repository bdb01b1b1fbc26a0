import pytest

from tests.helpers.esims import (
    get_notification_page,
    list_notification_titles,
    list_push_titles,
    put_alert_settings,
    register_push_token,
)
from tests.helpers.orders import refund_order


@pytest.fixture
def report_usage(client, fakes, run_jobs, user, active_plan):
    """Return a function that reports each usage. The phone has received no push before."""
    register_push_token(client, user)

    def report(*used_mb):
        for value in used_mb:
            fakes.send_events(active_plan.build_usage(value))
            run_jobs()

    return report


def test_acceptance_6_one_push_is_sent_at_80_percent(fakes, report_usage):
    report_usage(790, 800, 810)

    [push] = fakes.list_pushes()
    assert push.title == "80% of Japan used"
    assert push.body == "200 MB left. Add more data to stay online."
    assert push.android_channel_id == "usage"


def test_each_threshold_and_the_depletion_alert_once(fakes, report_usage):
    report_usage(800, 800, 950, 700, 960, 1000, 1010)

    assert list_push_titles(fakes) == [
        "80% of Japan used",
        "95% of Japan used",
        "Japan data used up",
    ]


def test_thresholds_crossed_together_share_a_collapse_id_and_the_remainder(
    fakes, report_usage, active_plan
):
    report_usage(960)

    assert [(push.title, push.body[:10], push.collapse_id) for push in fakes.list_pushes()] == [
        ("80% of Japan used", "40 MB left", f"usage-{active_plan.id}"),
        ("95% of Japan used", "40 MB left", f"usage-{active_plan.id}"),
    ]


def test_editing_thresholds_never_alerts_for_the_past(client, fakes, report_usage, user):
    report_usage(600)
    put_alert_settings(client, user, [50, 70])

    report_usage(610, 800)

    assert list_push_titles(fakes) == ["70% of Japan used"]


def test_depletion_alerts_without_any_threshold(client, fakes, report_usage, user):
    put_alert_settings(client, user, [])

    report_usage(1000)

    assert list_push_titles(fakes) == ["Japan data used up"]


def test_alert_is_stored_but_not_pushed_when_pushes_are_off(client, fakes, report_usage, user):
    put_alert_settings(client, user, push_enabled=False)

    report_usage(800)

    assert fakes.list_pushes() == []
    assert list_notification_titles(client, user)[-1] == "80% of Japan used"


def test_alert_says_that_a_queued_plan_starts_next(fakes, deliver_plan, report_usage, user):
    deliver_plan(user, "asia", country_codes=["JP", "KR"])

    report_usage(800)

    assert fakes.list_pushes()[-1].body == "200 MB left. Your next plan takes over automatically."


def test_depletion_does_not_ask_for_more_data_once_the_next_plan_has_started(
    client, fakes, deliver_plan, user, active_plan
):
    top_up = deliver_plan(user)
    depletion = active_plan.build_usage(1000)
    fakes.send_events(top_up.build_usage(5))

    fakes.send_events(depletion)

    body = get_notification_page(client, user)["items"][0]["body"]
    assert body == "This plan has no data left. Your next plan takes over automatically."


def test_refunded_plan_does_not_alert(
    context, client, fakes, run_jobs, report_usage, user, active_plan
):
    refund_order(context, client, run_jobs, user, active_plan.order)

    report_usage(1000)

    assert list_push_titles(fakes) == ["Your refund is on its way"]


def test_started_plan_is_announced(client, user, active_plan):
    notification = get_notification_page(client, user)["items"][0]

    assert notification["title"] == "Japan plan started"
    assert notification["body"] == "You have 1 GB for 7 days."


def test_alert_about_an_unclaimed_esim_names_the_companion(client, fakes, user, companion_plan):
    fakes.send_events(companion_plan.build_usage(800))

    assert list_notification_titles(client, user)[-1] == "For Mia: 80% of Japan used"
