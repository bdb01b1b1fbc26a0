import pytest

from dev.sample_catalog import build_sample_catalog

PACKAGES = {package.id: package for package in build_sample_catalog()}


def get_countries(package_id):
    return {network.country for network in PACKAGES[package_id].networks}


def list_destination_ids(destination_type):
    destinations = {package.destination for package in PACKAGES.values()}
    return {destination.id for destination in destinations if destination.type == destination_type}


def test_catalog_has_over_190_countries():
    assert len(list_destination_ids("country")) > 190


def test_catalog_has_the_regions():
    assert list_destination_ids("regional") == {
        "africa",
        "asia",
        "balkans",
        "caribbean",
        "europe",
        "latin-america",
        "middle-east",
        "north-america",
        "oceania",
    }


def test_japan_10_gb_costs_20_euros():
    assert PACKAGES["jp-10gb-30d"].price_cents == 2000


def test_europe_covers_greece_and_not_turkey():
    assert get_countries("europe-5gb-30d") & {"GR", "TR"} == {"GR"}


@pytest.mark.parametrize(("package_id", "expected"), [("jp-1gb-7d", True), ("jp-20gb-30d", False)])
def test_top_up_depends_on_the_package(package_id, expected):
    assert PACKAGES[package_id].top_up_allowed is expected
