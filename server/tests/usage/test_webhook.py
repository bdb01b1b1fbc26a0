import json
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fakes.network import build_event
from landfall.models import now_utc
from landfall.providers.signatures import sign_webhook
from landfall.usage.models import RejectedEvent
from tests.helpers.esims import get_only_esim, get_plan_instance
from tests.helpers.orders import get_error
from tests.helpers.users import create_signed_in_user


def post_webhook(client, settings, body, secret=None):
    headers = sign_webhook(body, secret or settings.supplier_webhook_secret.get_secret_value())
    return client.post("/webhooks/supplier", content=body, headers=headers)


def encode_batch(*events):
    return json.dumps({"events": events}).encode()


def list_rejection_reasons(context):
    with context.database.begin() as session:
        return session.scalars(select(RejectedEvent.reason)).all()


def test_acceptance_5_attach_starts_the_validity(client, fakes, user, queued_plan):
    fakes.send_events(queued_plan.build_attach())

    esim = get_only_esim(client, user)

    [plan] = esim["planInstances"]
    assert (esim["status"], esim["lastAttachCountry"]) == ("active", "JP")
    assert (plan["state"], plan["daysLeft"]) == ("active", 7)


def test_start_is_the_time_of_the_event(client, fakes, time_machine, deliver_plan, user):
    time_machine.move_to("2027-03-01T00:00:00Z")
    plan = deliver_plan(user)
    time_machine.move_to("2027-03-03T00:00:00Z")

    fakes.send_events(plan.build_attach() | {"occurredAt": "2027-03-02T18:00:00+09:00"})

    instance = get_plan_instance(client, user, plan)
    assert instance["startedAt"] == "2027-03-02T09:00:00Z"
    assert instance["expiresAt"] == "2027-03-09T09:00:00Z"


def test_installed_event_matches_however_the_iccid_is_written(client, fakes, user, queued_plan):
    fakes.send_events(build_event("installed", f"{queued_plan.iccid[:4]} {queued_plan.iccid[4:]}F"))

    assert get_only_esim(client, user)["status"] == "installed"


def test_top_up_becomes_active_after_the_first_plan_is_depleted(
    client, fakes, deliver_plan, user, active_plan
):
    deliver_plan(user, order_fields={"topUpPlanInstanceId": active_plan.id})

    fakes.send_events(active_plan.build_usage(1000))
    fakes.send_events(active_plan.build_attach())

    plans = get_only_esim(client, user)["planInstances"]
    assert [(plan["isTopUp"], plan["state"]) for plan in plans] == [
        (True, "active"),
        (False, "depleted"),
    ]


def test_late_attach_during_an_ended_plan_starts_nothing(
    client, fakes, deliver_plan, user, active_plan
):
    top_up = deliver_plan(user)
    late_attach = active_plan.build_attach()
    fakes.send_events(active_plan.build_usage(1000))

    fakes.send_events(late_attach)

    assert get_plan_instance(client, user, top_up)["state"] == "queued"


def test_usage_measured_after_the_depletion_is_recorded(client, fakes, user, active_plan):
    fakes.send_events(active_plan.build_usage(1000))

    fakes.send_events(active_plan.build_usage(1020))

    instance = get_plan_instance(client, user, active_plan)
    assert (instance["usedMB"], instance["remainingMB"]) == (1020, 0)


def test_repeated_event_id_is_skipped(client, settings, active_plan):
    body = encode_batch(active_plan.build_usage(10))
    post_webhook(client, settings, body)

    response = post_webhook(client, settings, body)

    assert response.json() == {"appliedCount": 0, "repeatedCount": 1, "rejectedCount": 0}


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"type": "teleported"}, "malformed"),
        ({"usedMB": -1}, "malformed"),
        ({"eventId": "nul\0"}, "malformed"),
        ({"occurredAt": "2027-01-01T00:00:00"}, "malformed"),
        ({"occurredAt": "9999-12-31T23:59:59-12:00"}, "implausibleTime"),
        ({"iccid": "8930000000000000000"}, "unknownIccid"),
        ({"planInstanceId": "not-a-uuid"}, "unknownPlan"),
    ],
)
def test_bad_event_is_recorded_and_does_not_reject_its_batch(
    context, client, settings, user, active_plan, fields, expected_reason
):
    body = encode_batch(active_plan.build_usage(900) | fields, active_plan.build_usage(10))

    post_webhook(client, settings, body)

    assert get_plan_instance(client, user, active_plan)["usedMB"] == 10
    assert list_rejection_reasons(context) == [expected_reason]


def test_usage_cannot_name_a_plan_of_another_esim(context, fakes, deliver_plan, active_plan):
    other_plan = deliver_plan(create_signed_in_user(context))

    fakes.send_events(
        other_plan.build_attach(), active_plan.build_usage(10) | {"planInstanceId": other_plan.id}
    )

    assert list_rejection_reasons(context) == ["unknownPlan"]


def test_full_batch_is_accepted(client, settings, user, active_plan):
    events = [
        active_plan.build_usage(index, now_utc() + timedelta(seconds=index)) for index in range(500)
    ]

    post_webhook(client, settings, encode_batch(*events))

    assert get_plan_instance(client, user, active_plan)["usedMB"] == 499


def test_empty_batch_is_accepted(client, settings):
    assert post_webhook(client, settings, encode_batch()).status_code == 200


def test_oversized_batch_is_refused(client, settings):
    response = post_webhook(client, settings, encode_batch(*[{}] * 501))

    assert get_error(response) == (413, "batch_too_large")


@pytest.mark.parametrize("body", [b"", b"not json", b"[]", b'{"events": 1}'])
def test_malformed_body_is_refused(client, settings, body):
    assert get_error(post_webhook(client, settings, body)) == (422, "invalid_request")


def test_bad_signature_is_refused_and_changes_nothing(client, settings, user, queued_plan):
    response = post_webhook(client, settings, encode_batch(queued_plan.build_attach()), "other")

    assert response.json()["code"] == "invalid_signature"
    assert get_plan_instance(client, user, queued_plan)["state"] == "queued"
