"""Loads the supplier's catalog. A sync applies completely or changes nothing."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landfall.catalog.models import Destination, Plan
from landfall.context import AppContext
from landfall.providers.supplier import CatalogPackage, EsimSupplier, Technology

# Countries that are reported to block travel eSIM stores or profile downloads.
INSTALL_BEFORE_TRAVEL_COUNTRIES = frozenset({"AE", "CN", "OM", "TR"})
# A supplier's own total is wrong too when its outage hides packages, so a large drop is suspect.
MAX_REMOVED_FRACTION = 0.2


class IncompleteCatalogError(Exception):
    """The supplier's reply is empty or appears to lack packages."""


@dataclass(frozen=True)
class SyncResult:
    active_count: int
    deactivated_count: int


def sync_catalog(context: AppContext, *, allow_mass_removal: bool = False) -> SyncResult:
    packages = fetch_packages(context.providers.supplier)
    with context.database.begin() as session:
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext("catalog.sync"))))
        active_ids = set(session.scalars(select(Plan.id).where(Plan.active)))
        removed_ids = active_ids - {package.id for package in packages}
        if len(removed_ids) > len(active_ids) * MAX_REMOVED_FRACTION and not allow_mass_removal:
            raise IncompleteCatalogError(
                f"the reply lacks {len(removed_ids)} of {len(active_ids)} active plans; "
                "run sync-catalog --allow-mass-removal if that is intended"
            )
        store_packages(session, packages)
        session.execute(update(Plan).where(Plan.id.in_(removed_ids)).values(active=False))
    return SyncResult(active_count=len(packages), deactivated_count=len(removed_ids))


def fetch_packages(supplier: EsimSupplier) -> list[CatalogPackage]:
    packages: dict[str, CatalogPackage] = {}
    cursor = None
    while True:
        page = supplier.list_packages(cursor)
        previous_count = len(packages)
        packages.update({package.id: package for package in page.items})
        cursor = page.next_cursor
        # A page with nothing new ends a cursor that loops.
        if cursor is None or len(packages) == previous_count:
            break
    if not packages or len(packages) != page.total_count:
        raise IncompleteCatalogError(
            f"the supplier returned {len(packages)} packages with totalCount={page.total_count}"
        )
    return list(packages.values())


def store_packages(session: Session, packages: Sequence[CatalogPackage]) -> None:
    packages_by_destination = defaultdict(list)
    for package in packages:
        packages_by_destination[package.destination.id].append(package)
    destination_rows = [build_destination_row(group) for group in packages_by_destination.values()]
    upsert_rows(session, Destination, destination_rows)
    upsert_rows(session, Plan, [build_plan_row(package) for package in packages])


def build_destination_row(packages: Sequence[CatalogPackage]) -> dict[str, object]:
    networks = [network for package in packages for network in package.networks]
    iso_codes = sorted({network.country for network in networks})
    return {
        **dict(packages[0].destination),
        "iso_codes": iso_codes,
        "best_technology": max({network.tech for network in networks}, key=list(Technology).index),
        "install_before_travel": not INSTALL_BEFORE_TRAVEL_COUNTRIES.isdisjoint(iso_codes),
    }


def build_plan_row(package: CatalogPackage) -> dict[str, object]:
    return {
        **package.model_dump(by_alias=False, mode="json", exclude={"destination"}),
        "destination_id": package.destination.id,
        "country_codes": sorted({network.country for network in package.networks}),
        "active": True,
    }


def upsert_rows(
    session: Session, model: type[Destination | Plan], rows: list[dict[str, object]]
) -> None:
    statement = insert(model)
    changes = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    session.execute(statement.on_conflict_do_update(index_elements=["id"], set_=changes), rows)
