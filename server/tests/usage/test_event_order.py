import json
import random
from datetime import timedelta
from functools import partial

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from landfall.models import now_utc
from tests.helpers.esims import (
    get_plan_instance,
    list_notification_titles,
    list_push_titles,
    register_push_token,
    run_in_parallel,
)
from tests.helpers.users import create_signed_in_user

USAGE_MB = (100, 790, 800, 940, 950, 1000)
EXPECTED_TITLES = [
    "Your eSIM is ready",
    "Japan plan started",
    "80% of Japan used",
    "95% of Japan used",
    "Japan data used up",
]

event_indexes = st.integers(0, len(USAGE_MB))


@st.composite
def draw_batches(draw):
    """Draw batches of event indexes that hold every event at least once."""
    repeats = draw(st.lists(event_indexes, max_size=6))
    indexes = draw(st.permutations([*range(len(USAGE_MB) + 1), *repeats]))
    batch_size = draw(st.integers(1, len(indexes)))
    return [indexes[start : start + batch_size] for start in range(0, len(indexes), batch_size)]


def build_trip_events(plan):
    start = now_utc()
    usage_events = [
        plan.build_usage(used_mb, start + timedelta(hours=index))
        for index, used_mb in enumerate(USAGE_MB, start=1)
    ]
    return [plan.build_attach(occurred_at=start), *usage_events]


@seed(20270110)
# Each example has its own user, so the examples can share the fixtures.
@settings(
    max_examples=25,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(batches=draw_batches(), has_new_ids=st.booleans())
def test_shuffled_and_repeated_events_give_the_same_usage_and_alerts(
    context, client, fakes, deliver_plan, batches, has_new_ids
):
    user = create_signed_in_user(context)
    plan = deliver_plan(user)
    events = build_trip_events(plan)

    for batch_index, batch in enumerate(batches):
        suffix = f"-{batch_index}" if has_new_ids else ""
        fakes.send_events(
            *(events[index] | {"eventId": events[index]["eventId"] + suffix} for index in batch)
        )

    instance = get_plan_instance(client, user, plan)
    assert (instance["state"], instance["usedMB"]) == ("depleted", 1000)
    assert instance["startedAt"] == events[0]["occurredAt"].replace("+00:00", "Z")
    assert list_notification_titles(client, user) == EXPECTED_TITLES


def test_concurrent_batches_give_the_same_usage_and_one_push_per_alert(
    context, client, fakes, run_jobs, advance_clock, deliver_plan
):
    users = [create_signed_in_user(context) for _ in range(3)]
    for user in users:
        register_push_token(client, user, user.phone)
    plans = [deliver_plan(user) for user in users]
    events = [event for plan in plans for event in build_trip_events(plan)] * 3
    random.Random(1).shuffle(events)

    def send_batch(batch):
        result = fakes.send_events(*batch)
        run_jobs()
        return json.loads(result.body)["appliedCount"]

    applied_counts = run_in_parallel(*(partial(send_batch, events[index::8]) for index in range(8)))
    advance_clock(minutes=1)
    run_jobs()

    assert sum(applied_counts) == 21
    for user, plan in zip(users, plans, strict=True):
        assert get_plan_instance(client, user, plan)["usedMB"] == 1000
        assert list_push_titles(fakes, user.phone) == EXPECTED_TITLES
