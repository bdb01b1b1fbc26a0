from uuid import UUID

import pytest
from sqlalchemy import select

from landfall.companions.models import Companion
from landfall.delivery.revocation import revoke_order_plan
from tests.helpers.esims import (
    COMPANION_PHONE,
    get_claim_token,
    get_only_esim,
    list_companions,
    list_esims,
    list_notification_titles,
    post_claim,
    run_in_parallel,
)
from tests.helpers.orders import add_plan, buy_plan, get_error, read_json, refund_order
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def recipient(context):
    return create_signed_in_user(context, COMPANION_PHONE)


@pytest.fixture
def token(client, user, companion_plan):
    return get_claim_token(client, user)


def list_pending_claims(client, user):
    return read_json(client.get("/v1/pending-claims", headers=user.headers))["items"]


def accept_claim(client, user, claim_id):
    return client.post(f"/v1/pending-claims/{claim_id}/acceptance", headers=user.headers)


def reissue_link(client, user, plan):
    path = f"/v1/companions/{plan.order['assigneeId']}/claim-link"
    return client.post(path, headers=user.headers)


def test_acceptance_12_claimed_esim_appears_in_the_companions_list(
    client, recipient, token, companion_plan
):
    response = post_claim(client, recipient, token)

    esim = get_only_esim(client, recipient)
    assert response.json() == {"esimId": companion_plan.esim_id, "isEsimReady": True}
    assert (esim["id"], esim["companion"]) == (companion_plan.esim_id, None)
    assert esim["planInstances"][0]["boughtByMe"] is False


def test_buyer_sees_the_claim_and_no_longer_the_esim(client, user, recipient, token):
    post_claim(client, recipient, token)

    [companion] = list_companions(client, user)
    assert (companion["claimStatus"], companion["claimUrl"]) == ("claimed", None)
    assert list_esims(client, user) == []


def test_buyer_does_not_see_what_the_companion_buys_later(
    client, deliver_plan, user, recipient, token
):
    post_claim(client, recipient, token)

    deliver_plan(recipient, "kr")

    [companion] = list_companions(client, user)
    assert [plan["destination"]["id"] for plan in companion["plans"]] == ["jp"]


def test_alerts_go_to_the_companion_after_the_claim(
    client, fakes, user, recipient, token, companion_plan
):
    post_claim(client, recipient, token)

    fakes.send_events(companion_plan.build_attach())

    assert list_notification_titles(client, recipient) == ["Japan plan started"]
    assert list_notification_titles(client, user)[-1] == "Mia claimed their eSIM"


def test_later_plan_reaches_the_claimed_esim(
    client, fakes, context, run_jobs, user, recipient, token, companion_plan
):
    post_claim(client, recipient, token)

    assignee_id = companion_plan.order["assigneeId"]
    buy_plan(client, fakes, run_jobs, user, add_plan(context, "kr"), assigneeId=assignee_id)

    assert len(get_only_esim(client, recipient)["planInstances"]) == 2


def test_repeated_claims_succeed_and_notify_the_buyer_once(client, user, recipient, token):
    responses = run_in_parallel(*[lambda: post_claim(client, recipient, token)] * 3)

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert list_notification_titles(client, user).count("Mia claimed their eSIM") == 1


def test_claim_from_another_number_is_refused(context, client, token):
    response = post_claim(client, create_signed_in_user(context), token)

    assert get_error(response) == (403, "claim_wrong_number")


def test_claim_of_a_claimed_esim_is_refused(context, client, recipient, token):
    post_claim(client, recipient, token)

    response = post_claim(client, create_signed_in_user(context), token)

    assert get_error(response) == (409, "claim_already_claimed")


def test_claim_of_a_refunded_plan_is_refused(
    context, client, run_jobs, user, recipient, token, companion_plan
):
    refund_order(context, client, run_jobs, user, companion_plan.order)

    assert get_error(post_claim(client, recipient, token)) == (410, "claim_refunded")


def test_claim_with_an_unknown_token_is_refused(client, recipient):
    assert get_error(post_claim(client, recipient, "unknown")) == (404, "claim_not_found")


@pytest.mark.parametrize("template", ["{}.", "{})", "\u2066{}\u2069"])
def test_token_with_pasted_punctuation_claims(client, recipient, token, template):
    assert post_claim(client, recipient, template.format(token)).status_code == 200


def test_link_expires_after_30_days(client, advance_clock, user, recipient, token):
    advance_clock(days=30)

    assert get_error(post_claim(client, recipient, token)) == (410, "claim_expired")
    assert list_companions(client, user)[0]["claimStatus"] == "expired"


def test_reissued_link_claims_the_plan_of_an_expired_one(
    client, advance_clock, user, recipient, companion_plan
):
    advance_clock(days=45)
    reissue_link(client, user, companion_plan)

    post_claim(client, recipient, get_claim_token(client, user))

    assert get_only_esim(client, recipient)["planInstances"][0]["state"] == "queued"


def test_reissue_invalidates_the_old_link(client, user, recipient, token, companion_plan):
    reissue_link(client, user, companion_plan)

    assert get_error(post_claim(client, recipient, token)) == (404, "claim_not_found")


def test_claimed_link_cannot_be_reissued(client, user, recipient, token, companion_plan):
    post_claim(client, recipient, token)

    assert get_error(reissue_link(client, user, companion_plan)) == (409, "nothing_to_claim")


def test_token_is_not_stored_in_plain_text(context, token):
    with context.database.connect() as connection:
        row = connection.execute(select(Companion.__table__)).one()

    assert token not in str(tuple(row))


def test_number_is_offered_its_claim_without_the_link(client, user, recipient, companion_plan):
    [pending_claim] = list_pending_claims(client, recipient)

    accept_claim(client, recipient, pending_claim["id"])

    assert pending_claim["buyerPhoneLastDigits"] == user.phone[-4:]
    assert get_only_esim(client, recipient)["id"] == companion_plan.esim_id
    assert list_pending_claims(client, recipient) == []


def test_expired_claim_is_not_offered(client, advance_clock, recipient, companion_plan):
    advance_clock(days=30)

    assert list_pending_claims(client, recipient) == []


def test_pending_claim_of_another_number_is_not_found(context, client, companion_plan):
    other_user = create_signed_in_user(context)

    response = accept_claim(client, other_user, companion_plan.order["assigneeId"])

    assert response.status_code == 404


def test_claim_racing_a_refund_is_refused_or_told_of_it(
    context, client, recipient, token, companion_plan
):
    response, _ = run_in_parallel(
        lambda: post_claim(client, recipient, token),
        lambda: revoke_order_plan(context, UUID(companion_plan.order["id"])),
    )

    outcome = response.status_code, list_notification_titles(client, recipient)
    assert outcome in [(410, []), (200, ["Japan plan removed"])]
