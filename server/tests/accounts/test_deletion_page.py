import re
from datetime import timedelta

import pytest

from tests.helpers.admin import read_page_text
from tests.helpers.auth import PHONE, get_other_code, read_latest_code, sign_in
from tests.helpers.orders import get_order
from tests.helpers.users import create_signed_in_user


def submit_step(client, step, **fields):
    return client.post(f"/delete-account/{step}", data=fields)


def open_review(client, fakes, phone):
    submit_step(client, "code", phone=phone)
    return submit_step(client, "review", phone=phone, code=read_latest_code(fakes, phone))


def read_token(response):
    return re.search(r'name="token" value="(\S+)"', response.text)[1]


@pytest.fixture
def token(client, fakes, user):
    return read_token(open_review(client, fakes, user.phone))


def test_page_asks_for_the_number(client):
    assert "Mobile number, with country code" in read_page_text(client.get("/delete-account"))


def test_landline_keeps_the_input_and_says_why(client):
    response = submit_step(client, "code", phone="+49 30 123456")

    assert 'value="+49 30 123456"' in response.text
    assert "This is a landline" in response.text


def test_wrong_code_shows_no_account_data(client, fakes, user, queued_plan):
    submit_step(client, "code", phone=user.phone)
    wrong_code = get_other_code(read_latest_code(fakes, user.phone))

    response = submit_step(client, "review", phone=user.phone, code=wrong_code)

    assert response.status_code == 400
    assert 'name="token"' not in response.text


def test_number_without_an_account_is_told_after_verification(client, fakes):
    assert "nothing to delete" in read_page_text(open_review(client, fakes, PHONE))


def test_review_shows_what_would_be_lost(client, fakes, user, queued_plan):
    assert "1 GB left Request refund" in read_page_text(open_review(client, fakes, user.phone))


def test_confirmation_deletes_the_account(client, user, token):
    response = submit_step(client, "confirm", token=token)

    assert "Your account is deleted" in read_page_text(response)
    assert client.get("/v1/me", headers=user.headers).status_code == 401


def test_refund_can_be_requested_from_the_review(client, user, queued_plan, token):
    response = submit_step(client, "refund", token=token, order_id=queued_plan.order["id"])

    assert get_order(client, user, queued_plan.order)["status"] == "refundRequested"
    assert "A payment or refund is still in progress" in read_page_text(response)


def test_refund_of_another_users_order_is_a_404(client, context, deliver_plan, token):
    order = deliver_plan(create_signed_in_user(context)).order

    assert submit_step(client, "refund", token=token, order_id=order["id"]).status_code == 404


def test_token_expires_after_15_minutes(client, token, clock):
    clock.shift(timedelta(minutes=15))

    assert submit_step(client, "confirm", token=token).status_code == 400


def test_session_token_cannot_confirm(client, user):
    assert submit_step(client, "confirm", token=user.token).status_code == 400


def test_token_cannot_delete_a_later_sign_up(client, fakes, user, token):
    submit_step(client, "confirm", token=token)
    sign_in(client, fakes, user.phone)

    assert submit_step(client, "confirm", token=token).status_code == 400


def test_order_of_an_earlier_account_cannot_be_refunded(client, fakes, user, queued_plan):
    client.delete("/v1/me", headers=user.headers)
    sign_in(client, fakes, user.phone)
    token = read_token(open_review(client, fakes, user.phone))

    response = submit_step(client, "refund", token=token, order_id=queued_plan.order["id"])

    assert response.status_code == 404
