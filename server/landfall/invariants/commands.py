from contextlib import closing
from typing import Annotated

import typer

from landfall.context import load_context
from landfall.invariants.service import find_violations
from landfall.providers.errors import ProviderUnavailableError

commands = typer.Typer()


@commands.command()
def check_invariants(
    providers: Annotated[
        bool, typer.Option(help="Also read each payment and eSIM from its provider.")
    ] = True,
) -> None:
    """Check orders, credit and plans. Exits with 1 on a violation, and 2 if a provider is down."""
    with closing(load_context()) as context:
        try:
            violations = find_violations(context, include_providers=providers)
        except ProviderUnavailableError as error:
            typer.echo(f"The check is incomplete: {error}", err=True)
            raise typer.Exit(2) from None
    for violation in violations:
        typer.echo(violation)
    if violations:
        raise typer.Exit(1)
    typer.echo("All invariants hold.")
