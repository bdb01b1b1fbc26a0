from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from landfall.auth.models import SignInCode
from landfall.auth.tasks import prune_sign_in_records
from landfall.encryption import load_jwt_key
from landfall.rate_limits import RateLimitCounter
from landfall.users.models import UserSession
from tests.helpers.auth import build_headers, request_code, sign_in
from tests.helpers.users import create_signed_in_user


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer nonsense", "Basic a2V5"])
def test_malformed_authorization_is_a_401(client, header):
    response = client.get("/v1/me", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session")


def test_token_signed_with_another_key_is_a_401(client, user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, load_jwt_key("another-secret-of-at-least-32-bytes"), "HS256")

    assert client.get("/v1/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_session_ends_180_days_after_its_last_use(client, user, clock):
    clock.shift(timedelta(days=180))

    assert client.get("/v1/me", headers=user.headers).status_code == 401


def test_use_extends_the_session(client, user, clock):
    clock.shift(timedelta(days=179))
    client.get("/v1/me", headers=user.headers)
    clock.shift(timedelta(days=179))

    assert client.get("/v1/me", headers=user.headers).status_code == 200


@pytest.mark.parametrize(
    "path", ["/v1/me", "/v1/alert-settings", "/v1/referrals/summary", "/v1/esims"]
)
def test_sign_out_revokes_the_token_at_once(client, user, path):
    client.delete("/v1/auth/sessions/current", headers=user.headers)

    assert client.get(path, headers=user.headers).status_code == 401


def test_sign_out_keeps_the_sessions_of_other_phones(client, fakes, user):
    other_session = sign_in(client, fakes, user.phone)

    client.delete("/v1/auth/sessions/current", headers=user.headers)

    assert client.get("/v1/me", headers=build_headers(other_session)).status_code == 200


def test_language_choice_is_saved(client, user):
    client.patch("/v1/me", json={"locale": "ar"}, headers=user.headers)

    assert client.get("/v1/me", headers=user.headers).json()["locale"] == "ar"


def test_unsupported_language_is_refused(client, user):
    response = client.patch("/v1/me", json={"locale": "xx"}, headers=user.headers)

    assert (response.status_code, response.json()["field"]) == (422, "locale")


def test_user_with_a_paid_order_qualifies_for_no_offer(client, context):
    user = create_signed_in_user(context, first_order_used=True)

    body = client.get("/v1/me", headers=user.headers).json()

    assert (body["qualifiesForFirstOrderDiscount"], body["canApplyReferralCode"]) == (False, False)


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=9), [1, 5, 1]),
        (timedelta(days=2), [0, 0, 1]),
        (timedelta(days=181), [0, 0, 0]),
    ],
)
def test_pruning_deletes_only_expired_records(client, context, user, clock, age, expected_counts):
    request_code(client)
    clock.shift(age)

    prune_sign_in_records(context)

    with context.database.connect() as connection:
        counts = [
            connection.scalar(select(func.count()).select_from(model))
            for model in (SignInCode, RateLimitCounter, UserSession)
        ]
    assert counts == expected_counts
