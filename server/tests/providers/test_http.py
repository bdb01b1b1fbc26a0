from datetime import UTC, datetime

import httpx
import pytest

from landfall.providers.errors import ProviderRejectedError, ProviderUnavailableError
from landfall.providers.supplier import HttpEsimSupplier


def issue_esim(handle_request):
    client = httpx.Client(
        base_url="http://supplier.test", transport=httpx.MockTransport(handle_request)
    )
    return HttpEsimSupplier(client).issue_esim(idempotency_key="key")


@pytest.mark.parametrize("status", [302, 401, 403, 408, 429, 500, 503])
def test_status_that_does_not_judge_the_request_is_temporary(status):
    with pytest.raises(ProviderUnavailableError, match=f"issue_esim returned HTTP {status}"):
        issue_esim(lambda request: httpx.Response(status))


@pytest.mark.parametrize(
    ("body", "expected_code"), [('{"code": "sold_out"}', "sold_out"), ("<html>", "http_422")]
)
def test_rejection_carries_the_provider_code(body, expected_code):
    with pytest.raises(ProviderRejectedError) as raised:
        issue_esim(lambda request: httpx.Response(422, text=body))

    assert raised.value.code == expected_code


def test_network_timeout_is_temporary():
    def time_out(request):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(ProviderUnavailableError, match="ReadTimeout"):
        issue_esim(time_out)


@pytest.mark.parametrize(
    ("retry_after", "expected_seconds"),
    [
        ("7", 7),
        ("Fri, 01 Jan 2027 00:01:30 GMT", 90),
        ("Thu, 31 Dec 2026 00:00:00 GMT", 0),
        ("soon", None),
        ("-1", None),
    ],
)
def test_rate_limit_reports_retry_after(retry_after, expected_seconds, time_machine):
    time_machine.move_to(datetime(2027, 1, 1, tzinfo=UTC), tick=False)

    with pytest.raises(ProviderUnavailableError) as raised:
        issue_esim(lambda request: httpx.Response(429, headers={"Retry-After": retry_after}))

    assert raised.value.retry_after_seconds == expected_seconds


def test_malformed_response_is_temporary_and_is_not_quoted():
    with pytest.raises(ProviderUnavailableError) as raised:
        issue_esim(lambda request: httpx.Response(200, json={"activationString": "LPA:1$SECRET"}))

    assert "SECRET" not in f"{raised.value} {raised.value.__cause__}"
