from datetime import timedelta

import pytest

from landfall.models import now_utc
from tests.helpers.esims import (
    COMPANION_PHONE,
    add_companion,
    get_claim_token,
    post_claim,
)
from tests.helpers.orders import refund_order
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def plan(client, deliver_plan, user):
    order_fields = {"assigneeId": add_companion(client, user, name="Mia <3")["id"]}
    return deliver_plan(user, order_fields=order_fields)


@pytest.fixture
def token(client, user, plan):
    return get_claim_token(client, user)


def test_waiting_claim_shows_the_plan(client, token):
    html = client.get(f"/claim/{token}").text

    for text in ("For Mia &lt;3", "Japan", "1 GB", "7 days from first connection"):
        assert text in html


def test_token_goes_to_the_app_link_only(client, token):
    html = client.get(f"/claim/{token}").text

    assert f'href="landfall://claim/{token}"' in html
    assert html.count(token) == 1


def test_page_holds_no_activation_details_or_phone_numbers(client, user, plan, token):
    html = client.get(f"/claim/{token}").text

    for secret in ("smdp", plan.iccid, user.phone[1:], COMPANION_PHONE[1:]):
        assert secret not in html


def test_expired_claim_is_explained(client, token, time_machine):
    time_machine.move_to(now_utc() + timedelta(days=31))

    assert "This link has expired" in client.get(f"/claim/{token}").text


def test_completed_claim_is_explained(context, client, token):
    post_claim(client, create_signed_in_user(context, phone=COMPANION_PHONE), token)

    assert "This eSIM has been claimed" in client.get(f"/claim/{token}").text


def test_refunded_claim_is_explained(context, client, run_jobs, user, plan, token):
    refund_order(context, client, run_jobs, user, plan.order)

    assert "This plan was refunded" in client.get(f"/claim/{token}").text


@pytest.mark.parametrize("unknown_token", ["unknown", "%C3%A9"])
def test_unknown_token_is_explained(client, unknown_token):
    response = client.get(f"/claim/{unknown_token}")

    assert response.status_code == 404
    assert "Ask the sender to share it again." in response.text
