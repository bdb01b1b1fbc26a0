import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from pydantic import SecretStr

from landfall.auth.accounts import get_or_create_user
from tests.helpers.auth import (
    PHONE,
    get_other_code,
    read_latest_code,
    request_code,
    sign_in,
    submit_code,
)
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def code(client, fakes, clock):
    request_code(client)
    return read_latest_code(fakes)


def test_first_sign_in_creates_a_user(client, code):
    body = submit_code(client, code).json()

    assert body["referralResult"] is None
    assert (
        body["user"].items()
        >= {
            "phone": "+4915123456789",
            "locale": "en",
            "creditCents": 0,
            "firstOrderUsed": False,
            "homeCountry": "DE",
            "qualifiesForFirstOrderDiscount": True,
            "canApplyReferralCode": True,
        }.items()
    )


def test_new_user_gets_the_language_of_the_request(client, code):
    client.headers["Accept-Language"] = "fr-CH, en;q=0.8"

    assert submit_code(client, code).json()["user"]["locale"] == "fr"


def test_differently_typed_number_opens_the_same_account(client, context, code):
    user = create_signed_in_user(context, phone=PHONE)

    response = submit_code(client, code, "0049 (0)151 234-567-89")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_keeps_its_leading_zero(client, fakes, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)
    request_code(client)

    assert submit_code(client, "012345").status_code == 200


@pytest.mark.parametrize("digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "０１２３４５６７８９"])
def test_code_is_accepted_in_other_digits(client, code, digits):
    typed_code = code.translate(str.maketrans("0123456789", digits))

    assert submit_code(client, f" {typed_code[:3]} {typed_code[3:]}").status_code == 200


@pytest.mark.parametrize("text", ["", "12345", "1234567", "12345a"])
def test_code_must_have_six_digits(client, text):
    assert submit_code(client, text).json()["code"] == "malformed_code"


def test_wrong_code_is_a_400(client, code):
    response = submit_code(client, get_other_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "wrong_code")


def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        submit_code(client, get_other_code(code))

    assert submit_code(client, code).status_code == 200


def test_right_code_is_refused_after_five_wrong_ones(client, code):
    for _ in range(5):
        submit_code(client, get_other_code(code))

    assert submit_code(client, code).json()["code"] == "too_many_attempts"


def test_concurrent_attempts_are_all_counted(client, code):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(submit_code, [client] * 12, [get_other_code(code)] * 12))

    assert [response.json()["code"] for response in responses].count("wrong_code") == 4


def test_code_works_once(client, code):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(submit_code, [client] * 3, [code] * 3))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_code_expires_after_ten_minutes(client, code, clock):
    clock.shift(timedelta(minutes=10))

    assert submit_code(client, code).json()["code"] == "code_expired"


def test_resend_invalidates_the_old_code(client, code, clock, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(get_other_code(code)))
    clock.shift(timedelta(seconds=30))
    request_code(client)

    assert submit_code(client, code).json()["code"] == "wrong_code"


def test_code_of_another_number_is_refused(client, code):
    assert submit_code(client, code, "+447400123456").status_code == 400


def test_referral_code_is_applied(client, fakes, user):
    body = sign_in(client, fakes, referralCode=user.referral_code.lower())

    assert (body["referralResult"], body["user"]["canApplyReferralCode"]) == ("applied", False)


def test_unknown_referral_code_does_not_block_sign_in(client, fakes):
    assert sign_in(client, fakes, referralCode="no such code")["referralResult"] == "unknown"


@pytest.mark.parametrize("text", ["x" * 2000, "a\0b", "a\ud83d"], ids=["long", "nul", "surrogate"])
def test_malformed_referral_code_does_not_block_sign_in(client, code, text):
    body = json.dumps({"phone": PHONE, "code": code, "referralCode": text})

    response = client.post(
        "/v1/auth/sessions", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.json()["referralResult"] == "unknown"


def test_code_whose_send_timed_out_works(client, fakes):
    fakes.add_fault("sms", "timeoutAfterSuccess")
    request_code(client)

    assert submit_code(client, read_latest_code(fakes)).status_code == 200


@pytest.mark.settings(sign_in_codes_per_phone_per_day=1)
def test_failed_sends_give_no_extra_attempts(client, fakes, clock):
    fakes.add_fault("sms", "timeoutAfterSuccess")
    request_code(client)
    for _ in range(5):
        submit_code(client, get_other_code(read_latest_code(fakes)))
    clock.shift(timedelta(minutes=15))
    request_code(client)

    assert submit_code(client, read_latest_code(fakes)).status_code == 429


def test_changed_lookup_secret_is_named(context, user):
    settings = context.settings.model_copy(update={"lookup_secret": SecretStr("another")})

    with pytest.raises(RuntimeError, match="LOOKUP_SECRET"), context.database.begin() as session:
        get_or_create_user(session, settings, user.phone, "en")
