from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from landfall.delivery import provisioning
from landfall.delivery.back_office import list_stalled_deliveries, retry_delivery
from landfall.esims.models import Esim
from landfall.esims.service import find_esim_by_iccid
from landfall.jobs.runner import claim_due_job
from tests.helpers.esims import (
    get_only_esim,
    list_esims,
    list_notification_titles,
    post_installation,
    register_push_token,
    run_in_parallel,
)
from tests.helpers.orders import add_plan, get_order, pay_for_plan, run_jobs_after
from tests.helpers.users import create_signed_in_user

ACTIVATION_STRING = "LPA:1$smdp.example.com$ABC-123$$1"


@pytest.fixture
def paid_order(context, client, fakes, user):
    return pay_for_plan(client, fakes, user, add_plan(context))


def count_supplier_records(fakes):
    return len(fakes.records.profiles), len(fakes.records.packages_by_key)


def list_stalled_order_ids(context):
    with context.database.begin() as session:
        return [str(delivery.order_id) for delivery in list_stalled_deliveries(session)]


def test_paid_order_delivers_an_esim_with_its_activation_details(client, fakes, deliver_plan, user):
    fakes.preset_next_profile(
        activation_string=ACTIVATION_STRING, confirmation_code="4711", apn="travel.data"
    )

    deliver_plan(user)

    expected = {
        "status": "ready",
        "smdpAddress": "smdp.example.com",
        "activationCode": "ABC-123",
        "smdpOid": None,
        "confirmationCodeRequired": True,
        "confirmationCode": "4711",
        "apn": "travel.data",
    }
    assert get_only_esim(client, user).items() >= expected.items()


def test_acceptance_3_second_plan_is_queued_on_the_installed_esim(
    client, deliver_plan, user, queued_plan
):
    post_installation(client, user, queued_plan)

    second_plan = deliver_plan(user, "kr")

    esim = get_only_esim(client, user)
    assert (esim["id"], esim["status"]) == (second_plan.esim_id, "installed")
    assert [plan["state"] for plan in esim["planInstances"]] == ["queued", "queued"]
    assert list_notification_titles(client, user)[-1] == "South Korea plan added"


def test_esim_is_not_listed_before_its_package_is_added(client, fakes, run_jobs, user, paid_order):
    fakes.add_fault("supplier", "fail", operation="add_package")

    run_jobs()

    assert list_esims(client, user) == []


@pytest.mark.parametrize(
    ("mode", "operation"),
    [
        ("pending", "issue_esim"),
        ("fail", "issue_esim"),
        ("rateLimit", "issue_esim"),
        ("timeoutAfterSuccess", "issue_esim"),
        ("fail", "add_package"),
        ("refuse", "add_package"),
        ("timeoutAfterSuccess", "add_package"),
    ],
)
def test_supplier_fault_ends_in_one_esim_and_one_package(
    client, fakes, run_jobs, time_machine, user, paid_order, mode, operation
):
    fakes.add_fault("supplier", mode, operation=operation, call_count=1)
    run_jobs()
    assert get_order(client, user, paid_order)["esimId"] is None

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=1))

    assert len(get_only_esim(client, user)["planInstances"]) == 1
    assert count_supplier_records(fakes) == (1, 1)


def test_job_of_a_worker_killed_after_the_supplier_call_is_completed_by_another(
    context, client, fakes, run_jobs, time_machine, monkeypatch, user, paid_order
):
    def kill_worker(*arguments):
        raise SystemExit

    claim_due_job(context)
    with monkeypatch.context() as patch:
        patch.setattr(provisioning, "announce_delivery", kill_worker)
        with pytest.raises(SystemExit):
            provisioning.deliver_order(context, UUID(paid_order["id"]))

    run_jobs_after(run_jobs, time_machine, timedelta(minutes=2))

    assert list_notification_titles(client, user) == ["Your eSIM is ready"]
    assert count_supplier_records(fakes) == (1, 1)


def test_concurrent_repeats_of_the_job_deliver_once(context, client, fakes, user, paid_order):
    run_in_parallel(*[lambda: provisioning.deliver_order(context, UUID(paid_order["id"]))] * 4)

    assert list_notification_titles(client, user) == ["Your eSIM is ready"]
    assert count_supplier_records(fakes) == (1, 1)


def test_two_quick_orders_share_one_esim(context, client, fakes, run_jobs, user, paid_order):
    pay_for_plan(client, fakes, user, add_plan(context, "kr"))

    run_in_parallel(run_jobs, run_jobs)

    assert len(get_only_esim(client, user)["planInstances"]) == 2
    assert count_supplier_records(fakes) == (1, 2)


def test_ready_esim_is_pushed_with_references_and_without_secrets(
    client, fakes, deliver_plan, user
):
    register_push_token(client, user)

    plan = deliver_plan(user)

    [push] = fakes.list_pushes()
    assert (push.title, push.android_channel_id) == ("Your eSIM is ready", "delivery")
    assert push.data == {
        "notificationId": push.collapse_id,
        "kind": "esimReady",
        "esimId": plan.esim_id,
        "planInstanceId": plan.id,
        "orderId": plan.order["id"],
    }


def test_activation_details_are_stored_encrypted(context, fakes, deliver_plan, user):
    fakes.preset_next_profile(activation_string=ACTIVATION_STRING)

    deliver_plan(user)

    with context.database.connect() as connection:
        row = connection.execute(select(Esim.__table__)).one()
    assert b"ABC-123" not in row.encrypted_activation
    assert "ABC-123" not in str(tuple(row))


@pytest.mark.parametrize("iccid", ["893000000000034143", "8930 0000 0000 0341 43FF"])
def test_iccid_that_fails_luhn_or_is_padded_is_delivered(client, fakes, deliver_plan, user, iccid):
    fakes.preset_next_profile(iccid=iccid)

    deliver_plan(user)

    assert get_only_esim(client, user)["iccid"] == "893000000000034143"


def test_esim_is_found_however_its_iccid_is_written(context, fakes, deliver_plan, user):
    fakes.preset_next_profile(iccid="8930 0000 0000 0341 43")
    plan = deliver_plan(user)

    with context.database.begin() as session:
        assert str(find_esim_by_iccid(session, "893000000000034143f").id) == plan.esim_id


def test_matching_id_with_a_newline_leaves_the_order_preparing(
    context, client, fakes, run_jobs, user, paid_order
):
    fakes.add_fault("supplier", "invalidActivation")

    run_jobs()

    order = get_order(client, user, paid_order)
    assert (order["status"], order["esimId"]) == ("paid", None)
    assert list_esims(client, user) == []
    assert list_stalled_order_ids(context) == [paid_order["id"]]


def test_invalid_details_are_reported_to_support_without_their_values(
    fakes, run_jobs, capfd, caplog, paid_order
):
    fakes.preset_next_profile(activation_string="LPA:1$smdp.example.com$SECRET\n123")

    run_jobs()

    [mail] = fakes.records.mail
    assert mail.recipients == ["support@landfall.example"]
    assert paid_order["id"] in mail.subject
    assert "SECRET" not in mail.text + "".join(capfd.readouterr()) + caplog.text


def test_agent_retry_after_invalid_details_delivers_a_new_profile(
    context, client, fakes, run_jobs, user, paid_order
):
    fakes.preset_next_profile(activation_string="invalid")
    run_jobs()

    with context.database.begin() as session:
        retry_delivery(session, UUID(paid_order["id"]))
    run_jobs()

    assert get_only_esim(client, user)["status"] == "ready"


def test_iccid_of_another_esim_is_not_delivered(context, client, fakes, run_jobs, queued_plan):
    other_user = create_signed_in_user(context)
    fakes.preset_next_profile(iccid=queued_plan.iccid)
    pay_for_plan(client, fakes, other_user, add_plan(context))

    run_jobs()

    assert list_esims(client, other_user) == []


@pytest.mark.parametrize(("minutes", "expected_count"), [(4, 0), (5, 1)])
def test_delivery_is_stalled_after_five_minutes(
    context, advance_clock, paid_order, minutes, expected_count
):
    advance_clock(minutes=minutes)

    assert len(list_stalled_order_ids(context)) == expected_count
