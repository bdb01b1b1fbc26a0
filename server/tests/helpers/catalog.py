from babel import Locale

from landfall.catalog.models import Plan
from landfall.catalog.sync import store_packages
from landfall.providers.supplier import CatalogPackage


def build_package(
    destination_id="jp",
    *,
    price_cents=2000,
    data_mb=10_000,
    validity_days=30,
    top_up_allowed=True,
    country_codes=None,
    tech="5G",
):
    """Return a supplier package. A region needs `country_codes`."""
    is_country = len(destination_id) == 2
    name = Locale("en").territories.get(destination_id.upper(), destination_id.title())
    return CatalogPackage(
        id=f"{destination_id}-{data_mb}mb-{validity_days}d-{price_cents}c-{top_up_allowed:d}",
        destination={
            "id": destination_id,
            "type": "country" if is_country else "regional",
            "name": name,
        },
        data_mb=data_mb,
        validity_days=validity_days,
        price_cents=price_cents,
        top_up_allowed=top_up_allowed,
        networks=[
            {"country": country_code, "operator": "Example Mobile", "tech": tech}
            for country_code in country_codes or [destination_id.upper()]
        ],
    )


def create_plan(session, destination_id="jp", **terms):
    """Store and return the active plan with the `terms` of `build_package`."""
    package = build_package(destination_id, **terms)
    store_packages(session, [package])
    return session.get_one(Plan, package.id, populate_existing=True)
