import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from landfall.catalog.models import Plan
from landfall.catalog.sync import IncompleteCatalogError, SyncResult, fetch_packages, sync_catalog
from landfall.catalog.tasks import refresh_catalog
from landfall.cli import cli
from landfall.providers.errors import ProviderUnavailableError
from landfall.providers.supplier import CatalogPage
from tests.helpers.catalog import build_package

# More than one page of the fake supplier.
PACKAGES = [build_package(data_mb=data_mb) for data_mb in range(1, 301)]


@pytest.fixture(autouse=True)
def load_catalog(context, fakes):
    fakes.set_catalog(PACKAGES)
    sync_catalog(context)


def get_active_prices(context):
    with context.database.connect() as connection:
        return dict(connection.execute(select(Plan.id, Plan.price_cents).where(Plan.active)).all())


def test_sync_reads_every_page(context):
    assert len(get_active_prices(context)) == 300


def test_periodic_sync_updates_a_price(context, fakes):
    fakes.control_client.put(f"/control/prices/{PACKAGES[0].id}", json={"priceCents": 2200})

    refresh_catalog(context)

    assert get_active_prices(context)[PACKAGES[0].id] == 2200


def test_withdrawn_package_is_deactivated(context, fakes):
    fakes.set_catalog(PACKAGES[1:])

    sync_catalog(context)

    assert PACKAGES[0].id not in get_active_prices(context)


def test_returning_package_is_reactivated(context, fakes):
    fakes.set_catalog(PACKAGES[1:])
    sync_catalog(context)
    fakes.set_catalog(PACKAGES)

    sync_catalog(context)

    assert PACKAGES[0].id in get_active_prices(context)


@pytest.mark.parametrize(
    ("mode", "expected_error"),
    [
        ("emptyCatalog", IncompleteCatalogError),
        ("partialCatalog", IncompleteCatalogError),
        ("fail", ProviderUnavailableError),
    ],
)
def test_bad_reply_deactivates_nothing(context, fakes, mode, expected_error):
    fakes.add_fault("supplier", mode)

    with pytest.raises(expected_error):
        sync_catalog(context, allow_mass_removal=True)

    assert len(get_active_prices(context)) == 300


def test_consistent_reply_that_lacks_many_plans_deactivates_nothing(context, fakes):
    fakes.set_catalog(PACKAGES[:200])

    with pytest.raises(IncompleteCatalogError, match="lacks 100 of 300"):
        sync_catalog(context)

    assert len(get_active_prices(context)) == 300


def test_operator_can_accept_a_mass_removal(context, fakes):
    fakes.set_catalog(PACKAGES[:200])

    result = sync_catalog(context, allow_mass_removal=True)

    assert result == SyncResult(active_count=200, deactivated_count=100)


def test_cursor_that_loops_ends_the_sync():
    class LoopingSupplier:
        def list_packages(self, cursor):
            return CatalogPage(items=PACKAGES[:1], next_cursor="same", total_count=2)

    with pytest.raises(IncompleteCatalogError):
        fetch_packages(LoopingSupplier())


def test_command_reports_a_supplier_failure(context, fakes, monkeypatch):
    monkeypatch.setattr("landfall.catalog.commands.load_context", lambda: context)
    fakes.add_fault("supplier", "fail")

    result = CliRunner().invoke(cli, ["sync-catalog"])

    assert (result.exit_code, result.output) == (
        1,
        "The catalog is unchanged: list_packages returned HTTP 503\n",
    )
