"""Operator commands: `python -m landfall.cli --help`."""

import json
from pathlib import Path

import typer

from landfall.admin.commands import commands as admin_commands
from landfall.application import create_api
from landfall.catalog.commands import commands as catalog_commands
from landfall.invariants.commands import commands as invariant_commands
from landfall.reencryption import commands as reencryption_commands

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(admin_commands)
cli.add_typer(catalog_commands)
cli.add_typer(invariant_commands)
cli.add_typer(reencryption_commands)


@cli.command()
def export_openapi(output_path: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI document from which the app's client is generated."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
