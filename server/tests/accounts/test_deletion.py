import pytest
from sqlalchemy import func, select, text

from landfall.companions.schemas import CompanionRequest
from landfall.companions.service import create_companion
from landfall.errors import InvalidSessionError
from landfall.esims.models import Esim
from landfall.metadata import metadata
from landfall.orders.models import Order
from tests.helpers.auth import build_headers, sign_in
from tests.helpers.esims import (
    COMPANION_PHONE,
    get_claim_token,
    get_only_esim,
    post_claim,
    register_push_token,
)
from tests.helpers.orders import (
    add_plan,
    post_refund_request,
    start_order,
)
from tests.helpers.users import create_signed_in_user, delete_account


def dump_database(context):
    with context.database.connect() as connection:
        rows = [connection.execute(text(f"TABLE {name}")).all() for name in metadata.tables]
    return str(rows)


def list_enabled_iccids(fakes):
    return [iccid for iccid, profile in fakes.records.profiles.items() if profile.enabled]


def test_deletion_waits_for_an_open_payment(client, context, user):
    start_order(client, user, add_plan(context))

    response = delete_account(client, user)

    assert (response.status_code, response.json()["code"]) == (409, "account_has_open_orders")


def test_deletion_waits_for_a_requested_refund(client, user, queued_plan):
    post_refund_request(client, user, queued_plan.order)

    assert delete_account(client, user).status_code == 409


def test_deletion_revokes_every_session(client, fakes, user):
    other_session = sign_in(client, fakes, user.phone)

    delete_account(client, user)

    assert client.get("/v1/me", headers=build_headers(other_session)).status_code == 401


def test_deletion_leaves_no_personal_data_in_any_table(
    client, context, run_jobs, user, active_plan, companion_plan
):
    register_push_token(client, user, token="my-push-token")

    delete_account(client, user)
    run_jobs()

    dump = dump_database(context)
    personal_values = [user.phone, COMPANION_PHONE, "'Mia'", "my-push-token"]
    assert [value for value in personal_values if value in dump] == []


def test_request_that_overlaps_the_deletion_stores_no_companion(client, context, user):
    request = CompanionRequest(name="Mia", phone=COMPANION_PHONE)
    delete_account(client, user)

    with pytest.raises(InvalidSessionError), context.database.begin() as session:
        create_companion(session, context.settings, user.id, request)


def test_deletion_erases_the_activation_details(client, context, run_jobs, user, queued_plan):
    delete_account(client, user)
    run_jobs()

    with context.database.connect() as connection:
        assert connection.scalars(select(Esim.encrypted_activation)).all() == [None]


def test_deletion_revokes_only_the_users_own_profile(
    client, fakes, run_jobs, user, queued_plan, companion_plan
):
    delete_account(client, user)
    run_jobs()

    assert list_enabled_iccids(fakes) == [companion_plan.iccid]


def test_deletion_keeps_the_financial_records(client, context, user, deliver_plan):
    deliver_plan(user, price_cents=2000)

    delete_account(client, user)

    with context.database.connect() as connection:
        assert connection.scalar(select(func.sum(Order.total_cents))) == 1800


def test_companion_can_claim_after_the_buyer_is_deleted(client, context, user, companion_plan):
    token = get_claim_token(client, user)
    delete_account(client, user)
    companion = create_signed_in_user(context, COMPANION_PHONE)

    post_claim(client, companion, token)

    assert get_only_esim(client, companion)["iccid"] == companion_plan.iccid
