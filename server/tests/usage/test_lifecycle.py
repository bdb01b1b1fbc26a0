from datetime import UTC, datetime, timedelta

import pytest

from landfall.providers.supplier_events import AttachEvent, DeletedEvent, InstalledEvent, UsageEvent
from landfall.usage.alerts import detect_alerts, has_next_plan
from landfall.usage.lifecycle import EsimSnapshot, PlanSnapshot, apply_events

ICCID = "8930000000000000001"


def get_time(hour):
    return datetime(2027, 3, 1, tzinfo=UTC) + timedelta(hours=hour)


def build_plan(plan_id, countries=("JP",), purchase_hour=0, **fields):
    return PlanSnapshot(
        id=plan_id,
        destination_id="-".join(countries),
        countries=list(countries),
        data_mb=1000,
        validity_days=7,
        purchased_at=get_time(purchase_hour),
        **fields,
    )


def build_esim(*plans, **fields):
    return EsimSnapshot(iccid=ICCID, plans={plan.id: plan for plan in plans}, **fields)


def build_event(event_class, hour, iccid=ICCID, **fields):
    return event_class(event_id=f"event-{hour}", iccid=iccid, occurred_at=get_time(hour), **fields)


def build_attach(hour, country="JP", **fields):
    return build_event(AttachEvent, hour, country=country, **fields)


def build_usage(hour, used_mb, plan_id="first", **fields):
    return build_event(UsageEvent, hour, plan_instance_id=plan_id, usedMB=used_mb, **fields)


def apply_separately(esim, *events):
    for event in events:
        esim = apply_events(esim, [event])
    return esim


def get_start_times(esim):
    return {plan.id: plan.started_at for plan in esim.plans.values() if plan.started_at}


def test_attach_starts_the_plan_with_the_fewest_countries_then_the_oldest():
    esim = build_esim(
        build_plan("regional", ["JP", "KR"]),
        build_plan("newer", purchase_hour=2),
        build_plan("older", purchase_hour=1),
    )

    assert get_start_times(apply_events(esim, [build_attach(5)])) == {"older": get_time(5)}


def test_attach_that_names_a_plan_starts_that_plan():
    esim = build_esim(build_plan("regional", ["JP", "KR"]), build_plan("country"))

    result = apply_events(esim, [build_attach(5, plan_instance_id="regional")])

    assert get_start_times(result) == {"regional": get_time(5)}


@pytest.mark.parametrize(
    ("plan", "event"),
    [
        (build_plan("first"), build_attach(5, "FR")),
        (build_plan("first", purchase_hour=6), build_attach(5)),
        (build_plan("first", refunded_at=get_time(1)), build_attach(5)),
        (build_plan("first", refunded_at=get_time(1)), build_usage(5, 10)),
        (build_plan("first"), build_usage(5, 0)),
        (build_plan("first"), build_event(InstalledEvent, 5)),
    ],
    ids=["uncovered", "before-purchase", "refunded", "refunded-usage", "zero-usage", "installed"],
)
def test_event_starts_nothing(plan, event):
    assert get_start_times(apply_events(build_esim(plan), [event])) == {}


@pytest.mark.parametrize("hours", [(5, 6), (6, 5), (5, 5)])
def test_two_attaches_start_one_plan_at_the_earlier_time(hours):
    esim = build_esim(build_plan("first"), build_plan("second", purchase_hour=1))

    result = apply_separately(esim, *(build_attach(hour) for hour in hours))

    assert get_start_times(result) == {"first": get_time(5)}


def test_attach_in_another_country_starts_its_plan_beside_the_active_one():
    esim = build_esim(build_plan("japan"), build_plan("korea", ["KR"]))

    result = apply_events(esim, [build_attach(5), build_attach(9, "KR")])

    assert get_start_times(result) == {"japan": get_time(5), "korea": get_time(9)}


def test_usage_starts_a_queued_plan():
    result = apply_events(build_esim(build_plan("first")), [build_usage(5, 10)])

    assert result.plans["first"].expires_at == get_time(173)


def test_usage_keeps_the_maximum():
    result = apply_separately(
        build_esim(build_plan("first")), build_usage(5, 700), build_usage(6, 300)
    )

    assert result.plans["first"].used_mb == 700


def test_late_attach_from_before_the_depletion_does_not_start_the_next_plan():
    esim = build_esim(build_plan("first", started_at=get_time(2)), build_plan("top-up"))

    result = apply_separately(esim, build_usage(9, 1000), build_attach(5))

    assert result.plans["top-up"].started_at is None


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_attach_after_the_depletion_starts_the_next_plan_in_either_arrival_order(order):
    esim = build_esim(build_plan("first", started_at=get_time(2)), build_plan("top-up"))
    events = [build_usage(9, 1000), build_attach(10)]

    result = apply_separately(esim, *(events[index] for index in order))

    assert result.plans["top-up"].started_at == get_time(10)


def test_attach_after_the_expiry_starts_the_next_plan():
    esim = build_esim(build_plan("first", started_at=get_time(2)), build_plan("second"))

    assert apply_events(esim, [build_attach(170)]).plans["second"].started_at == get_time(170)


def test_depleted_plan_does_not_become_active_again():
    esim = build_esim(build_plan("first"))

    result = apply_separately(esim, build_usage(5, 1000), build_usage(6, 10), build_attach(7))

    assert result.plans["first"].get_state(get_time(8)) == "depleted"


def test_queued_plan_never_expires():
    assert build_plan("first").get_state(get_time(100_000)) == "queued"


@pytest.mark.parametrize(
    ("events", "expected"),
    [
        ([build_event(InstalledEvent, 5)], get_time(5)),
        ([build_attach(5, "FR")], get_time(5)),
        ([build_usage(5, 1)], get_time(5)),
        ([build_event(InstalledEvent, 5), build_event(DeletedEvent, 6)], None),
        ([build_event(DeletedEvent, 6), build_event(InstalledEvent, 5)], None),
        ([build_attach(5), build_usage(7, 1), build_event(DeletedEvent, 6)], get_time(5)),
        ([build_event(InstalledEvent, 5, iccid="8930000000000000002")], None),
    ],
)
def test_installation_follows_the_latest_event_of_the_current_profile(events, expected):
    assert apply_separately(build_esim(build_plan("first")), *events).installed_at == expected


@pytest.mark.parametrize(
    ("previous_mb", "used_mb", "expected"),
    [
        (0, 799, []),
        (790, 800, [("usageThreshold", 80)]),
        (800, 949, []),
        (0, 1000, [("usageThreshold", 80), ("usageThreshold", 95), ("planDepleted", None)]),
    ],
)
def test_alerts_are_the_crossed_thresholds_in_ascending_order(previous_mb, used_mb, expected):
    before = build_esim(build_plan("first", started_at=get_time(1), used_mb=previous_mb))
    after = apply_events(before, [build_usage(5, used_mb)])

    alerts = detect_alerts(before, after, [95, 80], get_time(6))

    assert [(alert.kind, alert.threshold) for alert in alerts] == expected


def test_late_usage_of_an_expired_plan_causes_no_alert():
    before = build_esim(build_plan("first", started_at=get_time(1)))
    after = apply_events(before, [build_usage(168, 900)])

    assert list(detect_alerts(before, after, [80], get_time(170))) == []


@pytest.mark.parametrize(
    ("last_attach_country", "queued_countries", "expected"),
    [
        ("JP", ["JP", "KR"], True),
        ("JP", ["KR"], False),
        (None, ["JP"], True),
        (None, ["JP", "KR"], False),
    ],
)
def test_next_plan_covers_the_last_attach_or_else_the_same_destination(
    last_attach_country, queued_countries, expected
):
    plan = build_plan("first", started_at=get_time(1))
    esim = build_esim(
        plan, build_plan("next", queued_countries), last_attach_country=last_attach_country
    )

    assert has_next_plan(esim, plan, get_time(2)) is expected
