from contextlib import closing
from typing import Annotated

import typer

from landfall.catalog.sync import IncompleteCatalogError, sync_catalog
from landfall.context import load_context
from landfall.providers.errors import ProviderError

commands = typer.Typer()


@commands.command("sync-catalog")
def run_catalog_sync(
    allow_mass_removal: Annotated[
        bool, typer.Option(help="Accept a catalog that lacks many of the active plans.")
    ] = False,
) -> None:
    """Load destinations and plans from the supplier."""
    with closing(load_context()) as context:
        try:
            result = sync_catalog(context, allow_mass_removal=allow_mass_removal)
        except (IncompleteCatalogError, ProviderError) as error:
            raise SystemExit(f"The catalog is unchanged: {error}") from None
    typer.echo(f"{result.active_count} plans active, {result.deactivated_count} deactivated.")
