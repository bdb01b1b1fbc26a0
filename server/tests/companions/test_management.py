import pytest

from landfall.companions.service import change_companion_phone
from tests.helpers.esims import (
    COMPANION_PHONE,
    add_companion,
    get_claim_token,
    get_only_esim,
    list_companions,
    list_esims,
    list_notification_titles,
    post_claim,
    post_companion,
    post_installation,
)
from tests.helpers.orders import add_plan, get_error, refund_order, start_order
from tests.helpers.users import create_signed_in_user

OTHER_PHONE = "+447400654321"


def edit_companion(client, user, **fields):
    [companion] = list_companions(client, user)
    body = {"name": companion["name"], "phone": companion["phone"], **fields}
    return client.put(f"/v1/companions/{companion['id']}", json=body, headers=user.headers)


def delete_companion(client, user):
    [companion] = list_companions(client, user)
    return client.delete(f"/v1/companions/{companion['id']}", headers=user.headers)


def test_name_and_number_are_normalized(client, user):
    companion = add_companion(client, user, name="  Zoe\u0308 \n ليلى ", phone="0044 7400-123456")

    assert (companion["name"], companion["phone"]) == ("Zoë ليلى", "+447400123456")


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("\N{RIGHT-TO-LEFT OVERRIDE}Mia", "Mia"),
        ("\N{ZERO WIDTH SPACE} Mia \N{POP DIRECTIONAL FORMATTING}", "Mia"),
        ("علی\N{ZERO WIDTH NON-JOINER}رضا", "علی\N{ZERO WIDTH NON-JOINER}رضا"),
    ],
)
def test_name_keeps_only_the_format_characters_of_its_spelling(client, user, text, expected_name):
    assert add_companion(client, user, name=text)["name"] == expected_name


def test_companion_without_a_plan_has_no_link(client, user):
    companion = add_companion(client, user)

    assert (companion["claimStatus"], companion["claimUrl"]) == ("noPlan", None)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"name": " "}, "invalid_companion_name"),
        ({"name": "\u200b"}, "invalid_companion_name"),
        ({"name": "\u0301"}, "invalid_companion_name"),
        ({"name": "a" * 61}, "invalid_companion_name"),
        ({"phone": "12"}, "invalid_phone"),
        ({"phone": "+4930123456"}, "phone_cannot_receive_sms"),
    ],
)
def test_invalid_companion_is_refused(client, user, fields, expected_code):
    assert post_companion(client, user, **fields).json()["code"] == expected_code


def test_own_number_is_refused(client, user):
    assert post_companion(client, user, phone=user.phone).json()["code"] == "companion_phone_is_own"


def test_number_cannot_be_added_twice(client, user):
    add_companion(client, user)

    assert get_error(post_companion(client, user)) == (409, "companion_already_exists")


def test_twenty_first_companion_is_refused(client, user):
    for index in range(20):
        add_companion(client, user, phone=f"+4474001000{index:02}")

    assert get_error(post_companion(client, user)) == (409, "companion_limit_reached")


def test_assigned_plan_waits_for_its_claim(client, user, companion_plan):
    [companion] = list_companions(client, user)

    assert (companion["claimStatus"], companion["esimId"]) == ("waiting", companion_plan.esim_id)
    assert companion["claimUrl"].startswith("https://landfall.example/claim/")
    assert [plan["orderId"] for plan in companion["plans"]] == [companion_plan.order["id"]]


def test_buyer_is_told_that_the_companions_esim_is_ready(client, user, companion_plan):
    assert list_notification_titles(client, user) == ["The eSIM for Mia is ready"]


def test_new_name_shows_on_the_esim_and_keeps_the_link(client, user, companion_plan):
    token = get_claim_token(client, user)

    edit_companion(client, user, name="Mia Rose")

    assert get_only_esim(client, user)["companion"]["name"] == "Mia Rose"
    assert get_claim_token(client, user) == token


def test_new_number_invalidates_the_link(context, client, user, companion_plan):
    token = get_claim_token(client, user)

    edit_companion(client, user, phone=OTHER_PHONE)

    response = post_claim(client, create_signed_in_user(context, OTHER_PHONE), token)
    assert get_error(response) == (404, "claim_not_found")


def test_number_is_locked_once_the_esim_is_installed(client, user, companion_plan):
    post_installation(client, user, companion_plan)

    response = edit_companion(client, user, phone=OTHER_PHONE)

    assert get_error(response) == (409, "companion_phone_locked")


def test_number_is_locked_once_the_esim_is_claimed(context, client, user, companion_plan):
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, recipient, get_claim_token(client, user))

    response = edit_companion(client, user, phone=OTHER_PHONE)

    assert get_error(response) == (409, "companion_phone_locked")


def test_support_can_change_a_locked_number(context, client, user, companion_plan):
    post_installation(client, user, companion_plan)

    with context.database.begin() as session:
        companion_id = companion_plan.order["assigneeId"]
        change_companion_phone(session, context.settings, companion_id, OTHER_PHONE)

    assert list_companions(client, user)[0]["phone"] == OTHER_PHONE


def test_companion_with_an_unclaimed_plan_cannot_be_deleted(client, user, companion_plan):
    assert get_error(delete_companion(client, user)) == (409, "companion_has_unclaimed_plan")


def test_companion_whose_plan_was_refunded_is_deleted_with_their_esim(
    context, client, run_jobs, user, companion_plan
):
    refund_order(context, client, run_jobs, user, companion_plan.order)

    delete_companion(client, user)

    assert (list_companions(client, user), list_esims(client, user)) == ([], [])


def test_deleting_a_companion_leaves_them_their_claimed_esim(context, client, user, companion_plan):
    recipient = create_signed_in_user(context, COMPANION_PHONE)
    post_claim(client, recipient, get_claim_token(client, user))

    assert delete_companion(client, user).status_code == 204
    assert get_only_esim(client, recipient)["id"] == companion_plan.esim_id


def test_payment_restores_a_companion_deleted_while_it_was_open(context, client, fakes, user):
    order = start_order(
        client, user, add_plan(context), assigneeId=add_companion(client, user)["id"]
    )
    delete_companion(client, user)

    fakes.resolve_payment(order["paymentRef"])

    assert list_companions(client, user)[0]["claimStatus"] == "waiting"


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/claim-link")]
)
def test_another_users_companion_is_not_found(context, client, user, method, suffix):
    companion = add_companion(client, user)

    response = client.request(
        method,
        f"/v1/companions/{companion['id']}{suffix}",
        json={"name": "Sam", "phone": OTHER_PHONE},
        headers=create_signed_in_user(context).headers,
    )

    assert response.status_code == 404


def test_plan_after_support_corrects_a_claimed_number_goes_to_the_new_number(
    context, client, deliver_plan, user, companion_plan
):
    companion_id = companion_plan.order["assigneeId"]
    post_claim(
        client, create_signed_in_user(context, COMPANION_PHONE), get_claim_token(client, user)
    )
    with context.database.begin() as session:
        change_companion_phone(session, context.settings, companion_id, OTHER_PHONE)

    plan = deliver_plan(user, "tr", order_fields={"assigneeId": companion_id})

    assert plan.esim_id != companion_plan.esim_id
    assert list_companions(client, user)[0]["claimStatus"] == "waiting"
