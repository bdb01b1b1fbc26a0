from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from landfall.dependencies import identify_client


@pytest.mark.parametrize("body", [b" " * 64_001, iter([b" " * 64_001])], ids=["sized", "chunked"])
def test_oversized_body_is_a_413(client, body):
    response = client.post("/v1/auth/codes", content=body)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("url", ["/v1/destinations/%00/plans", "/v1/config?search=%00"])
def test_nul_character_in_url_is_refused(client, url):
    assert client.get(url).status_code == 422


@pytest.mark.settings(requests_per_address_per_minute=1)
class TestRequestRate:
    @pytest.fixture(autouse=True)
    def use_up_limit(self, client, clock):
        client.get("/v1/config").raise_for_status()

    def test_further_request_says_how_long_to_wait(self, client):
        response = client.get("/v1/config")

        assert (response.status_code, response.json()["retryAfterSeconds"]) == (429, 60)

    def test_limit_resets_after_a_minute(self, client, clock):
        clock.shift(timedelta(minutes=1))

        assert client.get("/v1/config").status_code == 200

    def test_other_address_is_served(self, client):
        other_client = TestClient(client.app, client=("203.0.113.7", 1))

        assert other_client.get("/v1/config").status_code == 200

    def test_health_check_is_exempt(self, client):
        assert client.get("/health/live").status_code == 200


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_is_identified_by_address_or_ipv6_network(host, expected_address):
    assert identify_client({"client": (host, 1)}) == expected_address
