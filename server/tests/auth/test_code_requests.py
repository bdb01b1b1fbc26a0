from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from landfall.auth.models import SignInCode
from tests.helpers.auth import PHONE, read_latest_code, request_code


def test_response_gives_normalized_phone_and_resend_delay(client):
    response = request_code(client, "0049 151 23456789")

    assert response.json() == {
        "phone": "+4915123456789",
        "resendAfterSeconds": 30,
        "expiresAfterSeconds": 600,
    }


def test_acceptance_10_landline_gets_a_plain_message(client, fakes):
    response = request_code(client, "+4930123456")

    assert response.status_code == 400
    assert response.json() == {
        "code": "phone_cannot_receive_sms",
        "message": "This is a landline, so it can't receive the code. Please use a mobile number.",
    }
    assert fakes.list_sms("+4930123456") == []


def test_invalid_number_is_refused(client):
    response = request_code(client, "+447700900123")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_phone")


def test_number_rejected_by_gateway_cannot_receive_sms(client, fakes):
    fakes.add_fault("sms", "refuse")

    response = request_code(client, "+12015550123")

    assert (response.status_code, response.json()["code"]) == (400, "phone_cannot_receive_sms")


def test_gateway_outage_is_reported(client, fakes):
    fakes.add_fault("sms", "fail")

    response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


def test_retry_after_gateway_outage_does_not_wait(client, fakes):
    fakes.add_fault("sms", "fail", call_count=1)
    request_code(client)

    assert request_code(client).status_code == 200


def test_code_is_not_stored_in_plain_text(client, context, fakes):
    request_code(client)

    with context.database.connect() as connection:
        code_hash = connection.scalar(select(SignInCode.code_hash))
    assert code_hash.startswith("$pbkdf2-sha256$")
    assert read_latest_code(fakes) not in code_hash


def test_second_request_within_30_seconds_says_how_long_to_wait(client, fakes, clock):
    request_code(client)
    clock.shift(timedelta(seconds=12))

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "18")
    assert response.json() == {
        "code": "rate_limited",
        "message": "We've just sent you a code. Try again in 18 seconds.",
        "retryAfterSeconds": 18,
    }
    assert len(fakes.list_sms(PHONE)) == 1


def test_concurrent_requests_send_one_sms(client, fakes):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: request_code(client), range(6)))

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429, 429, 429]
    assert len(fakes.list_sms(PHONE)) == 1


def request_codes(client, clock, count):
    for _ in range(count):
        request_code(client).raise_for_status()
        clock.shift(timedelta(seconds=30))


def test_eleventh_code_of_a_day_is_refused_however_the_number_is_typed(client, clock):
    request_codes(client, clock, 10)

    response = request_code(client, "0049 (0) 151-23456789")

    assert response.json()["message"] == "Too many tries. Try again in 24 hours."


def test_daily_limit_resets_after_a_day(client, clock):
    request_codes(client, clock, 10)
    clock.shift(timedelta(days=1))

    assert request_code(client).status_code == 200


@pytest.mark.settings(sign_in_codes_per_address_per_hour=2)
def test_codes_are_limited_per_address(client):
    phones = ["+4915123456781", "+447400123456", "+12015550123"]

    assert [request_code(client, phone).status_code for phone in phones] == [200, 200, 429]


@pytest.mark.settings(sign_in_codes_per_calling_code_per_day=1)
def test_codes_are_limited_per_calling_code(client):
    phones = ["+4915123456781", "+4915123456782", "+447400123456"]

    assert [request_code(client, phone).status_code for phone in phones] == [200, 429, 200]


@pytest.mark.parametrize("mode", ["fail", "rateLimit", "timeoutAfterSuccess"])
@pytest.mark.settings(sign_in_codes_per_calling_code_per_day=10)
def test_failed_sends_do_not_use_up_the_daily_limits(client, fakes, clock, mode):
    fakes.add_fault("sms", mode, call_count=10)
    for _ in range(10):
        request_code(client)
    clock.shift(timedelta(minutes=15))

    assert request_code(client).status_code == 200


def test_sends_that_time_out_are_limited_for_15_minutes(client, fakes, clock):
    fakes.add_fault("sms", "timeoutAfterSuccess")
    for _ in range(10):
        request_code(client)

    response = request_code(client)

    assert response.json()["message"] == "Too many tries. Try again in 15 minutes."


def test_failed_send_does_not_release_earlier_sends(client, fakes, clock):
    request_codes(client, clock, 9)
    clock.shift(timedelta(hours=1))
    fakes.add_fault("sms", "fail", call_count=2)
    request_code(client)
    request_code(client)
    request_codes(client, clock, 1)

    assert request_code(client).status_code == 429


@pytest.mark.settings(sign_in_codes_per_calling_code_per_day=1)
def test_sends_that_time_out_are_limited_to_twice_the_calling_code_cap(client, fakes, clock):
    fakes.add_fault("sms", "timeoutAfterSuccess")

    for _ in range(5):
        request_code(client)
        clock.shift(timedelta(hours=1))

    assert len(fakes.list_sms(PHONE)) == 2
