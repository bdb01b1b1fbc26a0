from datetime import UTC, datetime

import pytest
from sqlalchemy import update
from structlog.testing import capture_logs

from landfall.catalog.models import Plan
from landfall.catalog.names import translate_destination_name
from landfall.catalog.sync import store_packages
from tests.helpers.catalog import build_package


@pytest.fixture(autouse=True)
def store_catalog(context, time_machine):
    time_machine.move_to(datetime(2027, 1, 1, tzinfo=UTC), tick=False)
    packages = [
        build_package("jp", data_mb=10_000, price_cents=2000, tech="4G"),
        build_package("jp", data_mb=1000, validity_days=7, price_cents=400, tech="5G"),
        build_package("middle-east", country_codes=["TR", "JO"]),
    ]
    with context.database.begin() as session:
        store_packages(session, packages)


def update_plans(context, condition, **values):
    with context.database.begin() as session:
        session.execute(update(Plan).where(condition).values(**values))


def list_destinations(client):
    return {item["id"]: item for item in client.get("/v1/destinations").json()["items"]}


def list_plans(client):
    return client.get("/v1/destinations/jp/plans").json()["items"]


def test_destination_summarizes_its_plans(client):
    assert list_destinations(client)["jp"] == {
        "id": "jp",
        "type": "country",
        "name": "Japan",
        "isoCodes": ["JP"],
        "lowestPriceCents": 400,
        "planCount": 2,
        "bestTechnology": "5G",
        "featuredRank": 3,
        "installBeforeTravel": False,
    }


def test_destination_that_covers_turkey_needs_installing_before_travel(client):
    assert list_destinations(client)["middle-east"]["installBeforeTravel"] is True


def test_plan_has_its_terms(client):
    assert list_plans(client)[0] == {
        "id": "jp-1000mb-7d-400c-1",
        "destinationId": "jp",
        "dataMB": 1000,
        "validityDays": 7,
        "networks": [{"country": "JP", "operator": "Example Mobile", "tech": "5G"}],
        "countryCodes": ["JP"],
        "priceCents": 400,
        "topUpAllowed": True,
        "active": True,
    }


def test_inactive_plan_is_not_listed(client, context):
    update_plans(context, Plan.data_mb == 1000, active=False)

    assert [plan["dataMB"] for plan in list_plans(client)] == [10_000]


def test_inactive_plan_does_not_set_the_lowest_price(client, context):
    update_plans(context, Plan.data_mb == 1000, active=False)

    assert list_destinations(client)["jp"]["lowestPriceCents"] == 2000


def test_destination_without_active_plans_is_not_listed(client, context):
    update_plans(context, Plan.destination_id == "jp", active=False)

    assert list(list_destinations(client)) == ["middle-east"]


@pytest.mark.parametrize("destination_id", ["atlantis", "Not a slug"])
def test_unknown_destination_is_not_found(client, destination_id):
    assert client.get(f"/v1/destinations/{destination_id}/plans").status_code == 404


def test_failed_load_is_not_cached(client, context):
    client.get("/v1/destinations/de/plans")
    with context.database.begin() as session:
        store_packages(session, [build_package("de")])

    assert client.get("/v1/destinations/de/plans").status_code == 200


def test_matching_etag_gets_no_body_even_after_a_reload(client, time_machine):
    etag = client.get("/v1/destinations").headers["ETag"]
    time_machine.shift(60)

    response = client.get("/v1/destinations", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_catalog_no_longer_matches_the_etag(client, context, time_machine):
    etag = client.get("/v1/destinations").headers["ETag"]
    update_plans(context, Plan.data_mb == 1000, price_cents=450)
    time_machine.shift(5)

    assert client.get("/v1/destinations", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(("age_seconds", "expected_cents"), [(4, 400), (5, 450)])
def test_response_is_cached_for_five_seconds(
    client, context, time_machine, age_seconds, expected_cents
):
    list_plans(client)
    update_plans(context, Plan.data_mb == 1000, price_cents=450)
    time_machine.shift(age_seconds)

    assert list_plans(client)[0]["priceCents"] == expected_cents


def test_cached_response_is_logged_under_its_route(client):
    list_plans(client)

    with capture_logs() as events:
        list_plans(client)

    assert [event["route"] for event in events] == ["list_plans"]


@pytest.mark.settings(requests_per_address_per_minute=1)
def test_cached_response_counts_toward_the_rate_limit(client):
    list_destinations(client)

    assert client.get("/v1/destinations").status_code == 429


def test_cached_response_does_not_answer_another_method(client):
    list_destinations(client)

    assert client.post("/v1/destinations").status_code == 405


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, br", "gzip"), ("gzip;q=0.5", "gzip"), ("gzip;q=0, br", None), ("identity", None)],
)
def test_body_is_compressed_when_accepted(client, accept_encoding, expected_encoding):
    response = client.get("/v1/destinations", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert len(response.json()["items"]) == 2


@pytest.mark.parametrize(
    ("destination_id", "name", "locale", "expected_name"),
    [
        ("tr", "Turkey", "en", "Turkey"),
        ("tr", "Turkey", "de", "Türkei"),
        ("andes", "Andes", "de", "Andes"),
    ],
)
def test_destination_name_is_translated(destination_id, name, locale, expected_name):
    assert translate_destination_name(destination_id, name, locale) == expected_name
