"""Every operation that takes an id is called with another user's id."""

import re

import pytest

from tests.helpers.esims import (
    COMPANION_PHONE,
    add_companion,
    get_notification_page,
    register_push_token,
)
from tests.helpers.openapi import OPERATIONS, list_inputs
from tests.helpers.orders import add_plan
from tests.helpers.users import create_signed_in_user

CHECKOUT = {"planId": "{plan_id}", "useCredit": False}
CHECKOUT_IDS = {
    "assigneeId": "{companion_id}",
    "esimId": "{esim_id}",
    "topUpPlanInstanceId": "{plan_instance_id}",
}

# The request body for each operation and id. Placeholders are filled with the owner's ids.
NOT_FOUND_CASES = {
    ("updateCompanion", "companion_id"): {"name": "Ada", "phone": "+12015550123"},
    ("deleteCompanion", "companion_id"): None,
    ("reissueClaimLink", "companion_id"): None,
    ("acceptPendingClaim", "claim_id"): None,
    ("listPastPlans", "esim_id"): None,
    ("markEsimInstalled", "esim_id"): {"iccid": "{iccid}"},
    ("replaceEsimProfile", "esim_id"): {"iccid": "{iccid}"},
    ("getDailyUsage", "plan_instance_id"): None,
    ("getTopUpOptions", "plan_instance_id"): None,
    ("getOrder", "order_id"): None,
    ("cancelOrder", "order_id"): None,
    ("requestRefund", "order_id"): None,
    ("setLocalReminders", "planInstanceIds"): {
        "token": "owner-push-token",
        "planInstanceIds": ["{plan_instance_id}"],
    },
    **{("getQuote", name): {**CHECKOUT, name: value} for name, value in CHECKOUT_IDS.items()},
    **{
        ("createOrder", name): {**CHECKOUT, "expectedTotalCents": 1800, name: value}
        for name, value in CHECKOUT_IDS.items()
    },
}
EXEMPT_CASES = {
    ("listPlans", "destination_id"): "the catalog is public",
    ("getQuote", "planId"): "the catalog is public",
    ("createOrder", "planId"): "the catalog is public",
    ("createSupportRequest", "orderId"): "text for support, which is never looked up",
    ("markNotificationsRead", "ids"): "a bulk update that skips others' ids, tested below",
}


def fill_placeholders(value, ids):
    if isinstance(value, dict):
        return {key: fill_placeholders(item, ids) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, ids) for item in value]
    return value.format(**ids) if isinstance(value, str) else value


@pytest.fixture
def call_operation(client, context, user, deliver_plan):
    """Return a function that calls an operation, as any user, with the ids of `user`'s records."""
    plan = deliver_plan(user, top_up_allowed=True)
    companion_id = add_companion(client, user)["id"]
    deliver_plan(user, "tr", order_fields={"assigneeId": companion_id})
    register_push_token(client, user, "owner-push-token")
    ids = {
        "plan_id": add_plan(context, data_mb=5000, price_cents=2000),
        "companion_id": companion_id,
        "claim_id": companion_id,
        "esim_id": plan.esim_id,
        "iccid": plan.iccid,
        "order_id": plan.order["id"],
        "plan_instance_id": plan.id,
    }

    def call(caller, operation_id, body):
        method, path, _ = OPERATIONS[operation_id]
        return client.request(
            method,
            path.format(**ids),
            json=fill_placeholders(body, ids),
            headers={**caller.headers, "Idempotency-Key": "ownership-test"},
        )

    return call


def test_every_id_input_has_a_case():
    id_inputs = {
        (operation_id, name)
        for operation_id in OPERATIONS
        for location, name in list_inputs(operation_id)
        if location == "path" or re.search(r"(^id|Id)s?$", name)
    }

    assert id_inputs == NOT_FOUND_CASES.keys() | EXEMPT_CASES.keys()


@pytest.mark.parametrize(("operation_id", "id_name"), NOT_FOUND_CASES)
def test_id_is_a_404_only_for_another_user(context, user, call_operation, operation_id, id_name):
    body = NOT_FOUND_CASES[operation_id, id_name]
    owner = create_signed_in_user(context, COMPANION_PHONE) if id_name == "claim_id" else user

    other_user_response = call_operation(create_signed_in_user(context), operation_id, body)
    owner_response = call_operation(owner, operation_id, body)

    assert other_user_response.status_code == 404
    assert owner_response.is_success or owner_response.status_code == 409


def test_another_users_notification_stays_unread(client, context, fakes, user, active_plan):
    page = get_notification_page(client, user)
    body = {"ids": [item["id"] for item in page["items"]]}

    client.post("/v1/notifications/read", json=body, headers=create_signed_in_user(context).headers)

    assert get_notification_page(client, user)["unreadCount"] == page["unreadCount"] > 0
