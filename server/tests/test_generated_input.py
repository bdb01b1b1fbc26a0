"""Sends input derived from the OpenAPI document to every operation. None may cause a 5xx."""

import json
from urllib.parse import quote, urlencode

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies

from tests.helpers.esims import list_companions, register_push_token
from tests.helpers.openapi import OPENAPI, OPERATIONS, list_inputs

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
OPERATION_IDS = [operation_id for operation_id in OPERATIONS if list_inputs(operation_id)]
EXTREME_SCALARS = [
    *("", "a\0b", "\ud800", "x" * 5000, "../..", "0001-01-01T00:00:00+23:59"),
    *("9999-12-31T23:59:59-23:59", -1, 2**31, 2**63, 10**400, float("inf"), float("nan"), None),
]
EXTREME_VALUES = [*EXTREME_SCALARS, *([value] for value in EXTREME_SCALARS), {}]

pytestmark = pytest.mark.settings(
    requests_per_address_per_minute=1_000_000,
    checkouts_per_user_per_hour=1_000_000,
    support_requests_per_address_per_hour=1_000_000,
)


@pytest.fixture
def valid_values(client, user, active_plan, companion_plan):
    """Values that pass validation and lookups, so that the others reach the code behind them."""
    client.headers.update({**user.headers, "Idempotency-Key": "key"})
    register_push_token(client, user, "push-token")
    companion_id = list_companions(client, user)[0]["id"]
    return {
        "claim_id": companion_id,
        "companion_id": companion_id,
        "destination_id": "jp",
        "esim_id": active_plan.esim_id,
        "order_id": active_plan.order["id"],
        "plan_instance_id": active_plan.id,
        "code": "123456",
        "expectedTotalCents": active_plan.order["subtotalCents"],
        "iccid": active_plan.iccid,
        "message": "Hello",
        "name": "Ada",
        "phone": "+12015550123",
        "planId": active_plan.order["planId"],
        "planInstanceIds": [],
        "platform": "ios",
        "pushEnabled": True,
        "replyAddress": "traveller@example.com",
        "thresholds": [80],
        "token": "push-token",
        "useCredit": False,
    }


def send_case(client, case):
    """Encode the case with requests, as Schemathesis does, and send it as the signed-in user."""
    arguments = case.as_transport_kwargs(base_url=str(client.base_url))
    content_type = arguments.pop("headers").get("Content-Type")
    request = requests.Request(
        **arguments, headers={"Content-Type": content_type} if content_type else {}
    ).prepare()
    return client.request(
        request.method, request.url, content=request.body, headers=dict(request.headers)
    )


def send_values(client, operation_id, values):
    method, path, operation = OPERATIONS[operation_id]
    inputs = {location: {} for location in ("path", "query", "header", "body")}
    for location, name in list_inputs(operation_id):
        if name in values:
            inputs[location][name] = values[name]
    path_values = {
        name: quote(str(value), "", errors="surrogatepass")
        for name, value in inputs["path"].items()
    }
    url = f"{path.format(**path_values)}?{urlencode(inputs['query'], errors='surrogatepass')}"
    headers = {name: ascii(value) for name, value in inputs["header"].items()}
    if "multipart/form-data" in operation.get("requestBody", {}).get("content", {}):
        headers["Content-Type"] = "application/x-www-form-urlencoded"
        content = urlencode(inputs["body"], errors="surrogatepass")
    else:
        headers["Content-Type"] = "application/json"
        content = json.dumps(inputs["body"])
    return client.request(method, url, content=content, headers=headers)


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_generated_input_causes_no_server_error(client, valid_values, operation_id):
    operation = SCHEMA.find_operation_by_id(operation_id)
    modes = schemathesis.GenerationMode
    cases = strategies.one_of([operation.as_strategy(generation_mode=mode) for mode in modes])

    @hypothesis.settings(
        max_examples=20,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def check_case(case):
        case.path_parameters = {name: valid_values[name] for name in case.path_parameters or {}}
        assert send_case(client, case).status_code < 500

    check_case()


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_extreme_value_of_one_input_causes_no_server_error(client, valid_values, operation_id):
    for _, name in list_inputs(operation_id):
        for value in EXTREME_VALUES:
            response = send_values(client, operation_id, {**valid_values, name: value})

            assert response.status_code < 500, (name, value)
