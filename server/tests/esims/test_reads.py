from datetime import UTC, datetime

import pytest

from tests.helpers.esims import get_only_esim, get_plan_instance, list_esims
from tests.helpers.orders import add_plan, get_error, read_json
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def send_daily_usage(fakes, time_machine, deliver_plan, user):
    """Return a function that starts a 10 GB plan on 1 March and reports usage each evening."""

    def send(*cumulative_mb):
        time_machine.move_to(datetime(2027, 3, 1, 20, tzinfo=UTC), tick=False)
        plan = deliver_plan(user, data_mb=10_000, validity_days=30, price_cents=2000)
        fakes.send_events(plan.build_attach())
        for day, used_mb in enumerate(cumulative_mb, start=2):
            time_machine.move_to(datetime(2027, 3, day, 20, tzinfo=UTC), tick=False)
            fakes.send_events(plan.build_usage(used_mb))
        return plan

    return send


def get_plan_resource(client, user, plan, resource, **parameters):
    path = f"/v1/plan-instances/{plan.id}/{resource}"
    return client.get(path, params=parameters, headers=user.headers)


def add_ended_plans(fakes, deliver_plan, user, count):
    plans = [deliver_plan(user) for _ in range(count)]
    fakes.send_events(*(plan.build_usage(1000) for plan in plans))
    return plans


def test_plan_instance_describes_its_destination(client, deliver_plan, user):
    plan = deliver_plan(user, "tr")

    instance = get_plan_instance(client, user, plan)

    assert instance["destination"]["isoCodes"] == instance["countryCodes"] == ["TR"]
    assert instance["installBeforeTravel"] is True


def test_own_esim_is_listed_before_a_companions(client, user, companion_plan, queued_plan):
    esims = list_esims(client, user)

    assert [esim["companion"] and esim["companion"]["name"] for esim in esims] == [None, "Mia"]


def test_list_holds_current_plans_and_three_ended_ones(client, fakes, deliver_plan, user):
    add_ended_plans(fakes, deliver_plan, user, 5)
    deliver_plan(user)
    fakes.send_events(deliver_plan(user, "kr").build_attach("KR"))

    esim = get_only_esim(client, user)

    states = [plan["state"] for plan in esim["planInstances"]]
    assert states == ["active", "queued", "depleted", "depleted", "depleted"]
    assert esim["hasMorePastPlans"] is True


def test_past_plans_are_paged_newest_first(client, fakes, deliver_plan, user, queued_plan):
    plans = add_ended_plans(fakes, deliver_plan, user, 3)
    path = f"/v1/esims/{queued_plan.esim_id}/past-plans"

    first = read_json(client.get(path, params={"limit": 2}, headers=user.headers))
    second = read_json(
        client.get(path, params={"cursor": first["nextCursor"]}, headers=user.headers)
    )

    ids = [item["id"] for item in first["items"] + second["items"]]
    assert ids == [plan.id for plan in reversed(plans)]


def test_expiry_is_evaluated_on_read(client, advance_clock, user, active_plan):
    advance_clock(days=7)

    esim = get_only_esim(client, user)

    assert (esim["status"], esim["planInstances"][0]["state"]) == ("expired", "expired")


def test_forecast_is_null_without_enough_history(client, fakes, advance_clock, user, active_plan):
    advance_clock(hours=2)
    fakes.send_events(active_plan.build_usage(300))

    assert get_plan_instance(client, user, active_plan)["forecast"] is None


def test_forecast_uses_the_rate_of_the_last_three_days(client, send_daily_usage, user):
    plan = send_daily_usage(6500, 7000, 7500, 8000)

    assert get_plan_instance(client, user, plan)["forecast"] == {
        "dailyRateMB": 500,
        "runsOutAt": "2027-03-09T20:00:00Z",
    }


def test_daily_usage_is_by_the_phones_time_zone(client, send_daily_usage, user):
    plan = send_daily_usage(100, 350)

    response = get_plan_resource(
        client, user, plan, "daily-usage", timeZone="Asia/Tokyo", dayCount=3
    )

    assert response.json()["items"] == [
        {"date": "2027-03-02", "usedMB": 0},
        {"date": "2027-03-03", "usedMB": 100},
        {"date": "2027-03-04", "usedMB": 250},
    ]


def test_daily_usage_splits_frequent_readings_at_local_midnight(
    client, fakes, send_daily_usage, time_machine, user
):
    plan = send_daily_usage()
    time_machine.move_to(datetime(2027, 3, 3, 20, tzinfo=UTC), tick=False)
    # Midnight in Kolkata is at 18:30 UTC.
    for day, minute, used_mb in [(2, 0, 10), (2, 29, 30), (2, 30, 70), (3, 29, 150), (3, 31, 310)]:
        time = datetime(2027, 3, day, 18, minute, tzinfo=UTC)
        fakes.send_events(plan.build_usage(used_mb, time))

    response = get_plan_resource(
        client, user, plan, "daily-usage", timeZone="Asia/Kolkata", dayCount=2
    )

    assert response.json()["items"] == [
        {"date": "2027-03-03", "usedMB": 120},
        {"date": "2027-03-04", "usedMB": 160},
    ]


def test_daily_usage_has_a_day_of_23_hours_when_daylight_saving_starts(
    client, fakes, send_daily_usage, time_machine, user
):
    plan = send_daily_usage()
    time_machine.move_to(datetime(2027, 3, 15, 12, tzinfo=UTC), tick=False)
    # Havana skips midnight on 14 March. That day lasts from 05:00 UTC to 04:00 UTC.
    for day, hour, used_mb in [(14, 4, 10), (14, 5, 30), (15, 3, 70), (15, 4, 150)]:
        fakes.send_events(plan.build_usage(used_mb, datetime(2027, 3, day, hour, 30, tzinfo=UTC)))

    response = get_plan_resource(
        client, user, plan, "daily-usage", timeZone="America/Havana", dayCount=3
    )

    assert [day["usedMB"] for day in response.json()["items"]] == [10, 60, 80]


def test_daily_usage_of_an_ended_plan_ends_on_its_last_day(
    client, send_daily_usage, advance_clock, user
):
    plan = send_daily_usage(1000, 3000, 10_000)
    advance_clock(days=20)

    response = get_plan_resource(client, user, plan, "daily-usage", dayCount=2)

    assert response.json()["items"] == [
        {"date": "2027-03-03", "usedMB": 2000},
        {"date": "2027-03-04", "usedMB": 7000},
    ]


def test_started_plan_without_readings_has_days_without_usage(client, send_daily_usage, user):
    response = get_plan_resource(client, user, send_daily_usage(), "daily-usage", dayCount=1)

    assert response.json()["items"] == [{"date": "2027-03-01", "usedMB": 0}]


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "", "Asia", "../UTC", "UTC\0"])
def test_unknown_time_zone_is_refused(client, user, active_plan, time_zone):
    response = get_plan_resource(client, user, active_plan, "daily-usage", timeZone=time_zone)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("cumulative_mb", "expected"),
    [
        ((400, 800), (2000, 3000)),
        ((1000, 2000), (20_000, 20_000)),
        ((4000, 8000), (110_000, 20_000)),
        ((), (None, 10_000)),
    ],
)
def test_suggested_top_up_covers_the_days_left_at_the_recent_rate(
    context, client, send_daily_usage, user, cumulative_mb, expected
):
    for data_mb, price_cents in [(1000, 400), (3000, 800), (20_000, 2800)]:
        add_plan(context, data_mb=data_mb, price_cents=price_cents)
    plan = send_daily_usage(*cumulative_mb)

    options = get_plan_resource(client, user, plan, "top-up-options").json()

    [suggested] = [item for item in options["plans"] if item["id"] == options["suggestedPlanId"]]
    assert (options["neededMB"], suggested["dataMB"]) == expected


def test_acceptance_7_plan_without_top_up_offers_new_plans_instead(client, deliver_plan, user):
    plan = deliver_plan(user, top_up_allowed=False)

    options = get_plan_resource(client, user, plan, "top-up-options").json()

    assert get_plan_instance(client, user, plan)["topUpAllowed"] is False
    assert options["topUpAllowed"] is False
    assert [item["destinationId"] for item in options["plans"]] == ["jp"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/v1/esims/{plan.esim_id}/past-plans"),
        ("POST", "/v1/esims/{plan.esim_id}/installation"),
        ("POST", "/v1/esims/{plan.esim_id}/replacements"),
        ("GET", "/v1/plan-instances/{plan.id}/daily-usage"),
        ("GET", "/v1/plan-instances/{plan.id}/top-up-options"),
    ],
)
def test_another_users_esim_is_not_found(context, client, active_plan, method, path):
    response = client.request(
        method,
        path.format(plan=active_plan),
        json={"iccid": active_plan.iccid},
        headers=create_signed_in_user(context).headers,
    )

    assert response.status_code == 404
