"""The fake supplier's catalog: real operator names with sample coverage and prices."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from babel import Locale

from landfall.providers.supplier import (
    CatalogPackage,
    DestinationType,
    Network,
    PackageDestination,
    Technology,
)

COUNTRIES_PATH = Path(__file__).parent / "data" / "countries.csv"

VALIDITY_DAYS_BY_SIZE_GB = {1: 7, 3: 15, 5: 30, 10: 30, 20: 30}

# One price per size, in the order above. A shorter row leaves out the largest sizes.
PRICES_CENTS_BY_TARIFF = {
    "low": (350, 600, 900, 1300, 2050),
    "standard": (400, 850, 1250, 2050, 3250),
    "japan": (400, 850, 1200, 2000, 3000),
    "high": (650, 1550, 2300, 3700),
    "premium": (850, 2250, 3450),
    "regional": (500, 1050, 1700, 2400, 3350),
    "regional-high": (800, 1950, 2900, 4600),
    "global": (900, 2200, 3150, 5100, 5900),
    "global-extended": (1400, 3300, 4800, 7900),
}
TARIFFS_WITHOUT_TOP_UP = {"premium", "global-extended"}
GLOBAL_TARIFFS = {"low", "standard", "japan"}

REGION_NAMES_AND_TARIFFS = {
    "europe": ("Europe", "regional"),
    "balkans": ("Balkans", "regional"),
    "asia": ("Asia", "regional"),
    "middle-east": ("Middle East", "regional-high"),
    "africa": ("Africa", "global-extended"),
    "north-america": ("North America", "regional"),
    "latin-america": ("Latin America", "regional-high"),
    "caribbean": ("Caribbean", "regional-high"),
    "oceania": ("Oceania", "regional-high"),
}
# The overrides are what travellers search for, in place of CLDR's formal names.
COUNTRY_NAMES: dict[str, str] = {
    **Locale("en").territories,
    "TR": "Turkey",
    "HK": "Hong Kong",
    "MO": "Macao",
}


@dataclass(frozen=True)
class Country:
    code: str
    tariff: str
    region_ids: list[str]
    networks: list[Network]


@cache
def build_sample_catalog() -> tuple[CatalogPackage, ...]:
    countries = read_countries()
    packages: list[CatalogPackage] = []
    for country in countries:
        destination = PackageDestination(
            id=country.code.lower(), type=DestinationType.COUNTRY, name=COUNTRY_NAMES[country.code]
        )
        packages += build_packages(destination, country.tariff, [country])
    for region_id, (name, tariff) in REGION_NAMES_AND_TARIFFS.items():
        destination = PackageDestination(id=region_id, type=DestinationType.REGIONAL, name=name)
        members = [country for country in countries if region_id in country.region_ids]
        packages += build_packages(destination, tariff, members)
    packages += build_packages(
        PackageDestination(id="global", type=DestinationType.GLOBAL, name="Global"),
        "global",
        [country for country in countries if country.tariff in GLOBAL_TARIFFS],
    )
    packages += build_packages(
        PackageDestination(id="global-plus", type=DestinationType.GLOBAL, name="Global Plus"),
        "global-extended",
        countries,
    )
    return tuple(packages)


def read_countries() -> list[Country]:
    with COUNTRIES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Country(
                code=row["code"],
                tariff=row["tariff"],
                region_ids=row["regions"].split(),
                networks=[parse_network(row["code"], text) for text in row["networks"].split("|")],
            )
            for row in csv.DictReader(file)
        ]


def parse_network(country_code: str, text: str) -> Network:
    operator, _, technology = text.rpartition(":")
    return Network(country=country_code, operator=operator, tech=Technology(technology))


def build_packages(
    destination: PackageDestination, tariff: str, countries: list[Country]
) -> list[CatalogPackage]:
    networks = [network for country in countries for network in country.networks]
    sizes = VALIDITY_DAYS_BY_SIZE_GB.items()
    return [
        CatalogPackage(
            id=f"{destination.id}-{size_gb}gb-{validity_days}d",
            destination=destination,
            data_mb=size_gb * 1000,
            validity_days=validity_days,
            price_cents=price_cents,
            top_up_allowed=tariff not in TARIFFS_WITHOUT_TOP_UP and size_gb < 20,
            networks=networks,
        )
        for (size_gb, validity_days), price_cents in zip(
            sizes, PRICES_CENTS_BY_TARIFF[tariff], strict=False
        )
    ]
